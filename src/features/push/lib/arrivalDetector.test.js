import { createArrivalDetector } from "./arrivalDetector";

const STARTED_AT_MS = 1000;
const FIRST_ITEM = { createdAt: "2027-03-11T15:00:00Z" };
const SECOND_ITEM = { createdAt: "2027-03-11T15:01:00Z" };
const THIRD_ITEM = { createdAt: "2027-03-11T15:02:00Z" };

describe("createArrivalDetector", () => {
  it("reports nothing for the first fetch", () => {
    const listArrivals = createArrivalDetector(STARTED_AT_MS);

    expect(listArrivals([FIRST_ITEM], 1001)).toEqual([]);
  });

  it("reports later items oldest first", () => {
    const listArrivals = createArrivalDetector(STARTED_AT_MS);
    listArrivals([FIRST_ITEM], 1001);

    const arrivals = listArrivals([THIRD_ITEM, SECOND_ITEM, FIRST_ITEM], 1002);

    expect(arrivals).toEqual([SECOND_ITEM, THIRD_ITEM]);
  });

  it("reports the first item of an empty inbox", () => {
    const listArrivals = createArrivalDetector(STARTED_AT_MS);
    listArrivals([], 1001);

    expect(listArrivals([FIRST_ITEM], 1002)).toEqual([FIRST_ITEM]);
  });

  it("does not use cached data as the baseline", () => {
    const listArrivals = createArrivalDetector(STARTED_AT_MS);
    listArrivals([], 999);

    expect(listArrivals([FIRST_ITEM], 1001)).toEqual([]);
  });

  it("ignores an older item that is listed once a newer one is read", () => {
    const listArrivals = createArrivalDetector(STARTED_AT_MS);
    listArrivals([SECOND_ITEM], 1001);

    expect(listArrivals([FIRST_ITEM], 1002)).toEqual([]);
  });
});
