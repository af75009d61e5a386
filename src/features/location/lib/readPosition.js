const POSITION_TIMEOUT_MS = 15_000;

/** `code` is services_off, permission_denied, permission_approximate or position_unavailable. */
export class LocationError extends Error {
  constructor(code, options) {
    super(`Reading the position failed: ${code}`, options);
    this.name = "LocationError";
    this.code = code;
  }
}

function getPositionWithTimeout(location) {
  return new Promise((resolve, reject) => {
    const handleFailure = (cause) => reject(new LocationError("position_unavailable", { cause }));
    const timer = setTimeout(handleFailure, POSITION_TIMEOUT_MS);
    location
      .getPosition()
      .then(resolve, handleFailure)
      .finally(() => clearTimeout(timer));
  });
}

/** Resolves to { lat, lng, accuracyM, mocked } from the `location` service, or throws a LocationError. */
export async function readPosition(location) {
  // Checked first, because iOS reports the permission as denied while services are off.
  if (!(await location.hasServicesEnabled())) throw new LocationError("services_off");
  const permission = await location.requestPermission();
  if (permission !== "precise") throw new LocationError(`permission_${permission}`);
  return getPositionWithTimeout(location);
}
