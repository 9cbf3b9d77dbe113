// Argon2id for secrets that can be guessed, SHA-256 for look-up keys.
import { createHash } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';

/** OWASP's minimum configuration for Argon2id, the library's default variant. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export function hashLookupKey(key: string): string {
  return createHash('sha256').update(key).digest('hex');
}

/** Keyboards encode accented letters differently, hence the normalization. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize('NFKC'), ARGON2_OPTIONS);
}

/** Takes as long without a `secretHash`, so timing does not reveal its absence. */
export async function verifySecret(
  secretHash: string | undefined,
  secret: string
): Promise<boolean> {
  if (secretHash === undefined) {
    await hashSecret(secret);
    return false;
  }
  return verify(secretHash, secret.normalize('NFKC'));
}
