// Makes imported text acceptable to the app's forms and to the fleet API.

/** Truncates `text` and replaces what createTextSchema would reject. */
export function sanitizeText(text: string | null, maxLength: number): string {
  return (text ?? '')
    .trim()
    .slice(0, maxLength)
    .replace(/[\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

/** Like sanitizeText, but keeps line breaks and indentation. */
export function sanitizeMultilineText(
  text: string | null,
  maxLength: number
): string {
  return (text ?? '')
    .replace(/\r\n?/g, '\n')
    .slice(0, maxLength)
    .replace(/(?![\n\t])[\p{Cc}\p{Cs}]/gu, ' ')
    .trim();
}
