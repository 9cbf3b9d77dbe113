// Exports from which rows or files have been removed.
import { range } from 'd3-array';
import { unzipSync } from 'fflate';

import {
  createCellularReading,
  START_TIME_MS,
} from '../../../../test/factories';
import { getSurveyDurationMs } from '../../../models/survey';
import {
  createPhone,
  formatCsv,
  parseCsv,
} from '../../surveyFile/__tests__/transferFixture';
import { createZip } from './zipFixture';

/** The last of the 40 readings is at 78 s. A long pause follows it. */
const DURATION_MS = 344_000;

let records;
let manifest;

beforeAll(async () => {
  const phone = createPhone();
  const survey = await phone.storeSurvey(
    range(40).map(index =>
      createCellularReading({ t: START_TIME_MS + index * 2000 })
    ),
    {
      name: 'Walk',
      intervalSec: 2,
      startedAt: START_TIME_MS,
      endedAt: START_TIME_MS + DURATION_MS,
    }
  );
  const [csv, manifestJson] = Object.values(
    unzipSync(await phone.exportContent([survey], 'zip'))
  );
  records = parseCsv(csv);
  manifest = manifestJson;
});

function importContent(content) {
  return createPhone().importContent(content);
}

async function importDurationMs(content) {
  return getSurveyDurationMs((await importContent(content)).surveys[0]);
}

/** Version 1.0 wrote no survey_row_count. */
function formatUncountedCsv(rowCount, details = {}) {
  const [first, ...others] = records.slice(0, rowCount);
  return formatCsv([{ ...first, survey_row_count: '', ...details }, ...others]);
}

function createUncountedZip(rowCount) {
  return createZip({
    'Walk.csv': formatUncountedCsv(rowCount),
    'manifest.json': manifest,
  });
}

test.each([
  ['CSV', () => formatCsv(records.slice(0, 30))],
  ['CSV without a row count', () => formatUncountedCsv(30)],
  ['ZIP', () => createUncountedZip(30)],
])('a %s that is cut to 30 rows lasts 58 s', async (_, createContent) => {
  expect(await importDurationMs(createContent())).toBe(58_000);
});

test.each([
  ['CSV', () => formatCsv(records)],
  ['ZIP', () => createUncountedZip(40)],
])('a whole %s keeps the pause at its end', async (_, createContent) => {
  expect(await importDurationMs(createContent())).toBe(DURATION_MS);
});

test('a CSV without a row count keeps an end that is near its last row', async () => {
  const content = formatUncountedCsv(40, {
    survey_ended_at: new Date(START_TIME_MS + 85_000).toISOString(),
  });

  expect(await importDurationMs(content)).toBe(85_000);
});

test('a ZIP with 20 of the 40 readings in its manifest gets a warning', async () => {
  expect(await importContent(createUncountedZip(20))).toMatchObject({
    readingCount: 20,
    warnings: [expect.stringContaining('missing: 20 of 40 readings in “Walk”')],
  });
});

test('a CSV with 30 of its 40 rows gets a warning', async () => {
  expect(
    (await importContent(formatCsv(records.slice(0, 30)))).warnings
  ).toEqual([expect.stringContaining('missing: 10 of 40 rows in “Walk”')]);
});

test('a survey that only the manifest has gets a warning', async () => {
  const content = createZip({
    'Other.csv': formatCsv([{ ...records[1], survey_id: 'other' }]),
    'manifest.json': manifest,
  });

  expect((await importContent(content)).warnings).toEqual([
    expect.stringContaining('missing: the survey “Walk”'),
  ]);
});
