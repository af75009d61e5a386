import { useState } from "react";
import { useAnimatedRef } from "react-native-reanimated";

import {
  Button,
  isRecordGone,
  Notice,
  QueryScrollContent,
  RowGroup,
  Screen,
  ScrollContent,
  SwitchRow,
  TextButton,
  useToast,
} from "../../components";
import {
  formatHotlistLine,
  HotlistNameModal,
  HotlistPicker,
  HotlistPreview,
  HotlistShareButtons,
  useHotlist,
  useHotlistActions,
  useHotlistSelection,
} from "../../features/hotlists";
import { formatCount, joinParts } from "../../helpers/format";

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
  const showError = (error) => toast.showError(error.fields?.candidateIds?.[0] ?? error.message);

  function handleSave() {
    if (hotlist) saveHotlist(hotlist.name).catch(showError);
    else setIsNameModalVisible(true);
  }

  async function handleNameSubmit(name) {
    await saveHotlist(name);
    setIsNameModalVisible(false);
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
          onSubmit={handleNameSubmit}
          onClose={() => setIsNameModalVisible(false)}
        />
      )}
    </Screen>
  );
}

export function HotlistScreen({ route }) {
  const { hotlistId, initialCandidate } = route.params ?? {};
  const query = useHotlist(hotlistId);
  if (hotlistId && (!query.data || isRecordGone(query))) {
    return (
      <Screen title="Hotlist">
        <QueryScrollContent query={query} />
      </Screen>
    );
  }
  return <HotlistEditor hotlist={query.data} initialCandidate={initialCandidate} />;
}
