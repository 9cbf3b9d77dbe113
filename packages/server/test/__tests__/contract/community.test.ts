import { classifyHeatCell, formatUtcDate } from '@wavetrail/shared';
import { describe, expect } from 'vitest';

import {
  createBatch,
  NEARBY_GEOHASH,
  NO_SERVICE_FIELDS,
} from '../../factories';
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
      carrierCodes: {},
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

  test("a carrier's cell with 4 readings is part of no zoom level", async ({
    api,
  }) => {
    const getHeat = await contributeBatches(
      api,
      createBatch(
        { count: 5 },
        { count: 4, geohash7: NEARBY_GEOHASH },
        { count: 4, carrier: '23415' }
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
          { ...NO_SERVICE_FIELDS, count: 6 }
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
          { ...NO_SERVICE_FIELDS, count: 6 }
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

  test('4 values in a published cell add their samples but not their sum', async ({
    api,
  }) => {
    const getHeat = await contributeBatches(
      api,
      createBatch({ count: 5 }, { count: 4, networkType: 'NR' })
    );
    expect((await getHeat()).heatCells).toMatchObject([
      { sum: -500, count: 5, sampleCount: 9 },
    ]);
  });

  test('out-of-range samples count towards the threshold', async ({ api }) => {
    const getHeat = await contributeBatches(
      api,
      createBatch({
        metric: 'signalStrength',
        networkType: '3G',
        count: 0,
        freshSampleCount: 5,
        sampleCount: 5,
      })
    );
    expect((await getHeat()).heatCells).toMatchObject([{ sampleCount: 5 }]);
  });

  describe('5 samples without service beside 20 on LTE, 4 of them fresh,', () => {
    const batch = createBatch(
      { ...NO_SERVICE_FIELDS, count: 5 },
      { metric: 'signalStrength', count: 4, sampleCount: 20 },
      { count: 4 }
    );

    test('are not drawn as no service', async ({ api }) => {
      const getHeat = await contributeBatches(api, batch);
      expect((await getHeat()).heatCells).toEqual([]);
    });

    test('keep their share once the cell has 5 values', async ({ api }) => {
      const getHeat = await contributeBatches(
        api,
        batch,
        createBatch({ count: 1 })
      );
      expect((await getHeat()).heatCells).toMatchObject([
        { count: 5, sampleCount: 25, noServiceCount: 5 },
      ]);
    });
  });

  test('4 LTE readings and 4 without service are half no service, with no mean', async ({
    api,
  }) => {
    const getHeat = await contributeBatches(
      api,
      createBatch({ count: 4 }, { ...NO_SERVICE_FIELDS, count: 4 })
    );
    expect((await getHeat()).heatCells).toMatchObject([
      { sum: 0, count: 0, sampleCount: 8, noServiceCount: 4 },
    ]);
  });

  test('one entry of 86,400 samples cannot outweigh 1,000 from many batches', async ({
    api,
  }) => {
    const getHeat = await contributeBatches(
      api,
      ...Array.from({ length: 20 }, () =>
        createBatch({ count: 50, sum: -70 * 50 })
      ),
      createBatch({ count: 86_400, sum: -140 * 86_400 })
    );
    const [{ sum, count }] = (await getHeat()).heatCells;
    expect(sum / count).toBeGreaterThan(-75);
  });

  test("a batch's days and network types share the weight of 60", async ({
    api,
  }) => {
    const getHeat = await contributeBatches(
      api,
      createBatch(
        { count: 900 },
        { count: 900, day: '2026-03-21' },
        { count: 5, networkType: 'NR' }
      )
    );
    expect((await getHeat()).heatCells).toMatchObject([
      { count: 60, sampleCount: 60 },
    ]);
  });

  test('scaling a batch down keeps its mean and its shares', async ({
    api,
  }) => {
    const getHeat = await contributeBatches(
      api,
      createBatch({ count: 450 }, { ...NO_SERVICE_FIELDS, count: 150 })
    );
    expect((await getHeat()).heatCells).toMatchObject([
      { sum: -4500, count: 45, noServiceCount: 15 },
    ]);
  });

  test('an entry that repeats a key is not stored', async ({ api }) => {
    const getHeat = await contributeBatches(api, createBatch({}, {}));
    expect((await getHeat()).heatCells).toMatchObject([{ count: 5 }]);
  });

  test('an entry with a future day is not stored', async ({ api }) => {
    const getHeat = await contributeBatches(
      api,
      createBatch({}, { day: '9999-01-01' })
    );
    expect((await getHeat()).heatCells).toMatchObject([{ count: 5 }]);
  });

  test('the current day in UTC+14 is not a future day', async ({ api }) => {
    const day = formatUtcDate(Date.now() + 14 * 3_600_000);
    const getHeat = await contributeBatches(api, createBatch({ day }));
    expect((await getHeat()).heatCells).toHaveLength(1);
  });

  test('a batch of more than 2,000 entries is rejected', async ({ api }) => {
    const client = await api.signUp();
    const { body } = await client.post(
      '/community/cells',
      createBatch(...Array(2001).fill({}))
    );
    expect(body.error.message).toBe(
      'heatCells: Expected an array of at most 2000 items.'
    );
  });

  test.for([
    ['sum', { sum: -1 }],
    ['sum', { networkType: 'none' }],
    ['sum', { count: 0, sampleCount: 1, sum: -100 }],
    ['count', { count: 0 }],
    ['count', { count: 5, sampleCount: 4 }],
    ['freshSampleCount', { count: 5, freshSampleCount: 6 }],
    ['sampleCount', { sampleCount: 5.5 }],
    ['day', { day: '2026-03-20T12:00:00Z' }],
    ['day', { day: '0000-01-01' }],
    ['metric', { metric: 'wifi' }],
    ['carrier', { carrier: 'EE' }],
  ])('an invalid %s is rejected: %o', async ([field, overrides], { api }) => {
    const client = await api.signUp();
    const { status, body } = await client.post(
      '/community/cells',
      createBatch(overrides)
    );
    expect(status).toBe(400);
    expect(body.error.message).toContain(`heatCells.0.${field}: `);
  });
});
