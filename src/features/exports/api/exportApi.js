import { httpClient } from "../../../api/httpClient";

const DOWNLOAD_TIMEOUT_MS = 120_000;

export async function downloadSpreadsheet(url, params) {
  const config = { params, responseType: "arraybuffer", timeout: DOWNLOAD_TIMEOUT_MS };
  return new Uint8Array(await httpClient.get(url, config));
}
