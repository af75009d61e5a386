import { CheckableChip, ChipRow, FilterChip } from "../../../components";
import { createOptions } from "../../../helpers/format";
import { NOTIFICATION_KINDS } from "../lib/notificationLabels";

export function NotificationFilters({ filters, onChange }) {
  const isUnread = Boolean(filters.isUnread);
  return (
    <ChipRow>
      <CheckableChip
        role="radio"
        label="All"
        isChecked={!isUnread}
        onPress={() => onChange({ isUnread: false })}
      />
      <CheckableChip
        role="radio"
        label="Unread"
        isChecked={isUnread}
        onPress={() => onChange({ isUnread: true })}
      />
      <FilterChip
        label="Type"
        options={createOptions(NOTIFICATION_KINDS)}
        value={filters.kind}
        onChange={(kind) => onChange({ kind })}
      />
    </ChipRow>
  );
}
