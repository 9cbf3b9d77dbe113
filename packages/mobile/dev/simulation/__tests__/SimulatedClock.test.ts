import { DAYLIGHT_PERIODS, getDaylightPeriod } from '@wavetrail/shared';

import { createTestPlatform } from '../../../test/createTestPlatform';
import { TOWN_CENTER } from '../town/plane';
import { createClock } from './simulatedApp';

test('runs each tick at its own uptime', async () => {
  const clock = createClock();
  const startMs = clock.getUptimeMs();
  const offsetsMs = [];
  clock.startTicker(400, () => offsetsMs.push(clock.getUptimeMs() - startMs));

  await clock.advanceTime(1000);
  await clock.advanceTime(200);

  expect(offsetsMs).toEqual([400, 800, 1200]);
});

test('does not go backwards after a reload', async () => {
  const storage = createTestPlatform().keyValueStore;
  const clock = createClock(storage);
  await clock.advanceTime(3_600_000);

  expect(createClock(storage).getTimeMs()).toBe(clock.getTimeMs());
});

test.each(DAYLIGHT_PERIODS)('skips to the period %s', period => {
  const clock = createClock();

  clock.skipToDaylightPeriod(period, TOWN_CENTER, 0);

  expect(getDaylightPeriod(clock.getTimeMs(), TOWN_CENTER)).toBe(period);
});
