import { getDaylightPeriod, getGridCell, METRICS } from '@wavetrail/shared';
import { flatRollup, max, min, range, sum } from 'd3-array';
import fc from 'fast-check';

import {
  createCellularReading,
  createLightReading,
  createNoServiceReading,
  ORIGIN,
  START_TIME_MS,
} from '../../../../test/factories';
import { createTestContext, storeSurvey } from '../../../../test/storage';
import { offsetCoordinate } from '../../../helpers/geometry';
import { getMetricValue, isUsable } from '../../../models/reading';
import { SurveyArchive } from '../../archive/SurveyArchive';
import { copyReadingLinks, insertReadings } from '../../database/readingWrites';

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

const cellDetailFields = fc.record({
  carrier: fc.constantFrom('Aurora', 'Northlink'),
  networkType: fc.constantFrom('LTE', 'NR'),
  sinr: fc.option(fc.integer({ min: -23, max: 40 })),
});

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
  readings: fc.array(readingArbitrary, { maxLength: 6 }),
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

function listSamples(reading) {
  const { carrier = '', networkType = '' } = reading.cellDetail ?? {};
  const period =
    reading.type === 'light' ? getDaylightPeriod(reading.t, reading) : '';
  return METRICS.flatMap(metric => {
    const value = isUsable(reading) ? getMetricValue(reading, metric) : null;
    if (
      value === null &&
      !(metric === 'signalStrength' && reading.type === 'cellular')
    ) {
      return [];
    }
    return range(20).map(zoomLevel => {
      const { row, column } = getGridCell(reading, zoomLevel);
      const key = [
        zoomLevel,
        row,
        column,
        carrier,
        networkType,
        period,
        metric,
      ].join('/');
      return { key, value, t: isUsable(reading) ? reading.t : null };
    });
  });
}

function recomputeAggregates(readings) {
  const summarizeSamples = samples =>
    [
      sum(samples, sample => sample.value),
      samples.filter(sample => sample.value !== null).length,
      min(samples, sample => sample.value),
      max(samples, sample => sample.value),
      samples.length,
      max(samples, sample => sample.t),
    ].join('/');
  return flatRollup(
    readings.flatMap(listSamples),
    summarizeSamples,
    sample => sample.key
  )
    .map(entry => entry.join('/'))
    .sort();
}

async function listStoredAggregates(database) {
  const rows = await database.execute(
    `SELECT zoomLevel, gridRow, gridColumn, carrier, networkType, daylightPeriod,
       metric, valueSum, valueCount, minValue, maxValue, sampleCount, lastMeasuredAt
     FROM heatAggregates`
  );
  return rows.map(row => Object.values(row).join('/')).sort();
}

test('any sequence of record, snapshot and delete leaves every aggregate equal to a recomputation', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { minLength: 3, maxLength: 12 }),
      async operations => {
        const context = createTestContext();

        const readings = await applyOperations(context, operations);

        expect(await listStoredAggregates(context.database)).toEqual(
          recomputeAggregates(readings)
        );
      }
    ),
    { seed: 7, numRuns: 40 }
  );
});
