import { Chip, ChipRow, FilterChip } from "../../../components";
import { createOptions } from "../../../helpers/format";
import { NOTIFICATION_KINDS } from "../lib/notificationLabels";

export function NotificationFilters({ filters, onChange }) {
  const isUnread = Boolean(filters.isUnread);
  return (
    <ChipRow>
      <Chip
        role="radio"
        label="All"
        aria-checked={!isUnread}
        isSelected={!isUnread}
        onPress={() => onChange({ isUnread: false })}
      />
      <Chip
        role="radio"
        label="Unread"
        aria-checked={isUnread}
        isSelected={isUnread}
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
