import { ChipRow, FilterChip, SearchField } from "../../../components";
import { createOptions } from "../../../helpers/format";
import { ROLES } from "../../../helpers/roles";

const STATUS_LABELS = { active: "Active", invited: "Invited", deactivated: "Deactivated" };

export function UserFilters({ filters, onChange }) {
  return (
    <>
      <SearchField placeholder="Name or email" onSearch={(search) => onChange({ search })} />
      <ChipRow>
        <FilterChip
          label="Role"
          options={createOptions(ROLES)}
          value={filters.role}
          onChange={(role) => onChange({ role })}
        />
        <FilterChip
          label="Status"
          options={createOptions(STATUS_LABELS)}
          value={filters.status}
          onChange={(status) => onChange({ status })}
        />
      </ChipRow>
    </>
  );
}
