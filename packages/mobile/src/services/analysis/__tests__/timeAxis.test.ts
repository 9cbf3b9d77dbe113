import { reducePoints } from '../../../../test/seriesFactories';
import { createTimeScale, IdlePeriodFinder, skipIdlePeriod } from '../timeAxis';

const HOUR_MS = 3_600_000;
/** Two trips of one hour, with eight idle hours between them. */
const TIME_RANGE = [0, 10 * HOUR_MS];
const IDLE_PERIODS = [[HOUR_MS, 9 * HOUR_MS]];

test('only a step of more than 10 minutes is idle', () => {
  const points = [0, 600_000, 1_200_001].map(t => ({ t }));

  expect(reducePoints(new IdlePeriodFinder(), points)).toEqual([
    [600_000, 1_200_001],
  ]);
});

test('each of two trips around eight idle hours gets almost half of the axis', () => {
  expect(createTimeScale(TIME_RANGE, IDLE_PERIODS)(HOUR_MS)).toBeCloseTo(0.49);
});

test('a position converts back to its time', () => {
  const scale = createTimeScale(TIME_RANGE, IDLE_PERIODS, [36, 300]);

  expect(scale.invert(scale(9.5 * HOUR_MS))).toBeCloseTo(9.5 * HOUR_MS);
});

test('readings with only idle time between them are spaced evenly', () => {
  const idlePeriods = [
    [0, HOUR_MS],
    [HOUR_MS, 10 * HOUR_MS],
  ];

  expect(createTimeScale(TIME_RANGE, idlePeriods)(HOUR_MS)).toBeCloseTo(0.5);
});

test.each([
  [2 * HOUR_MS, 9 * HOUR_MS],
  [HOUR_MS, HOUR_MS],
])('skipping idle time at %d ms gives %d ms', (timeMs, expectedMs) => {
  expect(skipIdlePeriod(timeMs, IDLE_PERIODS)).toBe(expectedMs);
});
