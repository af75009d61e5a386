import { useState } from "react";

import { ActiveFilterChip, Chip, OptionPicker } from "../../../components";
import { formatDateRange, getDateString } from "../../../helpers/time";
import { useServices } from "../../../services";
import { useCurrentUser } from "../../session";
import { formatDateFilter, listDatePresets } from "../lib/dateRanges";

const CUSTOM_OPTION = { value: "custom", label: "Choose dates" };

/** Calls `onChange({ dateFrom, dateTo })` with inclusive dates in company time. */
export function DateRangeFilterChip({ dateFrom, dateTo, onChange }) {
  const { DateTimePicker } = useServices();
  const { timeZone, weekStartsOn } = useCurrentUser().company;
  const [openPicker, setOpenPicker] = useState(null);
  const [firstDate, setFirstDate] = useState(null);
  const today = getDateString(new Date(), timeZone);
  const presets = listDatePresets(today, weekStartsOn);
  const closePicker = () => setOpenPicker(null);

  function selectOption(value) {
    if (value === CUSTOM_OPTION.value) setOpenPicker("firstDate");
    else onChange({ dateFrom: presets[value].dateFrom, dateTo: presets[value].dateTo });
  }

  function selectFirstDate(date) {
    setFirstDate(date);
    setOpenPicker("lastDate");
  }

  function selectLastDate(lastDate) {
    const [earlierDate, laterDate] = [firstDate, lastDate].sort();
    onChange({ dateFrom: earlierDate, dateTo: laterDate });
  }

  if (dateFrom || dateTo) {
    return (
      <ActiveFilterChip
        label={formatDateFilter({ dateFrom, dateTo }, presets)}
        onClear={() => onChange({ dateFrom: undefined, dateTo: undefined })}
      />
    );
  }
  const presetOptions = presets.map((preset, index) => ({
    value: index,
    label: preset.label,
    hint: formatDateRange(preset.dateFrom, preset.dateTo),
  }));
  return (
    <>
      <Chip label="Date" trailingIcon="chevron-down" onPress={() => setOpenPicker("presets")} />
      {openPicker === "presets" && (
        <OptionPicker
          title="Date"
          options={[...presetOptions, CUSTOM_OPTION]}
          onSelect={selectOption}
          onClose={closePicker}
        />
      )}
      {openPicker === "firstDate" && (
        <DateTimePicker
          mode="date"
          title="First day"
          value={today}
          onSelect={selectFirstDate}
          onClose={closePicker}
        />
      )}
      {openPicker === "lastDate" && (
        <DateTimePicker
          mode="date"
          title="Last day"
          value={today}
          onSelect={selectLastDate}
          onClose={closePicker}
        />
      )}
    </>
  );
}
