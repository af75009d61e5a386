import { createFakeStorage } from "../../../../dev/fakeStorage";
import { ApiError } from "../../../api/ApiError";
import { createErrorReporter } from "./errorReporter";

function launchReporter(storedItems, postReport) {
  const storage = createFakeStorage(storedItems, "");
  return createErrorReporter({ storage, appVersion: "1.0.0", postReport });
}

describe("createErrorReporter", () => {
  it.each([
    ["an outage", () => Promise.reject(new ApiError()), 1],
    ["a refusal", () => Promise.reject(new ApiError(400, { code: "validation_error" })), 0],
    ["a success", () => Promise.resolve(), 0],
  ])("resends at the next launch only if needed after %s", async (_, postFirst, expectedCount) => {
    const storedItems = {};
    const postReport = jest.fn();
    await launchReporter(storedItems, postFirst).reportError(new Error(), true);

    await launchReporter(storedItems, postReport).sendStoredReport();

    expect(postReport).toHaveBeenCalledTimes(expectedCount);
  });

  it("sends at most five reports in one launch", async () => {
    const postReport = jest.fn();
    const reporter = launchReporter({}, postReport);

    await Promise.all(Array.from({ length: 6 }, () => reporter.reportError(new Error(), false)));

    expect(postReport).toHaveBeenCalledTimes(5);
  });
});
