import { SectionHeader } from "../layout/SectionHeader";

/** The header of a checklist. Its action selects or deselects the loaded rows of the paged `query`. */
export function SelectAllHeader({ title, query, isSelected, onSelectRows, onDeselectIds }) {
  const { rows, hasNextPage } = query;
  if (rows.length < 2) return null;
  const selectAction = {
    label: `Select ${hasNextPage ? "first" : "all"} ${rows.length}`,
    onPress: () => onSelectRows(rows),
  };
  const deselectAction = {
    label: "Deselect all",
    onPress: () => onDeselectIds(rows.map(({ id }) => id)),
  };
  return (
    <SectionHeader title={title} action={rows.every(isSelected) ? deselectAction : selectAction} />
  );
}
