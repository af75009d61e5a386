import { radius } from "../../../assets/theme";
import { Card, Column, Row, Skeleton, SkeletonBlock } from "../../../components";

const STEP_HEIGHTS = [110, 140, 90];
const ROW_COUNT = 6;

export function RankingsSkeleton() {
  return (
    <Skeleton>
      <Card>
        <Row align="flex-end">
          {STEP_HEIGHTS.map((height) => (
            <Column key={height} isFlexible>
              <SkeletonBlock height={height} borderRadius={radius.input} />
            </Column>
          ))}
        </Row>
      </Card>
      <Card>
        <Column gap="xl">
          {Array.from({ length: ROW_COUNT }, (_, index) => (
            <Row key={index}>
              <SkeletonBlock width={20} height={20} />
              <Column gap="sm" isFlexible>
                <SkeletonBlock width="45%" />
                <SkeletonBlock width="75%" />
              </Column>
              <SkeletonBlock width={32} height={24} />
            </Row>
          ))}
        </Column>
      </Card>
    </Skeleton>
  );
}
