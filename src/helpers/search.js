/** Returns true when each term of `search` occurs in one of `texts`, ignoring case. */
export function matchesSearch(texts, search) {
  const combinedText = texts.join("\n").toLowerCase();
  const terms = search.toLowerCase().split(/\s+/);
  return terms.every((term) => combinedText.includes(term));
}
