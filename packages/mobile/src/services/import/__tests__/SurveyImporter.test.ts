import { range } from 'd3-array';

import {
  createCellularReading,
  createScanReading,
  createSoundReading,
  START_TIME_MS,
} from '../../../../test/factories';
import { yieldToEventLoop } from '../../../helpers/eventLoop';
import { insertReadings } from '../../archive/readingWrites';
import {
  createCancellingOptions,
  createCellularRecords,
  createPhone,
  createWifiRecord,
  formatCsv,
  SURVEY_ID,
} from '../../surveyFile/__tests__/transferFixture';
import { TransferCancelledError } from '../../surveyFile/transfer';

/** Its first rows are versions of the readings of storeOverlappingSurveys. */
const LARGE_CSV = formatCsv([
  createWifiRecord({ ap_id: '02:00:00:00:00:02', rssi: -70 }),
  ...createCellularRecords(2000),
]);

let phone;

beforeEach(() => {
  phone = createPhone();
});

async function storeOverlappingSurveys() {
  await phone.storeSurvey([createCellularReading()]);
  await phone.storeSurvey([createScanReading()]);
}

/** Once readings are stored, reads LARGE_CSV's second half with `readSecondHalf`. */
function interceptSecondHalf(readSecondHalf) {
  const readChunk = phone.fileStorage.readChunk.bind(phone.fileStorage);
  phone.fileStorage.readChunk = async (path, offset, length) =>
    offset > LARGE_CSV.length / 2 && (await phone.archive.findSurvey(SURVEY_ID))
      ? readSecondHalf()
      : readChunk(path, offset, length);
}

test('derives the details of a 16-column file from its name and rows', async () => {
  const { surveys } = await phone.importContent(
    formatCsv(createCellularRecords(4).reverse())
  );

  expect(surveys).toMatchObject([
    {
      id: SURVEY_ID,
      name: 'drive',
      signalType: 'cellular',
      status: 'imported',
      source: 'import',
      startedAt: START_TIME_MS,
      endedAt: START_TIME_MS + 6000,
      intervalSec: 2,
      readingCount: 4,
    },
  ]);
});

test('separates the interleaved rows of several surveys', async () => {
  const records = createCellularRecords(5).map((record, index) => ({
    ...record,
    survey_id: `walk-${index % 2}`,
  }));

  const { surveys } = await phone.importContent(formatCsv(records));

  expect(surveys.map(survey => survey.readingCount)).toEqual([3, 2]);
});

test('makes one survey per signal type of an id that mixes them', async () => {
  const { surveys } = await phone.importContent(
    formatCsv([...createCellularRecords(1), createWifiRecord()])
  );

  expect(surveys.map(survey => survey.signalType)).toEqual([
    'cellular',
    'wifi',
  ]);
});

test.each(['surveysChanged', 'heatChanged'])('emits %s', async eventName => {
  const listener = jest.fn();
  phone.context.events.on(eventName, listener);

  await phone.importContent(formatCsv(createCellularRecords(1)));

  expect(listener).toHaveBeenCalledTimes(1);
});

describe('progress', () => {
  const fractions = [];

  beforeAll(() =>
    createPhone().importContent(LARGE_CSV, {
      onProgress: fraction => fractions.push(fraction),
    })
  );

  test('is reported in several steps', () => {
    expect(fractions.length).toBeGreaterThan(5);
  });

  test('never falls', () => {
    expect(fractions).toEqual([...fractions].sort());
  });

  test('ends at 1', () => {
    expect(fractions.at(-1)).toBe(1);
  });
});

test.each([
  ['an imported', formatCsv(createCellularRecords(1))],
  ['a rejected', 'a,b\n1,2\n'],
])('deletes the copy of %s file', async (_, content) => {
  await Promise.allSettled([phone.importContent(content)]);

  expect(phone.fileStorage.files.size).toBe(0);
});

test('a cancelled import leaves the database as it was', async () => {
  await storeOverlappingSurveys();
  const expected = await phone.dumpTables();

  await expect(
    phone.importContent(LARGE_CSV, createCancellingOptions(0.6))
  ).rejects.toThrow(TransferCancelledError);

  expect(await phone.dumpTables()).toEqual(expected);
});

test('a failed import leaves the database as it was', async () => {
  await storeOverlappingSurveys();
  const expected = await phone.dumpTables();
  interceptSecondHalf(() => Promise.reject(new Error('EIO')));

  await expect(phone.importContent(LARGE_CSV)).rejects.toThrow('EIO');

  expect(await phone.dumpTables()).toEqual(expected);
});

describe('an import that is killed halfway', () => {
  function importUntilKilled() {
    return new Promise(resolve => {
      interceptSecondHalf(() => new Promise(() => resolve()));
      phone.importContent(LARGE_CSV);
    });
  }

  test('shows no survey', async () => {
    await importUntilKilled();

    expect(await phone.archive.listSurveys()).toEqual([]);
  });

  test('is removed at the next launch', async () => {
    await storeOverlappingSurveys();
    const expected = await phone.dumpTables();
    await importUntilKilled();
    expect(await phone.dumpTables()).not.toEqual(expected);

    await phone.archive.deleteHiddenSurveys();

    expect(await phone.dumpTables()).toEqual(expected);
  });
});

describe('a survey that records during an import', () => {
  /** Starts a save at each chunk, and notes how many had finished by then. */
  async function recordDuringImport() {
    const survey = await phone.storeSurvey([], {
      signalType: 'sound',
      status: 'recording',
    });
    // On a phone, a read resolves in a later task.
    const readChunk = phone.fileStorage.readChunk.bind(phone.fileStorage);
    phone.fileStorage.readChunk = (...parameters) =>
      yieldToEventLoop().then(() => readChunk(...parameters));
    const savedCounts = [];
    let savedCount = 0;
    async function saveReading() {
      savedCounts.push(savedCount);
      await phone.context.database.runTransaction(transaction =>
        insertReadings(transaction, survey.id, [createSoundReading()])
      );
      savedCount += 1;
    }
    const result = await phone.importContent(LARGE_CSV, {
      onProgress: saveReading,
    });
    return { survey, savedCounts, result };
  }

  test('saves each reading before the import reads its next chunk', async () => {
    const { savedCounts } = await recordDuringImport();

    expect(savedCounts).toEqual(range(savedCounts.length));
  });

  test('leaves the import complete', async () => {
    const { result } = await recordDuringImport();

    expect(result.readingCount).toBe(2001);
  });

  test('keeps all of its readings', async () => {
    const { survey, savedCounts } = await recordDuringImport();

    expect(await phone.listReadings(survey)).toHaveLength(savedCounts.length);
  });
});
