import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { radius, useTheme } from "../../../assets/theme";
import { AppText, ListRow } from "../../../components";
import { joinParts } from "../../../helpers/format";
import { countDaysBetween, formatDateAs, getDateString } from "../../../helpers/time";
import { RecordStatusBadge } from "../../sync";
import { formatInterviewTitle, INTERVIEW_ROUNDS } from "../lib/interviewLabels";
import { describeStartTime } from "../lib/interviewTimes";

const DAYS_PER_WEEK = 7;

function DateTile({ date, tone }) {
  const { tones } = useTheme();
  const isWithinWeek = Math.abs(countDaysBetween(getDateString(), date)) < DAYS_PER_WEEK;
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
      <AppText variant="section" color={tone} maxFontSizeMultiplier={1.3} style={styles.dateLabel}>
        {formatDateAs(date, isWithinWeek ? "ddd" : "MMM")}
      </AppText>
      <AppText variant="title" color={tone} maxFontSizeMultiplier={1.3} style={styles.dayNumber}>
        {formatDateAs(date, "D")}
      </AppText>
    </View>
  );
}

/** A compact row of a RowGroup that opens Interview Detail. */
export function InterviewRow({ interview, tone }) {
  const navigation = useNavigation();
  const { zoneTime, deviceTime } = describeStartTime(interview);
  const round = { label: INTERVIEW_ROUNDS[interview.round].shortLabel, tone: "violet" };
  return (
    <ListRow
      leading={<DateTile date={getDateString(interview.startsAt)} tone={tone} />}
      title={formatInterviewTitle(interview)}
      subtitle={joinParts(zoneTime, deviceTime)}
      trailing={<RecordStatusBadge record={interview} status={round} />}
      onPress={() => navigation.navigate("InterviewDetail", { interviewId: interview.id })}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 44,
    minHeight: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.input,
  },
  dateLabel: { fontSize: 11, lineHeight: 14 },
  dayNumber: { fontSize: 18, lineHeight: 20 },
});
