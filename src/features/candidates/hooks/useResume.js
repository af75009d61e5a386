import { MAX_UPLOAD_BYTES } from "../../../api/fileTransfer";
import { useOnlineMutation } from "../../../api/useOnlineMutation";
import { useServices } from "../../../services";
import { deleteResume, downloadResume, uploadResume } from "../api/candidateApi";

const RESUME_MIME_TYPES = [
  "application/pdf",
  "application/msword",
  "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
];

/** Resolves to the attached résumé, or to null when the user cancels the picker. */
export function useAttachResume(candidate) {
  const { files } = useServices();
  return useOnlineMutation({
    async mutationFn() {
      const document = await files.pickDocument(RESUME_MIME_TYPES);
      if (!document) return null;
      if (document.size > MAX_UPLOAD_BYTES) throw new Error("A résumé can be up to 10 MB.");
      return uploadResume(candidate.id, document.formDataPart);
    },
    topics: ["candidates"],
    offlineMessage: "Attaching a résumé needs a connection",
  });
}

export function useOpenResume(candidate) {
  const { files } = useServices();
  return useOnlineMutation({
    async mutationFn() {
      const { name, mimeType } = candidate.resume;
      const bytes = await downloadResume(candidate.id);
      await files.shareFile({ name, mimeType, bytes });
    },
    topics: [],
    offlineMessage: "Opening a résumé needs a connection",
  });
}

export function useRemoveResume(candidate) {
  return useOnlineMutation({
    mutationFn: () => deleteResume(candidate.id),
    topics: ["candidates"],
    offlineMessage: "Removing a résumé needs a connection",
  });
}
