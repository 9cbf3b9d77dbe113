import { simulateTravel } from '../../../../test/movement';
import {
  installFakeTimers,
  launchLogging,
  launchSurvey,
} from '../../../../test/recording';

installFakeTimers();

// Jest gives each test file a copy of process.env, which Date does not follow.
const { env } = process.getBuiltinModule('process');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

beforeEach(() => {
  env.TZ = 'Europe/Lisbon';
  // Monday 23:30 in Lisbon, and Tuesday 00:30 in Madrid.
  jest.setSystemTime(Date.parse('2026-06-15T22:30:00Z'));
});

afterEach(() => {
  env.TZ = originalTimeZone;
});

async function driveAcrossBorder(app) {
  await simulateTravel(app.platform, 50, { speedMps: 20 });
  env.TZ = 'Europe/Madrid';
  await simulateTravel(app.platform, 50, { speedMps: 20 });
}

it('keeps a survey’s readings evenly spaced', async () => {
  const app = await launchSurvey('cellular', 20);
  await driveAcrossBorder(app);

  const { survey, elapsedSec } = app.getLiveState();
  const readings = await app.listReadings();
  expect(readings.map(({ t }) => (t - survey.startedAt) / 1000)).toEqual([
    1, 21, 41, 61, 81,
  ]);
  expect(elapsedSec).toBe(100);
});

it('keeps a drive in one background survey when the local date changes', async () => {
  const app = await launchLogging();
  await driveAcrossBorder(app);

  expect(await app.surveyArchive.listSurveys()).toMatchObject([
    { readingCount: 4 },
  ]);
  expect(app.backgroundLoggingStore.getState().todayReadingCount).toBe(4);
});
