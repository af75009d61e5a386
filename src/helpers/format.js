/** Returns the first letters of the first and last word of `fullName`. */
export function getInitials(fullName) {
  const letters = fullName.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return initials.map((letter) => letter.toUpperCase());
}

export function formatNumber(number) {
  return number.toLocaleString("en-US");
}

export function formatRate(rate) {
  return `$${Number.isInteger(rate) ? rate : rate.toFixed(2)}/hr`;
}

export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${formatNumber(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(" · ");
}

/** Converts { value: label } or { value: { label } } to the options of a picker. */
export function createOptions(entriesByValue) {
  return Object.entries(entriesByValue).map(([value, entry]) => ({
    value,
    label: entry.label ?? entry,
  }));
}
