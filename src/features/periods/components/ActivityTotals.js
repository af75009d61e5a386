import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE } from "../../../assets/theme";
import { AppText, Row, Touchable } from "../../../components";
import { formatCount, formatNumber } from "../../../helpers/format";
import { useIsNarrowLayout } from "../../../helpers/useIsNarrowLayout";
import { ACTIVITY_KINDS } from "../lib/activityKinds";

const MAX_DISPLAY_COUNT = 999;
const MAX_NARROW_DISPLAY_COUNT = 99;

/** The figures of `counts` for a GradientCard. Each opens its list with `filters`. */
export function ActivityTotals({ counts, filters, activities = ACTIVITY_KINDS }) {
  const navigation = useNavigation();
  const maxDisplayCount = useIsNarrowLayout() ? MAX_NARROW_DISPLAY_COUNT : MAX_DISPLAY_COUNT;
  const hasLongFigure = activities.some(({ countField }) => counts[countField] > maxDisplayCount);
  return (
    <Row gap="sm" canWrap>
      {activities.map(({ kind, label, singularLabel, countField, routeName, routeFilters }) => (
        <Touchable
          key={kind}
          aria-label={formatCount(counts[countField], kind)}
          onPress={() => navigation.push(routeName, { ...filters, ...routeFilters })}
          style={styles.figure}
        >
          <AppText variant={hasLongFigure ? "title" : "display"} color="onPrimary">
            {formatNumber(counts[countField])}
          </AppText>
          <AppText variant="label" color="onPrimary">
            {counts[countField] === 1 ? singularLabel : label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE },
});
