import { useEffect, useEffectEvent, useState } from "react";

import { Icon } from "../display/Icon";
import { TextInputBox } from "../form/TextInputBox";
import { IconButton } from "./IconButton";

const DEBOUNCE_MS = 250;

/** Holds its own text and calls `onSearch` after a pause, so that typing re-renders no list. */
export function SearchField({ placeholder, onSearch }) {
  const [text, setText] = useState(null);
  const reportSearch = useEffectEvent(onSearch);

  useEffect(() => {
    if (text === null) return undefined;
    const timer = setTimeout(() => reportSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <TextInputBox
      role="searchbox"
      aria-label="Search"
      placeholder={placeholder}
      value={text ?? ""}
      onChangeText={setText}
      maxLength={120}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search-outline" color="muted" />}
      trailing={
        Boolean(text) && (
          <IconButton
            icon="close-circle"
            size={18}
            color="muted"
            label="Clear search"
            onPress={() => setText("")}
          />
        )
      }
    />
  );
}
