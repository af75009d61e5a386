import { useState } from "react";

import { AppText, ListRow, RowGroup, SectionHeader, TextButton } from "../../../components";
import { formatCount, joinParts } from "../../../helpers/format";
import { formatRowNumbers } from "../lib/importLabels";
import { findTargetField, omitAnswer } from "../lib/importOptions";
import { AnswerModal } from "./AnswerModal";
import { RowNumberTile } from "./RowNumberTile";

const COLLAPSED_ISSUE_COUNT = 6;
const MAX_LISTED_ISSUE_COUNT = 100;

export function IssueSection({ job, isBusy, onChange }) {
  const [openIssue, setOpenIssue] = useState(null);
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_ISSUE_COUNT);
  const { issues } = job.preview;
  if (issues.length === 0) return null;

  function saveAnswer({ value: replacement, label }) {
    const answer = { field: openIssue.field, value: openIssue.value, replacement, label };
    setOpenIssue(null);
    onChange({ answers: [...omitAnswer(job.answers, answer), answer] });
  }

  return (
    <>
      <SectionHeader title="Need a fix" />
      <RowGroup>
        {issues.slice(0, visibleCount).map((issue) => (
          <ListRow
            key={`${issue.field}:${issue.rowNumbers[0]}`}
            aria-label={`${formatRowNumbers(issue)}: ${issue.message}. ${issue.hint}`}
            leading={<RowNumberTile rowNumber={issue.rowNumbers[0]} tone="danger" />}
            title={issue.message}
            subtitle={joinParts(
              issue.rowCount > 1 && formatCount(issue.rowCount, "row"),
              issue.hint,
            )}
            disabled={isBusy}
            onPress={() => setOpenIssue(issue)}
          />
        ))}
        {issues.length > visibleCount && (
          <TextButton label="Show more" onPress={() => setVisibleCount(MAX_LISTED_ISSUE_COUNT)} />
        )}
      </RowGroup>
      {issues.length === MAX_LISTED_ISSUE_COUNT && (
        <AppText variant="secondary">
          The first {MAX_LISTED_ISSUE_COUNT} problems are listed. The download has every row.
        </AppText>
      )}
      {openIssue && (
        <AnswerModal
          issue={openIssue}
          field={findTargetField(job.preview, openIssue.field)}
          onAnswer={saveAnswer}
          onClose={() => setOpenIssue(null)}
        />
      )}
    </>
  );
}
