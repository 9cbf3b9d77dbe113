// Generates, replaces and checks a fleet's token and PIN.
import { randomInt } from 'node:crypto';

import {
  FLEET_TOKEN_LENGTH,
  PIN_LENGTH,
  type JoinFleetRequest,
  type PinResponse,
  type RegeneratePinRequest,
} from '@wavetrail/shared';
import type { Pool } from 'pg';

import type { Queryable } from '../database/pool';
import type { Transaction } from '../database/transaction';
import { hashLookupKey, hashSecret, verifySecret } from '../hashing';
import {
  requireMember,
  requireOwner,
  runAsMember,
  type FleetUser,
} from './access';

/** RFC 4648. */
const BASE32_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';
const DECIMAL_ALPHABET = '0123456789';

function generateCode(alphabet: string, length: number): string {
  return Array.from(
    { length },
    () => alphabet[randomInt(alphabet.length)]
  ).join('');
}

export function generateFleetToken(): string {
  return generateCode(BASE32_ALPHABET, FLEET_TOKEN_LENGTH);
}

export function generatePin(): string {
  return generateCode(DECIMAL_ALPHABET, PIN_LENGTH);
}

export async function replacePin(
  transaction: Transaction,
  fleetId: string
): Promise<string> {
  const pin = generatePin();
  await transaction.query('UPDATE fleets SET pin_hash = $2 WHERE id = $1', [
    fleetId,
    await hashSecret(pin),
  ]);
  return pin;
}

async function needsNewToken(
  transaction: Transaction,
  fleetId: string,
  { regenerateFleetToken = false, knownFleetToken }: RegeneratePinRequest
): Promise<boolean> {
  if (regenerateFleetToken || knownFleetToken === undefined) {
    return regenerateFleetToken;
  }
  const { rowCount } = await transaction.query(
    'SELECT FROM fleets WHERE id = $1 AND token_hash = $2',
    [fleetId, hashLookupKey(knownFleetToken)]
  );
  return rowCount === 0;
}

export function regenerateInvitation(
  pool: Pool,
  caller: FleetUser,
  request: RegeneratePinRequest
): Promise<PinResponse> {
  return runAsMember(pool, caller, async (transaction, role) => {
    requireOwner(role);
    const pin = await replacePin(transaction, caller.fleetId);
    if (!(await needsNewToken(transaction, caller.fleetId, request))) {
      return { pin };
    }
    const fleetToken = generateFleetToken();
    await transaction.query('UPDATE fleets SET token_hash = $2 WHERE id = $1', [
      caller.fleetId,
      hashLookupKey(fleetToken),
    ]);
    return { pin, fleetToken };
  });
}

/** Only the owner may ask, because a wrong PIN here counts towards no lock. */
export async function isInvitationValid(
  database: Queryable,
  caller: FleetUser,
  { fleetToken, pin }: JoinFleetRequest
): Promise<boolean> {
  requireOwner(await requireMember(database, caller));
  const { rows } = await database.query<{ pinHash: string }>(
    'SELECT pin_hash AS "pinHash" FROM fleets WHERE id = $1 AND token_hash = $2',
    [caller.fleetId, hashLookupKey(fleetToken)]
  );
  return verifySecret(rows.at(0)?.pinHash, pin);
}
