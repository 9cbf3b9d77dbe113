import { gzipSync } from 'node:zlib';

import { encodeGeohash7 } from '@wavetrail/shared';
import fc from 'fast-check';
import { expect } from 'vitest';

import { countStatuses, runConcurrently } from '../../../test/concurrency';
import {
  createReading,
  createReadings,
  createUpload,
} from '../../../test/factories';
import { test } from '../../../test/fixtures';
import { RATE_LIMITS } from '../../config/rateLimits';

test('one request holds 5,000 readings with every metric', async ({ api }) => {
  const { owner, path } = await api.createFleet();
  const values = {
    signalStrength: -100,
    rsrp: -100,
    rsrq: -12,
    rssi: -100,
    sinr: -10,
  };
  const readings = createReadings(5000).map(reading => ({
    ...reading,
    values,
  }));
  const { body } = await owner.post(
    `${path}/readings`,
    gzipSync(JSON.stringify(createUpload(readings)))
  );
  expect(body).toEqual({ addedReadingCount: 5000 });
});

test('more than 20,000 readings are rejected by their count', async ({
  api,
}) => {
  const { owner, path } = await api.createFleet();
  const { body } = await owner.post(
    `${path}/readings`,
    createUpload(Array(20_001).fill(null))
  );
  expect(body.error.message).toBe(
    'readings: Expected an array of at most 20000 items.'
  );
});

test("an upload with a fleet's 251st carrier is rejected whole", async ({
  api,
}) => {
  const { owner, path } = await api.createFleet();
  const readings = Array.from({ length: 251 }, (_, index) =>
    createReading({ carrier: `Carrier ${index}` })
  );
  const { status } = await owner.post(
    `${path}/readings`,
    createUpload(readings)
  );
  expect(status).toBe(400);
  expect((await owner.getHeat(path)).carriers).toEqual([]);
});

test('two 24 h surveys in requests of 500 readings are not rate-limited', async ({
  api,
}) => {
  const { owner, path } = await api.createFleet();
  const requestCount = 2 * Math.ceil(86_400 / 500);
  const upload = createUpload([]);
  const responses = await runConcurrently(requestCount, () =>
    owner.post(`${path}/readings`, upload)
  );
  expect(countStatuses(responses)).toEqual({ 200: requestCount });
});

test.for([
  ['readings', 429],
  ['pin', 200],
])(
  'at the upload rate limit, POST /%s answers %d',
  async ([resource, expectedStatus], { api, server }) => {
    const { owner, path } = await api.createFleet();
    await owner.post(`${path}/readings`, createUpload([]));
    await server.pool.query(
      `UPDATE rate_limits SET points = $1 WHERE key LIKE 'uploadPerAccount:%'`,
      [RATE_LIMITS.uploadPerAccount.maxCount]
    );
    expect((await owner.post(`${path}/${resource}`)).status).toBe(
      expectedStatus
    );
  }
);

// Around 0°, 0°, where the cells of every zoom level meet.
const degreesArbitrary = fc
  .integer({ min: -3, max: 3 })
  .map(step => step / 1000);
const readingArbitrary = fc
  .record({
    geohash7: fc
      .record({ lat: degreesArbitrary, lon: degreesArbitrary })
      .map(encodeGeohash7),
    t: fc.nat().map(timeMs => new Date(timeMs).toISOString()),
    networkType: fc.constantFrom('LTE', 'NR'),
    values: fc.record(
      {
        rsrp: fc.integer({ min: -140, max: -44 }),
        sinr: fc.integer({ min: -23, max: 40 }),
      },
      { requiredKeys: [] }
    ),
  })
  .map(createReading);

const overlappingListsArbitrary = fc
  .array(readingArbitrary, { minLength: 40, maxLength: 80 })
  .chain(readings => fc.tuple(fc.subarray(readings), fc.subarray(readings)));

async function listAggregates({ pool }, { fleet }) {
  const { rows } = await pool.query(
    `SELECT to_jsonb(aggregates) - 'fleet_id' AS aggregate
     FROM fleet_heat_aggregates AS aggregates WHERE fleet_id = $1 ORDER BY 1`,
    [fleet.id]
  );
  return rows;
}

test('after a withdrawal every aggregate is as if never uploaded', async ({
  api,
  server,
}) => {
  await fc.assert(
    fc.asyncProperty(overlappingListsArbitrary, async readingLists => {
      const [retained, withdrawn] = readingLists.map(readings =>
        createUpload(readings)
      );
      const [actual, expected] = [
        await api.createFleet(),
        await api.createFleet(),
      ];
      await expected.owner.post(`${expected.path}/readings`, retained);
      await actual.owner.post(`${actual.path}/readings`, withdrawn);
      await actual.owner.post(`${actual.path}/readings`, retained);
      const { status } = await actual.owner.delete(
        `${actual.path}/surveys/${withdrawn.survey.id}`
      );
      expect(status).toBe(204);
      expect(await listAggregates(server, actual)).toEqual(
        await listAggregates(server, expected)
      );
    }),
    { seed: 1, numRuns: 15 }
  );
});
