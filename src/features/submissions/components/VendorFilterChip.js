import { useState } from "react";

import {
  ListRow,
  ModalScreen,
  PickerFilterChip,
  RowGroup,
  ScrollContent,
  SearchField,
  SectionHeader,
} from "../../../components";
import { matchesSearch } from "../../../helpers/search";
import { useRecentJobs } from "../hooks/useSubmissionQueries";
import { removeDuplicates } from "../lib/suggestions";

function VendorPicker({ onSelect, onClose }) {
  const [search, setSearch] = useState("");
  const recentVendors = removeDuplicates(useRecentJobs().map((job) => job.vendorName));
  const vendors = recentVendors.filter((vendor) => matchesSearch([vendor], search));
  return (
    <ModalScreen title="Choose a vendor" onClose={onClose}>
      <ScrollContent>
        <SearchField placeholder="Any part of the name" onSearch={setSearch} />
        {Boolean(search) && (
          <RowGroup>
            <ListRow
              icon="search"
              tone="accent"
              title={`All vendors with “${search}”`}
              onPress={() => onSelect(search)}
            />
          </RowGroup>
        )}
        {vendors.length > 0 && (
          <>
            <SectionHeader title="Recent vendors" />
            <RowGroup>
              {vendors.map((vendor) => (
                <ListRow key={vendor} title={vendor} onPress={() => onSelect(vendor)} />
              ))}
            </RowGroup>
          </>
        )}
      </ScrollContent>
    </ModalScreen>
  );
}

export function VendorFilterChip({ value, onChange }) {
  return (
    <PickerFilterChip
      label="Vendor"
      value={value}
      valueLabel={value}
      onChange={onChange}
      renderPicker={(pickerProps) => <VendorPicker {...pickerProps} />}
    />
  );
}
