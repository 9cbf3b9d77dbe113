// An export that version 1.0 wrote: three WiFi scans, of which a stale and a
// fresh one share their time, position and value.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { listHeatCells } from '../../../../test/storage';
import { getSurveyDurationMs } from '../../../models/survey';
import {
  createCellularRecord,
  createPhone,
  formatCsv,
  importReadings,
} from '../../surveyFile/__tests__/transferFixture';

const CONTENT = readFileSync(join(__dirname, 'fixtures/version-1.0.csv'));

test('imports whole', async () => {
  expect(await createPhone().importContent(CONTENT)).toMatchObject({
    surveys: [{ name: 'Hall', intervalSec: 1, readingCount: 3 }],
    warnings: [],
  });
});

test('keeps its duration', async () => {
  const { surveys } = await createPhone().importContent(CONTENT);

  expect(getSurveyDurationMs(surveys[0])).toBe(3000);
});

describe('on a phone on which version 1.0 dropped its fresh scan', () => {
  let phone;
  let result;

  beforeEach(async () => {
    phone = createPhone();
    const scans = await importReadings(CONTENT);
    await phone.storeSurvey(
      scans.filter(scan => scan.readingStatus === 'stale')
    );
    result = await phone.importContent(CONTENT);
  });

  test('adds that scan to the heatmap', async () => {
    expect(
      await listHeatCells(phone.context.database, { metric: 'wifi' })
    ).toMatchObject([{ count: 1 }]);
  });

  test('recognises the other scans', () => {
    expect(result.notes.join()).toContain('already had 2 of these 3 readings');
  });
});

test('a row without an id gets the one that version 1.0 derived', async () => {
  const [reading] = await importReadings(
    formatCsv([createCellularRecord({ survey_id: '1' })])
  );

  expect(reading.id).toBe('b35e19d6-5dd5-5fae-8289-019ecab94500');
});
