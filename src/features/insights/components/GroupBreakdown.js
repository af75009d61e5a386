import { useNavigation } from "@react-navigation/native";

import {
  AppText,
  Card,
  Column,
  EmptyState,
  QueryContent,
  Skeleton,
  SkeletonBlock,
} from "../../../components";
import { formatNumber, joinParts } from "../../../helpers/format";
import { useBreakdown } from "../hooks/useInsightQueries";
import { formatShare } from "../lib/insightLabels";
import { MeterRow } from "./MeterRow";

const SKELETON_ROW_COUNT = 8;
const FILTER_NAMES_BY_GROUP = { vendor: "vendorName", client: "client" };

function GroupSkeleton() {
  return (
    <Skeleton>
      <Card>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <Column key={index} gap="sm">
            <SkeletonBlock width="40%" />
            <SkeletonBlock height={8} />
            <SkeletonBlock width="60%" />
          </Column>
        ))}
      </Card>
    </Skeleton>
  );
}

function GroupList({ group, funnels, selection }) {
  const navigation = useNavigation();

  function openSubmissions(name) {
    navigation.push("Submissions", {
      [FILTER_NAMES_BY_GROUP[group]]: name,
      dateFrom: selection.startDate,
      dateTo: selection.endDate,
    });
  }

  if (funnels.length === 0) {
    return <EmptyState isCompact icon="business" title="No submissions this period" />;
  }
  return (
    <Card>
      <AppText role="heading" aria-level={2} variant="strong">
        Top {group}s by submissions
      </AppText>
      {funnels.map(({ name, submittedCount, interviewedCount, placedCount }) => (
        <MeterRow
          key={name}
          label={name}
          value={formatNumber(submittedCount)}
          detail={joinParts(
            `${formatNumber(interviewedCount)} interviewed (${formatShare(interviewedCount, submittedCount)})`,
            `${formatNumber(placedCount)} placed`,
          )}
          ratio={submittedCount / funnels[0].submittedCount}
          tone="accent"
          onPress={() => openSubmissions(name)}
        />
      ))}
    </Card>
  );
}

/** `group` is "vendor" or "client". */
export function GroupBreakdown({ group, selection }) {
  const query = useBreakdown(group, selection.parameters);
  return (
    <QueryContent query={query} skeleton={<GroupSkeleton />}>
      {({ groups }) => <GroupList group={group} funnels={groups} selection={selection} />}
    </QueryContent>
  );
}
