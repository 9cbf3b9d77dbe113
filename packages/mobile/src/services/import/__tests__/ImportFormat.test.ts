// What import does for every format, shown with a second one: a light logger
// that writes each sample of a second in a row of its own.
import { mean, range } from 'd3-array';

import { START_TIME_MS } from '../../../../test/factories';
import {
  createPhone,
  importReadings,
} from '../../surveyFile/__tests__/transferFixture';
import { IMPORT_FORMATS } from '../formats/importFormats';

const ACCURACY_NOTE = {
  severity: 'info',
  formatText: rowCount => `${rowCount} readings have 10 m accuracy.`,
};

const LOGGER_FORMAT = {
  description: 'light logs',
  decimalColumns: ['North', 'East'],
  requiredColumns: ['Clock', 'North', 'East', 'Lux'],
  matchesHeader: header => header.hasColumn('Lux'),
  getGroupKey: row => row.getToken('Clock'),
  readRecords(rows) {
    const [row] = rows;
    if (row.getToken('Lux') === 'off') {
      return [{ kind: 'skippedRow', row, reason: 'The sensor was off' }];
    }
    const measurement = {
      type: 'light',
      t: row.getTime('Clock'),
      readingStatus: 'fresh',
      value: mean(rows, other => other.getNumber('Lux')),
      unit: 'lux',
    };
    const position = {
      lat: row.getNumber('North'),
      lon: row.getNumber('East'),
      accuracyM: 10,
      speedMps: null,
    };
    const notes = [ACCURACY_NOTE];
    return [
      { kind: 'reading', row, surveyId: 'log', measurement, position, notes },
    ];
  },
};

beforeAll(() => {
  IMPORT_FORMATS.push(LOGGER_FORMAT);
});

/** `valuesBySecond` holds the samples of each second. */
function formatLog(valuesBySecond) {
  const lines = valuesBySecond.flatMap((values, second) => {
    const time = new Date(START_TIME_MS + second * 1000).toISOString();
    return values.map(value => `${time};52,37;4,89;${value}\n`);
  });
  return `# Logger 2\nClock;North;East;Lux\n${lines.join('')}`;
}

function importLog(valuesBySecond) {
  return createPhone().importContent(formatLog(valuesBySecond));
}

test('a group of rows stays whole across chunks', async () => {
  const content = formatLog(range(600).map(() => [1, 2, 3, 4, 5, 6, 7]));

  const readings = await importReadings(content);

  expect(readings.map(({ value }) => value)).toEqual(Array(600).fill(4));
});

test('the valid ranges apply to its records', async () => {
  expect((await importLog([[5], [-1]])).skippedRowGroups).toMatchObject([
    { reason: 'The value is outside the valid range', firstLineNumbers: [4] },
  ]);
});

test('a row that it skips is counted with its reason', async () => {
  expect((await importLog([[5], ['off']])).skippedRowGroups).toMatchObject([
    { reason: 'The sensor was off', rowCount: 1 },
  ]);
});

test('a field that cannot be parsed skips its whole group', async () => {
  expect((await importLog([[5], [5, 'high']])).skippedRowCount).toBe(2);
});

test('a note on its records is shown once', async () => {
  expect((await importLog([[5], [6]])).notes).toEqual([
    '2 readings have 10 m accuracy.',
  ]);
});

test('the error for an unknown header lists it', async () => {
  await expect(createPhone().importContent('a,b\n')).rejects.toThrow(
    'light logs'
  );
});
