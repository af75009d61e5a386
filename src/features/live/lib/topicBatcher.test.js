import { createTopicBatcher } from "./topicBatcher";

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

test.each([
  { refetchDurationMs: 50, expectedIntervalMs: 400 },
  { refetchDurationMs: 1000, expectedIntervalMs: 2000 },
  { refetchDurationMs: 10_000, expectedIntervalMs: 4000 },
])(
  "the next batch starts $expectedIntervalMs ms after a refetch of $refetchDurationMs ms",
  async ({ refetchDurationMs, expectedIntervalMs }) => {
    const startTimes = [];
    const batcher = createTopicBatcher(() => {
      startTimes.push(Date.now());
      return new Promise((resolve) => setTimeout(resolve, refetchDurationMs));
    });

    batcher.addTopics(["submissions"]);
    batcher.addTopics(["interviews"]);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(startTimes).toEqual([0, refetchDurationMs + expectedIntervalMs]);
  },
);
