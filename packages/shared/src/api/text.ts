// Schema for user-supplied text that is stored in PostgreSQL.
import { z } from 'zod';

/** Control characters (NUL among them) and unpaired surrogates. */
const UNSTORABLE_CHARACTER_PATTERN = /[\p{Cc}\p{Cs}]/u;

export function createTextSchema(
  maxLength: number,
  emptyMessage: string = 'Must not be empty.'
): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine(
      text => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      'Remove line breaks and control characters.'
    );
}
