import { FlatList, StyleSheet } from "react-native";

import { spacing } from "../../../assets/theme";
import {
  AppText,
  Column,
  QueryContent,
  RefetchErrorNotice,
  useContentPadding,
  useRefreshControl,
} from "../../../components";
import { formatCount } from "../../../helpers/format";
import { useCurrentUser } from "../../session";
import { hasActivity } from "../lib/rankingLabels";
import { Podium } from "./Podium";
import { RankingRow } from "./RankingRow";
import { RankingsSkeleton } from "./RankingsSkeleton";

// Below this rank the user's row needs scrolling, so it is repeated under the podium.
const LAST_VISIBLE_RANK = 5;

function PointWeightsNote({ weights }) {
  return (
    <AppText variant="secondary" align="center" style={styles.note}>
      A submission earns {formatCount(weights.submission, "point")}, an interview{" "}
      {weights.interview} and a placement {weights.placement}. Ties go to the most placements.
    </AppText>
  );
}

/** `getPressHandler(row)` returns undefined for a row that the user cannot open. */
export function RankingList({ query, header, emptyState, getPressHandler }) {
  const user = useCurrentUser();
  const rows = query.data?.rows.some(hasActivity) ? query.data.rows : [];
  const ownRow = rows.find((row) => row.userId === user.id);

  function renderItem({ item }) {
    return (
      <RankingRow
        row={item}
        isOwn={item.userId === user.id}
        isFirst={item.rank === 1}
        isLast={item.rank === rows.length}
        onPress={getPressHandler(item)}
      />
    );
  }

  return (
    <FlatList
      data={rows}
      renderItem={renderItem}
      keyExtractor={(row) => row.userId}
      refreshControl={useRefreshControl(query.refetch)}
      contentContainerStyle={useContentPadding()}
      windowSize={7}
      ListHeaderComponent={
        <Column style={styles.header}>
          {header}
          <RefetchErrorNotice query={query} />
          {rows.length > 0 && <Podium rows={rows} getPressHandler={getPressHandler} />}
          {ownRow?.rank > LAST_VISIBLE_RANK && (
            <RankingRow row={ownRow} isOwn isFirst isLast onPress={getPressHandler(ownRow)} />
          )}
        </Column>
      }
      ListEmptyComponent={
        <QueryContent query={query} skeleton={<RankingsSkeleton />}>
          {() => emptyState}
        </QueryContent>
      }
      ListFooterComponent={
        rows.length > 0 ? <PointWeightsNote weights={user.company.pointWeights} /> : null
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  note: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});
