/** Form rules for a whole number from 0 to `max`. */
export function createIntegerRules({ max, isRequired = true }) {
  const message = `Enter 0 to ${max.toLocaleString("en-US")}`;
  return {
    validate(text) {
      if (text.trim() === "") return !isRequired || message;
      return (/^\d+$/.test(text.trim()) && Number(text) <= max) || message;
    },
  };
}
