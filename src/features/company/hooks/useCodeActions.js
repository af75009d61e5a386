import { setStringAsync } from "expo-clipboard";

import { useToast } from "../../../components";
import { useServices } from "../../../services";

export function useCodeActions({ label, code, shareMessage }) {
  const { files } = useServices();
  const toast = useToast();
  return {
    async copyCode() {
      await setStringAsync(code);
      toast.showSuccess(`${label} copied`);
    },
    shareCode: () => files.shareText(shareMessage),
  };
}
