// Builds lists and sentences from parts.
import { formatNumber } from './formatNumber';

const MAX_LISTED_ITEM_COUNT = 3;

/** Returns "a", "a and b" or "a, b, c and 4 more". */
export function formatList(
  items: string[],
  maxItemCount: number = MAX_LISTED_ITEM_COUNT
): string {
  const listedItems = items.slice(0, maxItemCount);
  if (items.length > listedItems.length) {
    listedItems.push(`${formatNumber(items.length - listedItems.length)} more`);
  }
  return [listedItems.slice(0, -1).join(', '), listedItems.at(-1)]
    .filter(Boolean)
    .join(' and ');
}

/** Joins the sentences that are present. */
export function joinSentences(
  ...sentences: (string | false | null | undefined)[]
): string {
  return sentences.filter(Boolean).join(' ');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function uncapitalizeText(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}
