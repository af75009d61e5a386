import { useState } from "react";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, spacing } from "../../../assets/theme";
import {
  AppText,
  Column,
  Icon,
  OptionPicker,
  RowGroup,
  SectionHeader,
  Touchable,
} from "../../../components";
import { joinParts } from "../../../helpers/format";
import { buildMapping, findTargetField } from "../lib/importOptions";

const COLLAPSED_COLUMN_COUNT = 4;
const SKIP_LABEL = "Don't import";

function ColumnRow({ column, fieldLabel = SKIP_LABEL, isExpanded, ...touchableProps }) {
  return (
    <Touchable
      aria-label={`${column.heading}: ${fieldLabel}`}
      style={styles.row}
      {...touchableProps}
    >
      <Column gap="none" style={styles.half}>
        <AppText color={isExpanded ? "text" : "muted"} numberOfLines={2}>
          {column.heading}
        </AppText>
        {isExpanded && (
          <AppText variant="secondary" numberOfLines={1}>
            {column.example || "Empty"}
          </AppText>
        )}
      </Column>
      <Icon name="arrow-forward" size={16} color="muted" />
      <AppText variant="strong" color={column.field ? "text" : "muted"} style={styles.half}>
        {fieldLabel}
      </AppText>
      {isExpanded && <Icon name="chevron-down" size={16} color="muted" />}
    </Touchable>
  );
}

function describeHiddenColumns(columns) {
  const hiddenCount = columns.filter((column) => column.field).length - COLLAPSED_COLUMN_COUNT;
  const skippedHeadings = columns
    .filter((column) => !column.field && column.example)
    .map((column) => `“${column.heading}”`);
  return joinParts(
    hiddenCount > 0 && `${hiddenCount} more matched`,
    skippedHeadings.length > 0 && `Not imported: ${skippedHeadings.join(", ")}`,
  );
}

export function ColumnSection({ job: { preview }, isBusy, onChange }) {
  const columns = preview.columns.map((column, index) => ({ ...column, index }));
  const matchedColumns = columns.filter((column) => column.field);
  const [isExpanded, setIsExpanded] = useState(matchedColumns.length < COLLAPSED_COLUMN_COUNT);
  const [editedColumn, setEditedColumn] = useState(null);
  const footnote = isExpanded
    ? `Headings are read from row ${preview.headingRowNumber}.`
    : describeHiddenColumns(columns);

  return (
    <>
      <SectionHeader
        title="Columns"
        action={{ label: isExpanded ? "Done" : "Edit", onPress: () => setIsExpanded(!isExpanded) }}
      />
      <RowGroup>
        {(isExpanded ? columns : matchedColumns.slice(0, COLLAPSED_COLUMN_COUNT)).map((column) => (
          <ColumnRow
            key={column.index}
            column={column}
            fieldLabel={findTargetField(preview, column.field)?.label}
            isExpanded={isExpanded}
            disabled={isBusy}
            onPress={() => setEditedColumn(column)}
          />
        ))}
      </RowGroup>
      {Boolean(footnote) && <AppText variant="secondary">{footnote}</AppText>}
      {editedColumn && (
        <OptionPicker
          title={editedColumn.heading}
          options={[
            { value: null, label: SKIP_LABEL },
            ...preview.targetFields.map(({ name, label }) => ({ value: name, label })),
          ]}
          value={editedColumn.field}
          onSelect={(name) =>
            onChange({ mapping: buildMapping(columns, editedColumn.index, name) })
          }
          onClose={() => setEditedColumn(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  half: { flex: 1 },
});
