import { createCellularReading, ORIGIN } from '../../../../test/factories';
import {
  createHeatQuery,
  createTestContext,
  storeSurvey,
} from '../../../../test/storage';
import { UserFacingError } from '../../../helpers/errors';
import { yieldToEventLoop } from '../../../helpers/eventLoop';
import { offsetCoordinate, WORLD_BOUNDS } from '../../../helpers/geometry';
import { createHeatmapStore } from '../../../stores/heatmapStore';
import { HeatmapService } from '../HeatmapService';

const EMPTY_RESULT = {
  zoomLevel: 17,
  heatCells: [],
  carriers: [],
  networkTypes: [],
  fetchFailure: null,
};

function createHeatmap(queryHeat = async () => EMPTY_RESULT) {
  const context = createTestContext();
  const store = createHeatmapStore();
  const service = new HeatmapService(context, store, { queryHeat });
  return {
    service,
    store,
    events: context.events,
    getHeatCells: () => store.getState().heatmap.heatCells,
    async watchLayer(layer = 'personal', filter = {}) {
      const stopWatching = service.watchHeatmap({
        layer,
        query: createHeatQuery(filter),
      });
      await yieldToEventLoop();
      return stopWatching;
    },
    async saveReadings(readings) {
      await storeSurvey(context.database, readings);
      context.events.emit('readingSaved', readings.at(-1));
      await yieldToEventLoop();
    },
  };
}

test('a new reading replaces only its own cell', async () => {
  const { watchLayer, saveReadings, getHeatCells } = createHeatmap();
  await saveReadings([
    createCellularReading(),
    createCellularReading(offsetCoordinate(ORIGIN, 0, 900)),
  ]);
  await watchLayer();
  const previousHeatCells = getHeatCells();

  await saveReadings([createCellularReading()]);

  expect(
    getHeatCells().map((cell, index) => [
      cell.count,
      cell === previousHeatCells[index],
    ])
  ).toEqual([
    [2, false],
    [1, true],
  ]);
});

test('the 501st cell makes the map go one level coarser', async () => {
  const { watchLayer, saveReadings, store } = createHeatmap();
  const readings = Array.from({ length: 501 }, (_, index) =>
    createCellularReading(
      offsetCoordinate(ORIGIN, (index % 25) * 100, Math.floor(index / 25) * 160)
    )
  );
  await saveReadings(readings.slice(0, 500));
  await watchLayer();

  await saveReadings(readings.slice(500));

  expect(store.getState().heatmap.zoomLevel).toBe(16);
});

test('readings do not update a map that is no longer watched', async () => {
  const { watchLayer, saveReadings, getHeatCells } = createHeatmap();
  const stopWatching = await watchLayer();

  stopWatching();
  await saveReadings([createCellularReading()]);

  expect(getHeatCells()).toEqual([]);
});

describe('with a slow refresh running', () => {
  async function startSlowRefresh() {
    const calls = [];
    const heatmap = createHeatmap(
      (_layer, _query, signal) =>
        new Promise(resolve =>
          calls.push({ signal, finishQuery: () => resolve(EMPTY_RESULT) })
        )
    );
    await heatmap.watchLayer('fleet');
    return { ...heatmap, calls };
  }

  test('a new refresh cancels it', async () => {
    const { watchLayer, calls } = await startSlowRefresh();

    await watchLayer('community');

    expect(calls[0].signal.aborted).toBe(true);
  });

  test('a new refresh waits for it to end', async () => {
    const { watchLayer, calls } = await startSlowRefresh();

    await watchLayer('community');

    expect(calls).toHaveLength(1);
  });

  test('its result is dropped once it is cancelled', async () => {
    const { watchLayer, calls, store } = await startSlowRefresh();
    await watchLayer('community');

    calls[0].finishQuery();
    await yieldToEventLoop();

    expect(store.getState().heatmap).toBeNull();
  });

  test('a reading does not cancel it', async () => {
    const { saveReadings, calls } = await startSlowRefresh();

    await saveReadings([createCellularReading()]);

    expect(calls[0].signal.aborted).toBe(false);
  });
});

test('a failed refresh reports its message', async () => {
  const { watchLayer, store } = createHeatmap(() =>
    Promise.reject(new UserFacingError('Not a member.'))
  );

  await watchLayer('fleet');

  expect(store.getState().errorMessage).toBe('Not a member.');
});

test('a new request does not show the error of the previous one', async () => {
  const { watchLayer, store } = createHeatmap(layer =>
    layer === 'fleet'
      ? Promise.reject(new UserFacingError('Not a member.'))
      : new Promise(() => {})
  );
  await watchLayer('fleet');

  await watchLayer('community');

  expect(store.getState().errorMessage).toBeNull();
});

test('a change while no map is watched drops the stored heatmap', async () => {
  const { watchLayer, store, events } = createHeatmap();
  const stopWatching = await watchLayer('fleet');
  stopWatching();

  events.emit('heatChanged');

  expect(store.getState().heatmap).toBeNull();
});

test('a reading adds its carrier and network type to the filter values', async () => {
  const { watchLayer, saveReadings, store } = createHeatmap();
  await watchLayer();

  await saveReadings([createCellularReading()]);

  expect(store.getState().heatmap).toMatchObject({
    carriers: ['Northlink'],
    networkTypes: ['LTE'],
  });
});

test('findDataBounds narrows the world down to the street of one reading', async () => {
  const { service, saveReadings } = createHeatmap();
  await saveReadings([createCellularReading()]);

  const bounds = await service.findDataBounds(
    'personal',
    createHeatQuery(),
    WORLD_BOUNDS
  );

  expect(bounds).toEqual({
    west: expect.closeTo(ORIGIN.lon, 2),
    east: expect.closeTo(ORIGIN.lon, 2),
    south: expect.closeTo(ORIGIN.lat, 2),
    north: expect.closeTo(ORIGIN.lat, 2),
  });
});

function listCarrierNames(heatCells) {
  return heatCells.flatMap(({ breakdown }) =>
    breakdown.map(entry => entry.carrier)
  );
}

test('the first reading in service renames its carrier in every cell', async () => {
  const { watchLayer, saveReadings, getHeatCells } = createHeatmap();
  const cellDetail = { carrier: 'Budgetfon', networkType: 'none' };
  await saveReadings([createCellularReading({ value: null, cellDetail })]);
  await watchLayer();

  await saveReadings([createCellularReading(offsetCoordinate(ORIGIN, 0, 900))]);

  expect(listCarrierNames(getHeatCells())).toEqual(['Northlink', 'Northlink']);
});

describe('on a phone that knows 001-01 as Northlink, a remote layer', () => {
  /** A null code in `codesByName` is a carrier that the layer has no code for. */
  async function watchFleetLayer(codesByName, filter = {}) {
    const carriers = Object.keys(codesByName);
    const queryHeat = jest.fn().mockResolvedValue({
      ...EMPTY_RESULT,
      carriers,
      carrierCodes: Object.fromEntries(
        Object.entries(codesByName).filter(([, code]) => code)
      ),
      heatCells: [{ breakdown: carriers.map(carrier => ({ carrier })) }],
    });
    const heatmap = createHeatmap(queryHeat);
    await heatmap.saveReadings([createCellularReading()]);
    await heatmap.watchLayer('fleet', filter);
    return { ...heatmap, queryHeat };
  }

  test.each([
    [{ 'Northlink Mobile Ltd': '00101' }, ['Northlink']],
    [{ Skylark: '00102' }, ['Skylark']],
    [{ Northlink: '00102' }, ['Northlink (001-02)']],
    [{ NORTHLINK: null }, ['Northlink']],
    [{ Northlink: null, NL: '00101' }, ['Northlink', 'Northlink (001-01)']],
  ])('shows %j as %j', async (codesByName, expectedNames) => {
    const { store, getHeatCells } = await watchFleetLayer(codesByName);

    expect(listCarrierNames(getHeatCells())).toEqual(expectedNames);
    expect(store.getState().heatmap.carriers).toEqual(expectedNames);
  });

  test.each([
    ['Northlink', 'Northlink (001-01)'],
    ['Northlink (001-02)', 'Northlink (001-02)'],
    ['Skylark', 'Skylark'],
  ])('requests the filter %s as %s', async (carrier, expectedCarrier) => {
    const { queryHeat } = await watchFleetLayer({}, { carrier });

    expect(queryHeat.mock.lastCall[1].carrier).toBe(expectedCarrier);
  });
});
