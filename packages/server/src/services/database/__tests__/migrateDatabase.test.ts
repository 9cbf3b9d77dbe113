// Serves the database that release 1.0.0 wrote. Its fleet has a drive over two
// days, a snapshot of it, a teammate's partial copy and a former member's survey.
import { readFile } from 'node:fs/promises';

import pg from 'pg';
import { beforeAll, expect, test } from 'vitest';

import { createBatch, NEARBY_GEOHASH } from '../../../../test/factories';
import { TestClient } from '../../../../test/TestClient';
import { createEmptyDatabase } from '../../../../test/testDatabase';
import { startTestServer } from '../../../../test/testServer';

const DUMP_URL = new URL(
  '../../../../test/releases/1.0.0.sql',
  import.meta.url
);

let releasedRows;
let migratedRows;
let owner;
let member;
let path;

/** Omits the published community totals, which the migration derives anew. */
async function listStoredRows(database) {
  const { rows: tables } = await database.query(
    `SELECT tablename AS name FROM pg_tables
     WHERE schemaname = 'public' AND tablename <> 'community_heat_aggregates'`
  );
  const { rows } = await database.query(
    tables
      .map(
        ({ name }) => `SELECT to_jsonb(stored) FROM public.${name} AS stored`
      )
      .join(' UNION ALL ')
  );
  return rows.map(row => row.to_jsonb);
}

beforeAll(async () => {
  const database = await createEmptyDatabase();
  const connection = new pg.Client(database.url);
  await connection.connect();
  await connection.query(await readFile(DUMP_URL, 'utf8'));
  releasedRows = await listStoredRows(connection);
  await connection.end();

  const server = await startTestServer({}, database);
  migratedRows = await listStoredRows(server.pool);
  const api = new TestClient(server.url);
  owner = await api.signIn('owner@example.com');
  member = await api.signIn('member@example.com');
  path = `/fleets/${(await owner.get('/fleets')).body.fleets[0].id}`;
  return server.stop;
});

test('every stored row keeps its values', () => {
  expect(releasedRows.length).toBeGreaterThan(80);
  expect(migratedRows).toEqual(
    expect.arrayContaining(
      releasedRows.map(row => expect.objectContaining(row))
    )
  );
});

test.for(['rsrp', 'rsrq', 'rssi', 'sinr', 'signalStrength', 'light'])(
  '%s heat under a filter that selects everything equals the released heat',
  async metric => {
    const query = { metric, daylightPeriod: 'afterDark' };
    const expected = await owner.getHeat(path, query);
    expect(expected.heatCells).not.toEqual([]);
    expect(
      await owner.getHeat(path, { ...query, startDate: '2026-01-01' })
    ).toEqual(expected);
  }
);

test('a reading that three uploads hold is selected by each uploader', async () => {
  const { heatCells } = await owner.getHeat(path, {
    uploadedBy: member.user.id,
    endDate: '2026-03-20',
  });
  expect(heatCells).toMatchObject([{ sum: -90, sampleCount: 1 }]);
});

test("the fleet's totals count each reading once", async () => {
  expect((await owner.get(`${path}/totals`)).body).toMatchObject({
    heatCellCount: 2,
    readingCount: 5,
  });
});

test('community totals are published by carrier, and later batches add to them', async () => {
  const metric = 'signalStrength';
  await owner.post(
    '/community/cells',
    createBatch({ geohash7: NEARBY_GEOHASH, metric, count: 1 })
  );
  expect(
    (await owner.getHeat('/community', { metric })).heatCells
  ).toMatchObject([
    { sum: -600, count: 6, sampleCount: 9 },
    { sum: -500, count: 5, sampleCount: 9, noServiceCount: 4 },
  ]);
});
