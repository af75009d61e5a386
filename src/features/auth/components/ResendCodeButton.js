import { useMutation } from "@tanstack/react-query";

import { TextButton, useToast } from "../../../components";

export function ResendCodeButton({ onResend }) {
  const toast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: onResend,
    onSuccess: () => toast.showSuccess("Check your email for a new code"),
    onError: (error) => toast.showError(error.message),
  });
  return (
    <TextButton
      label={isPending ? "Sending…" : "Send a new code"}
      disabled={isPending}
      onPress={mutate}
    />
  );
}
