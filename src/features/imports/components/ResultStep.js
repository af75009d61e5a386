import { useNavigation } from "@react-navigation/native";

import { Button, Notice, Row, ScrollContent, StatTile, useConfirmation } from "../../../components";
import { formatNumber } from "../../../helpers/format";
import { formatDateTime } from "../../../helpers/time";
import { useImportActions } from "../hooks/useImportWrites";
import { formatRecordCount, IMPORT_KINDS } from "../lib/importLabels";
import { CountTiles } from "./CountTiles";
import { ImportFrame } from "./ImportFrame";
import { RefusedRowsButton } from "./RefusedRowsButton";
import { StepSummary } from "./StepSummary";

function UndoneSummary({ job }) {
  const keptCount = job.validRowCount - job.removedRowCount;
  return (
    <>
      <StepSummary
        icon="arrow-undo"
        tone="accent"
        title="Import undone"
        message="You can fix the file and import it again."
      />
      <Row gap="sm">
        <StatTile
          icon="trash"
          tone="danger"
          value={formatNumber(job.removedRowCount)}
          label="Removed"
        />
        <StatTile
          icon="shield-checkmark"
          tone="success"
          value={formatNumber(keptCount)}
          label="Kept: edited or used"
        />
      </Row>
    </>
  );
}

function CompletedSummary({ job }) {
  const requestConfirmation = useConfirmation();
  const actions = useImportActions(job.id);

  async function confirmUndo() {
    const isConfirmed = await requestConfirmation({
      icon: "arrow-undo",
      title: "Undo this import?",
      message: `The ${job.kind} it added are removed. Any that were edited or used since are kept.`,
      confirmLabel: `Remove ${job.kind}`,
      isDestructive: true,
    });
    if (isConfirmed) actions.undoRows();
  }

  return (
    <>
      <StepSummary
        icon="checkmark-circle"
        tone="success"
        title={`${formatRecordCount(job, job.validRowCount)} imported`}
        message={`By ${job.userName}, ${formatDateTime(job.committedAt)}`}
      />
      <CountTiles job={job} />
      {Boolean(job.failureMessage) && <Notice tone="danger" message={job.failureMessage} />}
      {job.hasRefusedRows && (
        <Notice message="Download the rows that need a fix within a day, correct them, and import that file." />
      )}
      <RefusedRowsButton job={job} />
      {job.validRowCount > 0 && (
        <Button
          label="Undo import"
          icon="arrow-undo-outline"
          variant="danger"
          isBusy={actions.isPending}
          onPress={confirmUndo}
        />
      )}
    </>
  );
}

export function ResultStep({ job }) {
  const navigation = useNavigation();
  const openList = () => navigation.replace(IMPORT_KINDS[job.kind].routeName);
  const openFileStep = () => navigation.setParams({ importId: undefined });
  const isUndone = job.status === "undone";
  return (
    <ImportFrame
      kind={job.kind}
      fileName={job.fileName}
      stepNumber={3}
      footer={
        isUndone ? (
          <Button label="Import again" onPress={openFileStep} />
        ) : (
          <Button label={`View ${job.kind}`} onPress={openList} />
        )
      }
    >
      <ScrollContent>
        {isUndone ? <UndoneSummary job={job} /> : <CompletedSummary job={job} />}
      </ScrollContent>
    </ImportFrame>
  );
}
