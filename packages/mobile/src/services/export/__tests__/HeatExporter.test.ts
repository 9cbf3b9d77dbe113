import { encodeGeohash7, getGridCell, getGridCellKey } from '@wavetrail/shared';
import { cross, range, sum } from 'd3-array';
import Papa from 'papaparse';

import { createTestPlatform } from '../../../../test/createTestPlatform';
import {
  createCellularReading,
  createNoServiceReading,
  ORIGIN,
} from '../../../../test/factories';
import { FakeApi } from '../../../../test/fakeApi/FakeApi';
import {
  flushTasks,
  installFakeTimers,
  signUp,
} from '../../../../test/fakeApi/testPhone';
import { storeSurvey } from '../../../../test/storage';
import { getBoundsAround, offsetCoordinate } from '../../../helpers/geometry';
import { createHeatFilter } from '../../../models/heatQuery';
import { createServices } from '../../createServices';
import {
  createCancellingOptions,
  createTransferOptions,
} from '../../surveyFile/__tests__/transferFixture';
import { TransferCancelledError } from '../../surveyFile/transfer';

installFakeTimers();

const SKYLARK = { carrier: 'Skylark', mnc: '77' };

/** Each is in its own geohash-7 cell, and together they exceed any one page. */
function createGridReadings() {
  return cross(range(35), range(30), (column, row) =>
    createCellularReading(offsetCoordinate(ORIGIN, column * 200, row * 200))
  );
}

async function createPhone(readings) {
  const phone = createServices(createTestPlatform());
  const survey = await storeSurvey(phone.database, readings);
  return { ...phone, survey };
}

async function createFleetPhone(readings) {
  const api = new FakeApi();
  const phone = await createPhone(readings);
  phone.platform.network.fetch = (url, options) => api.fetch(url, options);
  await signUp(phone, 'Ada');
  await phone.fleetService.createFleet({ name: 'North crew' });
  await phone.uploadQueue.enqueueUpload(phone.survey.id);
  await flushTasks();
  return { ...phone, api };
}

async function exportText(
  phone,
  overrides = {},
  options = createTransferOptions()
) {
  const request = {
    title: 'Test',
    layer: 'personal',
    filter: createHeatFilter('rsrp'),
    bounds: null,
    zoomLevel: 17,
    format: 'geojson',
    ...overrides,
  };
  // The export yields to the event loop, whose timers are fake.
  await Promise.all([
    phone.heatExporter.exportHeatCells(request, options),
    flushTasks(),
  ]);
  return phone.platform.fileStorage.sharedFiles.at(-1).content.toString();
}

async function exportFeatures(readings, overrides = {}) {
  return JSON.parse(await exportText(await createPhone(readings), overrides))
    .features;
}

function parseCsv(text) {
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

test('gives each cell its statistics', async () => {
  const features = await exportFeatures(
    [-90, -100].map(value => createCellularReading({ value }))
  );

  expect(features).toMatchObject([
    {
      properties: {
        metric: 'rsrp',
        unit: 'dBm',
        mean: -95,
        min: -100,
        max: -90,
        count: 2,
      },
    },
  ]);
});

test('draws a cell as a closed ring', async () => {
  const [{ geometry }] = await exportFeatures([createCellularReading()]);

  const [[west, south], , [east, north]] = geometry.coordinates[0];
  expect(geometry.coordinates).toEqual([
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ]);
});

test('runs the ring of a cell counterclockwise around its readings', async () => {
  const [{ geometry }] = await exportFeatures([createCellularReading()]);

  const [[west, south], , [east, north]] = geometry.coordinates[0];
  expect(west <= ORIGIN.lon && ORIGIN.lon < east).toBe(true);
  expect(south <= ORIGIN.lat && ORIGIN.lat < north).toBe(true);
});

test('gives a cell without service no mean', async () => {
  expect(await exportFeatures([createNoServiceReading()])).toMatchObject([
    { properties: { kind: 'noService', mean: null } },
  ]);
});

test('rejects a layer without readings', async () => {
  await expect(exportFeatures([])).rejects.toThrow('no readings to export');
});

test("gives each carrier's figures", async () => {
  const [{ properties }] = await exportFeatures([
    createCellularReading({ value: -90, cellDetail: SKYLARK }),
    createNoServiceReading(),
  ]);

  expect(properties).toMatchObject({
    top_carrier: 'Skylark',
    'mean:Skylark': -90,
    'coverage:Skylark': 'covered',
    'mean:Northlink': null,
    'no_service_count:Northlink': 1,
    'coverage:Northlink': 'noService',
  });
});

test.each([
  ['another metric', createHeatFilter('signalStrength')],
  ['one network type', { ...createHeatFilter('rsrp'), networkType: 'LTE' }],
])('does not judge coverage on %s', async (_, filter) => {
  const [{ properties }] = await exportFeatures([createCellularReading()], {
    filter,
  });

  expect(properties).toMatchObject({
    top_carrier: null,
    'coverage:Northlink': null,
  });
});

test.each([19, 17, 14])(
  'holds every cell of level %i once',
  async zoomLevel => {
    const readings = createGridReadings();
    const expectedKeys = new Set(
      readings.map(reading => getGridCellKey(getGridCell(reading, zoomLevel)))
    );

    const features = await exportFeatures(readings, { zoomLevel });

    expect(features).toHaveLength(expectedKeys.size);
    expect(sum(features, ({ properties }) => properties.count)).toBe(
      readings.length
    );
  }
);

test('holds only the cells in the bounds', async () => {
  const bounds = getBoundsAround(ORIGIN, 1);

  expect(await exportFeatures(createGridReadings(), { bounds })).toHaveLength(
    1
  );
});

test('keeps a carrier name as text in a CSV', async () => {
  const phone = await createPhone([
    createCellularReading({ cellDetail: { carrier: '=1+2, "x"' } }),
  ]);

  expect(parseCsv(await exportText(phone, { format: 'csv' }))).toMatchObject([
    { top_carrier: `'=1+2, "x"`, 'count:=1+2, "x"': '1' },
  ]);
});

describe('on the fleet layer', () => {
  test.each([
    ['the whole fleet', null],
    ['a large view', getBoundsAround(ORIGIN, 10_000)],
  ])('%s has every geohash-7 cell', async (_, bounds) => {
    const readings = createGridReadings();
    const phone = await createFleetPhone(readings);

    const rows = parseCsv(
      await exportText(phone, { layer: 'fleet', format: 'csv', bounds })
    );

    expect(rows.map(row => row.geohash).sort()).toEqual(
      readings.map(encodeGeohash7).sort()
    );
  });

  test('reports progress after each page', async () => {
    const phone = await createFleetPhone(createGridReadings());
    const onProgress = jest.fn();

    await exportText(
      phone,
      { layer: 'fleet' },
      createTransferOptions({ onProgress })
    );

    expect(onProgress.mock.calls.flat()).toEqual([0.5, 0.99, 1]);
  });

  test('can be cancelled between pages', async () => {
    const phone = await createFleetPhone(createGridReadings());

    await expect(
      exportText(phone, { layer: 'fleet' }, createCancellingOptions(0.5))
    ).rejects.toThrow(TransferCancelledError);
  });

  test('does not fall back to cached cells while offline', async () => {
    const phone = await createFleetPhone([createCellularReading()]);
    const request = { layer: 'fleet', bounds: getBoundsAround(ORIGIN, 500) };
    await exportText(phone, request);
    phone.api.isOffline = true;

    await expect(exportText(phone, request)).rejects.toThrow('offline');
  });
});
