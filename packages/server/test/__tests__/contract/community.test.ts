import { classifyHeatCell } from '@wavetrail/shared';
import { describe, expect } from 'vitest';

import { createBatch, NEARBY_GEOHASH } from '../../factories';
import { IMPLEMENTATIONS } from './implementations';

/** Contributes `batches`, and returns a function that queries the layer. */
async function contributeBatches(api, ...batches) {
  const client = await api.signUp();
  for (const batch of batches) {
    expect((await client.post('/community/cells', batch)).status).toBe(204);
  }
  return (query = {}) => client.getHeat('/community', query);
}

describe.each(IMPLEMENTATIONS)('community on the $name', ({ test }) => {
  test('a count of 4 appears nowhere in a response', async ({ api }) => {
    const getHeat = await contributeBatches(api, createBatch({ count: 4 }));
    expect(await getHeat()).toEqual({
      zoomLevel: 17,
      heatCells: [],
      carriers: [],
      networkTypes: [],
    });
  });

  test('a cell appears whole on reaching 5, without extremes or times', async ({
    api,
  }) => {
    const getHeat = await contributeBatches(
      api,
      createBatch({ count: 2 }, { count: 2, day: '2026-03-21' }),
      createBatch({ count: 1 })
    );
    expect((await getHeat()).heatCells).toMatchObject([
      { sum: -500, count: 5, min: null, max: null, lastMeasuredAt: null },
    ]);
  });

  test('a visible cell grows by each contribution', async ({ api }) => {
    const getHeat = await contributeBatches(
      api,
      createBatch({ count: 5 }),
      createBatch({ count: 2 })
    );
    expect((await getHeat()).heatCells).toMatchObject([
      { sum: -700, count: 7 },
    ]);
  });

  test('only cellular metrics can be queried', async ({ api }) => {
    const client = await api.signUp();
    const { body } = await client.get(
      '/community/heat?bbox=0,0,1,1&metric=wifi'
    );
    expect(body.error.message).toMatch(/^metric: /);
  });

  test('a repeated batch changes nothing', async ({ api }) => {
    const batch = createBatch({ count: 5 });
    const getHeat = await contributeBatches(api, batch, batch);
    expect((await getHeat()).heatCells).toMatchObject([{ count: 5 }]);
  });

  test('aggregates below 5 are part of no zoom level', async ({ api }) => {
    const getHeat = await contributeBatches(
      api,
      createBatch(
        { count: 5 },
        { count: 4, geohash7: NEARBY_GEOHASH },
        { count: 4, carrier: '23415' },
        { count: 4, networkType: 'NR' }
      )
    );
    for (let maxZoomLevel = 0; maxZoomLevel <= 17; maxZoomLevel += 1) {
      expect((await getHeat({ maxZoomLevel })).heatCells).toMatchObject([
        { sum: -500, count: 5, sampleCount: 5 },
      ]);
    }
  });

  test.for(['rsrp', 'signalStrength'])(
    'no service adds samples but no %s values',
    async (metric, { api }) => {
      const getHeat = await contributeBatches(
        api,
        createBatch(
          { metric: 'rsrp' },
          { metric: 'signalStrength' },
          { metric: 'signalStrength', networkType: 'none', sum: 0, count: 6 }
        )
      );
      expect((await getHeat({ metric })).heatCells).toMatchObject([
        { sum: -500, count: 5, sampleCount: 11, noServiceCount: 6 },
      ]);
    }
  );

  test.for(['2G', '3G'])(
    'a %s-only cell has its own class on RSRP, without extremes or times',
    async (networkType, { api }) => {
      const getHeat = await contributeBatches(
        api,
        createBatch({ metric: 'signalStrength', networkType })
      );
      const [heatCell] = (await getHeat()).heatCells;
      expect(heatCell).toMatchObject({
        min: null,
        max: null,
        lastMeasuredAt: null,
      });
      expect(classifyHeatCell(heatCell)).toBe('legacyOnly');
    }
  );

  test.for(['rsrp', 'signalStrength'])(
    'stale samples count as having service on %s',
    async (metric, { api }) => {
      const getHeat = await contributeBatches(
        api,
        createBatch(
          { metric: 'rsrp' },
          { metric: 'signalStrength', sampleCount: 20 },
          { metric: 'signalStrength', networkType: 'none', sum: 0, count: 6 }
        )
      );
      expect((await getHeat({ metric })).heatCells).toMatchObject([
        { sum: -500, count: 5, sampleCount: 26, noServiceCount: 6 },
      ]);
    }
  );

  test('stale samples do not count towards the threshold', async ({ api }) => {
    const getHeat = await contributeBatches(
      api,
      createBatch(
        { count: 5 },
        { count: 4, sampleCount: 50, geohash7: NEARBY_GEOHASH }
      )
    );
    expect((await getHeat({ maxZoomLevel: 0 })).heatCells).toMatchObject([
      { count: 5, sampleCount: 5 },
    ]);
  });

  test('batches of only stale samples count before and after the threshold', async ({
    api,
  }) => {
    const getHeat = await contributeBatches(
      api,
      createBatch({ count: 0, sampleCount: 10 }),
      createBatch({ count: 5 }),
      createBatch({ count: 0, sampleCount: 2 })
    );
    expect((await getHeat()).heatCells).toMatchObject([
      { sum: -500, count: 5, sampleCount: 17 },
    ]);
  });

  test.for([
    ['sum', { sum: -1 }],
    ['sum', { networkType: 'none' }],
    ['sum', { count: 0, sampleCount: 1, sum: -100 }],
    ['count', { count: 0 }],
    ['count', { count: 5, sampleCount: 4 }],
    ['sampleCount', { sampleCount: 5.5 }],
    ['day', { day: '2026-03-20T12:00:00Z' }],
    ['day', { day: '0000-01-01' }],
    ['metric', { metric: 'wifi' }],
    ['carrier', { carrier: 'EE' }],
  ])('an invalid %s is refused: %o', async ([field, overrides], { api }) => {
    const client = await api.signUp();
    const { status, body } = await client.post(
      '/community/cells',
      createBatch(overrides)
    );
    expect(status).toBe(400);
    expect(body.error.message).toContain(`heatCells.0.${field}: `);
  });
});
