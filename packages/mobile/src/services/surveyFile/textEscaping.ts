// Keeps names as text in a spreadsheet, and restores them exactly on import.

/** What R, pandas and database tools write in an empty field. */
const MISSING_VALUE_PATTERN = /^(NA|#?N\/A|NaN|NULL)$/i;
const MAX_MISSING_VALUE_LENGTH = 4;

/** Text that matches one of these is written after an apostrophe. */
const PREFIXED_TEXT_PATTERNS = [
  // A formula (OWASP, "CSV Injection"), or text with its own apostrophe.
  /^(\s*[=+\-@]|[\t\r'])/,
  // A number, date or time, such as 007, 1e5 or 3/4, and empty text.
  /^[\d\s.,:/%$€£()-]*(\d[.,]?e[+-]?\d+)?$/i,
  // A date or time with a word in it, such as Jun 5 or 10 AM.
  /^(?=.*\d)[\d\s.,:/-]*([ap]m|(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*)[\d\s.,:/-]*$/i,
  /^(true|false)$/i,
  MISSING_VALUE_PATTERN,
];

/** No spreadsheet reads six groups of digits as a time. */
const MAC_ADDRESS_PATTERN = /^\w\w(:\w\w){5}$/;

/** Import calls this for every field, so the cheaper check is first. */
export function isMissingValue(field: string): boolean {
  return (
    field.length <= MAX_MISSING_VALUE_LENGTH &&
    MISSING_VALUE_PATTERN.test(field)
  );
}

function needsPrefix(text: string): boolean {
  return (
    !MAC_ADDRESS_PATTERN.test(text) &&
    PREFIXED_TEXT_PATTERNS.some(pattern => pattern.test(text))
  );
}

/**
 * Many programs stop reading at a NUL, so it is written as in ECMA-376:
 * `_x0000_`, with `_x005F_` for an underscore that would look like an escape.
 */
export function escapeText(text: string): string {
  const escapedText = text
    .replace(/_(?=x0000|x005F)/g, '_x005F_')
    .replaceAll('\0', '_x0000_');
  return needsPrefix(escapedText) ? `'${escapedText}` : escapedText;
}

/** Keeps an apostrophe that escapeText cannot have added, as in `'t Hoekje`. */
export function unescapeText(field: string): string {
  const hasPrefix = field.startsWith("'") && needsPrefix(field.slice(1));
  return (hasPrefix ? field.slice(1) : field).replace(
    /_x0000_|_x005F_/g,
    sequence => (sequence === '_x0000_' ? '\0' : '_')
  );
}
