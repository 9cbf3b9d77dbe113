// Test logins, a fleet with uploads and community cells, for development only.
import type { SignupRequest } from '@wavetrail/shared';
import type { Pool } from 'pg';

import { CARRIERS } from '../../mobile/dev/simulation/town/cellular';
import { createAccount } from '../src/services/accounts/authentication';
import { addCommunityBatch } from '../src/services/community/contributions';
import { createFleet } from '../src/services/fleets/fleets';
import { joinFleet } from '../src/services/fleets/joinFleet';
import { uploadSurvey } from '../src/services/fleets/uploads';
import {
  createCommunityTotals,
  createStableId,
  createTownSurvey,
  measureCellular,
  measureLight,
  measureSound,
} from './townSurveys';

export const TEST_PASSWORD = 'wavetrail-dev';

export const TEST_LOGINS = {
  owner: { email: 'owner@example.com', displayName: 'Priya Raman' },
  member: { email: 'member@example.com', displayName: 'Tom Okafor' },
  solo: { email: 'solo@example.com', displayName: 'Elena Marsh' },
};

const CELLULAR_SURVEYS = CARRIERS.map((operator, index) =>
  createTownSurvey(
    {
      name: `${operator.name} drive test`,
      signalType: 'cellular',
      startedAt: `2026-10-0${5 + index}T09:30:00Z`,
    },
    point => measureCellular(point, operator)
  )
);

const AMBIENT_SURVEYS = [
  createTownSurvey(
    {
      name: 'Street lighting audit',
      signalType: 'light',
      startedAt: '2026-10-08T22:00:00Z',
    },
    measureLight
  ),
  createTownSurvey(
    {
      name: 'Midday shade',
      signalType: 'light',
      startedAt: '2026-10-09T12:00:00Z',
    },
    measureLight
  ),
  createTownSurvey(
    {
      name: 'Rush hour noise',
      signalType: 'sound',
      startedAt: '2026-10-09T16:30:00Z',
    },
    measureSound
  ),
];

/** Returns the new account's id, or null if the account exists. */
async function createMissingAccount(
  pool: Pool,
  login: Omit<SignupRequest, 'password'>
): Promise<string | null> {
  const { rowCount } = await pool.query('SELECT FROM users WHERE email = $1', [
    login.email,
  ]);
  if (rowCount === 1) {
    return null;
  }
  const { user } = await createAccount(pool, {
    ...login,
    password: TEST_PASSWORD,
  });
  return user.id;
}

async function seedFleet(
  pool: Pool,
  ownerId: string,
  memberId: string | null
): Promise<void> {
  const { fleet, ...invitation } = await createFleet(
    pool,
    ownerId,
    'Field survey team'
  );
  const userIds = [ownerId];
  if (memberId) {
    await joinFleet(pool, memberId, invitation);
    userIds.push(memberId);
  }
  for (const [index, upload] of [
    ...CELLULAR_SURVEYS,
    ...AMBIENT_SURVEYS,
  ].entries()) {
    const userId = userIds[index % userIds.length];
    await uploadSurvey(pool, { fleetId: fleet.id, userId }, upload);
  }
}

/** Leaves existing accounts, and what a developer did with them, as they are. */
export async function seedDatabase(pool: Pool): Promise<void> {
  const ownerId = await createMissingAccount(pool, TEST_LOGINS.owner);
  const memberId = await createMissingAccount(pool, TEST_LOGINS.member);
  await createMissingAccount(pool, TEST_LOGINS.solo);
  if (ownerId) {
    await seedFleet(pool, ownerId, memberId);
  }
  for (const [index, operator] of CARRIERS.entries()) {
    await addCommunityBatch(
      pool,
      createStableId(operator.plmn),
      createCommunityTotals(CELLULAR_SURVEYS[index].readings, operator)
    );
  }
}
