import { useWindowDimensions } from "react-native";

import { joinParts } from "../../../helpers/format";
import { ROLES } from "../../../helpers/roles";
import { formatDateAs, getDateString, getWallTime } from "../../../helpers/time";
import { useNow } from "../../../helpers/useNow";
import { useCurrentUser } from "../../session";
import { formatGreeting } from "../lib/homeLabels";

const HEADER_CONTROLS_WIDTH = 112;
const TITLE_CHARACTER_WIDTH = 11;

/** Returns the title and subtitle of Home. */
export function useHomeHeader() {
  const { role, fullName, company } = useCurrentUser();
  const { width, fontScale } = useWindowDimensions();
  const now = useNow();
  const maxLength = (width - HEADER_CONTROLS_WIDTH) / (TITLE_CHARACTER_WIDTH * fontScale);
  return {
    title: role === "admin" ? company.name : formatGreeting(fullName, getWallTime(now), maxLength),
    subtitle: joinParts(formatDateAs(getDateString(now), "dddd, MMM D"), ROLES[role].shortLabel),
  };
}
