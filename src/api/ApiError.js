export const UNREACHABLE_CODE = "server_unreachable";

/** A failed request. `message` is text for the user. `status` is undefined without a response. */
export class ApiError extends Error {
  /**
   * @param {number | undefined} status
   * @param {import("./schema").components["schemas"]["Error"] | undefined} body
   */
  constructor(status, body) {
    // A timeout, a network failure and a proxy's error page have no body in the API's format.
    super(body?.detail ?? "Can't reach the server");
    this.name = "ApiError";
    this.status = status;
    this.code = body?.code ?? UNREACHABLE_CODE;
    this.fields = body?.fields;
    this.context = body?.context;
  }

  get isTransient() {
    return this.code === UNREACHABLE_CODE || this.status === 429 || this.status >= 500;
  }
}
