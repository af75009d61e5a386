import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { spacing } from "../../assets/theme";
import { matchesSearch } from "../../helpers/search";
import { RadioRow } from "../controls/RadioRow";
import { SearchField } from "../controls/SearchField";
import { AppText } from "../display/AppText";
import { Divider } from "../layout/Divider";
import { RowGroup } from "../layout/RowGroup";
import { useContentPadding } from "../layout/ScrollContent";
import { NoMatchState } from "../states/EmptyState";
import { ModalScreen } from "./ModalScreen";
import { Sheet } from "./Sheet";

const MAX_SHEET_OPTION_COUNT = 14;

function SearchableOptionList({ options, renderOption }) {
  const [search, setSearch] = useState("");
  return (
    <>
      <View style={styles.search}>
        <SearchField placeholder="Search" onSearch={setSearch} />
      </View>
      <FlatList
        data={options.filter((option) => matchesSearch([option.label, option.hint], search))}
        renderItem={({ item }) => renderOption(item)}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useContentPadding()}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={NoMatchState}
      />
    </>
  );
}

/** Picks one of `options` ({ value, label, hint, icon, tone }): in a sheet, or by search if many. */
export function OptionPicker({ title, options, value, onSelect, onClose }) {
  function renderOption(option) {
    return (
      <RadioRow
        key={String(option.value)}
        isChecked={option.value === value}
        icon={option.icon}
        tone={option.tone}
        title={option.label}
        subtitle={option.hint}
        onPress={() => {
          onClose();
          onSelect(option.value);
        }}
      />
    );
  }

  if (options.length > MAX_SHEET_OPTION_COUNT) {
    return (
      <ModalScreen title={title} onClose={onClose}>
        <SearchableOptionList options={options} renderOption={renderOption} />
      </ModalScreen>
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      {options.length > 0 ? (
        <RowGroup>{options.map(renderOption)}</RowGroup>
      ) : (
        <AppText color="muted">Nothing to choose from yet.</AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});
