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
          Only those sent during {periodLabel}. The totals above also count interviews and
          placements from earlier ones.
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
