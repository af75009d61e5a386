import { useFormState } from "react-hook-form";

import { UNREACHABLE_CODE } from "../../api/ApiError";
import { Button } from "../controls/Button";
import { Notice } from "../display/Notice";

/** The submit button of the enclosing FormProvider, under the form's root error. */
export function SubmitButton({ label, ...buttonProps }) {
  const { errors, isSubmitting } = useFormState();
  const isRetry = errors.root?.type === UNREACHABLE_CODE;
  return (
    <>
      {errors.root && <Notice tone="danger" title={errors.root.message} />}
      <Button label={isRetry ? "Retry" : label} isBusy={isSubmitting} {...buttonProps} />
    </>
  );
}
