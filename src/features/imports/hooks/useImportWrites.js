import { useQueryClient } from "@tanstack/react-query";

import { ApiError } from "../../../api/ApiError";
import { MAX_UPLOAD_BYTES } from "../../../api/fileTransfer";
import { useOnlineMutation } from "../../../api/useOnlineMutation";
import { useToast } from "../../../components";
import { useServices } from "../../../services";
import { XLSX_MIME_TYPE } from "../../exports";
import {
  commitImport,
  createImport,
  deleteImport,
  undoImport,
  updateImport,
} from "../api/importApi";
import { getImportKey } from "./useImportQueries";

const OFFLINE_MESSAGE = "Importing needs a connection";
// On Android a file has the type that the app that saved it chose. The server checks the extension.
const SPREADSHEET_MIME_TYPES = [
  XLSX_MIME_TYPE,
  "application/vnd.ms-excel",
  "application/vnd.ms-excel.sheet.macroenabled.12",
  "application/csv",
  "application/x-csv",
  "application/octet-stream",
  "text/*",
];

/** Picks and uploads a file. The mutation resolves to the import, or to null on a cancel. */
export function useUploadImport(kind) {
  const { files } = useServices();
  const queryClient = useQueryClient();
  return useOnlineMutation({
    async mutationFn() {
      const file = await files.pickDocument(SPREADSHEET_MIME_TYPES);
      if (!file) return null;
      if (file.size > MAX_UPLOAD_BYTES) {
        const detail = "This file is larger than 10 MB. Split it into smaller ones.";
        throw new ApiError(undefined, { code: "limit_exceeded", detail });
      }
      const job = await createImport(kind, file);
      queryClient.setQueryData(getImportKey(job.id), job);
      return job;
    },
    topics: ["imports"],
    offlineMessage: OFFLINE_MESSAGE,
  });
}

/** Each action reports its failure in a toast. */
export function useImportActions(importId) {
  const queryClient = useQueryClient();
  const toast = useToast();
  const mutation = useOnlineMutation({
    async mutationFn(sendRequest) {
      const job = await sendRequest();
      if (job) queryClient.setQueryData(getImportKey(importId), job);
    },
    topics: ["imports"],
    offlineMessage: OFFLINE_MESSAGE,
  });
  const runRequest = (sendRequest, onSuccess) =>
    mutation.mutate(sendRequest, { onSuccess, onError: (error) => toast.showError(error.message) });
  return {
    isPending: mutation.isPending,
    updateOptions: (options) => runRequest(() => updateImport(importId, options)),
    commitRows: () => runRequest(() => commitImport(importId)),
    undoRows: () => runRequest(() => undoImport(importId)),
    discardFile: (onSuccess) => runRequest(() => deleteImport(importId), onSuccess),
  };
}
