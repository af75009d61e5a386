import { useState } from "react";
import { StyleSheet } from "react-native";

import { radius, spacing } from "../../../assets/theme";
import {
  Card,
  QueryContent,
  RefetchErrorNotice,
  Skeleton,
  SkeletonBlock,
} from "../../../components";
import { getDateString } from "../../../helpers/time";
import { AttendanceTotalsTiles } from "./AttendanceTotalsTiles";
import { DateStepper } from "./DateStepper";
import { DaySheet } from "./DaySheet";
import { MonthGrid } from "./MonthGrid";
import { MonthSummary } from "./MonthSummary";

function GridSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: 6 }, (_, index) => (
        <SkeletonBlock key={index} height={40} borderRadius={radius.input} />
      ))}
    </Skeleton>
  );
}

/** `query` comes from useAttendanceCalendar. `monthDate` is undefined for the current month. */
export function AttendanceMonth({ query, monthDate, isOwn, onChangeMonth }) {
  const [selectedDate, setSelectedDate] = useState(null);
  const calendar = query.data;
  const selectedDay = calendar?.days.find(({ date }) => date === selectedDate);
  return (
    <>
      <RefetchErrorNotice query={query} />
      <AttendanceTotalsTiles totals={calendar?.totals} />
      <Card style={styles.calendar}>
        <DateStepper
          unit="month"
          date={monthDate ?? calendar?.currentDate ?? getDateString()}
          onChange={onChangeMonth}
        />
        <QueryContent query={query} skeleton={<GridSkeleton />}>
          {() => <MonthGrid calendar={calendar} onSelectDate={setSelectedDate} />}
        </QueryContent>
      </Card>
      {calendar && <MonthSummary calendar={calendar} onSelectDate={setSelectedDate} />}
      {selectedDay && (
        <DaySheet
          day={selectedDay}
          calendar={calendar}
          isOwn={isOwn}
          onClose={() => setSelectedDate(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: spacing.xs, padding: spacing.sm, paddingTop: spacing.xs },
});
