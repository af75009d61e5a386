import { StyleSheet, View } from "react-native";

import { lightTheme } from "../../../assets/theme";
import { AppText, Column, Row } from "../../../components";
import { DEFAULT_WORKING_DAYS, formatDateAs, getWeekday } from "../../../helpers/time";
import { useCurrentUser } from "../../session";

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 40;

/** One bar for each working day, and for any other day that is today or has a count. */
export function DailyBars({ buckets, today }) {
  const workingDays = useCurrentUser().office?.workingDays ?? DEFAULT_WORKING_DAYS;
  const maxCount = Math.max(1, ...buckets.map((bucket) => bucket.count));
  const visibleBuckets = buckets.filter(
    ({ startDate, count }) =>
      count > 0 || startDate === today || workingDays.includes(getWeekday(startDate)),
  );
  return (
    <Row gap="xs" align="flex-end" aria-hidden>
      {visibleBuckets.map(({ startDate, count }) => (
        <Column key={startDate} gap="xs" style={styles.day}>
          <View
            style={[
              styles.bar,
              startDate === today && styles.todayBar,
              { height: MIN_BAR_HEIGHT + (count / maxCount) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) },
            ]}
          />
          <AppText variant="caption" color="onPrimary" allowFontScaling={false}>
            {formatDateAs(startDate, "dd")[0]}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { width: 14, alignItems: "center" },
  bar: { width: 11, borderRadius: 4, backgroundColor: lightTheme.colors.onPrimaryMuted },
  todayBar: { backgroundColor: lightTheme.colors.onPrimary },
});
