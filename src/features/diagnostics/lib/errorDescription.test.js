import { describeError } from "./errorDescription";

function createError(message, frameLines) {
  const error = new TypeError(message);
  error.stack = [`TypeError: ${message}`, ...frameLines].join("\n");
  return error;
}

describe("describeError", () => {
  it("reads the function, line and column of Hermes frames", () => {
    const error = createError("undefined is not a function", [
      "    at CandidateCard (address at index.android.bundle:1:48213)",
      "    at map (native)",
      "    at /data/app/main.jsbundle:12:7",
    ]);

    expect(describeError(error)).toEqual({
      errorName: "TypeError",
      frames: ["CandidateCard:1:48213", "?:12:7"],
    });
  });

  it("omits a message that looks like a frame", () => {
    const error = createError("Invalid note:\n at Arjun (call:10:30)", []);

    expect(describeError(error).frames).toEqual([]);
  });

  it("omits a thrown value that is not an Error", () => {
    expect(describeError({ name: "Arjun" })).toEqual({ errorName: "NonError", frames: [] });
  });
});
