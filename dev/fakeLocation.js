const AT_DALLAS_OFFICE = { lat: 32.9, lng: -96.95, accuracyM: 12, mocked: false };
const POSITIONS = {
  "At the Dallas office": AT_DALLAS_OFFICE,
  "500 m away": { ...AT_DALLAS_OFFICE, lat: 32.9045 },
  "At the Hyderabad office": { ...AT_DALLAS_OFFICE, lat: 17.4474, lng: 78.3762 },
  "Poor accuracy": { ...AT_DALLAS_OFFICE, accuracyM: 250 },
  Mocked: { ...AT_DALLAS_OFFICE, mocked: true },
  "Never arrives": new Promise(() => {}),
};

export function createFakeLocation(controls) {
  controls.defineSwitch("position", "Position", Object.keys(POSITIONS));
  controls.defineSwitch("locationPermission", "Location permission", [
    "Precise",
    "Approximate",
    "Denied",
  ]);
  controls.defineSwitch("locationServices", "Location services", ["On", "Off"]);
  return {
    hasServicesEnabled: async () => controls.getValue("locationServices") === "On",
    requestPermission: async () => controls.getValue("locationPermission").toLowerCase(),
    getPosition: async () => POSITIONS[controls.getValue("position")],
    // Each acts as a user who changes the setting and returns to the app.
    openAppSettings: () => controls.setValue("locationPermission", "Precise"),
    openLocationSettings: () => controls.setValue("locationServices", "On"),
  };
}
