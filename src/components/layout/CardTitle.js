import { AppText } from "../display/AppText";
import { Column } from "./Stack";

/** Fills the free width of a card's first Row. */
export function CardTitle({ title, subtitle, subtitleLineCount }) {
  return (
    <Column gap="none" isFlexible>
      <AppText variant="strong" numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="secondary" numberOfLines={subtitleLineCount}>
        {subtitle}
      </AppText>
    </Column>
  );
}
