import { QueryClientProvider, useQuery } from "@tanstack/react-query";
import { act, render } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { Provider as StoreProvider } from "react-redux";

import { createCredentials } from "../../../api/credentials";
import { setCredentials } from "../../../api/httpClient";
import { createQueryClient } from "../../../api/queryClient";
import { configureTransport } from "../../../api/transport";
import { createStore } from "../../../redux/store";
import { ServicesContext } from "../../../services";
import { LiveUpdatesProvider } from "./LiveUpdatesProvider";

let streamController;
let writeQueue;

function sendEvent(name, data = {}) {
  const text = `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;
  streamController.enqueue(new TextEncoder().encode(text));
}

async function openStream(url, { signal }) {
  const body = new ReadableStream({
    start(controller) {
      streamController = controller;
      signal.addEventListener("abort", () => controller.error(new Error("Aborted")));
    },
  });
  sendEvent("ready");
  return { ok: true, body };
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function RankingsQuery({ queryFn }) {
  useQuery({ queryKey: ["rankings"], queryFn, meta: { topics: ["submissions"] } });
  return null;
}

async function renderProvider(handleStreamRequest, handleRankingsRequest = async () => []) {
  const fetchStream = jest.fn(handleStreamRequest);
  const fetchRankings = jest.fn(handleRankingsRequest);
  const store = createStore({ offlineData: { getQueue: () => writeQueue } });
  render(
    <ServicesContext value={{ apiUrl: "https://api.example.com", fetchStream }}>
      <StoreProvider store={store}>
        <QueryClientProvider client={createQueryClient()}>
          <LiveUpdatesProvider>
            <RankingsQuery queryFn={fetchRankings} />
          </LiveUpdatesProvider>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>,
  );
  await advanceTime(0);
  fetchRankings.mockClear();
  return { fetchStream, fetchRankings };
}

beforeEach(() => {
  jest.useFakeTimers();
  writeQueue = { waitForDrain: jest.fn() };
  const onRevoke = () => setCredentials(null);
  setCredentials(createCredentials({ accessToken: "access", refreshToken: "refresh", onRevoke }));
});

it("polls every 30 s while the stream is down", async () => {
  const { fetchRankings } = await renderProvider(async () => ({ ok: false, status: 502 }));

  await advanceTime(89_000);

  expect(fetchRankings).toHaveBeenCalledTimes(2);
});

it("does not poll while the stream is open", async () => {
  const { fetchRankings } = await renderProvider(openStream);

  await advanceTime(40_000);

  expect(fetchRankings).not.toHaveBeenCalled();
});

it("refetches twice for a burst of ten events", async () => {
  const { fetchRankings } = await renderProvider(openStream);

  for (let index = 0; index < 10; index += 1) sendEvent("change", { topics: ["submissions"] });
  await advanceTime(1000);

  expect(fetchRankings).toHaveBeenCalledTimes(2);
});

it("defers the refetch for an event until the write queue has drained", async () => {
  const { fetchRankings } = await renderProvider(openStream);
  writeQueue.waitForDrain.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 5000)));

  sendEvent("change", { topics: ["submissions"] });

  await advanceTime(4000);
  expect(fetchRankings).not.toHaveBeenCalled();
  await advanceTime(2000);
  expect(fetchRankings).toHaveBeenCalledTimes(1);
});

it("does not refetch a list of six pages for an event", async () => {
  const { fetchRankings } = await renderProvider(openStream, async () => ({ pages: Array(6) }));

  sendEvent("change", { topics: ["submissions"] });
  await advanceTime(1000);

  expect(fetchRankings).not.toHaveBeenCalled();
});

it("refetches a query whose first load started before the stream connected", async () => {
  const respondSlowly = () => new Promise((resolve) => setTimeout(() => resolve([]), 1000));
  const { fetchRankings } = await renderProvider(openStream, respondSlowly);

  await advanceTime(3000);

  expect(fetchRankings).toHaveBeenCalledTimes(1);
});

it("reconnects and refetches after the server closes the stream", async () => {
  const { fetchStream, fetchRankings } = await renderProvider(openStream);

  streamController.close();
  await advanceTime(1000);

  expect(fetchStream).toHaveBeenCalledTimes(2);
  expect(fetchRankings).toHaveBeenCalledTimes(1);
});

it("reconnects after 45 s without a heartbeat", async () => {
  const { fetchStream } = await renderProvider(openStream);

  await advanceTime(46_000);

  expect(fetchStream).toHaveBeenCalledTimes(2);
});

it("sends no further request after the stream and the refresh both return 401", async () => {
  const response = { status: 401, headers: {}, data: { code: "user_deactivated", detail: "" } };
  const httpAdapter = jest.fn().mockRejectedValue(new AxiosError("", "", {}, null, response));
  configureTransport({ apiUrl: "https://api.example.com", httpAdapter });
  const { fetchStream } = await renderProvider(openStream);
  fetchStream.mockResolvedValue({ ok: false, status: 401 });

  streamController.close();
  await advanceTime(120_000);

  expect(fetchStream).toHaveBeenCalledTimes(2);
  expect(httpAdapter).toHaveBeenCalledTimes(1);
});
