import { useCreateMutation } from "../../../api/useCreateMutation";
import { useOnlineMutation } from "../../../api/useOnlineMutation";
import { getChangedFields } from "../../../helpers/formRules";
import { createOffice, deleteOffice, updateOffice } from "../api/officeApi";
import { getOfficeFields } from "../lib/officeForm";

const WRITE_OPTIONS = {
  topics: ["offices", "attendance", "leave"],
  offlineMessage: "Changing offices needs a connection",
};

/** Returns saveOffice(formValues, initialValues), which creates an office without `officeId`. */
export function useSaveOffice(officeId) {
  const creation = useCreateMutation({ ...WRITE_OPTIONS, mutationFn: createOffice });
  const update = useOnlineMutation({
    ...WRITE_OPTIONS,
    mutationFn: (changes) => updateOffice(officeId, changes),
  });
  return function saveOffice(formValues, initialValues) {
    const fields = getOfficeFields(formValues);
    if (!officeId) return creation.mutateAsync(fields);
    return update.mutateAsync(getChangedFields(getOfficeFields(initialValues), fields));
  };
}

export function useDeleteOffice() {
  return useOnlineMutation({ ...WRITE_OPTIONS, mutationFn: deleteOffice });
}
