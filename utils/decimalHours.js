const DECIMAL_HOURS_PATTERN = /^\d{1,3}([.,]\d{1,2})?$/;

/** Returns the whole minutes in `37.5` or `37,5` hours, or null when `text` is no such number. */
export function parseDecimalHours(text) {
  const trimmedText = text.trim();
  if (!DECIMAL_HOURS_PATTERN.test(trimmedText)) return null;
  return Math.round(Number(trimmedText.replace(',', '.')) * 60);
}

/** Two decimals are enough for `parseDecimalHours` to return the same `minutes`. */
export function formatDecimalHours(minutes) {
  return String(Number((minutes / 60).toFixed(2)));
}
