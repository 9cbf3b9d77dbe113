// Reads a number that the user typed.

/**
 * Accepts a comma as the decimal mark, since some keypads offer no point.
 * Returns NaN unless `text` is a plain number without a sign.
 */
export function parseDecimalInput(text: string): number {
  const normalizedText = text.trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalizedText)
    ? Number(normalizedText)
    : NaN;
}
