import { createTestPlatform } from '../../../../test/createTestPlatform';
import {
  createRoom,
  createRoute,
  NIGHT_TIME_MS,
  storeMeasuredSurvey,
} from '../../../../test/evaluation';
import {
  createCellularReading,
  createLightReading,
  createNoServiceReading,
  createPointMeasurement,
  createScanReading,
  ORIGIN,
} from '../../../../test/factories';
import { createScan } from '../../../../test/indoor';
import { createServices } from '../../createServices';
import {
  createCancellingOptions,
  createTransferOptions,
} from '../../surveyFile/__tests__/transferFixture';
import { TransferCancelledError } from '../../surveyFile/transfer';

const MARKUP_NAME = '<script>a & b]]> 東京 📶';

let services;
beforeEach(() => {
  services = createServices(createTestPlatform());
});

async function exportText(format, contents, options = createTransferOptions()) {
  const surveyIds = [];
  for (const content of contents) {
    surveyIds.push((await storeMeasuredSurvey(services.database, content)).id);
  }
  await services.pointExporter.exportPoints(surveyIds, format, options);
  return services.platform.fileStorage.sharedFiles[0].content.toString();
}

async function exportFeatures(...contents) {
  return JSON.parse(await exportText('geojson', contents)).features;
}

const createLongContent = () => ({
  readings: createRoute([[299, createCellularReading]]),
});

describe('GeoJSON', () => {
  test('a reading is a point with its value, class and cell', async () => {
    const [feature] = await exportFeatures({
      readings: [createCellularReading({ value: -70 })],
    });

    expect(feature).toMatchObject({
      geometry: { type: 'Point', coordinates: [ORIGIN.lon, ORIGIN.lat] },
      properties: {
        t: '2026-06-15T10:00:00.000Z',
        value: -70,
        unit: 'dBm',
        class: 'Excellent',
        color: '#3D58AE',
        carrier: 'Northlink',
        mnc: '01',
      },
    });
  });

  test.each([
    ['No service', createNoServiceReading()],
    [
      '2G/3G only',
      createCellularReading({ value: -60, cellDetail: { networkType: '3G' } }),
    ],
    ['Stale', createCellularReading({ readingStatus: 'stale' })],
    ['Not counted', createLightReading({ readingStatus: 'occluded' })],
    ['Dim', createLightReading({ value: 5 })],
    ['Side street', createLightReading({ value: 5, t: NIGHT_TIME_MS })],
  ])('a reading can have the class %s', async (expectedClass, reading) => {
    const [{ properties }] = await exportFeatures({ readings: [reading] });

    expect(properties.class).toBe(expectedClass);
  });

  test('a scan is one point, with the level of the followed network', async () => {
    const features = await exportFeatures({
      readings: [
        createScanReading(createScan({ 'Cafe/1': -40, 'Office/2': -75 })),
      ],
      followedSource: { kind: 'network', name: 'Office' },
    });

    expect(features).toMatchObject([
      { properties: { value: -75, ap_name: 'Office', ap_count: 2 } },
    ]);
  });

  test('an address has hyphens, so that GDAL does not read it as a time', async () => {
    const [{ properties }] = await exportFeatures({
      readings: [createScanReading()],
    });

    expect(properties.ap_id).toBe('02-00-00-00-00-01');
  });

  test('only point measurements with a position are written', async () => {
    const features = await exportFeatures({
      pointMeasurements: [
        ...createRoom('Hall', [createLightReading()]),
        createPointMeasurement(),
      ],
    });

    expect(features).toMatchObject([
      { properties: { kind: 'spot', spot_label: 'Spot 1', spot_room: 'Hall' } },
    ]);
  });

  test('several surveys share one file', async () => {
    const features = await exportFeatures(
      createLongContent(),
      createLongContent()
    );

    expect(features).toHaveLength(600);
  });

  test('a name with markup is unchanged', async () => {
    const [{ properties }] = await exportFeatures({
      name: MARKUP_NAME,
      readings: [createCellularReading()],
    });

    expect(properties.survey_name).toBe(MARKUP_NAME);
  });
});

describe('KML', () => {
  test('a placemark refers to a style with its colour as aabbggrr', async () => {
    const text = await exportText('kml', [
      { readings: [createCellularReading({ value: -70 })] },
    ]);

    expect(text).toContain('<styleUrl>#color3D58AE</styleUrl>');
    expect(text).toContain(
      '<Style id="color3D58AE"><IconStyle><color>ffAE583D<'
    );
  });

  test.each([
    [MARKUP_NAME, '&lt;script&gt;a &amp; b]]&gt; 東京 📶'],
    ['bell\u0007', 'bell\uFFFD'],
  ])('the name %j is written as XML text', async (name, expectedText) => {
    const [point] = createRoom(name, [createLightReading()]);

    const text = await exportText('kml', [
      { name, pointMeasurements: [{ ...point, label: name }] },
    ]);

    expect(text).not.toContain(name);
    expect(text).toContain(`<name>${expectedText}</name>`);
  });
});

test('a survey without any position is refused', async () => {
  const content = { pointMeasurements: [createPointMeasurement()] };

  await expect(exportText('kml', [content])).rejects.toThrow(
    'Nothing here has a GPS position'
  );
});

test('cancelling halfway leaves no file', async () => {
  await expect(
    exportText('kml', [createLongContent()], createCancellingOptions(0.5))
  ).rejects.toThrow(TransferCancelledError);

  expect(services.platform.fileStorage.files.size).toBe(0);
});
