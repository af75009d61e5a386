import { Card, CardTitle, Divider, Icon, IconText, IconTile, Row } from "../../../components";
import { formatCount, joinParts } from "../../../helpers/format";
import { formatWallTime } from "../../../helpers/time";
import { formatTimeZone } from "../../../helpers/timeZones";
import { formatWorkingDays, isNightShift } from "../lib/officeHours";

export function OfficeCard({ office, onPress }) {
  return (
    <Card onPress={onPress}>
      <Row>
        <IconTile icon="business" tone="accent" />
        <CardTitle
          title={office.name}
          subtitle={joinParts(
            formatCount(office.userCount, "person", "people"),
            formatTimeZone(office.timeZone),
          )}
        />
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
      <Divider />
      <Row canWrap>
        {isNightShift(office) && <IconText icon="moon" color="violet" text="Nights" />}
        <IconText icon="calendar-outline" text={formatWorkingDays(office.workingDays)} />
        <IconText icon="alarm-outline" text={`Due ${formatWallTime(office.lateThresholdTime)}`} />
        <IconText icon="locate-outline" text={`${office.radiusM} m`} />
      </Row>
    </Card>
  );
}
