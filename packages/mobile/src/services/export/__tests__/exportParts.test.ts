import { range } from 'd3-array';
import { strFromU8, unzipSync } from 'fflate';

import {
  createCellularReading,
  createPointMeasurement,
  createRadioDetail,
  createScanReading,
  START_TIME_MS,
} from '../../../../test/factories';
import { createScan, storeIndoorSurvey } from '../../../../test/indoor';
import {
  createPhone,
  importReadings,
  parseCsv,
} from '../../surveyFile/__tests__/transferFixture';
import { IMPORT_LIMITS } from '../../surveyFile/limits';

let phone;

beforeEach(() => {
  phone = createPhone();
  // A part takes 40% of this: 4 rows.
  jest.replaceProperty(IMPORT_LIMITS.rowCount, 'max', 10);
});

afterEach(() => jest.restoreAllMocks());

async function exportParts(surveys, format = 'csv') {
  await phone.exportContent(surveys, format);
  return phone.fileStorage.sharedFiles.map(file => file.content);
}

async function exportRowCounts(surveys) {
  return (await exportParts(surveys)).map(part => parseCsv(part).length);
}

async function importPointMeasurements(content) {
  const { archive, importContent } = createPhone();
  const { surveys } = await importContent(content);
  return archive.listPointMeasurements(surveys[0].id);
}

async function storePointMeasurements(count, readingCount = 0) {
  const survey = await phone.storeDrive(readingCount);
  for (const index of range(count)) {
    await phone.archive.savePointMeasurement(
      survey.id,
      createPointMeasurement({
        id: String(index),
        measurement: createCellularReading(),
      })
    );
  }
  return survey;
}

test.each([
  [[4], [4]],
  [[9], [4, 4, 1]],
  [
    [1, 3, 2, 3],
    [4, 2, 3],
  ],
])('surveys of %j rows become parts of %j', async (readingCounts, expected) => {
  const surveys = await Promise.all(
    readingCounts.map(count => phone.storeDrive(count))
  );

  expect(await exportRowCounts(surveys)).toEqual(expected);
});

test.each(['csv', 'zip'])(
  'the %s parts of a survey import as all of its readings',
  async format => {
    const survey = await phone.storeDrive(9);

    const parts = await exportParts([survey], format);

    expect((await Promise.all(parts.map(importReadings))).flat()).toEqual(
      await phone.listReadings(survey)
    );
  }
);

test('a scan stays in one part', async () => {
  const radioDetails = ['a', 'b', 'c'].map(transmitterId =>
    createRadioDetail({ transmitterId })
  );
  const survey = await phone.storeSurvey(
    range(3).map(index =>
      createScanReading({ t: START_TIME_MS + index, radioDetails })
    )
  );

  expect(await exportRowCounts([survey])).toEqual([6, 3]);
});

test('the manifest counts the readings of its own part', async () => {
  const [part] = await exportParts([await phone.storeDrive(5)], 'zip');

  expect(JSON.parse(strFromU8(unzipSync(part)['manifest.json']))).toMatchObject(
    { surveys: [{ readingCount: 4 }] }
  );
});

test('file names number the parts', async () => {
  await exportParts([await phone.storeDrive(5)]);

  expect(phone.fileStorage.sharedFiles.map(file => file.path)).toEqual([
    expect.stringContaining('-part-1-of-2.csv'),
    expect.stringContaining('-part-2-of-2.csv'),
  ]);
});

test('a single file needs no confirmation', async () => {
  const showConfirmation = jest.spyOn(
    phone.context.platform,
    'showConfirmation'
  );

  await exportParts([await phone.storeDrive(4)]);

  expect(showConfirmation).not.toHaveBeenCalled();
});

test('declining a part deletes it and those after it', async () => {
  jest
    .spyOn(phone.context.platform, 'showConfirmation')
    .mockImplementation(async ({ title }) => title !== 'Share part 2 of 3?');

  await exportParts([await phone.storeDrive(9)]);

  expect([...phone.fileStorage.files.keys()]).toEqual([
    expect.stringContaining('part-1-of-3'),
  ]);
});

test('a part of readings with six neighbours stays within the size limit', async () => {
  jest.replaceProperty(IMPORT_LIMITS.rowCount, 'max', 1000);
  jest.replaceProperty(IMPORT_LIMITS.unpackedSizeMb, 'max', 0.25);
  const neighborCells = range(500, 506).map(pci => ({
    networkType: 'LTE',
    arfcn: 66811,
    pci,
    strengthDbm: -110,
    rsrq: -15,
  }));
  const survey = await phone.storeSurvey(
    range(500).map(index =>
      createCellularReading({
        t: START_TIME_MS + index,
        lat: -33.868812345678904,
        lon: 4.895212345678901,
        accuracyM: Math.fround(3.79),
        speedMps: Math.fround(13.89),
        cellDetail: {
          neighborCells,
          rsrq: -12,
          rssi: -67,
          sinr: 12.4,
          nrRsrp: -101,
          nrRsrq: -11,
          nrSinr: 15,
          nrPci: 500,
          nrArfcn: 632000,
          bandHint: 66,
          nrBandHint: 78,
          simSlot: 1,
        },
      })
    ),
    { name: 'Ring road and harbour, second carrier, evening peak' }
  );

  expect(await exportRowCounts([survey])).toEqual([400, 100]);
});

test('a part stays within the survey limit', async () => {
  jest.replaceProperty(IMPORT_LIMITS.surveyCount, 'max', 2);
  const surveys = await Promise.all(range(3).map(() => phone.storeDrive(1)));

  expect(await exportRowCounts(surveys)).toEqual([2, 1]);
});

test('a part stays within the point measurement limit', async () => {
  jest.replaceProperty(IMPORT_LIMITS.pointMeasurementCount, 'max', 3);
  const surveys = [
    await storePointMeasurements(2),
    await storePointMeasurements(2),
  ];

  expect(await exportRowCounts(surveys)).toEqual([2, 2]);
});

test('a survey that alone exceeds the point measurement limit is split', async () => {
  jest.replaceProperty(IMPORT_LIMITS.pointMeasurementCount, 'max', 3);

  expect(await exportRowCounts([await storePointMeasurements(4)])).toEqual([
    3, 1,
  ]);
});

test('point measurements and readings share the rows of a part', async () => {
  const survey = await storePointMeasurements(6, 3);

  expect(await exportRowCounts([survey])).toEqual([4, 4, 1]);
});

test.each(['csv', 'zip'])(
  'the %s parts of an indoor survey import as all of its point measurements',
  async format => {
    const scan = createScan({ 'Office/01': -50, 'Guest/02': -60 });
    const survey = await storeIndoorSurvey(
      phone.context.database,
      range(5).map(xM => [xM, 1, scan])
    );

    const parts = await exportParts([survey], format);

    expect(
      (await Promise.all(parts.map(importPointMeasurements))).flat()
    ).toEqual(await phone.archive.listPointMeasurements(survey.id));
  }
);

test.each(['csv', 'zip'])(
  'rejects a %s part past the size limit',
  async format => {
    jest.replaceProperty(IMPORT_LIMITS.unpackedSizeMb, 'max', 0.001);

    await expect(
      exportParts([await phone.storeDrive(4)], format)
    ).rejects.toThrow('MB of data');
  }
);
