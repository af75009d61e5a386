import { Icon } from "../display/Icon";
import { ListRow } from "../layout/ListRow";

export function RadioRow({ isChecked, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isChecked}
      trailing={isChecked && <Icon name="checkmark-circle" size={22} color="accent" />}
      {...rowProps}
    />
  );
}
