import { expect } from 'vitest';

import { TOWN_CENTER } from '../../../mobile/dev/simulation/town/plane';
import { dumpTables, test } from '../../test/fixtures';
import { seedDatabase, TEST_LOGINS, TEST_PASSWORD } from '../seedDatabase';

test('a test login sees fleet and community cells in the town', async ({
  api,
  server,
}) => {
  await seedDatabase(server.pool);
  const member = await api.signIn(TEST_LOGINS.member.email, TEST_PASSWORD);
  const [fleet] = (await member.get('/fleets')).body.fleets;
  const { lat, lon } = TOWN_CENTER;
  const bbox = [lon - 0.03, lat - 0.02, lon + 0.03, lat + 0.02].join();
  for (const layerPath of [`/fleets/${fleet.id}`, '/community']) {
    const { heatCells } = await member.getHeat(layerPath, { bbox });
    expect(heatCells.length).toBeGreaterThan(20);
  }
});

test('seeding again changes nothing', async ({ server: { pool } }) => {
  await seedDatabase(pool);
  const expected = await dumpTables(pool);
  await seedDatabase(pool);
  expect(await dumpTables(pool)).toEqual(expected);
});
