import { randomUUID } from 'node:crypto';

import {
  decodeGeohash7,
  encodeGeohash7,
  getGridCell,
  getGridCellKey,
} from '@wavetrail/shared';
import { max, min, rollup, sum } from 'd3-array';
import fc from 'fast-check';
import { describe, expect } from 'vitest';

import { createReading } from '../../factories';
import { IMPLEMENTATIONS } from './implementations';

const DATES = ['2026-03-19', '2026-03-20', '2026-03-21'];
const SURVEY_IDS = [randomUUID(), randomUUID(), randomUUID()];

// Around 0°, 0°, where the cells of every zoom level meet.
const degreesArbitrary = fc.constantFrom(-0.001, 0.001, 0.002);
const readingArbitrary = fc
  .record({
    geohash7: fc
      .record({ lat: degreesArbitrary, lon: degreesArbitrary })
      .map(encodeGeohash7),
    t: fc
      .tuple(
        fc.constantFrom(...DATES),
        fc.constantFrom('00:00:00Z', '23:59:59Z')
      )
      .map(parts => parts.join('T')),
    carrier: fc.constantFrom('Northlink', 'Skylark'),
    values: fc.record(
      { rsrp: fc.integer({ min: -140, max: -44 }) },
      { requiredKeys: [] }
    ),
  })
  .map(createReading);

const uploadKeyArbitraries = {
  memberIndex: fc.nat(1),
  surveyId: fc.constantFrom(...SURVEY_IDS),
};

/** Requests that share readings. One whose `readings` is null is a withdrawal. */
const requestListArbitrary = fc
  .array(readingArbitrary, { minLength: 20, maxLength: 40 })
  .chain(readings =>
    fc.array(
      fc.record({
        ...uploadKeyArbitraries,
        readings: fc.option(fc.subarray(readings), { freq: 4 }),
      }),
      { minLength: 8, maxLength: 12 }
    )
  );

const filterListArbitrary = fc.array(
  fc.record({
    maxZoomLevel: fc.constantFrom(3, 16, 17),
    ...Object.fromEntries(
      Object.entries({
        ...uploadKeyArbitraries,
        startDate: fc.constantFrom(...DATES.slice(0, 2)),
        endDate: fc.constantFrom(...DATES.slice(1)),
        carrier: fc.constant('Skylark'),
      }).map(([name, arbitrary]) => [name, fc.option(arbitrary, { freq: 2 })])
    ),
  }),
  { minLength: 10, maxLength: 10 }
);

function matchesUpload(request, { memberIndex, surveyId }) {
  return (
    (memberIndex === null || request.memberIndex === memberIndex) &&
    (surveyId === null || request.surveyId === surveyId)
  );
}

function listMatchingReadings(requests, filter) {
  const readings = requests.flatMap((request, index) => {
    const isWithdrawn = requests
      .slice(index)
      .some(later => later.readings === null && matchesUpload(request, later));
    return !isWithdrawn && matchesUpload(request, filter)
      ? request.readings
      : [];
  });
  return [...new Set(readings)].filter(
    ({ t, carrier }) =>
      t.slice(0, 10) >= (filter.startDate ?? DATES[0]) &&
      t.slice(0, 10) <= (filter.endDate ?? DATES.at(-1)) &&
      carrier === (filter.carrier ?? carrier)
  );
}

function summarizeReadings(readings) {
  const freshReadings = readings.filter(reading => 'rsrp' in reading.values);
  const values = freshReadings.map(reading => reading.values.rsrp);
  return {
    sum: sum(values),
    count: values.length,
    min: min(values),
    max: max(values),
    sampleCount: readings.length,
    lastMeasuredAt: max(freshReadings, ({ t }) => Date.parse(t.slice(0, 10))),
  };
}

/** Returns the expected heat cells by key. */
function aggregateReadings(readings, zoomLevel) {
  const summariesByKey = rollup(readings, summarizeReadings, ({ geohash7 }) =>
    getGridCellKey(getGridCell(decodeGeohash7(geohash7), zoomLevel))
  );
  return new Map(
    [...summariesByKey]
      .filter(([, summary]) => summary.count > 0)
      .map(([key, summary]) => [key, expect.objectContaining(summary)])
  );
}

async function checkFilteredHeat(api, requests, filters) {
  const { owner, path, addMember } = await api.createFleet();
  const members = [owner, await addMember()];
  for (const { memberIndex, surveyId, readings } of requests) {
    await (readings === null
      ? members[memberIndex].delete(`${path}/surveys/${surveyId}`)
      : members[memberIndex].uploadSurvey(path, readings, { id: surveyId }));
  }
  for (const filter of filters) {
    const { memberIndex, ...parameters } = filter;
    const query = Object.entries({
      ...parameters,
      bbox: '-1,-1,1,1',
      uploadedBy: members[memberIndex]?.user.id ?? null,
    }).filter(([, value]) => value !== null);
    const { heatCells } = await owner.getHeat(path, Object.fromEntries(query));
    expect(
      new Map(heatCells.map(heatCell => [getGridCellKey(heatCell), heatCell]))
    ).toEqual(
      aggregateReadings(
        listMatchingReadings(requests, filter),
        filter.maxZoomLevel
      )
    );
  }
}

describe.each(IMPLEMENTATIONS)('filtered heat on the $name', ({ test }) => {
  test('equals an aggregation of the matching readings', ({ api }) =>
    fc.assert(
      fc.asyncProperty(
        requestListArbitrary,
        filterListArbitrary,
        (requests, filters) => checkFilteredHeat(api, requests, filters)
      ),
      { seed: 1, numRuns: 12, endOnFailure: true }
    ));
});
