import {
  Button,
  Notice,
  RefetchErrorNotice,
  ScrollContent,
  TextButton,
  useConfirmation,
} from "../../../components";
import { useImportActions } from "../hooks/useImportWrites";
import { formatRecordCount, isImportRunning } from "../lib/importLabels";
import { AnswerSection } from "./AnswerSection";
import { ColumnSection } from "./ColumnSection";
import { CountTiles } from "./CountTiles";
import { DateOrderCard } from "./DateOrderCard";
import { ImportFrame } from "./ImportFrame";
import { ImportProgress } from "./ImportProgress";
import { IssueSection } from "./IssueSection";
import { RefusedRowsButton } from "./RefusedRowsButton";
import { RowSection } from "./RowSection";
import { SheetSelector } from "./SheetSelector";

function getCommitBlocker(job) {
  if (job.preview.ambiguousDate) return "Choose the date order";
  return job.validRowCount === 0 ? "Nothing to import" : null;
}

export function ReviewStep({ query, onDiscard }) {
  const job = query.data;
  const { sensitiveHeadings, readyRows, duplicateRows } = job.preview;
  const requestConfirmation = useConfirmation();
  const actions = useImportActions(job.id);
  const isChecking = isImportRunning(job);
  const isBusy = isChecking || actions.isPending;
  const optionProps = { job, isBusy, onChange: actions.updateOptions };
  const commitBlocker = getCommitBlocker(job);

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      icon: "trash",
      title: "Discard this file?",
      message: "Nothing from it has been saved. Your column matches and answers will be lost.",
      confirmLabel: "Discard",
      isDestructive: true,
    });
    if (isConfirmed) actions.discardFile(onDiscard);
  }

  const commitButton = (
    <Button
      label={commitBlocker ?? `Import ${formatRecordCount(job, job.validRowCount)}`}
      isDisabled={Boolean(commitBlocker)}
      isBusy={actions.isPending}
      onPress={actions.commitRows}
    />
  );

  return (
    <ImportFrame
      kind={job.kind}
      fileName={job.fileName}
      stepNumber={2}
      footer={isChecking ? <ImportProgress job={job} /> : commitButton}
    >
      <ScrollContent>
        <RefetchErrorNotice query={query} />
        {Boolean(job.failureMessage) && <Notice tone="danger" message={job.failureMessage} />}
        <SheetSelector {...optionProps} />
        <CountTiles job={job} />
        <DateOrderCard {...optionProps} />
        <ColumnSection {...optionProps} />
        {sensitiveHeadings.length > 0 && (
          <Notice
            tone="success"
            icon="lock-closed"
            message={`Removed for privacy: ${sensitiveHeadings.join(", ")}`}
          />
        )}
        <IssueSection {...optionProps} />
        <Notice message="Nothing is saved until you import. Only the ready rows are added." />
        <RefusedRowsButton job={job} />
        <AnswerSection {...optionProps} />
        <RowSection title="Ready" tone="success" rows={readyRows} totalCount={job.validRowCount} />
        <RowSection
          title="Already here"
          tone="accent"
          rows={duplicateRows}
          totalCount={job.duplicateRowCount}
        />
        <TextButton
          label="Discard this file"
          color="danger"
          disabled={isBusy}
          onPress={confirmDiscard}
        />
      </ScrollContent>
    </ImportFrame>
  );
}
