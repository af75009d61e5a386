import { matchesSearch } from "../../../helpers/search";

const MAX_SUGGESTION_COUNT = 8;

/** Keeps the first of `items` whose `getText(item)` are equal, ignoring case and outer spaces. */
export function removeDuplicates(items, getText = String) {
  const keys = items.map((item) => getText(item).trim().toLowerCase());
  return items.filter((item, index) => keys.indexOf(keys[index]) === index);
}

/** Returns the distinct `names` that match `text`, except `text` itself. */
export function listSuggestions(names, text) {
  return removeDuplicates(names)
    .filter((name) => name !== text && matchesSearch([name], text))
    .slice(0, MAX_SUGGESTION_COUNT);
}
