import {
  getGridCell,
  getGridCellCenter,
  MAX_HEAT_CELL_COUNT,
} from '@wavetrail/shared';
import { cross, range, sum } from 'd3-array';

import {
  createCellularReading,
  createNoServiceReading,
  ORIGIN,
} from '../../../../test/factories';
import { FakeApi } from '../../../../test/fakeApi/FakeApi';
import {
  deferNextResponse,
  flushTasks,
  getUserId,
  installFakeTimers,
  launchMemberPhone,
  launchOwnerPhone,
  relaunchPhone,
} from '../../../../test/fakeApi/testPhone';
import { createHeatQuery, storeSurvey } from '../../../../test/storage';
import { getBoundsAround, offsetCoordinate } from '../../../helpers/geometry';
import { MAX_CACHED_VIEWPORT_COUNT } from '../remoteHeatWrites';

installFakeTimers();

let api;
let owner;
let phone;
beforeEach(async () => {
  api = new FakeApi();
  owner = await launchOwnerPhone(api);
  phone = await launchMemberPhone(api, owner);
  await uploadReadings([
    createCellularReading({ value: -90 }),
    createNoServiceReading(),
    createCellularReading({ value: -100, ...offsetCoordinate(ORIGIN, 300, 0) }),
  ]);
});

async function uploadReadings(readings) {
  const { id } = await storeSurvey(owner.database, readings);
  await owner.uploadQueue.enqueueUpload(id);
  await flushTasks();
}

function queryHeat(overrides = {}, layer = 'fleet') {
  const { signal } = new AbortController();
  return phone.remoteHeatSource.queryHeat(
    layer,
    createHeatQuery(overrides),
    signal
  );
}

async function queryOffline(overrides, layer) {
  api.isOffline = true;
  const result = await queryHeat(overrides, layer);
  api.isOffline = false;
  return result;
}

async function expectCacheToMatchServer(overrides, layer) {
  const cachedResult = await queryOffline(overrides, layer);
  expect(cachedResult.heatCells).not.toEqual([]);
  expect(cachedResult).toEqual({
    ...(await queryHeat(overrides, layer)),
    fetchFailure: 'offline',
  });
}

async function countRows(table) {
  return (await phone.database.execute(`SELECT 1 FROM ${table}`)).length;
}

/** Returns one reading in each of 20 × 20 geohash-7 cells around `center`. */
function createReadingGrid(center) {
  const { row, column } = getGridCell(center, 17);
  return cross(range(-10, 10), range(-10, 10), (rowOffset, columnOffset) =>
    createCellularReading(
      getGridCellCenter(
        { row: row + rowOffset, column: column + columnOffset },
        17
      )
    )
  );
}

test('never asks for cells finer than geohash-7', async () => {
  expect(await queryHeat({ maxZoomLevel: 19 })).toMatchObject({
    zoomLevel: 17,
    fetchFailure: null,
  });
});

test('sends the same bbox for two positions in one cell', async () => {
  await queryHeat({ bounds: getBoundsAround(ORIGIN, 1) });
  await queryHeat({
    bounds: getBoundsAround(offsetCoordinate(ORIGIN, 2, 2), 1),
  });
  const [first, second] = api.requests.slice(-2);
  expect(second.query.bbox).toBe(first.query.bbox);
});

test('passes a carrier name with URL syntax as text', async () => {
  const carrier = 'A&T + #1';
  await uploadReadings([
    createCellularReading({ value: -70, cellDetail: { carrier, mnc: '02' } }),
  ]);
  expect((await queryHeat({ carrier })).heatCells).toMatchObject([
    { sum: -70 },
  ]);
});

test('the community layer is empty for a metric that is not cellular', async () => {
  expect((await queryHeat({ metric: 'sound' }, 'community')).heatCells).toEqual(
    []
  );
});

test('an aborted query rejects instead of answering from the cache', async () => {
  const controller = new AbortController();
  api.failNextRequest('timeout');
  const result = phone.remoteHeatSource.queryHeat(
    'fleet',
    createHeatQuery(),
    controller.signal
  );
  await flushTasks();
  controller.abort();
  await expect(result).rejects.toThrow('aborted');
});

describe('offline', () => {
  test('shows the last cells after a relaunch', async () => {
    await queryHeat();
    await flushTasks();
    phone = await relaunchPhone(api, phone);
    await expectCacheToMatchServer();
  });

  test.each([
    ['LTE', 'rsrp'],
    ['3G', 'signalStrength'],
  ])(
    'shows the last community cells with only %s',
    async (networkType, metric) => {
      api.state.communityCells.push({
        geohash7: 'u173zms',
        carrier: '00101',
        networkType,
        metric,
        sum: -450,
        count: 5,
        freshSampleCount: 5,
        sampleCount: 5,
      });
      await queryHeat({}, 'community');
      await expectCacheToMatchServer({}, 'community');
    }
  );

  test('shows the cells in view after a pan', async () => {
    await queryHeat();
    await expectCacheToMatchServer({
      bounds: getBoundsAround(offsetCoordinate(ORIGIN, 400, 0), 200),
    });
  });

  test('merges cells after zooming out', async () => {
    await queryHeat();
    await expectCacheToMatchServer({ maxZoomLevel: 8 });
  });

  test('shows coarse cells after zooming in', async () => {
    const { heatCells } = await queryHeat({ maxZoomLevel: 8 });
    expect(await queryOffline()).toMatchObject({ zoomLevel: 8, heatCells });
  });

  test('prefers a coarser level that covers the view to a small fine one', async () => {
    await queryHeat({ maxZoomLevel: 15 });
    await queryHeat({ bounds: getBoundsAround(ORIGIN, 50) });
    expect((await queryOffline()).zoomLevel).toBe(15);
  });

  test('prefers the requested level to a newer, coarser one', async () => {
    await queryHeat();
    await queryHeat({ maxZoomLevel: 15 });
    expect((await queryOffline()).zoomLevel).toBe(17);
  });

  test('counts a cell in two overlapping viewports once', async () => {
    await queryHeat();
    await queryHeat({ bounds: getBoundsAround(ORIGIN, 1000) });
    await expectCacheToMatchServer({ maxZoomLevel: 8 });
  });

  test('shows cells on both sides of the antimeridian', async () => {
    await uploadReadings(
      [179.999, -179.999].map(lon => createCellularReading({ lat: -16.8, lon }))
    );
    const bounds = getBoundsAround({ lat: -16.8, lon: 180 }, 1000);
    await queryHeat({ bounds });
    expect((await queryOffline({ bounds })).heatCells).toHaveLength(2);
  });

  test('merges 800 cached cells into at most 500', async () => {
    for (const northM of [-5000, 5000]) {
      const center = offsetCoordinate(ORIGIN, 0, northM);
      await uploadReadings(createReadingGrid(center));
      await queryHeat({ bounds: getBoundsAround(center, 2000) });
    }
    const { heatCells } = await queryOffline();

    expect(heatCells.length).toBeLessThanOrEqual(MAX_HEAT_CELL_COUNT);
    expect(sum(heatCells, heatCell => heatCell.count)).toBe(800);
  });

  test('does not show the cells of another metric', async () => {
    await queryHeat();
    expect(await queryOffline({ metric: 'rsrq' })).toMatchObject({
      heatCells: [],
      fetchFailure: 'offline',
    });
  });
});

describe('the cache', () => {
  test('evicts the oldest viewport with its cells', async () => {
    for (const index of range(MAX_CACHED_VIEWPORT_COUNT + 1)) {
      const center = offsetCoordinate(ORIGIN, 0, index * 2000);
      await queryHeat({ bounds: getBoundsAround(center, 500) });
    }
    expect(await countRows('remoteHeatViewports')).toBe(
      MAX_CACHED_VIEWPORT_COUNT
    );
    expect(await countRows('remoteHeatAggregates')).toBe(0);
  });

  async function removeMember() {
    await owner.fleetOwnerService.removeMember(getUserId(phone));
    await expect(queryHeat()).rejects.toMatchObject({ status: 403 });
  }

  describe.each([
    ['sign-out', () => phone.accountService.signOut()],
    ['leaving', () => phone.fleetService.leaveFleet()],
    ['removal', removeMember],
  ])('after %s', (_description, revokeAccess) => {
    test('holds no fleet cells', async () => {
      await queryHeat();
      await revokeAccess();
      expect(await countRows('remoteHeatAggregates')).toBe(0);
    });

    test('ignores a response that was in flight', async () => {
      const releaseResponse = deferNextResponse(api, phone);
      const result = queryHeat().catch(() => ({ heatCells: [] }));
      await flushTasks();
      await revokeAccess();
      releaseResponse();

      expect((await result).heatCells).toEqual([]);
      expect(await countRows('remoteHeatAggregates')).toBe(0);
    });
  });
});
