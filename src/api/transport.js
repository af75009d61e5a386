import { create, isAxiosError } from "axios";

import { ApiError } from "./ApiError";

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

/** Sends the axios request `config` without a token. Returns the body or throws an ApiError. */
export async function sendRequest(config) {
  try {
    const response = await axiosInstance.request(config);
    return response.data;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    throw new ApiError(error.response?.status, error.response?.data);
  }
}
