import { AppText } from "../display/AppText";
import { Card } from "./Card";
import { SectionHeader } from "./SectionHeader";

export function NotesSection({ notes }) {
  if (!notes) return null;
  return (
    <>
      <SectionHeader title="Notes" />
      <Card>
        <AppText selectable>{notes}</AppText>
      </Card>
    </>
  );
}
