import { expect, vi } from 'vitest';

import { createBatch, NEARBY_GEOHASH } from '../../../test/factories';
import { dumpTables, test } from '../../../test/fixtures';
import { DAILY_COMMUNITY_QUOTA } from '../../config/rateLimits';

test('carriers are named, and an unlisted code is shown as MCC-MNC', async ({
  api,
}) => {
  const client = await api.signUp();
  await client.post(
    '/community/cells',
    createBatch({ carrier: '310410' }, { carrier: '00177' })
  );
  expect((await client.getHeat('/community')).carriers).toEqual([
    '001-77',
    'AT&T',
  ]);
});

test('two codes that share a name show their codes', async ({ api }) => {
  const client = await api.signUp();
  await client.post(
    '/community/cells',
    createBatch({ carrier: '23430' }, { carrier: '23433' })
  );
  expect((await client.getHeat('/community')).carrierCodes).toEqual({
    'EE (234-30)': '23430',
    'EE (234-33)': '23433',
  });
});

test.for([
  ['EE', 10],
  ['EE (234-33)', 5],
])('carrier=%s selects %d values', async ([carrier, count], { api }) => {
  const client = await api.signUp();
  await client.post(
    '/community/cells',
    createBatch(
      { carrier: '23430' },
      { carrier: '23433' },
      { carrier: '23415' }
    )
  );
  const { heatCells } = await client.getHeat('/community', { carrier });
  expect(heatCells).toMatchObject([{ count }]);
});

test('an entry with an unassigned MCC is omitted, and 001 and 999 are valid', async ({
  api,
}) => {
  const client = await api.signUp();
  await client.post(
    '/community/cells',
    createBatch(
      { carrier: '12345' },
      { carrier: '00177' },
      { carrier: '99977' }
    )
  );
  expect((await client.getHeat('/community')).carriers).toEqual([
    '001-77',
    '999-77',
  ]);
});

test('a batch past the daily quota answers 429 with Retry-After', async ({
  api,
  onTestFinished,
}) => {
  vi.spyOn(DAILY_COMMUNITY_QUOTA, 'maxHeatCellCount', 'get').mockReturnValue(1);
  onTestFinished(() => vi.restoreAllMocks());
  const client = await api.signUp();
  const { status, headers } = await client.post(
    '/community/cells',
    createBatch({}, { geohash7: NEARBY_GEOHASH })
  );
  expect(status).toBe(429);
  expect(headers.get('Retry-After')).toMatch(/^\d+$/);
});

test('a contribution changes no table outside the community layer', async ({
  api,
  server,
}) => {
  const client = await api.signUp();
  const expected = await dumpTables(server.pool);
  await client.post('/community/cells', createBatch({}));
  expect(await dumpTables(server.pool)).toMatchObject(expected);
});

test('community rows hold no user id and no time of day', async ({
  api,
  server,
}) => {
  const client = await api.signUp();
  await client.post('/community/cells', createBatch({}));
  const tables = Object.entries(await dumpTables(server.pool)).filter(
    ([name]) => name.startsWith('community_')
  );
  expect(tables).toHaveLength(3);
  expect(JSON.stringify(tables)).not.toContain(client.user.id);
  expect(JSON.stringify(tables)).not.toMatch(/\d\d:\d\d/);
});
