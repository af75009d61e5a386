import { useNavigation } from "@react-navigation/native";

import {
  Avatar,
  Badge,
  ListRow,
  Row,
  RowGroup,
  SectionHeader,
  StatTile,
  TextButton,
} from "../../../components";
import { joinParts } from "../../../helpers/format";
import { ROLES } from "../../../helpers/roles";
import { useNow } from "../../../helpers/useNow";
import { DAY_STATUSES } from "../lib/attendanceLabels";
import { hasPassed } from "../lib/currentWorkday";

const MAX_ROW_COUNT = 4;

export function TeamAttendanceHomeSection({ home }) {
  const navigation = useNavigation();
  const now = useNow();
  const { notCheckedIn, checkedInCount, lateCount, onLeaveCount } = home;
  if (!notCheckedIn) return null;

  const openTeam = (group) => navigation.navigate("TeamAttendance", { group });
  const hiddenCount = notCheckedIn.length - MAX_ROW_COUNT;
  return (
    <>
      <Row gap="sm">
        <StatTile
          {...DAY_STATUSES.present}
          label="Checked in"
          value={checkedInCount}
          onPress={() => openTeam("checkedIn")}
        />
        <StatTile {...DAY_STATUSES.late} value={lateCount} onPress={() => openTeam("late")} />
        <StatTile
          {...DAY_STATUSES.leave}
          label="On leave"
          value={onLeaveCount}
          onPress={() => openTeam("onLeave")}
        />
      </Row>
      <SectionHeader
        title={joinParts("Not checked in", notCheckedIn.length)}
        action={{ label: "Team attendance", onPress: openTeam }}
      />
      <RowGroup>
        {notCheckedIn.length === 0 && (
          <ListRow
            icon="checkmark-done"
            tone="success"
            title="Nobody is missing"
            subtitle="Everyone is checked in or off today."
          />
        )}
        {notCheckedIn.slice(0, MAX_ROW_COUNT).map(({ id, fullName, role, officeName, dueAt }) => (
          <ListRow
            key={id}
            leading={<Avatar name={fullName} />}
            title={fullName}
            subtitle={joinParts(ROLES[role].shortLabel, officeName ?? "No office")}
            trailing={hasPassed(dueAt, now) ? undefined : <Badge label="Not due yet" />}
            onPress={() =>
              navigation.navigate(officeName ? "Attendance" : "UserForm", { userId: id })
            }
          />
        ))}
        {hiddenCount > 0 && (
          <TextButton label={`See ${hiddenCount} more`} onPress={() => openTeam("notCheckedIn")} />
        )}
      </RowGroup>
    </>
  );
}
