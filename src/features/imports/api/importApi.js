import { postFormData } from "../../../api/fileTransfer";
import { httpClient } from "../../../api/httpClient";

const UPLOAD_TIMEOUT_MS = 180_000;

/** @returns {Promise<import("../../../api/schema").components["schemas"]["PaginatedImportSummaryList"]>} */
export function fetchImportPage(params) {
  return httpClient.get("/imports", { params });
}

/** @returns {Promise<import("../../../api/schema").components["schemas"]["Import"]>} */
export function fetchImport(importId) {
  return httpClient.get(`/imports/${importId}`);
}

export function createImport(kind, file) {
  return postFormData("/imports", { kind, file: file.formDataPart }, UPLOAD_TIMEOUT_MS);
}

export function updateImport(importId, options) {
  return httpClient.patch(`/imports/${importId}`, options);
}

export function commitImport(importId) {
  return httpClient.post(`/imports/${importId}/commit`);
}

export function undoImport(importId) {
  return httpClient.post(`/imports/${importId}/undo`);
}

export function deleteImport(importId) {
  return httpClient.delete(`/imports/${importId}`);
}
