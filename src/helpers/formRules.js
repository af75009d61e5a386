import { formatNumber } from "./format";

// These limits repeat the server's, so that input is validated offline.
export const MAX_TEXT_LENGTH = 120;
const MAX_LONG_TEXT_LENGTH = 4000;
const DECIMAL_PATTERN = /^(\d+([.,]\d{0,2})?|[.,]\d{1,2})$/;

export function createLengthRules(maxLength) {
  return { maxLength: { value: maxLength, message: `Use ${maxLength} characters or fewer` } };
}

export const OPTIONAL_TEXT_RULES = createLengthRules(MAX_TEXT_LENGTH);
export const LONG_TEXT_RULES = createLengthRules(MAX_LONG_TEXT_LENGTH);
export const EMAIL_RULES = {
  ...createLengthRules(254),
  pattern: { value: /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/, message: "Enter a valid email address" },
};

export function createRequiredTextRules(message) {
  return { ...OPTIONAL_TEXT_RULES, validate: (text) => text.trim() !== "" || message };
}

/** Returns the number in `text`, or null when it is empty. Some keypads have a decimal comma. */
export function parseDecimal(text) {
  return text.trim() === "" ? null : Number(text.replace(",", "."));
}

export function createDecimalRules({ min, max, message, isRequired = false }) {
  return {
    validate(text) {
      const value = parseDecimal(text);
      if (value === null) return !isRequired || message;
      return (DECIMAL_PATTERN.test(text.trim()) && value >= min && value <= max) || message;
    },
  };
}

/** Form rules for a whole number from 0 to `max`. */
export function createIntegerRules({ max, isRequired = true }) {
  const message = `Enter 0 to ${formatNumber(max)}`;
  return {
    validate(text) {
      if (text.trim() === "") return !isRequired || message;
      return (/^\d+$/.test(text.trim()) && Number(text) <= max) || message;
    },
  };
}

export const RATE_RULES = createDecimalRules({
  min: 0,
  max: 500,
  message: "Enter a rate from $0 to $500",
});

/** Returns the entries of `fields` whose values differ from those of `originalFields`. */
export function getChangedFields(originalFields, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(originalFields[name]),
    ),
  );
}
