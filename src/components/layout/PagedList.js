import { replaceEqualDeep } from "@tanstack/react-query";
import { memo } from "react";
import { FlatList, Keyboard, StyleSheet } from "react-native";

import { spacing } from "../../assets/theme";
import { QueryContent, RefetchErrorNotice } from "../states/QueryContent";
import { useContentPadding } from "./ScrollContent";
import { SectionHeader } from "./SectionHeader";
import { Column } from "./Stack";
import { useRefreshControl } from "./useRefreshControl";

function ListItem({ row, sectionTitle, renderRow }) {
  return (
    <Column gap="sm" style={styles.item}>
      {sectionTitle && <SectionHeader title={sectionTitle} />}
      {renderRow(row)}
    </Column>
  );
}

// A deep comparison, because a row is a new object whenever its index or the write queue changes.
const MemoizedListItem = memo(
  ListItem,
  (previousProps, props) => replaceEqualDeep(previousProps, props) === previousProps,
);

/**
 * An endless list with its loading, error and empty states. `query` comes from usePagedQuery.
 * `getSectionTitle(row)` adds a section header wherever its result changes.
 * With a memoized `renderRow`, only the rows that have changed render again.
 */
export function PagedList({
  query,
  renderRow,
  getSectionTitle,
  header,
  emptyState,
  skeleton,
  ...listProps
}) {
  const { rows } = query;

  function renderItem({ item, index }) {
    const title = getSectionTitle?.(item);
    const previousRow = rows[index - 1];
    const startsSection = title && (!previousRow || getSectionTitle(previousRow) !== title);
    const sectionTitle = startsSection ? title : null;
    return <MemoizedListItem row={item} sectionTitle={sectionTitle} renderRow={renderRow} />;
  }

  function fetchNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  return (
    // Not FlashList: version 2 throws "index out of bounds" when its data shrinks during layout.
    <FlatList
      data={rows}
      renderItem={renderItem}
      keyExtractor={(row) => row.id}
      onEndReached={fetchNextPage}
      onEndReachedThreshold={2}
      refreshControl={useRefreshControl(query.refetch)}
      contentContainerStyle={useContentPadding()}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      initialNumToRender={8}
      windowSize={7}
      ListHeaderComponent={
        <Column gap="sm" style={header && styles.header}>
          {header}
          <RefetchErrorNotice query={query} />
        </Column>
      }
      ListEmptyComponent={
        <QueryContent query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryContent>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  item: { paddingBottom: spacing.md },
});
