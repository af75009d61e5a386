import { createParser } from "eventsource-parser";

import { applyJitter } from "../helpers/jitter";
import { ApiError } from "./ApiError";
import { sendWithToken } from "./httpClient";

// The server sends a heartbeat every 20 s.
const IDLE_TIMEOUT_MS = 45_000;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

async function readEvents({ apiUrl, fetchStream }, signal, onEvent) {
  const body = await sendWithToken(async (headers) => {
    const response = await fetchStream(`${apiUrl}/events`, { headers, signal });
    if (!response.ok) throw new ApiError(response.status);
    return response.body;
  });
  const reader = body.getReader();
  const decoder = new TextDecoder();
  const parser = createParser({ onEvent });
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    parser.feed(decoder.decode(chunk.value, { stream: true }));
  }
}

/**
 * Keeps a connection to /events open, and returns the function that closes it.
 * @see {import("./schema").operations["events_retrieve"]}
 */
export function openEventStream(services, { onConnect, onChange, onDisconnect }) {
  let isClosed = false;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let abortController;
  let timer;

  function restartTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function handleEvent({ event, data }) {
    restartTimer(() => abortController.abort(), IDLE_TIMEOUT_MS);
    if (event === "ready") {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      onConnect();
    } else if (event === "change") {
      onChange(JSON.parse(data).topics);
    }
  }

  function scheduleReconnect() {
    if (isClosed) return;
    onDisconnect();
    restartTimer(connectStream, applyJitter(reconnectDelayMs));
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  function connectStream() {
    abortController = new AbortController();
    restartTimer(() => abortController.abort(), IDLE_TIMEOUT_MS);
    readEvents(services, abortController.signal, handleEvent).then(
      scheduleReconnect,
      scheduleReconnect,
    );
  }

  connectStream();
  return function closeStream() {
    isClosed = true;
    clearTimeout(timer);
    abortController.abort();
  };
}
