import { StyleSheet } from "react-native";

import { AppText, GradientCard, Row } from "../../../components";
import { formatDate, getDateString } from "../../../helpers/time";
import { useNow } from "../../../helpers/useNow";
import { LiveBadge } from "../../live";
import { ActivityTotals } from "../../periods";
import { useCurrentUser } from "../../session";

export function TeamTodayCard({ home }) {
  const { timeZone } = useCurrentUser().company;
  const { companyDate, teamToday } = home;
  // Cached figures can be from an earlier day.
  const isOutdated = companyDate < getDateString(useNow(), timeZone);
  return (
    <GradientCard>
      <Row justify="space-between" style={styles.header}>
        <AppText role="heading" aria-level={2} variant="label" color="onPrimary">
          {isOutdated ? `Team on ${formatDate(companyDate)}` : "Team today"}
        </AppText>
        <LiveBadge />
      </Row>
      <ActivityTotals counts={teamToday} filters={{ dateFrom: companyDate, dateTo: companyDate }} />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  // The height of the badge, so that the card keeps its size when the badge appears.
  header: { minHeight: 24 },
});
