// Schemas that keep ids, times and list sizes within what the server can store.
import { z } from 'zod';

const MAX_TIME_MS = Date.parse('9999-12-31T23:59:59.999Z');
const TIME_RANGE_MESSAGE = 'Expected a year from 1970 to 9999.';

function isInTimeRange(text: string): boolean {
  const timeMs = Date.parse(text);
  return timeMs >= 0 && timeMs <= MAX_TIME_MS;
}

export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine(isInTimeRange, TIME_RANGE_MESSAGE);

export const daySchema = z.iso.date().refine(isInTimeRange, TIME_RANGE_MESSAGE);

export const idParameterSchema = z.guid().toLowerCase();

/**
 * Checks the length first and stops at the first invalid item, so that an
 * invalid list takes no longer to reject than a valid one takes to accept.
 */
export function createListSchema<Item>(
  itemSchema: z.ZodType<Item>,
  maxLength: number
): z.ZodType<Item[]> {
  return z
    .custom<unknown[]>(
      value => Array.isArray(value) && value.length <= maxLength,
      `Expected an array of at most ${maxLength} items.`
    )
    .transform((values, context) => {
      const items: Item[] = [];
      for (const [index, value] of values.entries()) {
        const result = itemSchema.safeParse(value);
        if (!result.success) {
          const [{ path, message }] = result.error.issues;
          context.addIssue({ code: 'custom', path: [index, ...path], message });
          return z.NEVER;
        }
        items.push(result.data);
      }
      return items;
    });
}
