import { useEffect, useRef } from "react";
import { useController } from "react-hook-form";

import { FieldFrame } from "./FieldFrame";
import { useFormLayout } from "./FormScrollView";
import { TextInputBox } from "./TextInputBox";

/** `children` appear under the input, for suggestions. Other props go to the TextInput. */
export function TextField({ name, label, hint, rules, isFlexible, children, ...inputProps }) {
  const { field, fieldState } = useController({ name, rules });
  const { ref, value, onChange } = field;
  const inputRef = useRef(null);
  const formLayout = useFormLayout();
  useEffect(() => formLayout?.registerInput(inputRef.current), [formLayout]);

  const returnKeyProps = !inputProps.multiline && {
    enterKeyHint: "next",
    submitBehavior: "submit",
    onSubmitEditing: () => formLayout?.focusInputAfter(inputRef.current),
  };
  return (
    <FieldFrame
      ref={ref}
      label={label}
      hint={hint}
      error={fieldState.error}
      isFlexible={isFlexible}
    >
      <TextInputBox
        ref={inputRef}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        isInvalid={fieldState.invalid}
        {...returnKeyProps}
        {...inputProps}
      />
      {children}
    </FieldFrame>
  );
}
