import { useState } from "react";

import {
  ActiveFilterChip,
  Chip,
  ListRow,
  ModalScreen,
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
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  function selectVendor(vendor) {
    setIsPickerVisible(false);
    onChange(vendor);
  }

  if (value) return <ActiveFilterChip label={value} onClear={() => onChange(undefined)} />;
  return (
    <>
      <Chip label="Vendor" trailingIcon="chevron-down" onPress={() => setIsPickerVisible(true)} />
      {isPickerVisible && (
        <VendorPicker onSelect={selectVendor} onClose={() => setIsPickerVisible(false)} />
      )}
    </>
  );
}
