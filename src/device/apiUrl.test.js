import { getApiUrl } from "./apiUrl";

function configureBuild({ isRelease, apiUrl }) {
  jest.replaceProperty(globalThis, "__DEV__", !isRelease);
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
}

afterEach(() => {
  jest.restoreAllMocks();
  delete process.env.EXPO_PUBLIC_API_URL;
});

test("a release build refuses a plain HTTP server", () => {
  configureBuild({ isRelease: true, apiUrl: "http://api.example.com" });

  expect(getApiUrl).toThrow("must use https");
});

test("a release build accepts an HTTPS server", () => {
  configureBuild({ isRelease: true, apiUrl: "https://api.example.com/" });

  expect(getApiUrl()).toBe("https://api.example.com");
});

test("a development build accepts a plain HTTP server", () => {
  configureBuild({ isRelease: false, apiUrl: "http://localhost:8000" });

  expect(getApiUrl()).toBe("http://localhost:8000");
});
