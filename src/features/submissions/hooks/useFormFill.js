import { useFormContext } from "react-hook-form";

/** Returns fillForm(values), which sets fields of the enclosing form as if the user had typed. */
export function useFormFill() {
  const { setValue, getFieldState } = useFormContext();
  return function fillForm(values) {
    for (const [name, value] of Object.entries(values)) {
      setValue(name, value, { shouldDirty: true, shouldValidate: getFieldState(name).invalid });
    }
  };
}
