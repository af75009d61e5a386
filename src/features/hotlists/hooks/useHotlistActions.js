import { useNavigation } from "@react-navigation/native";

import { useConfirmation, useDiscardGuard, useToast } from "../../../components";
import { useDeleteHotlist, useSaveHotlist } from "./useHotlistWrites";

/** The editor's Save and Delete. Both reject on failure. `hotlist` is undefined until it is saved. */
export function useHotlistActions(hotlist, selection) {
  const navigation = useNavigation();
  const toast = useToast();
  const requestConfirmation = useConfirmation();
  const saving = useSaveHotlist(hotlist, selection);
  const deletion = useDeleteHotlist();
  const runUnguarded = useDiscardGuard(selection.hasChanges);

  async function saveHotlist(name) {
    const { id } = await saving.mutateAsync(name);
    navigation.setParams({ hotlistId: id });
    toast.showSuccess("Hotlist saved");
  }

  async function deleteHotlist() {
    const isConfirmed = await requestConfirmation({
      icon: "trash",
      title: `Delete ${hotlist.name}?`,
      message: "The candidates on it stay as they are.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletion.mutateAsync(hotlist.id);
    toast.showSuccess("Hotlist deleted");
    await runUnguarded(navigation.goBack);
  }

  return { isSaving: saving.isPending, saveHotlist, deleteHotlist };
}
