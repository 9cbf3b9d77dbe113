import { zipSync } from 'fflate';

import {
  createCellularRecord,
  createCellularRecords,
  createPhone,
  formatCsv,
  SURVEY_ID,
} from '../../surveyFile/__tests__/transferFixture';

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
