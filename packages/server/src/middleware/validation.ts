// Reads and validates the body, query and path parameters of a request.
import express, { type Request } from 'express';
import { z } from 'zod';

import { ApiError } from '../services/ApiError';

// Each limit applies after inflation. The larger two fit the longest lists that
// the schemas accept, at 400 bytes a reading and 200 bytes a cell.
export const readJsonBody = express.json({ limit: '16kb' });
export const readUploadBody = express.json({ limit: '40mb' });
export const readCommunityBody = express.json({ limit: '4mb' });

/** Throws an error that names the first invalid field. No body counts as `{}`. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown = {}
): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new ApiError(
      'invalidRequest',
      `${path.join('.') || 'body'}: ${message}`
    );
  }
  return result.data;
}

export function parseIdParameter(request: Request, name: string): string {
  const result = z.guid().safeParse(request.params[name]);
  if (!result.success) {
    throw new ApiError('invalidRequest', `${name}: Expected a UUID.`);
  }
  return result.data.toLowerCase();
}
