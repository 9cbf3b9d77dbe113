// Parses numbers as spreadsheets in any locale write them.

export type DecimalSeparator = '.' | ',';

const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

const GROUPED_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^[1-9]\d{0,2}([,\s'’]\d{3})+(\.\d+)?$/,
  ',': /^[1-9]\d{0,2}([.\s'’]\d{3})+(,\d+)?$/,
};

/** `fields` are numbers without thousands. Returns null if all are integers. */
export function findDecimalSeparator(
  fields: (string | undefined)[]
): DecimalSeparator | null {
  for (const field of fields) {
    if (field?.includes(',')) {
      return ',';
    }
    if (field?.includes('.')) {
      return '.';
    }
  }
  return null;
}

/** Returns `text` without digit grouping and with a decimal point. */
function normalizeNumber(
  text: string,
  decimalSeparator: DecimalSeparator
): string {
  const ungroupedText = GROUPED_PATTERNS[decimalSeparator].test(text)
    ? text.replace(/\D/g, mark => (mark === decimalSeparator ? mark : ''))
    : text;
  // Swedish and other locales write U+2212 for the minus sign.
  return ungroupedText.replace(',', '.').replace('\u2212', '-');
}

/** Returns NaN if `text` is not a decimal number. */
export function parseNumber(
  text: string,
  decimalSeparator: DecimalSeparator
): number {
  if (decimalSeparator === '.' && DECIMAL_PATTERN.test(text)) {
    return Number(text);
  }
  const normalizedText = normalizeNumber(text, decimalSeparator);
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : NaN;
}
