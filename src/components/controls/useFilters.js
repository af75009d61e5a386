import { useState } from "react";

function omitEmptyValues(filters) {
  return Object.fromEntries(Object.entries(filters).filter(([, value]) => value));
}

/** The filter state of a list. Use `resetKey` as the key of a SearchField to clear its text too. */
export function useFilters(initialFilters = {}) {
  const [filters, setFilters] = useState(() => omitEmptyValues(initialFilters));
  const [resetKey, setResetKey] = useState(0);
  return {
    filters,
    resetKey,
    hasFilters: Object.keys(filters).length > 0,
    updateFilters: (changes) =>
      setFilters((current) => omitEmptyValues({ ...current, ...changes })),
    clearFilters() {
      setFilters({});
      setResetKey(resetKey + 1);
    },
  };
}
