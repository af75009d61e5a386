import { httpClient } from "./httpClient";

const TRANSFER_TIMEOUT_MS = 120_000;

// Repeats the server's limit, so that an oversized file is refused before it is uploaded.
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

/** Posts `parts` as multipart form data. A file is the formDataPart of a picked document. */
export function postFormData(url, parts, timeoutMs = TRANSFER_TIMEOUT_MS) {
  const formData = new FormData();
  for (const [name, part] of Object.entries(parts)) formData.append(name, part);
  return httpClient.post(url, formData, {
    // Without this header, axios labels React Native's FormData as URL-encoded.
    headers: { "Content-Type": "multipart/form-data" },
    timeout: timeoutMs,
  });
}

export async function downloadBytes(url, params) {
  const config = { params, responseType: "arraybuffer", timeout: TRANSFER_TIMEOUT_MS };
  return new Uint8Array(await httpClient.get(url, config));
}
