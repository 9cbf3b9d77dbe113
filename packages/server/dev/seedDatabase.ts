// Test logins, a fleet with uploads and community cells, for development only.
import {
  DAY_DURATION_MS,
  formatUtcDate,
  type SignupRequest,
  type UploadRequest,
} from '@wavetrail/shared';
import type { Pool } from 'pg';

import { CARRIERS } from '../../mobile/dev/simulation/town/cellular';
import { ROUTE_LENGTH_M } from '../../mobile/dev/simulation/town/route';
import { createAccount } from '../src/services/accounts/authentication';
import { addCommunityBatch } from '../src/services/community/contributions';
import { createFleet } from '../src/services/fleets/fleets';
import { joinFleet } from '../src/services/fleets/joinFleet';
import { leaveFleet } from '../src/services/fleets/members';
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
  namesake: { email: 'namesake@example.com', displayName: 'Tom Okafor' },
};

/** Dates are relative, so that part of the fleet's coverage is always recent. */
function getPastTime(ageDays: number, utcTime: string): string {
  return `${formatUtcDate(Date.now() - ageDays * DAY_DURATION_MS)}T${utcTime}:00Z`;
}

const CELLULAR_SURVEYS = CARRIERS.map((operator, index) =>
  createTownSurvey(
    {
      name: `${operator.name} drive test`,
      signalType: 'cellular',
      startedAt: getPastTime(12 - index, '09:30'),
    },
    point => measureCellular(point, operator)
  )
);

const AMBIENT_SURVEYS = [
  createTownSurvey(
    {
      name: 'Street lighting audit',
      signalType: 'light',
      startedAt: getPastTime(6, '23:00'),
    },
    measureLight
  ),
  createTownSurvey(
    {
      name: 'Midday shade',
      signalType: 'light',
      startedAt: getPastTime(3, '12:00'),
    },
    measureLight
  ),
  createTownSurvey(
    {
      name: 'Rush hour noise',
      signalType: 'sound',
      startedAt: getPastTime(3, '16:30'),
    },
    measureSound
  ),
];

/** Older walks along the start of the route. */
const PARTIAL_SURVEYS = [
  { name: 'Depot to the station', startedAt: getPastTime(45, '14:10') },
  { name: 'First site visit', startedAt: getPastTime(80, '10:45') },
].map((details, index) =>
  createTownSurvey(
    { ...details, signalType: 'cellular' },
    point => measureCellular(point, CARRIERS[index]),
    ROUTE_LENGTH_M / (2 + index)
  )
);

const FULL_SURVEYS = [...CELLULAR_SURVEYS, ...AMBIENT_SURVEYS];

type LoginName = keyof typeof TEST_LOGINS;

const UPLOADS: Record<LoginName, UploadRequest[]> = {
  owner: FULL_SURVEYS.filter((_, index) => index % 2 === 0),
  member: FULL_SURVEYS.filter((_, index) => index % 2 === 1),
  namesake: [PARTIAL_SURVEYS[0]],
  solo: [PARTIAL_SURVEYS[1]],
};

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

/** `solo` leaves after uploading, and so has an upload in a former fleet. */
async function seedFleet(
  pool: Pool,
  ownerId: string,
  userIds: Map<LoginName, string>
): Promise<void> {
  const { fleet, ...invitation } = await createFleet(
    pool,
    ownerId,
    'Field survey team'
  );
  for (const [loginName, userId] of userIds) {
    const caller = { fleetId: fleet.id, userId };
    await joinFleet(pool, userId, invitation);
    for (const upload of UPLOADS[loginName]) {
      await uploadSurvey(pool, caller, upload);
    }
    if (loginName === 'solo') {
      await leaveFleet(pool, caller, { withdrawUploads: false });
    }
  }
}

/** Leaves existing accounts, and what a developer did with them, as they are. */
export async function seedDatabase(pool: Pool): Promise<void> {
  const newUserIds = new Map<LoginName, string>();
  for (const loginName of Object.keys(TEST_LOGINS) as LoginName[]) {
    const userId = await createMissingAccount(pool, TEST_LOGINS[loginName]);
    if (userId) {
      newUserIds.set(loginName, userId);
    }
  }
  const ownerId = newUserIds.get('owner');
  if (ownerId) {
    await seedFleet(pool, ownerId, newUserIds);
  }
  for (const [index, operator] of CARRIERS.entries()) {
    await addCommunityBatch(
      pool,
      createStableId(operator.plmn),
      createCommunityTotals(CELLULAR_SURVEYS[index].readings, operator)
    );
  }
}
