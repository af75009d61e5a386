import { ListRow, RowGroup } from "../../../components";
import { TARGET_TYPES } from "../lib/feedbackTargets";

/** `target` is { targetType, targetLabel }. Other props go to the ListRow. */
export function TargetRow({ target, ...rowProps }) {
  const { label, icon, tone } = TARGET_TYPES[target.targetType];
  return (
    <RowGroup>
      <ListRow icon={icon} tone={tone} title={target.targetLabel} subtitle={label} {...rowProps} />
    </RowGroup>
  );
}
