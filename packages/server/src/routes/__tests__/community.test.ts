import { expect } from 'vitest';

import { createBatch } from '../../../test/factories';
import { dumpTables, test } from '../../../test/fixtures';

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

test('the carrier filter merges the codes that share a name', async ({
  api,
}) => {
  const client = await api.signUp();
  await client.post(
    '/community/cells',
    createBatch(
      { carrier: '23430' },
      { carrier: '23433' },
      { carrier: '23415' }
    )
  );
  const { heatCells } = await client.getHeat('/community', { carrier: 'EE' });
  expect(heatCells[0].breakdown).toMatchObject([
    { carrier: 'EE', count: 10, sampleCount: 10 },
  ]);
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
