import {
  createRoute,
  evaluateContent,
  evaluateRoute,
} from '../../../../../test/evaluation';
import { START_TIME_MS } from '../../../../../test/factories';
import {
  bindCellular,
  NO_SERVICE,
  ON_3G,
  STRONG,
  WEAK,
} from './cellularSamples';

describe('failing path segments', () => {
  test('are listed longest first, with their length and worst level', async () => {
    const { failing } = await evaluateRoute([
      [2, STRONG],
      [2, NO_SERVICE],
      [2, STRONG],
      [4, WEAK],
      [1, bindCellular(-120)],
    ]);

    expect(failing.segments).toMatchObject([
      {
        cause: 'level',
        lengthM: expect.closeTo(100, 0),
        worstValue: -120,
        startTimeMs: START_TIME_MS + 14_000,
      },
      { cause: 'noService', lengthM: expect.closeTo(40, 0), worstValue: null },
    ]);
  });

  test.each([
    [
      'noService',
      [
        [3, NO_SERVICE],
        [2, ON_3G],
      ],
    ],
    [
      'legacyNetwork',
      [
        [1, NO_SERVICE],
        [3, ON_3G],
        [1, WEAK],
      ],
    ],
    [
      'level',
      [
        [1, NO_SERVICE],
        [4, WEAK],
      ],
    ],
  ])('have the cause %s if it holds for most of one', async (cause, parts) => {
    expect(
      (await evaluateRoute([[2, STRONG], ...parts])).failing.segments
    ).toMatchObject([{ cause }]);
  });

  test.each([
    [-106, 'weakerCell'],
    [-107, 'level'],
  ])(
    'at −112 dBm beside a neighbour at %d dBm have the cause %s',
    async (value, cause) => {
      const neighborCells = [
        {
          networkType: 'LTE',
          pci: 7,
          arfcn: 1300,
          strengthDbm: value,
          rsrq: null,
        },
      ];

      const { failing } = await evaluateRoute([
        [5, bindCellular(-112, { neighborCells })],
      ]);

      expect(failing.segments).toMatchObject([{ cause }]);
    }
  );

  test('start at the position of their first reading', async () => {
    const readings = createRoute([
      [3, STRONG],
      [2, WEAK],
    ]);
    const { lat, lon } = readings.find(reading => reading.value === -112);

    const { failing } = await evaluateContent({ readings });

    expect(failing.segments[0].startCoordinate).toEqual({
      lat: expect.closeTo(lat, 9),
      lon: expect.closeTo(lon, 9),
    });
  });

  test('give the share of their length that has the cause', async () => {
    const { failing } = await evaluateRoute([
      [2, WEAK],
      [3, NO_SERVICE],
    ]);

    expect(failing.segments[0].causeShare).toBeCloseTo(0.6);
  });

  test('keep an outage that is not their largest part', async () => {
    const { failing } = await evaluateRoute([
      [3, WEAK],
      [2, NO_SERVICE],
    ]);

    expect(failing.segments).toMatchObject([
      { cause: 'level', otherCauses: ['noService'] },
    ]);
  });

  test('are not joined across a gap', async () => {
    expect(
      (await evaluateRoute([[5, WEAK], [20], [5, WEAK]])).failing.totalCount
    ).toBe(2);
  });

  test('are all counted, although only the 500 longest are kept', async () => {
    const flickers = Array(1100)
      .fill([
        [1, WEAK],
        [1, STRONG],
      ])
      .flat();

    const { failing } = await evaluateRoute([
      [3, NO_SERVICE],
      [1, STRONG],
      ...flickers,
    ]);

    expect([
      failing.totalCount,
      failing.segments.length,
      failing.segments[0].cause,
    ]).toEqual([1101, 500, 'noService']);
  });

  test('exclude interference, which is listed apart', async () => {
    expect(
      await evaluateRoute([
        [5, STRONG],
        [5, bindCellular(-90, { sinr: -4 })],
      ])
    ).toMatchObject({
      verdict: 'met',
      failing: { segments: [] },
      interference: {
        segments: [{ lengthM: expect.closeTo(100, 0), worstValue: -4 }],
      },
    });
  });
});
