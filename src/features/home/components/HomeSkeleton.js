import { radius } from "../../../assets/theme";
import { Card, Column, Row, Skeleton, SkeletonBlock, SkeletonRow } from "../../../components";

function RowsSkeleton({ rowCount }) {
  return (
    <Card>
      <Column gap="xl">
        {Array.from({ length: rowCount }, (_, index) => (
          <SkeletonRow key={index} />
        ))}
      </Column>
    </Card>
  );
}

export function HomeSkeleton({ isAdmin }) {
  return (
    <Skeleton>
      {!isAdmin && <RowsSkeleton rowCount={1} />}
      <Card>
        <SkeletonBlock width="45%" />
        <SkeletonBlock width="30%" height={36} />
        <SkeletonBlock height={8} />
        <SkeletonBlock width="70%" />
      </Card>
      <Card>
        <Row justify="space-around">
          {Array.from({ length: isAdmin ? 3 : 4 }, (_, index) => (
            <Column key={index} gap="sm">
              <SkeletonBlock width={46} height={46} borderRadius={radius.input} />
              <SkeletonBlock width={46} />
            </Column>
          ))}
        </Row>
      </Card>
      <RowsSkeleton rowCount={3} />
    </Skeleton>
  );
}
