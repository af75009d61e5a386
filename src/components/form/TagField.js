import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../assets/theme";
import { matchesSearch } from "../../helpers/search";
import { Chip, ChipRow } from "../controls/Chip";
import { RemovableChip } from "../controls/RemovableChip";
import { FieldFrame } from "./FieldFrame";
import { TextInputBox } from "./TextInputBox";

const MAX_SUGGESTION_COUNT = 8;

function includesTag(tags, tag) {
  return tags.some((item) => item.toLowerCase() === tag.toLowerCase());
}

/** Returns the form value of a TagField. `draft` is the text that is not yet a chip. */
export function createTagValue(tags = []) {
  return { tags, draft: "" };
}

/** Returns the tags of a TagField's value, including those still in its draft. */
export function getTags({ tags, draft }) {
  const allTags = [...tags];
  for (const part of draft.split(/[,;]/)) {
    const tag = part.trim();
    if (tag && !includesTag(allTags, tag)) allTags.push(tag);
  }
  return allTags;
}

export function TagField({
  name,
  label,
  rules,
  placeholder,
  suggestions = [],
  inputProps,
  ...frameProps
}) {
  const { field, fieldState } = useController({ name, rules });
  const { ref, value, onChange } = field;
  const { tags, draft } = value;
  const addTags = (text) => onChange(createTagValue(getTags({ tags, draft: text })));
  const removeTag = (tag) => onChange({ draft, tags: tags.filter((item) => item !== tag) });
  const visibleSuggestions = suggestions
    .filter((tag) => !includesTag(tags, tag) && matchesSearch([tag], draft))
    .slice(0, MAX_SUGGESTION_COUNT);

  function handleChangeText(text) {
    if (/[,;]/.test(text)) addTags(text);
    else onChange({ tags, draft: text });
  }

  return (
    <FieldFrame ref={ref} label={label} error={fieldState.error} {...frameProps}>
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map((tag) => (
            <RemovableChip key={tag} label={tag} onPress={() => removeTag(tag)} />
          ))}
        </View>
      )}
      <TextInputBox
        aria-label={label}
        placeholder={placeholder}
        value={draft}
        onChangeText={handleChangeText}
        onSubmitEditing={() => addTags(draft)}
        submitBehavior="submit"
        autoCorrect={false}
        isInvalid={fieldState.invalid}
        {...inputProps}
      />
      {visibleSuggestions.length > 0 && (
        <ChipRow>
          {visibleSuggestions.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              aria-label={`Add ${tag}`}
              trailingIcon="add"
              onPress={() => addTags(tag)}
            />
          ))}
        </ChipRow>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
