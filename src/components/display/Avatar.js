import { getInitials } from "../../helpers/format";
import { AppText } from "./AppText";
import { IconTile } from "./IconTile";

const TONES = ["success", "primary", "violet", "accent"];

export function Avatar({ name, size = 42 }) {
  const initials = getInitials(name);
  const codePointSum = initials.reduce((sum, initial) => sum + initial.codePointAt(0), 0);
  const tone = TONES[codePointSum % TONES.length];
  return (
    <IconTile tone={tone} size={size}>
      <AppText
        variant="strong"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}
      >
        {initials.join("")}
      </AppText>
    </IconTile>
  );
}
