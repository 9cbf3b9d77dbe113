// Runs the command once, on a phone database and two files.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { listSurveys } from '../../src/services/database/surveys';
import {
  createCellularRecords,
  createWifiRecord,
  formatCsv,
} from '../../src/services/surveyFile/__tests__/transferFixture';
import { createNoServiceReading } from '../../test/factories';
import { createTestContext, storeSurvey } from '../../test/storage';
import { openFileConnection } from '../openFileConnection';

let directory;
let connection;
let report;

beforeAll(async () => {
  directory = mkdtempSync(join(tmpdir(), 'wavetrail-test-'));
  const paths = ['phone.sqlite', 'drive.csv', 'office.csv'].map(name =>
    join(directory, name)
  );
  // The connection stays open, so the survey is only in the write-ahead log.
  connection = await openFileConnection(paths[0]);
  const { database } = createTestContext({ openDatabase: () => connection });
  await storeSurvey(database, [createNoServiceReading()], { name: 'Tunnel' });
  writeFileSync(paths[1], formatCsv(createCellularRecords(3)));
  writeFileSync(
    paths[2],
    formatCsv([createWifiRecord({ spot_label: 'Desk' })])
  );
  const script = join(__dirname, '../inspectSurvey.ts');
  report = JSON.parse(
    execFileSync(process.execPath, ['--import', 'tsx', script, ...paths], {
      encoding: 'utf8',
    })
  );
}, 120_000);

afterAll(() => {
  connection.close();
  rmSync(directory, { recursive: true });
});

test('lists the surveys of the database, then those of each file', () => {
  expect(report.surveys).toMatchObject([
    { name: 'Tunnel', signalType: 'cellular', readingCount: 1 },
    { name: 'drive', signalType: 'cellular', readingCount: 3 },
    { name: 'office', signalType: 'wifi', pointMeasurementCount: 1 },
  ]);
});

test('counts the samples of each carrier', () => {
  expect(report.carriers).toEqual([
    { name: 'Northlink', sampleCount: 4, noServiceCount: 1 },
  ]);
});

test('imports nothing into the phone database itself', async () => {
  expect(await listSurveys(connection, ['imported'])).toEqual([]);
});
