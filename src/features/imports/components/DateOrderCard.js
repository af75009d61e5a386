import { AppText, Card, CheckableChip, Row } from "../../../components";

const DATE_ORDER_LABELS = { month_first: "Month first", day_first: "Day first" };

/** Appears when no date of the file settles the order, and stays so that the answer can change. */
export function DateOrderCard({ job, isBusy, onChange }) {
  const { ambiguousDate } = job.preview;
  if (!ambiguousDate && !job.dateOrder) return null;
  return (
    <Card>
      <AppText variant="strong">How are the dates written?</AppText>
      {ambiguousDate && (
        <AppText variant="secondary" color="warning">
          “{ambiguousDate}” could be two dates. Choose one way for the whole file.
        </AppText>
      )}
      <Row role="radiogroup" aria-label="Date order" gap="sm" canWrap>
        {Object.entries(DATE_ORDER_LABELS).map(([dateOrder, label]) => (
          <CheckableChip
            key={dateOrder}
            role="radio"
            isChecked={dateOrder === job.dateOrder}
            label={label}
            disabled={isBusy}
            onPress={() => onChange({ dateOrder })}
          />
        ))}
      </Row>
    </Card>
  );
}
