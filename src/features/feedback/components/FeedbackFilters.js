import { CheckableChip, ChipRow, FilterChip } from "../../../components";
import { useColleagueOptions } from "../../colleagues";
import { useCurrentUser } from "../../session";

export function FeedbackFilters({ filters, onChange }) {
  const user = useCurrentUser();
  const recipientOptions = useColleagueOptions(undefined, filters.toId);
  const isSent = filters.fromId === user.id;
  const isReceived = filters.toId === user.id;
  return (
    <ChipRow>
      <CheckableChip
        role="checkbox"
        label="Sent by me"
        isChecked={isSent}
        onPress={() => onChange({ fromId: isSent ? null : user.id, toId: null })}
      />
      <CheckableChip
        role="checkbox"
        label="Received"
        isChecked={isReceived}
        onPress={() => onChange({ fromId: null, toId: isReceived ? null : user.id })}
      />
      {!isReceived && (
        <FilterChip
          label="Sent to"
          options={recipientOptions}
          value={filters.toId}
          onChange={(toId) => onChange({ toId })}
        />
      )}
    </ChipRow>
  );
}
