import { AxiosError, getAdapter } from "axios";

/** Transports to the real server that fail while the connection switch is Offline. */
export function createBrowserTransport(controls) {
  const followBrowserState = () =>
    controls.setValue("connection", navigator.onLine ? "Online" : "Offline");
  window.addEventListener("online", followBrowserState);
  window.addEventListener("offline", followBrowserState);

  function requireConnection(send) {
    return async (...parameters) => {
      if (controls.getValue("connection") === "Offline") throw new AxiosError("Network Error");
      return send(...parameters);
    };
  }

  // Browser tests set apiPort before the bundle loads.
  const apiPort = window.apiPort ?? new URL(process.env.EXPO_PUBLIC_API_URL).port;
  return {
    apiUrl: `http://${window.location.hostname}:${apiPort}`,
    httpAdapter: requireConnection(getAdapter("xhr")),
    fetchStream: requireConnection(fetch),
  };
}
