import { IconButton, ListRow, RowGroup, SectionHeader } from "../../../components";
import { findTargetField, omitAnswer } from "../lib/importOptions";

export function AnswerSection({ job, isBusy, onChange }) {
  if (job.answers.length === 0) return null;

  function renderAnswer(answer) {
    const fieldLabel = findTargetField(job.preview, answer.field)?.label;
    const subject = answer.value ? `${fieldLabel} “${answer.value}”` : `${fieldLabel} when missing`;
    return (
      <ListRow
        key={`${answer.field}:${answer.value}`}
        icon="checkmark"
        tone="success"
        title={answer.label ?? answer.replacement}
        subtitle={subject}
        trailing={
          <IconButton
            icon="close"
            size={20}
            color="muted"
            label={`Remove the answer for ${subject}`}
            disabled={isBusy}
            onPress={() => onChange({ answers: omitAnswer(job.answers, answer) })}
          />
        }
      />
    );
  }

  return (
    <>
      <SectionHeader title="Your answers" />
      <RowGroup>{job.answers.map(renderAnswer)}</RowGroup>
    </>
  );
}
