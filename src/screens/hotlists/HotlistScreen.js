import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useAnimatedRef } from "react-native-reanimated";

import {
  Button,
  Notice,
  RecordFormLoader,
  RowGroup,
  Screen,
  ScrollContent,
  SwitchRow,
  TextButton,
  useConfirmation,
  useDiscardGuard,
  useToast,
} from "../../components";
import {
  formatHotlistLine,
  HotlistNameModal,
  HotlistPicker,
  HotlistPreview,
  HotlistShareButtons,
  useDeleteHotlist,
  useHotlist,
  useHotlistSelection,
  useSaveHotlist,
} from "../../features/hotlists";
import { formatCount, joinParts } from "../../helpers/format";

function useHotlistActions(hotlist, selection) {
  const navigation = useNavigation();
  const toast = useToast();
  const requestConfirmation = useConfirmation();
  const saving = useSaveHotlist(hotlist);
  const deletion = useDeleteHotlist();
  const runUnguarded = useDiscardGuard(selection.hasChanges);

  function closeScreen(message) {
    toast.showSuccess(message);
    return runUnguarded(navigation.goBack);
  }

  return {
    isSaving: saving.isPending,
    async saveHotlist(name) {
      await saving.mutateAsync({ name, candidateIds: selection.candidateIds });
      await closeScreen("Hotlist saved");
    },
    async deleteHotlist() {
      const isConfirmed = await requestConfirmation({
        icon: "trash",
        title: `Delete ${hotlist.name}?`,
        message: "The candidates on it stay as they are.",
        confirmLabel: "Delete",
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deletion.mutateAsync(hotlist.id);
      await closeScreen("Hotlist deleted");
    },
  };
}

function HotlistEditor({ hotlist, initialCandidate }) {
  const toast = useToast();
  const scrollViewRef = useAnimatedRef();
  const selection = useHotlistSelection(hotlist, initialCandidate);
  const { isSaving, saveHotlist, deleteHotlist } = useHotlistActions(hotlist, selection);
  const [includeRate, setIncludeRate] = useState(false);
  const [includeInProcess, setIncludeInProcess] = useState(false);
  const [isNameModalVisible, setIsNameModalVisible] = useState(false);
  const lines = selection.candidates.map((candidate) =>
    formatHotlistLine(candidate, { includeRate }),
  );
  const showError = (error) => toast.showError(error.message);

  function handleSave() {
    if (hotlist) saveHotlist(hotlist.name).catch(showError);
    else setIsNameModalVisible(true);
  }

  return (
    <Screen
      title="Hotlist"
      subtitle={joinParts(hotlist?.name, `${lines.length} picked`)}
      action={
        selection.hasChanges && (
          <TextButton
            label={isSaving ? "Saving…" : "Save"}
            disabled={isSaving}
            onPress={handleSave}
          />
        )
      }
      footer={<HotlistShareButtons lines={lines} excludedCount={selection.excludedCount} />}
    >
      <ScrollContent ref={scrollViewRef}>
        {selection.excludedCount > 0 && (
          <Notice
            tone="warning"
            title={`${formatCount(selection.excludedCount, "consultant")} left out`}
            message="Placed, inactive, deleted or reassigned since you saved."
            action={{ label: "Remove", onPress: selection.removeExcluded }}
          />
        )}
        <HotlistPicker
          selection={selection}
          includeInProcess={includeInProcess}
          scrollViewRef={scrollViewRef}
        />
        <RowGroup>
          <SwitchRow
            label="Include rate"
            hint="Names always show as initials"
            value={includeRate}
            onChange={setIncludeRate}
          />
          <SwitchRow
            label="List consultants in process"
            hint="Adds Submitted and Interviewing"
            value={includeInProcess}
            onChange={setIncludeInProcess}
          />
        </RowGroup>
        <HotlistPreview lines={lines} />
        {hotlist && (
          <>
            <Button label="Rename" variant="tonal" onPress={() => setIsNameModalVisible(true)} />
            <Button
              label="Delete hotlist"
              variant="danger"
              onPress={() => deleteHotlist().catch(showError)}
            />
          </>
        )}
      </ScrollContent>
      {isNameModalVisible && (
        <HotlistNameModal
          initialName={hotlist?.name}
          onSubmit={saveHotlist}
          onClose={() => setIsNameModalVisible(false)}
        />
      )}
    </Screen>
  );
}

export function HotlistScreen({ route }) {
  const { hotlistId, initialCandidate } = route.params ?? {};
  const query = useHotlist(hotlistId);
  if (!hotlistId) return <HotlistEditor initialCandidate={initialCandidate} />;
  return (
    <RecordFormLoader title="Hotlist" query={query}>
      {(hotlist) => <HotlistEditor hotlist={hotlist} />}
    </RecordFormLoader>
  );
}
