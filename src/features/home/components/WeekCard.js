import { useNavigation } from "@react-navigation/native";
import Animated from "react-native-reanimated";

import {
  AppText,
  Column,
  GradientCard,
  Icon,
  ProgressBar,
  Row,
  Touchable,
} from "../../../components";
import { formatCount } from "../../../helpers/format";
import { findActivityKind, formatPeriod, usePeriodSelection } from "../../periods";
import { formatStanding } from "../../rankings";
import { useTargetFeedback } from "../hooks/useTargetFeedback";
import { formatTargetProgress } from "../lib/homeLabels";
import { DailyBars } from "./DailyBars";

const CURRENT_WEEK = { unit: "week", offset: 0 };

/** A recruiter's submissions against their target, or a Support Specialist's interviews. */
export function WeekCard({ home }) {
  const navigation = useNavigation();
  const currentWeek = usePeriodSelection(CURRENT_WEEK);
  const { weeklyRanking, weeklyTrend } = home;
  const { kind, label, countField } = findActivityKind(weeklyTrend.kind);
  const count = weeklyRanking[countField];
  const target = kind === "submission" ? home.weeklySubmissionTarget : 0;
  const isReached = target > 0 && count >= target;
  const feedbackStyle = useTargetFeedback(isReached);

  // Cached figures can be from an earlier week.
  const { startDate } = weeklyTrend.buckets[0];
  const isOutdated = startDate < currentWeek.startDate;
  const title = `${label} ${isOutdated ? formatPeriod("week", startDate) : "this week"}`;
  const targetText = target > 0 ? ` of ${target}` : "";
  const progressText =
    target > 0 ? formatTargetProgress(count, target) : formatCount(weeklyRanking.points, "pt");
  const standingText = formatStanding(weeklyRanking);

  return (
    <Animated.View style={feedbackStyle}>
      <Touchable
        aria-label={`${title}: ${count}${targetText}. ${progressText}. ${standingText}`}
        onPress={() => navigation.navigate("PersonInsights", { period: CURRENT_WEEK })}
      >
        <GradientCard>
          <Row gap="sm" align="flex-end">
            <Column gap="none" isFlexible>
              <AppText variant="label" color="onPrimary">
                {title}
              </AppText>
              <Row gap="none" align="baseline" canWrap>
                <AppText variant="display" color="onPrimary">
                  {count}
                </AppText>
                <AppText variant="strong" color="onPrimary">
                  {targetText}
                </AppText>
              </Row>
            </Column>
            <DailyBars buckets={weeklyTrend.buckets} today={currentWeek.today} />
          </Row>
          {target > 0 && (
            <ProgressBar ratio={count / target} color="onPrimary" trackColor="onPrimaryMuted" />
          )}
          <Row justify="space-between" canWrap>
            <Row gap="xs">
              {isReached && <Icon name="checkmark-circle" size={16} color="onPrimary" />}
              <AppText variant="label" color="onPrimary">
                {progressText}
              </AppText>
            </Row>
            <AppText variant="label" color="onPrimary">
              {standingText}
            </AppText>
          </Row>
        </GradientCard>
      </Touchable>
    </Animated.View>
  );
}
