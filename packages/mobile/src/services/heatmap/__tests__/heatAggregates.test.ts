import {
  buildHeatCells,
  getDaylightPeriod,
  getGridCell,
  getGridRanges,
} from '@wavetrail/shared';
import { sort } from 'd3-array';
import fc from 'fast-check';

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
  storeSurvey,
} from '../../../../test/storage';
import { offsetCoordinate } from '../../../helpers/geometry';
import { getHeatSample } from '../../../models/reading';
import { copyReadingLinks, insertReadings } from '../../archive/readingWrites';
import { SurveyArchive } from '../../archive/SurveyArchive';
import { MIN_AGGREGATION_BATCH_SIZE } from '../heatAggregates';
import { queryHeatInRange } from '../heatQueries';

const commonFields = fc
  .record({
    eastM: fc.integer({ min: 0, max: 200 }),
    northM: fc.constantFrom(0, 45, 9000),
    hour: fc.integer({ min: 0, max: 23 }),
    readingStatus: fc.constantFrom('fresh', 'fresh', 'stale'),
  })
  .map(({ eastM, northM, hour, readingStatus }) => ({
    ...offsetCoordinate(ORIGIN, eastM, northM),
    t: START_TIME_MS + hour * 3_600_000,
    readingStatus,
  }));

const cellDetailFields = fc
  .record({
    network: fc.constantFrom({}, { carrier: 'Aurora', mnc: '02' }),
    networkType: fc.constantFrom('LTE', 'NR'),
    sinr: fc.option(fc.integer({ min: -23, max: 40 })),
  })
  .map(({ network, ...fields }) => ({ ...network, ...fields }));

const readingArbitrary = fc.oneof(
  fc
    .tuple(commonFields, fc.integer({ min: -140, max: -44 }), cellDetailFields)
    .map(([fields, value, cellDetail]) =>
      createCellularReading({ ...fields, value, cellDetail })
    ),
  commonFields.map(fields => createNoServiceReading(fields)),
  fc
    .tuple(commonFields, fc.nat(100_000))
    .map(([fields, value]) => createLightReading({ ...fields, value }))
);

const operationArbitrary = fc.record({
  kind: fc.constantFrom('start', 'record', 'record', 'snapshot', 'delete'),
  surveyIndex: fc.nat(),
  readings: fc.array(readingArbitrary, {
    maxLength: MIN_AGGREGATION_BATCH_SIZE,
    size: 'max',
  }),
});

/** Applies the operations, and returns the readings that should remain. */
async function applyOperations(context, operations) {
  const { database } = context;
  const readingsBySurvey = new Map();
  for (const { kind, surveyIndex, readings } of operations) {
    const surveyId = [...readingsBySurvey.keys()][
      surveyIndex % readingsBySurvey.size
    ];
    if (kind === 'start' || !surveyId) {
      readingsBySurvey.set(
        (await storeSurvey(database, readings)).id,
        readings
      );
    } else if (kind === 'record') {
      await database.runTransaction(transaction =>
        insertReadings(transaction, surveyId, readings)
      );
      readingsBySurvey.set(surveyId, [
        ...readingsBySurvey.get(surveyId),
        ...readings,
      ]);
    } else if (kind === 'snapshot') {
      const snapshot = await storeSurvey(database, []);
      await database.runTransaction(transaction =>
        copyReadingLinks(transaction, surveyId, snapshot.id)
      );
      readingsBySurvey.set(snapshot.id, readingsBySurvey.get(surveyId));
    } else {
      // Discarding a survey is this same call.
      await new SurveyArchive(context).deleteSurveys([surveyId]);
      readingsBySurvey.delete(surveyId);
    }
  }
  return [...new Set([...readingsBySurvey.values()].flat())];
}

/** Returns an aggregate of `reading` alone, or none if it is not in the layer. */
function createAggregates(reading, { metric, daylightPeriod }, zoomLevel) {
  const sample = getHeatSample(reading);
  const period =
    reading.type === 'light' ? getDaylightPeriod(reading.t, reading) : null;
  if (!sample || period !== daylightPeriod) {
    return [];
  }
  const value = sample.values[metric] ?? null;
  return [
    {
      ...getGridCell(reading, zoomLevel),
      carrier: reading.cellDetail?.carrier ?? null,
      networkType: reading.cellDetail?.networkType ?? null,
      sum: value ?? 0,
      count: value === null ? 0 : 1,
      min: value,
      max: value,
      sampleCount: 1,
      hasFreshSamples: sample.isMeasured,
      lastMeasuredAt: sample.isMeasured ? reading.t : null,
    },
  ];
}

function sortHeatCells(heatCells) {
  return sort(heatCells, ({ row, column }) => `${row}/${column}`).map(
    heatCell => ({
      ...heatCell,
      breakdown: sort(heatCell.breakdown, entry => JSON.stringify(entry)),
    })
  );
}

async function expectHeatOfReadings(database, readings, filter, zoomLevel) {
  const query = createHeatQuery(filter);
  const [gridRange] = getGridRanges(query.bounds, zoomLevel);
  const expectedCells = buildHeatCells(
    readings.flatMap(reading => createAggregates(reading, query, zoomLevel))
  );

  const { heatCells } = await queryHeatInRange(
    database,
    query,
    zoomLevel,
    gridRange
  );

  expect(sortHeatCells(heatCells)).toEqual(sortHeatCells(expectedCells));
}

const FILTERS = [
  { metric: 'signalStrength' },
  { metric: 'sinr' },
  { metric: 'rsrp', startTimeMs: START_TIME_MS },
  { metric: 'light', daylightPeriod: 'daylight' },
];

test('after any sequence of record, snapshot and delete, the heat cells equal a recomputation', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { minLength: 3, maxLength: 12 }),
      async operations => {
        const context = createTestContext();

        const readings = await applyOperations(context, operations);

        for (const filter of FILTERS) {
          for (const zoomLevel of [0, 16, 17, 18, 19]) {
            await expectHeatOfReadings(
              context.database,
              readings,
              filter,
              zoomLevel
            );
          }
        }
      }
    ),
    { seed: 7, numRuns: 25 }
  );
});
