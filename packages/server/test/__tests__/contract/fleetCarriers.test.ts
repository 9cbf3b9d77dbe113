import { describe, expect } from 'vitest';

import { createLayer } from './fleetLayer';
import { IMPLEMENTATIONS } from './implementations';

describe.each(IMPLEMENTATIONS)('fleet carriers on the $name', ({ test }) => {
  const northlink = { carrier: 'Northlink', carrierCode: '00101' };
  const skylark = { carrier: 'Skylark', carrierCode: '00102' };

  test("a reseller's outages belong to the network of the same code", async ({
    api,
  }) => {
    const outage = {
      ...northlink,
      carrier: 'Budgetfon',
      networkType: 'none',
      values: {},
    };
    const getHeat = await createLayer(api, [
      northlink,
      ...Array(15).fill(outage),
    ]);
    expect(await getHeat({ carrier: 'Northlink' })).toMatchObject({
      carriers: ['Northlink'],
      heatCells: [{ sampleCount: 16, noServiceCount: 15 }],
    });
  });

  test('two names of one code are one carrier', async ({ api }) => {
    const getHeat = await createLayer(api, [
      northlink,
      { ...northlink, carrier: 'NORTHLINK WiFi Calling' },
    ]);
    expect((await getHeat()).heatCells).toMatchObject([
      { breakdown: [{ carrier: 'Northlink', count: 2 }] },
    ]);
  });

  test('two codes with one name are two carriers', async ({ api }) => {
    const getHeat = await createLayer(api, [
      northlink,
      { ...northlink, carrierCode: '00102' },
    ]);
    expect((await getHeat()).carriers).toEqual([
      'Northlink (001-01)',
      'Northlink (001-02)',
    ]);
  });

  test('a reading with only a name joins the carrier of that name, in any case', async ({
    api,
  }) => {
    const getHeat = await createLayer(api, [
      { carrier: 'NORTHLINK' },
      northlink,
    ]);
    expect((await getHeat({ carrier: '00101' })).heatCells).toMatchObject([
      { breakdown: [{ carrier: 'Northlink', count: 2 }] },
    ]);
  });

  test('the response gives the code of each carrier that has one', async ({
    api,
  }) => {
    const getHeat = await createLayer(api, [northlink, { carrier: 'Skylark' }]);
    expect((await getHeat()).carrierCodes).toEqual({ Northlink: '00101' });
  });

  test.for(['northlink', '00101', 'Another name (001-01)'])(
    'carrier=%s selects the carrier',
    async (carrier, { api }) => {
      const getHeat = await createLayer(api, [northlink, skylark]);
      expect((await getHeat({ carrier })).heatCells).toMatchObject([
        { breakdown: [{ carrier: 'Northlink' }] },
      ]);
    }
  );

  test('a name with a code selects a carrier that is known only by that name', async ({
    api,
  }) => {
    const getHeat = await createLayer(api, [{ carrier: 'Northlink' }, skylark]);
    expect(
      (await getHeat({ carrier: 'Northlink (001-01)' })).heatCells
    ).toMatchObject([{ count: 1 }]);
  });

  test('a name with a code does not select another code of that name', async ({
    api,
  }) => {
    const getHeat = await createLayer(api, [northlink]);
    expect(
      (await getHeat({ carrier: 'Northlink (001-09)' })).heatCells
    ).toEqual([]);
  });
});
