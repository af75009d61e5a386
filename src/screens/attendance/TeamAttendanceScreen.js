import { useState } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../../assets/theme";
import { Column, Screen, SearchField, SegmentedControl } from "../../components";
import {
  DateStepper,
  formatMonthParameter,
  TeamDayList,
  TeamMonthList,
} from "../../features/attendance";
import { ExportButton } from "../../features/exports";
import { useCurrentUser } from "../../features/session";
import { getDateString } from "../../helpers/time";
import { useNow } from "../../helpers/useNow";

const UNIT_OPTIONS = [
  { value: "day", label: "By day" },
  { value: "month", label: "By person" },
];

export function TeamAttendanceScreen({ route }) {
  const { company } = useCurrentUser();
  const today = getDateString(useNow(), company.timeZone);
  const [unit, setUnit] = useState("day");
  const [date, setDate] = useState(today);
  const [search, setSearch] = useState("");
  return (
    <Screen
      title="Team attendance"
      action={
        <ExportButton kind="attendance" filters={{ month: formatMonthParameter(date), search }} />
      }
    >
      <Column gap="xs" style={styles.controls}>
        <SegmentedControl options={UNIT_OPTIONS} value={unit} onChange={setUnit} />
        <DateStepper unit={unit} date={date} today={today} onChange={setDate} />
        <SearchField placeholder="Name" onSearch={setSearch} />
      </Column>
      {unit === "day" ? (
        <TeamDayList
          date={date === today ? undefined : date}
          search={search}
          initialGroup={route.params?.group}
        />
      ) : (
        <TeamMonthList date={date} search={search} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});
