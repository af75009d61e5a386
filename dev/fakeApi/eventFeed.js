export function createEventFeed() {
  let streamController;

  function sendEvent(name, data) {
    const text = `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;
    streamController.enqueue(new TextEncoder().encode(text));
  }

  return {
    async fetchStream() {
      const body = new ReadableStream({
        start(controller) {
          streamController = controller;
        },
      });
      sendEvent("ready", {});
      return { ok: true, body };
    },
    publishChange: (topics) => sendEvent("change", { topics }),
  };
}
