import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, radius, spacing, useTheme } from "../../../assets/theme";
import { AppText, Badge, Column, Icon, Row, Touchable } from "../../../components";
import { formatDateAs } from "../../../helpers/time";
import { useCurrentUser } from "../../session";
import { DAY_STATUSES, describeDay } from "../lib/attendanceLabels";
import { splitIntoWeeks } from "../lib/months";

const LEGEND = Object.values(DAY_STATUSES).filter(({ isMarked }) => isMarked);

function DayCell({ day, currentDate, onPress }) {
  const { tones } = useTheme();
  const { label, tone, icon, isMarked } = describeDay(day, currentDate);
  const isToday = day.date === currentDate;
  const dateLabel = formatDateAs(day.date, "dddd, MMMM D");
  return (
    <Touchable
      aria-label={`${isToday ? "Today, " : ""}${dateLabel}: ${label}`}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[
          styles.day,
          isMarked && { backgroundColor: tones[tone].tint },
          isToday && [styles.today, { borderColor: tones.accent.text }],
        ]}
      >
        <AppText variant="label" color={isMarked ? tone : "muted"} maxFontSizeMultiplier={1.4}>
          {formatDateAs(day.date, "D")}
        </AppText>
        <View style={styles.mark}>{isMarked && <Icon name={icon} size={10} color={tone} />}</View>
      </View>
    </Touchable>
  );
}

export function MonthGrid({ calendar, onSelectDate }) {
  const { company } = useCurrentUser();
  const weeks = splitIntoWeeks(calendar.days, company.weekStartsOn);
  // The second week of a month always has seven days.
  const fullWeek = weeks[1];
  return (
    <Column gap="none">
      <Row aria-hidden gap="none">
        {fullWeek.map(({ date }) => (
          <AppText key={date} variant="caption" color="muted" align="center" style={styles.weekday}>
            {formatDateAs(date, "dd")[0]}
          </AppText>
        ))}
      </Row>
      {weeks.map((week, weekIndex) => (
        <Row key={weekIndex} gap="none">
          {week.map((day, index) =>
            day ? (
              <DayCell
                key={day.date}
                day={day}
                currentDate={calendar.currentDate}
                onPress={() => onSelectDate(day.date)}
              />
            ) : (
              <View key={index} style={styles.cell} />
            ),
          )}
        </Row>
      ))}
      <Row aria-hidden canWrap gap="xs" justify="center" style={styles.legend}>
        {LEGEND.map(({ label, tone, icon }) => (
          <Badge key={label} label={label} tone={tone} icon={icon} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1, paddingBottom: spacing.xs },
  cell: { flex: 1, padding: 2 },
  day: {
    minHeight: MIN_TOUCH_SIZE - 4,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.input,
  },
  today: { borderWidth: 2 },
  mark: { height: 11 },
  legend: { alignSelf: "center", maxWidth: 290, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
