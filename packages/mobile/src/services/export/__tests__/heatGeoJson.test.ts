import {
  createCellularReading,
  createNoServiceReading,
  ORIGIN,
} from '../../../../test/factories';
import { createHeatQuery } from '../../../../test/storage';
import { queryPersonalHeat } from '../../heatmap/heatQueries';
import { createPhone } from '../../surveyFile/__tests__/transferFixture';

async function exportFeatures(readings) {
  const phone = createPhone();
  await phone.storeSurvey(readings);
  const heatResult = await queryPersonalHeat(
    phone.context.database,
    createHeatQuery()
  );
  await phone.exporter.exportHeatCells(heatResult, 'rsrp');
  return JSON.parse(phone.fileStorage.sharedFiles[0].content).features;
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

test('rejects an empty view', async () => {
  await expect(exportFeatures([])).rejects.toThrow('no readings in view');
});
