// Reads a number that the user typed.

const NUMBER_PATTERN = /^(\d+\.?\d*|\.\d+)$/;
/** In `1,250` and `1.250`, the mark may be decimal or group the thousands. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;

/**
 * Accepts a comma as the decimal mark, since some keypads offer no point.
 * Returns NaN unless `text` is an unambiguous number without a sign.
 */
export function parseDecimalInput(text: string): number {
  const normalizedText = text.trim().replace(',', '.');
  const isValid =
    NUMBER_PATTERN.test(normalizedText) &&
    !AMBIGUOUS_PATTERN.test(normalizedText);
  return isValid ? Number(normalizedText) : NaN;
}
