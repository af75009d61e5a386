import { downloadBytes } from "../../../api/fileTransfer";
import { useOnlineMutation } from "../../../api/useOnlineMutation";
import { useToast } from "../../../components";
import { useServices } from "../../../services";

export const XLSX_MIME_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

/** `shareSpreadsheet({ url, params, fileName })` downloads an XLSX file into the share sheet. */
export function useShareSpreadsheet() {
  const { files } = useServices();
  const toast = useToast();
  const mutation = useOnlineMutation({
    async mutationFn({ url, params, fileName }) {
      const bytes = await downloadBytes(url, params);
      await files.shareFile({ name: fileName, mimeType: XLSX_MIME_TYPE, bytes });
    },
    topics: [],
    offlineMessage: "Downloading needs a connection",
  });
  return {
    isDownloading: mutation.isPending,
    shareSpreadsheet: (download) =>
      mutation.mutate(download, { onError: (error) => toast.showError(error.message) }),
  };
}
