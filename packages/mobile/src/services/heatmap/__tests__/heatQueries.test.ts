import { classifyHeatCell } from '@wavetrail/shared';

import {
  createCellularReading,
  createLightReading,
  createNoServiceReading,
  ORIGIN,
  START_TIME_MS,
} from '../../../../test/factories';
import {
  createHeatQuery,
  createTestContext,
  listHeatCells,
  storeSurvey,
} from '../../../../test/storage';
import { offsetCoordinate } from '../../../helpers/geometry';
import { queryPersonalHeat } from '../heatQueries';

async function createDatabase(readings) {
  const { database } = createTestContext();
  await storeSurvey(database, readings);
  return database;
}

const create3gReading = () =>
  createCellularReading({
    value: -70,
    cellDetail: { networkType: '3G', rsrp: null },
  });

test('a cell holds the sum, count and extremes of its readings', async () => {
  const database = await createDatabase([
    createCellularReading({ value: -90 }),
    createCellularReading({ value: -100 }),
  ]);

  expect(await listHeatCells(database)).toMatchObject([
    { sum: -190, count: 2, min: -100, max: -90 },
  ]);
});

test('a stale reading is a sample without a value', async () => {
  const database = await createDatabase([
    createCellularReading({ value: -90 }),
    createCellularReading({ value: -50, readingStatus: 'stale' }),
  ]);

  expect(await listHeatCells(database)).toMatchObject([
    { sum: -90, count: 1, max: -90, sampleCount: 2 },
  ]);
});

test('3G strength stays out of the RSRP mean', async () => {
  const database = await createDatabase([
    createCellularReading({ value: -110 }),
    create3gReading(),
  ]);

  expect(await listHeatCells(database)).toMatchObject([
    { sum: -110, count: 1 },
  ]);
});

test.each([
  ['legacyOnly', [create3gReading()]],
  ['noService', [createNoServiceReading(), createCellularReading()]],
])('a cell can be of kind %s', async (expectedKind, readings) => {
  const heatCells = await listHeatCells(await createDatabase(readings));

  expect(heatCells.map(classifyHeatCell)).toEqual([expectedKind]);
});

test('the carrier filter excludes other carriers', async () => {
  const database = await createDatabase([
    createCellularReading({ value: -90 }),
    createCellularReading({
      value: -120,
      cellDetail: { carrier: "O'Tel", mnc: '02' },
    }),
  ]);

  expect(await listHeatCells(database, { carrier: "O'Tel" })).toMatchObject([
    { sum: -120, count: 1 },
  ]);
});

test('a period excludes older readings', async () => {
  const database = await createDatabase([
    createCellularReading({ value: -120, t: START_TIME_MS - 1 }),
    createCellularReading({ value: -90, t: START_TIME_MS }),
  ]);

  expect(
    await listHeatCells(database, { startTimeMs: START_TIME_MS })
  ).toMatchObject([{ sum: -90, count: 1 }]);
});

// Readings elsewhere make the grid index the cheaper one.
test.each([0, 5])(
  'a range of dates includes both ends, with %i readings elsewhere',
  async distantCount => {
    const database = await createDatabase([
      ...[-1, 0, 1000, 1001].map(offsetMs =>
        createCellularReading({ t: START_TIME_MS + offsetMs })
      ),
      ...Array.from({ length: distantCount }, () =>
        createCellularReading({ lat: 10 })
      ),
    ]);

    expect(
      await listHeatCells(database, {
        startTimeMs: START_TIME_MS,
        endTimeMs: START_TIME_MS + 1000,
      })
    ).toMatchObject([{ count: 2 }]);
  }
);

test('daylight readings stay out of the after-dark view', async () => {
  const database = await createDatabase([
    createLightReading({ value: 40_000, t: Date.parse('2026-01-15T12:00Z') }),
    createLightReading({ value: 2, t: Date.parse('2026-01-15T22:00Z') }),
  ]);

  expect(
    await listHeatCells(database, {
      metric: 'light',
      daylightPeriod: 'afterDark',
    })
  ).toMatchObject([{ sum: 2, count: 1 }]);
});

test('a view across the antimeridian holds the cells on both sides', async () => {
  const database = await createDatabase([
    createCellularReading({ lat: -16.8, lon: 179.999 }),
    createCellularReading({ lat: -16.8, lon: -179.999 }),
  ]);
  const bounds = { west: 179.99, south: -16.81, east: -179.99, north: -16.79 };

  expect(await listHeatCells(database, { bounds })).toHaveLength(2);
});

/** Returns 600 readings, 1 ms apart, each in its own geohash-7 cell. */
function createReadingGrid() {
  return Array.from({ length: 600 }, (_, index) =>
    createCellularReading({
      t: START_TIME_MS + index,
      ...offsetCoordinate(
        ORIGIN,
        (index % 25) * 100,
        Math.floor(index / 25) * 160
      ),
    })
  );
}

test('more than 500 cells in view are drawn one level coarser', async () => {
  const database = await createDatabase(createReadingGrid());

  const { zoomLevel } = await queryPersonalHeat(database, createHeatQuery());

  expect(zoomLevel).toBe(16);
});

test.each([
  [500, 17],
  [501, 16],
])(
  'a period with %i of the 600 cells in view is drawn at level %i',
  async (cellCount, expectedZoomLevel) => {
    const database = await createDatabase(createReadingGrid());

    const { zoomLevel } = await queryPersonalHeat(database, {
      ...createHeatQuery(),
      endTimeMs: START_TIME_MS + cellCount - 1,
    });

    expect(zoomLevel).toBe(expectedZoomLevel);
  }
);

test('the filter values are those that the data holds', async () => {
  const database = await createDatabase([
    createCellularReading({ cellDetail: { carrier: 'Aurora', mnc: '02' } }),
    create3gReading(),
  ]);

  expect(await queryPersonalHeat(database, createHeatQuery())).toMatchObject({
    carriers: ['Aurora', 'Northlink'],
    networkTypes: ['LTE', '3G'],
  });
});
