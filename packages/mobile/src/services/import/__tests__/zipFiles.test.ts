import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { zipSync } from 'fflate';

import { listHeatCells } from '../../../../test/storage';
import {
  createCellularRecord,
  createCellularRecords,
  createPhone,
  formatCsv,
  parseCsv,
  SURVEY_ID,
} from '../../surveyFile/__tests__/transferFixture';
import { createZip } from './zipFixture';

const CSV = Buffer.from(formatCsv(createCellularRecords(600)));

test.each([0, 9])(
  'reads a ZIP that macOS has repacked in a directory at level %d',
  async level => {
    const content = zipSync(
      {
        export: { 'Walk.CSV': CSV, '.DS_Store': Buffer.from([0, 1]) },
        '__MACOSX/export/._Walk.CSV': Buffer.from([0, 5, 22, 7, 255]),
      },
      { level }
    );

    expect(await createPhone().importContent(content)).toMatchObject({
      surveys: [{ name: 'Walk', readingCount: 600 }],
      skippedRowCount: 0,
      notes: [],
    });
  }
);

test('takes the details of a 16-column file from the manifest', async () => {
  const details = {
    id: SURVEY_ID,
    name: 'Tuesday',
    signalType: 'background',
    intervalSec: 30,
  };
  const content = zipSync({
    'a.csv': CSV,
    'manifest.json': Buffer.from(
      JSON.stringify({ formatVersion: 1, surveys: [details] })
    ),
  });

  expect((await createPhone().importContent(content)).surveys).toMatchObject([
    details,
  ]);
});

test('names the entry in which a row was skipped', async () => {
  const content = zipSync({
    'a.csv': CSV,
    'Straße.csv': Buffer.from(formatCsv([createCellularRecord({ lat: 91 })])),
  });

  expect(
    (await createPhone().importContent(content)).skippedRowGroups
  ).toMatchObject([{ fileName: 'Straße.csv', firstLineNumbers: [2] }]);
});

test('two files that both use survey_id 1 are two surveys', async () => {
  const content = createZip({
    'Amsterdam.csv': formatCsv(createCellularRecords(3, { survey_id: 1 })),
    'Dakar.csv': formatCsv(
      createCellularRecords(3, { survey_id: 1, lat: 14.6653, lon: -17.43 })
    ),
  });

  expect((await createPhone().importContent(content)).surveys).toMatchObject([
    { name: 'Amsterdam', readingCount: 3 },
    { name: 'Dakar', readingCount: 3 },
  ]);
});

describe('an export beside its edited copy', () => {
  const phone = createPhone();
  let surveys;

  beforeAll(async () => {
    const sender = createPhone();
    const content = await sender.exportContent([
      await sender.storeDrive(3, { name: 'Drive' }),
    ]);
    const editedRecords = parseCsv(content).map(record => ({
      ...record,
      cell_id: 7,
    }));
    ({ surveys } = await phone.importContent(
      createZip({ 'a.csv': content, 'b.csv': formatCsv(editedRecords) })
    ));
  });

  test('gives two surveys', () => {
    expect(surveys).toMatchObject([
      { name: 'Drive', readingCount: 3 },
      { name: 'Drive (2)', readingCount: 3 },
    ]);
  });

  test('counts once on the heatmap', async () => {
    expect(await listHeatCells(phone.context.database)).toMatchObject([
      { count: 3 },
    ]);
  });
});

test('two files with one UUID as survey_id are one survey', async () => {
  const records = createCellularRecords(4);
  const content = createZip({
    'a.csv': formatCsv(records.slice(0, 2)),
    'b.csv': formatCsv(records.slice(2)),
  });

  expect((await createPhone().importContent(content)).surveys).toMatchObject([
    { readingCount: 4 },
  ]);
});

test.each([
  ['notes.csv', 'stop,remark\n1,roadworks\n'],
  ['empty.csv', ''],
  ['legacy.csv', Buffer.from('arrêt;café\n', 'latin1')],
  ['mast.jpg', Buffer.from([0xff, 0xd8, 0xff])],
])('ignores and names the unrelated file %s', async (fileName, fileContent) => {
  const content = createZip({ 'a.csv': CSV, [fileName]: fileContent });

  expect(await createPhone().importContent(content)).toMatchObject({
    readingCount: 600,
    notes: [`${fileName} was ignored, because it is not a survey file.`],
  });
});

test('names at most three ignored files', async () => {
  const content = createZip({
    'a.csv': CSV,
    b: '',
    c: '',
    d: '',
    e: '',
    f: '',
  });

  expect((await createPhone().importContent(content)).notes).toEqual([
    'b, c, d and 2 more were ignored, because they are not survey files.',
  ]);
});

test('reads a survey that was saved as .txt', async () => {
  const content = createZip({ 'Walk.txt': CSV });

  expect((await createPhone().importContent(content)).readingCount).toBe(600);
});

test('reads a ZIP64 archive', async () => {
  // Written by `zip -fz zip64.zip a.csv b.csv`. Each file has two readings.
  const content = readFileSync(join(__dirname, 'fixtures/zip64.zip'));

  expect((await createPhone().importContent(content)).surveys).toMatchObject([
    { name: 'a', readingCount: 2 },
    { name: 'b', readingCount: 2 },
  ]);
});
