import { AppText, Card, Column } from "../../../components";
import { formatNumber } from "../../../helpers/format";
import { formatShare } from "../lib/insightLabels";
import { MeterRow } from "./MeterRow";

const STAGES = [
  { label: "Submitted", countField: "submittedCount", tone: "accent" },
  { label: "Interviewed", countField: "interviewedCount", tone: "violet" },
  { label: "Placed", countField: "placedCount", tone: "success" },
];

export function FunnelCard({ funnel, periodLabel }) {
  return (
    <Card>
      <Column gap="none">
        <AppText role="heading" aria-level={2} variant="strong">
          Submissions: how far they got
        </AppText>
        <AppText variant="secondary">
          Where those sent during {periodLabel} stand today. The totals above count interviews and
          placements on their own dates.
        </AppText>
      </Column>
      {STAGES.map(({ label, countField, tone }, index) => (
        <MeterRow
          key={label}
          label={label}
          note={index > 0 && formatShare(funnel[countField], funnel.submittedCount)}
          value={formatNumber(funnel[countField])}
          ratio={funnel[countField] / funnel.submittedCount}
          tone={tone}
        />
      ))}
    </Card>
  );
}
