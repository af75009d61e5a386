import { useOnlineMutation } from "../../../api/useOnlineMutation";
import { postPasswordChange } from "../api/authApi";

export function useChangePassword() {
  return useOnlineMutation({
    mutationFn: postPasswordChange,
    topics: [],
    offlineMessage: "Changing your password needs a connection",
  });
}
