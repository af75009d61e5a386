import { httpClient } from "../../../api/httpClient";

const DOWNLOAD_TIMEOUT_MS = 120_000;

/** A refusal has a JSON body, although the request asks for bytes. */
function decodeResponse(data, headers, status) {
  const bytes = new Uint8Array(data);
  const isRefusal = status >= 400 && headers.get("Content-Type") === "application/json";
  return isRefusal ? JSON.parse(new TextDecoder().decode(bytes)) : bytes;
}

/** @returns {Promise<Uint8Array>} */
export function downloadSpreadsheet(url, params) {
  return httpClient.get(url, {
    params,
    responseType: "arraybuffer",
    timeout: DOWNLOAD_TIMEOUT_MS,
    transformResponse: decodeResponse,
  });
}
