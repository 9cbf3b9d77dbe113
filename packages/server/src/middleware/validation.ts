// Reads and validates the body, query and path parameters of a request.
import express, { type Request, type RequestHandler } from 'express';
import { z } from 'zod';

import { ApiError } from '../services/ApiError';

/**
 * `limit` applies after inflation. Every Content-Type is parsed as JSON, since
 * a skipped body would pass as `{}` where all fields are optional.
 */
function createBodyReader(limit: string): RequestHandler {
  return express.json({ limit, type: () => true });
}

export const readJsonBody = createBodyReader('16kb');
/**
 * Parsing blocks the process, and can take 30 times the body's size in memory.
 * The app's requests have at most about 260 kB.
 */
export const readBatchBody = createBodyReader('2mb');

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
