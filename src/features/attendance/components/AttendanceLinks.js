import { useNavigation } from "@react-navigation/native";

import { ListRow, RowGroup } from "../../../components";
import { usePendingCount } from "../../reviews";
import { useCurrentUser } from "../../session";
import { CORRECTION_RESOURCE } from "../api/attendanceApi";

export function AttendanceLinks() {
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const pendingCount = usePendingCount(CORRECTION_RESOURCE);
  return (
    <RowGroup>
      {role === "admin" && (
        <ListRow
          icon="people"
          tone="success"
          title="Team attendance"
          subtitle="By day and by person"
          onPress={() => navigation.navigate("TeamAttendance")}
        />
      )}
      <ListRow
        icon="create"
        tone="accent"
        title="Corrections"
        subtitle={
          pendingCount > 0 ? `${pendingCount} waiting for approval` : "Missed times and remote days"
        }
        onPress={() => navigation.navigate("Corrections")}
      />
    </RowGroup>
  );
}
