import { FormProvider, useForm } from "react-hook-form";

import {
  ModalScreen,
  ScrollContent,
  SubmitButton,
  TextField,
  useFormSubmit,
} from "../../../components";
import { createRequiredTextRules } from "../../../helpers/formRules";

export function HotlistNameModal({ initialName = "", onSubmit, onClose }) {
  const form = useForm({ defaultValues: { name: initialName } });
  const submitForm = useFormSubmit(form, ({ name }) => onSubmit(name));
  return (
    <FormProvider {...form}>
      <ModalScreen
        title={initialName ? "Rename hotlist" : "Save hotlist"}
        onClose={onClose}
        footer={<SubmitButton label="Save hotlist" onPress={submitForm} />}
      >
        <ScrollContent>
          <TextField
            name="name"
            label="Hotlist name"
            placeholder="Such as Java and data"
            hint="A saved hotlist always shows each consultant's current details."
            rules={createRequiredTextRules("Enter a name")}
            autoFocus
            enterKeyHint="done"
            onSubmitEditing={submitForm}
          />
        </ScrollContent>
      </ModalScreen>
    </FormProvider>
  );
}
