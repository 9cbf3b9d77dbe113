import { DAY_DURATION_MS } from '@wavetrail/shared';

import {
  compareContents,
  compareRoutes,
  createHeatCellRoute,
} from '../../../../test/comparison';
import { NIGHT_TIME_MS } from '../../../../test/evaluation';
import {
  createLightReading,
  createScanReading,
  createSoundReading,
} from '../../../../test/factories';
import { createScan } from '../../../../test/indoor';
import { formatDifference } from '../../../signals/comparison/changeLabels';

const createLightReadings = (values, overrides = {}) =>
  values.map(value => createLightReading({ value, ...overrides }));

describe('light', () => {
  test.each([
    [110, 'better'],
    [109, 'same'],
    [91, 'same'],
    [90, 'worse'],
  ])('%d lx against 100 lx is %s', async (value, expectedChange) => {
    const { pairs } = await compareRoutes(
      createLightReadings([100]),
      createLightReadings([value])
    );

    expect(pairs[0].locations[0].change).toBe(expectedChange);
  });

  test('a change from 0 lx has no percentage', async () => {
    const { statement } = await compareRoutes(
      createLightReadings([0]),
      createLightReadings([8])
    );

    expect(statement).toBe('Brighter in 1 of 1 square, darker in none');
  });

  test('daylight is not compared with light after dark', async () => {
    const { noOverlapReason } = await compareContents([
      { heatCells: createLightReadings([9000]) },
      { heatCells: createLightReadings([5]), startTimeMs: NIGHT_TIME_MS },
    ]);

    expect(noOverlapReason).toBe('daylightPeriods');
  });

  test('surveys that span dusk are compared after dark only', async () => {
    const createDuskReadings = (dayLux, nightLux, nightTimeMs) => [
      ...createHeatCellRoute(
        createLightReadings([dayLux]),
        nightTimeMs - DAY_DURATION_MS / 3
      ),
      ...createHeatCellRoute(createLightReadings([nightLux]), nightTimeMs),
    ];

    const { statement } = await compareContents([
      { readings: createDuskReadings(9000, 4, NIGHT_TIME_MS) },
      {
        readings: createDuskReadings(2000, 6, NIGHT_TIME_MS + DAY_DURATION_MS),
      },
    ]);

    expect(statement).toBe(
      'Brighter in 1 of 1 square, darker in none; median +50%'
    );
  });

  test('a saturated sensor is not called darker', async () => {
    const { locations } = await compareRoutes(
      createLightReadings([60_000]),
      createLightReadings([32_767], { readingStatus: 'saturated' })
    );

    expect(locations).toEqual([]);
  });

  test('a covered sensor is not called darker', async () => {
    const { pairs } = await compareRoutes(createLightReadings([500]), [
      [
        createLightReading({ value: 500 }),
        createLightReading({ value: 0, readingStatus: 'occluded' }),
      ],
    ]);

    expect(pairs[0].medianDifference).toBe(0);
  });

  test.each([
    [1.2, 1],
    [null, 0],
  ])(
    'a calibration of %s against none gives %d warnings',
    async (lightCalibrationFactor, expectedCount) => {
      const { notes } = await compareContents([
        { heatCells: createLightReadings([5, 5, 5]) },
        { heatCells: createLightReadings([6, 6, 6]), lightCalibrationFactor },
      ]);

      expect(notes.filter(note => note.isWarning)).toHaveLength(expectedCount);
    }
  );
});

test('a lower sound level is the better one', async () => {
  const { statement } = await compareRoutes(
    [createSoundReading({ value: 70 })],
    [createSoundReading({ value: 62 })]
  );

  expect(statement).toBe(
    'Quieter in 1 of 1 square, louder in none; median −8 dB'
  );
});

describe('WiFi', () => {
  const createScanContent = (levels, followedName = undefined) => ({
    heatCells: [createScanReading(createScan(levels))],
    followedSource: followedName
      ? { kind: 'network', name: followedName }
      : null,
  });

  test('a network that one survey follows is followed in both', async () => {
    const { pairs } = await compareContents([
      createScanContent({ 'Cafe/1': -40, 'Office/2': -80 }),
      createScanContent({ 'Cafe/1': -40, 'Office/2': -60 }, 'Office'),
    ]);

    expect(pairs[0].medianDifference).toBe(20);
  });

  test('a followed network that is no longer heard is worse', async () => {
    const { pairs } = await compareContents([
      createScanContent({ 'Office/2': -85 }, 'Office'),
      createScanContent({ 'Cafe/1': -40 }),
    ]);

    expect(pairs[0].locations[0].change).toBe('worse');
  });

  test('different followed networks are pointed out', async () => {
    const { notes } = await compareContents([
      createScanContent({ 'Old/1': -80 }, 'Old'),
      createScanContent({ 'New/2': -60 }, 'New'),
    ]);

    expect(notes.at(-1).text).toContain('(A: “Old”; B: “New”)');
  });
});

test('surveys of different signal types are refused', async () => {
  await expect(
    compareRoutes([createSoundReading()], [createLightReading()])
  ).rejects.toThrow('Select surveys of one signal type to compare.');
});

test.each([
  [2.8, 'wifi', '+2 dB'],
  [-3, 'wifi', '−3 dB'],
  [-0.2, 'wifi', '0 dB'],
  [0.098, 'light', '+9%'],
])('a difference of %d in %s reads %s', (difference, metric, expectedText) => {
  expect(formatDifference(difference, metric)).toBe(expectedText);
});
