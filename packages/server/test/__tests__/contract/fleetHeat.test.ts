import {
  classifyHeatCell,
  encodeGeohash7,
  getGridCell,
} from '@wavetrail/shared';
import { describe, expect } from 'vitest';

import { createReading, createUpload, POSITION } from '../../factories';
import { createLayer } from './fleetLayer';
import { IMPLEMENTATIONS } from './implementations';

describe.each(IMPLEMENTATIONS)('fleet heat on the $name', ({ test }) => {
  test("a cell combines all members' readings", async ({ api }) => {
    const { owner, path, addMember } = await api.createFleet();
    const member = await addMember();
    await owner.post(`${path}/readings`, createUpload([createReading()]));
    await member.post(
      `${path}/readings`,
      createUpload([createReading({ values: { rsrp: -105 } })])
    );
    const totals = { sum: -200, count: 2, sampleCount: 2 };
    expect(await member.getHeat(path)).toEqual({
      zoomLevel: 17,
      carriers: ['Northlink'],
      carrierCodes: {},
      networkTypes: ['LTE'],
      heatCells: [
        {
          ...getGridCell(POSITION, 17),
          ...totals,
          min: -105,
          max: -95,
          noServiceCount: 0,
          lastMeasuredAt: Date.parse('2026-03-20'),
          breakdown: [
            {
              carrier: 'Northlink',
              networkType: 'LTE',
              hasFreshSamples: true,
              ...totals,
            },
          ],
        },
      ],
    });
  });

  test("another fleet's readings are not included", async ({ api }) => {
    await createLayer(api, [{}]);
    const getHeat = await createLayer(api, []);
    expect(await getHeat()).toMatchObject({ heatCells: [], carriers: [] });
  });

  test('stale and no-service readings are samples without a value', async ({
    api,
  }) => {
    const getHeat = await createLayer(
      api,
      [{}, { values: {} }, { networkType: 'none', values: {} }],
      'background'
    );
    expect((await getHeat()).heatCells).toMatchObject([
      { count: 1, sampleCount: 3, noServiceCount: 1 },
    ]);
  });

  test('an out-of-range reading is a fresh sample without a value', async ({
    api,
  }) => {
    const getHeat = await createLayer(api, [
      { networkType: '3G', readingStatus: 'outOfRange', values: {} },
    ]);
    expect((await getHeat()).heatCells).toMatchObject([
      { count: 0, sampleCount: 1, breakdown: [{ hasFreshSamples: true }] },
    ]);
  });

  test('the breakdown marks a carrier that has only stale samples', async ({
    api,
  }) => {
    const getHeat = await createLayer(api, [
      {},
      { carrier: 'Skylark', values: {} },
    ]);
    const [{ breakdown }] = (await getHeat()).heatCells;
    expect(breakdown.filter(entry => !entry.hasFreshSamples)).toMatchObject([
      { carrier: 'Skylark' },
    ]);
  });

  test('lastMeasuredAt is the start of the UTC day', async ({ api }) => {
    const getHeat = await createLayer(api, [
      { t: '2026-03-21T01:59:59.999+02:00' },
    ]);
    expect((await getHeat()).heatCells).toMatchObject([
      { lastMeasuredAt: Date.parse('2026-03-20') },
    ]);
  });

  test('a cell with only stale readings is omitted', async ({ api }) => {
    const getHeat = await createLayer(api, [{ networkType: '3G', values: {} }]);
    expect((await getHeat()).heatCells).toEqual([]);
  });

  test('a 3G-only cell has its own class on RSRP', async ({ api }) => {
    const getHeat = await createLayer(api, [
      { networkType: '3G', values: { signalStrength: -80 } },
    ]);
    expect((await getHeat()).heatCells.map(classifyHeatCell)).toEqual([
      'legacyOnly',
    ]);
  });

  test.for([
    [{}, 0],
    [{ includeOutages: 'true' }, 1],
  ])(
    'a mostly 3G cell without an RSRP is returned only on request: %j',
    async ([query, expectedCount], { api }) => {
      const getHeat = await createLayer(api, [
        { networkType: '3G', values: { signalStrength: -80 } },
        { networkType: 'LTE', values: {} },
      ]);
      expect((await getHeat(query)).heatCells).toHaveLength(expectedCount);
    }
  );

  test('each metric returns its own values', async ({ api }) => {
    const values = {
      signalStrength: -90,
      rsrp: -91,
      rsrq: -12,
      rssi: -60,
      sinr: 7,
    };
    const getHeat = await createLayer(api, [{ values }]);
    for (const [metric, sum] of Object.entries(values)) {
      expect((await getHeat({ metric })).heatCells).toMatchObject([{ sum }]);
    }
  });

  test.for([{ carrier: "O'Tel; --" }, { networkType: 'NR' }])(
    'the filter %o applies',
    async (filter, { api }) => {
      const getHeat = await createLayer(api, [
        {},
        { ...filter, values: { rsrp: -70 } },
      ]);
      expect((await getHeat(filter)).heatCells).toMatchObject([{ sum: -70 }]);
    }
  );

  test('daylight periods are derived and never combined', async ({ api }) => {
    const getHeat = await createLayer(
      api,
      [
        { values: { light: 20_000 } },
        { values: { light: 12.5 }, t: '2026-03-20T23:00:00Z' },
      ],
      'light'
    );
    expect((await getHeat({ metric: 'light' })).heatCells).toMatchObject([
      { sum: 20_000 },
    ]);
    expect(
      (await getHeat({ metric: 'light', daylightPeriod: 'afterDark' }))
        .heatCells
    ).toMatchObject([{ sum: 12.5 }]);
  });

  test('a viewport may cross the antimeridian', async ({ api }) => {
    const getHeat = await createLayer(
      api,
      [179.99, -179.99, 0].map(lon => ({
        geohash7: encodeGeohash7({ lat: -16.8, lon }),
      }))
    );
    expect(
      (await getHeat({ bbox: '179,-17,-179,-16' })).heatCells
    ).toHaveLength(2);
  });

  test('more than 500 cells in view are merged without loss', async ({
    api,
  }) => {
    const getHeat = await createLayer(
      api,
      Array.from({ length: 600 }, (_, index) => ({
        geohash7: encodeGeohash7({ lat: 10, lon: index * 0.0014 }),
      }))
    );
    const { zoomLevel, heatCells } = await getHeat({ bbox: '-180,-90,180,90' });
    expect(zoomLevel).toBe(16);
    expect(heatCells.reduce((total, { count }) => total + count, 0)).toBe(600);
  });

  test.for(['', '-1', '1.5', '18'])(
    'maxZoomLevel=%s is rejected',
    async (maxZoomLevel, { api }) => {
      const { owner, path } = await api.createFleet();
      const { body } = await owner.get(
        `${path}/heat?metric=rsrp&bbox=0,0,1,1&maxZoomLevel=${maxZoomLevel}`
      );
      expect(body.error.message).toMatch(/^maxZoomLevel: /);
    }
  );

  test.for(['', '1,2,3', 'a,b,c,d', '0,10,1,5', '0,0,181,1'])(
    'bbox=%s is rejected',
    async (bbox, { api }) => {
      const { owner, path } = await api.createFleet();
      const { body } = await owner.get(`${path}/heat?metric=rsrp&bbox=${bbox}`);
      expect(body.error).toEqual({
        code: 'invalidRequest',
        message: expect.stringMatching(/^bbox/),
      });
    }
  );
});
