import { useNavigation } from "@react-navigation/native";

import { AppText, Avatar, Column, ListRow, Row, RowGroup, Sheet } from "../../../components";
import { joinParts } from "../../../helpers/format";
import { ROLES } from "../../../helpers/roles";
import { formatStanding } from "../lib/rankingLabels";

/** What an admin can do with a row. `filters` and `period` are those of the Rankings screen. */
export function RankingActionSheet({ row, filters, period, onClose }) {
  const navigation = useNavigation();
  const { userId, fullName } = row;

  function openScreen(name, params) {
    onClose();
    navigation.navigate(name, params);
  }

  return (
    <Sheet label={fullName} onClose={onClose}>
      <Row>
        <Avatar name={fullName} size={48} />
        <Column gap="none" isFlexible>
          <AppText role="heading" aria-level={2} variant="title">
            {fullName}
          </AppText>
          <AppText variant="secondary">
            {joinParts(ROLES[row.role].shortLabel, formatStanding(row))}
          </AppText>
        </Column>
      </Row>
      <RowGroup>
        <ListRow
          icon="list"
          tone="accent"
          title="Records behind this score"
          onPress={() => openScreen("Score", { userId, filters })}
        />
        <ListRow
          icon="stats-chart"
          tone="violet"
          title="Trend and pace"
          onPress={() => openScreen("PersonInsights", { userId, period })}
        />
        <ListRow
          icon="chatbubble-ellipses"
          title="Send feedback"
          onPress={() => openScreen("FeedbackForm", { toId: userId })}
        />
      </RowGroup>
    </Sheet>
  );
}
