import { AxiosError } from "axios";

import { createCredentials } from "./credentials";
import { httpClient, setCredentials } from "./httpClient";
import { getServerNow } from "./serverClock";
import { configureTransport } from "./transport";

const NEXT_TOKENS = { accessToken: "access-2", refreshToken: "refresh-2" };

/** `handleRequest(config)` returns { status?, headers?, data? }. Returns the adapter's mock. */
function installServer(handleRequest) {
  const httpAdapter = jest.fn(async (config) => {
    const response = { status: 200, headers: {}, ...(await handleRequest(config)) };
    if (response.status < 400) return response;
    throw new AxiosError("Request failed", undefined, config, null, response);
  });
  configureTransport({ apiUrl: "https://api.example.com", httpAdapter });
  return httpAdapter;
}

function requireNextToken({ url, headers }) {
  if (url === "/auth/refresh") return { data: NEXT_TOKENS };
  return headers.Authorization === "Bearer access-2" ? { data: "ok" } : { status: 401 };
}

function activateToken(accessToken) {
  const callbacks = { onRotate: jest.fn(), onRevoke: jest.fn() };
  setCredentials(createCredentials({ accessToken, refreshToken: "refresh-1", ...callbacks }));
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-03-10T15:00:00.400Z") });
  activateToken("access-1");
});

describe("tokens", () => {
  it("refreshes once for five concurrent 401 responses", async () => {
    const httpAdapter = installServer(requireNextToken);

    const bodies = await Promise.all(Array.from({ length: 5 }, () => httpClient.get("/me")));

    expect(bodies).toEqual(["ok", "ok", "ok", "ok", "ok"]);
    expect(httpAdapter.mock.calls.filter(([{ url }]) => url === "/auth/refresh")).toHaveLength(1);
  });

  it("does not retry with the token of a user who signed in later", async () => {
    const httpAdapter = installServer(requireNextToken);

    const request = httpClient.post("/candidates", {});
    activateToken("other-user");
    await request;

    expect(httpAdapter.mock.lastCall[0].headers.Authorization).toBe("Bearer access-2");
  });
});

describe("errors", () => {
  it("reports a timeout of 15 s as a transient error", async () => {
    const httpAdapter = installServer(() => {
      throw new AxiosError("timeout exceeded", AxiosError.ECONNABORTED);
    });

    const error = await httpClient.get("/me").catch((reason) => reason);

    expect(httpAdapter.mock.lastCall[0].timeout).toBe(15_000);
    expect([error.message, error.isTransient]).toEqual(["Can't reach the server", true]);
  });

  it.each([
    ['{"code":"too_many_rows","detail":"Narrow the dates."}', "too_many_rows"],
    ["<html>Bad Request</html>", "server_unreachable"],
  ])("converts the binary error body %s to code %s", async (body, expectedCode) => {
    installServer(() => ({ status: 400, data: new TextEncoder().encode(body) }));

    const request = httpClient.get("/exports", { responseType: "arraybuffer" });

    await expect(request).rejects.toMatchObject({ status: 400, code: expectedCode });
  });
});

describe("server clock", () => {
  it.each([
    ["accurate", "Wed, 10 Mar 2027 15:00:00 GMT", "2027-03-10T15:00:00.400Z"],
    ["slow", "Wed, 10 Mar 2027 16:00:00 GMT", "2027-03-10T16:00:00.000Z"],
    ["fast", "Wed, 10 Mar 2027 14:00:00 GMT", "2027-03-10T14:00:02.000Z"],
  ])("follows the Date header when the device clock is %s", async (_, date, expectedTime) => {
    installServer(() => ({ headers: { date } }));

    await httpClient.get("/me");

    expect(getServerNow().toISOString()).toBe(expectedTime);
  });
});
