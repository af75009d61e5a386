import { AppText, Column, ProgressBar, Row } from "../../../components";
import { IMPORT_STATUSES } from "../lib/importLabels";

export function ImportProgress({ job }) {
  const { label } = IMPORT_STATUSES[job.status];
  const percentage = Math.round(job.progress * 100);
  return (
    <Column
      gap="sm"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
    >
      <Row justify="space-between">
        <AppText variant="label">{label}</AppText>
        <AppText variant="label" color="muted">
          {percentage}%
        </AppText>
      </Row>
      <ProgressBar ratio={job.progress} />
    </Column>
  );
}
