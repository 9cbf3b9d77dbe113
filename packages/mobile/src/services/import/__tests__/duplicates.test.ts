import { range } from 'd3-array';
import { z } from 'zod';

import { createScanReading, START_TIME_MS } from '../../../../test/factories';
import { listHeatCells } from '../../../../test/storage';
import {
  createCellularRecord,
  createCellularRecords,
  createPhone,
  createWifiRecord,
  formatCsv,
  importReadings,
  SURVEY_ID,
} from '../../surveyFile/__tests__/transferFixture';

let phone;

beforeEach(() => {
  phone = createPhone();
});

async function importReadingIds(records) {
  return (await importReadings(formatCsv(records))).map(reading => reading.id);
}

test('a duplicate survey id gets a new id', async () => {
  await phone.storeSurvey([], { id: SURVEY_ID });

  const { surveys } = await phone.importContent(
    formatCsv(createCellularRecords(2))
  );

  expect(surveys[0].id).not.toBe(SURVEY_ID);
});

test('a duplicate survey id leaves the stored survey unchanged', async () => {
  const stored = await phone.storeSurvey([], { id: SURVEY_ID });

  await phone.importContent(formatCsv(createCellularRecords(2)));

  expect(await phone.archive.findSurvey(SURVEY_ID)).toEqual(stored);
});

describe.each([
  ['adjacent rows', 0],
  ['rows in different batches', 500],
])('%s', (_, gapRowCount) => {
  const laterRecords = createCellularRecords(gapRowCount + 1).slice(1);

  function importPair(difference) {
    return phone.importContent(
      formatCsv([
        createCellularRecord(),
        ...laterRecords,
        createCellularRecord(difference),
      ])
    );
  }

  test.each([
    { network_type: 'NR', cell_id: '222' },
    { cell_id: '222' },
    { rsrq: -12 },
    { reading_status: 'stale' },
    { reading_id: SURVEY_ID },
    { accuracy_m: 6 },
    { carrier: 'Aurora' },
    { value: -96 },
    { lat: 52.3701001 },
  ])('that differ in %j are two readings', async difference => {
    expect((await importPair(difference)).readingCount).toBe(gapRowCount + 2);
  });

  test('that differ are both counted in the heatmap', async () => {
    await importPair({ cell_id: '222' });

    expect(await listHeatCells(phone.context.database)).toMatchObject([
      { count: gapRowCount + 2 },
    ]);
  });

  test('that are equal in every field are one reading', async () => {
    expect((await importPair({})).readingCount).toBe(gapRowCount + 1);
  });

  test('that are equal in every field get a note', async () => {
    expect((await importPair({})).notes).toEqual([
      expect.stringContaining('repeats 1 row'),
    ]);
  });
});

test('a WiFi survey that stood still keeps its stale and its fresh scans', async () => {
  // A fresh scan has the time of the stale reading before it.
  const scans = range(300).map(index => {
    const isFresh = index % 30 === 1;
    return createScanReading({
      t: START_TIME_MS + (isFresh ? index - 1 : index) * 1000,
      readingStatus: isFresh ? 'fresh' : 'stale',
    });
  });
  const content = await phone.exportContent([await phone.storeSurvey(scans)]);

  expect(await importReadings(content)).toEqual(scans);
});

test('point measurements that differ only in their cell are both kept', async () => {
  const records = ['111', '222'].map(cellId =>
    createCellularRecord({ spot_label: 'Desk', cell_id: cellId })
  );

  const result = await phone.importContent(formatCsv(records));

  expect(result.pointMeasurementCount).toBe(2);
});

test('rows that share one reading id all get an id of their own', async () => {
  const ids = await importReadingIds(
    createCellularRecords(4, { reading_id: SURVEY_ID })
  );

  expect(new Set(ids).size).toBe(4);
});

describe.each([SURVEY_ID, 'walk 1'])(
  'the derived ids of survey %s',
  surveyId => {
    const records = [
      ...createCellularRecords(3, { survey_id: surveyId }),
      createCellularRecord({ survey_id: surveyId, value: -96 }),
    ];

    test('are UUIDs', async () => {
      expect(
        z.array(z.guid()).parse(await importReadingIds(records))
      ).toHaveLength(4);
    });

    test('are equal on two phones', async () => {
      expect(await importReadingIds(records)).toEqual(
        await importReadingIds(records)
      );
    });
  }
);

test('readings of different surveys at the same time get different ids', async () => {
  expect(
    await importReadingIds([createCellularRecord({ survey_id: 'a' })])
  ).not.toEqual(
    await importReadingIds([createCellularRecord({ survey_id: 'b' })])
  );
});

describe('a file that is sorted by transmitter', () => {
  function createSortedRecords(getReadingId) {
    return range(3).flatMap(transmitterIndex =>
      range(400).map(scanIndex =>
        createWifiRecord({
          t: new Date(START_TIME_MS + scanIndex * 1000).toISOString(),
          ap_id: `02:00:00:00:00:0${transmitterIndex}`,
          rssi: -60 - transmitterIndex,
          reading_id: getReadingId(scanIndex),
        })
      )
    );
  }

  function getDistinctId(scanIndex) {
    return SURVEY_ID.slice(0, -4) + String(scanIndex).padStart(4, '0');
  }

  async function importTransmitterCounts(getReadingId) {
    const { surveys } = await phone.importContent(
      formatCsv(createSortedRecords(getReadingId))
    );
    const scans = await phone.listReadings(surveys[0]);
    return scans.map(scan => scan.radioDetails.length);
  }

  test.each([
    ['no ids', () => ''],
    ['distinct ids', getDistinctId],
    ['one id for all scans', () => SURVEY_ID],
  ])('gives whole scans with %s', async (_, getReadingId) => {
    expect(await importTransmitterCounts(getReadingId)).toEqual(
      Array(400).fill(3)
    );
  });

  test('gives whole scans on a phone that has them under other ids', async () => {
    await importTransmitterCounts(() => '');

    expect(await importTransmitterCounts(getDistinctId)).toEqual(
      Array(400).fill(3)
    );
  });
});
