import {
  createRoute,
  evaluateContent,
  evaluateRoute,
  evaluateStoredSurvey,
  storeMeasuredSurvey,
} from '../../../../../test/evaluation';
import { START_TIME_MS } from '../../../../../test/factories';
import { createTestContext } from '../../../../../test/storage';
import {
  ANY_NETWORK_TARGET,
  bindCellular,
  NO_SERVICE,
  ON_3G,
  STALE,
  STRONG,
  WEAK,
} from './cellularSamples';

describe('the share that meets the target', () => {
  test('is stated with the distance and the share needed', async () => {
    expect(
      (
        await evaluateRoute([
          [61, STRONG],
          [39, WEAK],
        ])
      ).sentence
    ).toBe('Target not met: 61% of 2 km had reliable data; 95% needed');
  });

  test('is met exactly on the level and the share', async () => {
    expect(
      (
        await evaluateRoute([
          [19, bindCellular(-105)],
          [1, WEAK],
        ])
      ).verdict
    ).toBe('met');
  });

  test('is not rounded up to the share needed', async () => {
    expect(
      (
        await evaluateRoute([
          [18, STRONG],
          [1, WEAK],
        ])
      ).sentence
    ).toMatch(/^Target not met: 94\.7% /);
  });

  test('is not raised by a long stop in good signal', async () => {
    const readings = createRoute([
      [10, WEAK],
      [10, STRONG],
    ]);
    const { lat, t } = readings.at(-1);
    const stop = createRoute([[200, STRONG]], { startTimeMs: t + 2000 }).map(
      reading => ({ ...reading, lat })
    );

    const { coverageShare } = await evaluateContent({
      readings: [...readings, ...stop],
    });

    expect(coverageShare).toBeCloseTo(0.5);
  });

  test('is of time under 50 m of travel', async () => {
    const readings = createRoute(
      [
        [14, STRONG],
        [5, WEAK],
      ],
      { stepM: 2 }
    );

    expect((await evaluateContent({ readings })).sentence).toMatch(
      '75% of 40 s'
    );
  });

  test.each([
    ['no service', NO_SERVICE],
    ['3G at any level', ON_3G],
    [
      '3G without a value',
      bindCellular(null, { networkType: '3G' }, 'outOfRange'),
    ],
  ])('counts %s as failing', async (_name, createReading) => {
    const result = await evaluateRoute([
      [15, STRONG],
      [5, createReading],
    ]);

    expect(result).toMatchObject({
      coverageShare: expect.closeTo(0.75),
      unmeasuredShare: 0,
    });
  });

  test('is explained by its main cause', async () => {
    expect(
      (
        await evaluateRoute([
          [5, STRONG],
          [2, NO_SERVICE],
          [10, ON_3G],
        ])
      ).notes
    ).toEqual(['Fell back to 2G or 3G for 200 m.']);
  });

  test('can be found for another target', async () => {
    const readings = createRoute([
      [10, WEAK],
      [10, ON_3G],
    ]);

    expect(
      (await evaluateContent({ readings }, ANY_NETWORK_TARGET)).sentence
    ).toBe('Target met: 100% of 400 m supported calls and texts; 95% needed');
  });

  test('is found for each SIM', async () => {
    const { database } = createTestContext();
    const { id } = await storeMeasuredSurvey(database, {
      readings: [
        ...createRoute([[10, bindCellular(-112, { simSlot: 2 })]]),
        ...createRoute([[10, bindCellular(-90, { simSlot: 1 })]]),
      ],
    });

    expect(await evaluateStoredSurvey(database, id)).toMatchObject([
      { simSlot: 1, coverageShare: 1 },
      { simSlot: 2, coverageShare: 0 },
    ]);
  });

  test('gives a background log no verdict', async () => {
    expect(
      await evaluateRoute([[10, STRONG]], { signalType: 'background' })
    ).toMatchObject({
      verdict: null,
      sentence: 'Background log: 100% of 200 m had reliable data',
    });
  });
});

describe('what was not measured', () => {
  const ROUTE_WITH_GAP = [[10, STRONG], [19], [11, STRONG]];

  test('includes stale readings from 40 s after the last fresh one', async () => {
    expect(
      (
        await evaluateRoute([
          [10, STRONG],
          [30, STALE],
        ])
      ).notes
    ).toEqual(['200 m not measured (25%): stale values.']);
  });

  test.each([
    ['no valid level', bindCellular(null, {}, 'outOfRange')],
    ['unknown network type', bindCellular(-80, { networkType: 'unknown' })],
  ])('includes readings with %s', async (reason, createReading) => {
    expect(
      (
        await evaluateRoute([
          [15, STRONG],
          [5, createReading],
        ])
      ).notes
    ).toEqual([`100 m not measured (25%): ${reason}.`]);
  });

  test('includes a loss of GPS, which makes the result incomplete', async () => {
    expect(await evaluateRoute(ROUTE_WITH_GAP)).toMatchObject({
      verdict: 'incomplete',
      unmeasuredShare: expect.closeTo(0.5),
    });
  });

  test('excludes a pause', async () => {
    const pauses = [[START_TIME_MS + 21_000, START_TIME_MS + 55_000]];

    expect(await evaluateRoute(ROUTE_WITH_GAP, { pauses })).toMatchObject({
      verdict: 'met',
      unmeasuredShare: 0,
    });
  });

  test('includes the rest of a long gap that holds a short pause', async () => {
    const pauses = [[START_TIME_MS + 50_000, START_TIME_MS + 54_000]];

    expect(
      (await evaluateRoute(ROUTE_WITH_GAP, { pauses })).unmeasuredAmount
    ).toBeCloseTo(360, 0);
  });

  test('includes 200 s without GPS after a longer pause', async () => {
    const parts = [[10, STRONG], [299], [10, STRONG]];
    const pauses = [[START_TIME_MS + 21_000, START_TIME_MS + 421_000]];

    expect(
      (await evaluateRoute(parts, { pauses })).unmeasuredAmount
    ).toBeCloseTo(2000, -1);
  });

  test('does not make a survey without a record of its pauses incomplete', async () => {
    expect(await evaluateRoute(ROUTE_WITH_GAP, { pauses: null })).toMatchObject(
      {
        verdict: 'met',
        sentence: expect.stringMatching(/^Target met where measured: /),
        notes: ['400 m not measured (50%): pauses or lost GPS.'],
      }
    );
  });

  test.each([
    [
      'is noted if it ends the survey',
      [],
      ['Nothing was recorded in the last 3 min.'],
    ],
    [
      'excludes a final pause',
      [[START_TIME_MS + 21_000, START_TIME_MS + 200_000]],
      [],
    ],
  ])('%s', async (_name, pauses, expectedNotes) => {
    const endedAt = START_TIME_MS + 200_000;

    expect(
      (await evaluateRoute([[10, STRONG]], { endedAt, pauses })).notes
    ).toEqual(expectedNotes);
  });

  test('does not hide a measured failure', async () => {
    expect(
      (await evaluateRoute([[10, STRONG], [19], [11, WEAK]])).verdict
    ).toBe('notMet');
  });
});
