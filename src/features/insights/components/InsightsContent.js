import {
  Card,
  Column,
  QueryScrollContent,
  Row,
  Skeleton,
  SkeletonBlock,
} from "../../../components";
import { PeriodPicker } from "../../periods";

const UNIT_OPTIONS = [
  { value: "week", label: "Week" },
  { value: "month", label: "Month" },
  { value: "quarter", label: "Quarter" },
];
const SKELETON_BAR_HEIGHTS = [60, 84, 72, 104, 116, 78];

function InsightsSkeleton() {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width="40%" />
        <SkeletonBlock width="30%" height={36} />
        <SkeletonBlock height={8} />
        <SkeletonBlock width="60%" />
      </Card>
      <Card>
        <SkeletonBlock width="50%" />
        <Row gap="lg" align="flex-end">
          {SKELETON_BAR_HEIGHTS.map((height) => (
            <Column key={height} isFlexible>
              <SkeletonBlock height={height} />
            </Column>
          ))}
        </Row>
      </Card>
    </Skeleton>
  );
}

/** The period picker above `children(insights)`, or above the loading or error state. */
export function InsightsContent({ query, selection, children }) {
  return (
    <QueryScrollContent
      query={query}
      header={<PeriodPicker unitOptions={UNIT_OPTIONS} selection={selection} />}
      skeleton={<InsightsSkeleton />}
    >
      {children}
    </QueryScrollContent>
  );
}
