import { StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";

import { MIN_TOUCH_SIZE, useTheme } from "../../../assets/theme";
import { Icon, IconButton } from "../../../components";
import { HotlistRow } from "./HotlistRow";

export function SelectedCandidateList({ selection, scrollViewRef }) {
  const { colors } = useTheme();

  function renderItem({ item: candidate, index }) {
    return (
      <HotlistRow
        candidate={candidate}
        isSelected
        onToggle={() => selection.removeIds([candidate.id])}
      >
        {index > 0 && (
          <IconButton
            icon="arrow-up"
            size={18}
            color="muted"
            label={`Move ${candidate.fullName} up`}
            onPress={() => selection.moveCandidate({ fromIndex: index, toIndex: index - 1 })}
          />
        )}
        <Sortable.Handle>
          <View testID={`drag-handle-${candidate.id}`} style={styles.handle}>
            <Icon name="reorder-three-outline" size={26} color="muted" />
          </View>
        </Sortable.Handle>
      </HotlistRow>
    );
  }

  return (
    // The background shows through rowGap as the dividers.
    <View style={{ backgroundColor: colors.border }}>
      <Sortable.Grid
        customHandle
        data={selection.candidates}
        renderItem={renderItem}
        rowGap={1}
        overDrag="none"
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        dragActivationDelay={0}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollViewRef}
        onDragEnd={selection.moveCandidate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: { width: 48, height: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
});
