import { create, isAxiosError } from "axios";

import { ApiError } from "./ApiError";
import { recordServerDate } from "./serverClock";

const REQUEST_TIMEOUT_MS = 15_000;

const axiosInstance = create({
  timeout: REQUEST_TIMEOUT_MS,
  // Serialize an array as status=a&status=b.
  paramsSerializer: { indexes: null },
});

export function configureTransport({ apiUrl, httpAdapter }) {
  axiosInstance.defaults.baseURL = apiUrl;
  axiosInstance.defaults.adapter = httpAdapter;
}

function parseErrorBody(response, responseType) {
  if (responseType !== "arraybuffer") return response.data;
  try {
    return JSON.parse(new TextDecoder().decode(response.data));
  } catch {
    // A proxy's error page is not JSON.
    return undefined;
  }
}

/** Sends the axios request `config` without a token. Returns the body or throws an ApiError. */
export async function sendRequest(config) {
  const sentAtMs = Date.now();
  try {
    const response = await axiosInstance.request(config);
    recordServerDate(response.headers.date, sentAtMs);
    return response.data;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const { response } = error;
    throw new ApiError(response?.status, response && parseErrorBody(response, config.responseType));
  }
}
