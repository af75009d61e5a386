export function createFakeNetwork(controls) {
  controls.defineSwitch("connection", "Connection", ["Online", "Offline"]);
  return {
    subscribe(listener) {
      const reportState = () => listener(controls.getValue("connection") === "Online");
      reportState();
      return controls.subscribe(reportState);
    },
  };
}
