// Matches text against what the user typed in a search field.

export type TextMatcher = (text: string) => boolean;

const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
/** iOS types a curly apostrophe, and many names have a straight one. */
const APOSTROPHE_PATTERN = /[‘’]/g;

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(APOSTROPHE_PATTERN, "'")
    .toLowerCase();
}

/**
 * A text matches if it contains every word of `query`, in any order, case and
 * accents. Returns null if `query` has no words.
 */
export function createTextMatcher(query: string): TextMatcher | null {
  const words = normalizeText(query).match(/\S+/g);
  if (!words) {
    return null;
  }
  return text => {
    const normalizedText = normalizeText(text);
    return words.every(word => normalizedText.includes(word));
  };
}
