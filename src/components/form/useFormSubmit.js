import { useRef } from "react";
import { AccessibilityInfo } from "react-native";

// VoiceOver does not announce a view with the role "alert".
function announceFieldErrors(errors) {
  const messages = Object.values(errors).map((error) => error.message);
  AccessibilityInfo.announceForAccessibility(messages.join(". "));
}

/** Shows the `fields` of an ApiError at their inputs, and any other error as the form's root error. */
function showSubmitError(form, error) {
  const formValues = form.getValues();
  const fieldErrors = Object.entries(error.fields ?? {});
  for (const [name, messages] of fieldErrors) {
    form.setError(
      name in formValues ? name : "root",
      { message: messages[0] },
      { shouldFocus: true },
    );
  }
  if (fieldErrors.length === 0) form.setError("root", { type: error.code, message: error.message });
}

/** Returns a function that validates `form` and calls `onSubmit`. It ignores calls while it runs. */
export function useFormSubmit(form, onSubmit) {
  const isRunningRef = useRef(false);
  return async function submitForm() {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await form.handleSubmit(onSubmit, announceFieldErrors)();
    } catch (error) {
      showSubmitError(form, error);
      AccessibilityInfo.announceForAccessibility(error.message);
    } finally {
      isRunningRef.current = false;
    }
  };
}
