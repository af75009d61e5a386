import { ApiError } from "./ApiError";
import { sendRequest } from "./transport";

let currentCredentials = null;

export function setCredentials(credentials) {
  currentCredentials = credentials;
}

export function getCredentials() {
  return currentCredentials;
}

/** Calls `send(headers)` with the session's token, and once more after a refresh on a 401. */
export async function sendWithToken(send) {
  // Captured once, so that a retry never carries the token of a user who signed in later.
  const credentials = currentCredentials;
  if (!credentials) throw new ApiError(401, { code: "invalid_token", detail: "Sign in again." });

  const accessToken = await credentials.getAccessToken();
  try {
    return await send({ Authorization: `Bearer ${accessToken}` });
  } catch (error) {
    if (error.status !== 401) throw error;
    return send({ Authorization: `Bearer ${await credentials.getAccessToken(accessToken)}` });
  }
}

function sendAuthenticatedRequest(config) {
  return sendWithToken((headers) =>
    sendRequest({ ...config, headers: { ...config.headers, ...headers } }),
  );
}

/** Each method returns the response body or throws an ApiError. `config` is an axios config. */
export const httpClient = {
  get: (url, config) => sendAuthenticatedRequest({ method: "get", url, ...config }),
  post: (url, data, config) => sendAuthenticatedRequest({ method: "post", url, data, ...config }),
  patch: (url, data, config) => sendAuthenticatedRequest({ method: "patch", url, data, ...config }),
  delete: (url, config) => sendAuthenticatedRequest({ method: "delete", url, ...config }),
};
