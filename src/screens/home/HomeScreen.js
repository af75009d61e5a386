import { Screen } from "../../components";
import { useCurrentUser } from "../../features/session";
import { ROLES } from "../../helpers/roles";

export function HomeScreen() {
  const user = useCurrentUser();
  return <Screen title={user.company.name} subtitle={ROLES[user.role].shortLabel} />;
}
