import { useState } from "react";

import { AppText, ListRow, RowGroup, SectionHeader, TextButton } from "../../../components";
import { formatCount, joinParts } from "../../../helpers/format";
import { RowNumberTile } from "./RowNumberTile";

const COLLAPSED_ROW_COUNT = 3;

/** `rows` are the first of `totalCount` rows, as the server has read them. */
export function RowSection({ title, tone, rows, totalCount }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) return null;
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {visibleRows.map((row) => (
          <ListRow
            key={row.rowNumber}
            leading={<RowNumberTile rowNumber={row.rowNumber} tone={tone} />}
            title={row.title}
            subtitle={joinParts(
              row.originalRowNumber && `Same as row ${row.originalRowNumber}`,
              ...row.details,
            )}
          />
        ))}
        {visibleRows.length < rows.length && (
          <TextButton label="Show more" onPress={() => setIsExpanded(true)} />
        )}
      </RowGroup>
      {isExpanded && totalCount > rows.length && (
        <AppText variant="secondary">
          The first {rows.length} of {formatCount(totalCount, "row")}
        </AppText>
      )}
    </>
  );
}
