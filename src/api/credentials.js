import { sendRequest } from "./transport";

/**
 * Holds the tokens of one session. `onRotate(refreshToken)` stores a new refresh token, and
 * `onRevoke(error)` runs when the server has ended the session.
 */
export function createCredentials({ accessToken, refreshToken, onRotate, onRevoke }) {
  /** @type {Partial<import("./schema").components["schemas"]["TokenPair"]>} */
  let tokens = { accessToken, refreshToken };
  let pendingRefresh = null;

  async function rotateTokens() {
    try {
      const data = { refreshToken: tokens.refreshToken };
      const nextTokens = await sendRequest({ method: "post", url: "/auth/refresh", data });
      // Store the successor before using it: its first use invalidates the stored token.
      await onRotate(nextTokens.refreshToken);
      tokens = nextTokens;
      return tokens.accessToken;
    } catch (error) {
      if (error.status === 401 && !error.isTransient) onRevoke(error);
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  return {
    /** Returns an access token other than `rejectedToken`. Concurrent callers share one refresh. */
    async getAccessToken(rejectedToken) {
      if (tokens.accessToken && tokens.accessToken !== rejectedToken) return tokens.accessToken;
      pendingRefresh ??= rotateTokens();
      return pendingRefresh;
    },
    getRefreshToken: () => tokens.refreshToken,
  };
}
