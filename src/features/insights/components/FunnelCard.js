import { AppText, Card } from "../../../components";
import { formatNumber, formatShare } from "../lib/insightLabels";
import { MeterRow } from "./MeterRow";

const STAGES = [
  { label: "Submitted", countField: "submittedCount", tone: "accent" },
  { label: "Interviewed", countField: "interviewedCount", tone: "violet" },
  { label: "Placed", countField: "placedCount", tone: "success" },
];

export function FunnelCard({ funnel }) {
  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="strong">
        How far these submissions got
      </AppText>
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
