// Importing readings that the phone already has, unchanged or edited.
import { range, sum } from 'd3-array';

import {
  createCellularReading,
  createScanReading,
  START_TIME_MS,
} from '../../../../test/factories';
import { listHeatCells } from '../../../../test/storage';
import { updateSurvey } from '../../database/surveys';
import { listCarriers } from '../../heatmap/personalCarriers';
import {
  createPhone,
  createWifiRecord,
  formatCsv,
  parseCsv,
} from '../../surveyFile/__tests__/transferFixture';
import { listUploadedSurveys } from '../../upload/fleetUploadTimes';

const READING_COUNT = 40;
const CORRECTION = { cell_id: '777', rsrp: -80, value: -80 };

const READINGS = range(READING_COUNT).map(index =>
  createCellularReading({
    t: START_TIME_MS + index * 2000 + 345,
    lat: 52.370100004321,
  })
);

let phone;
let records;

beforeAll(async () => {
  const source = createPhone();
  const survey = await source.storeSurvey(READINGS, { name: 'Walk' });
  records = parseCsv(await source.exportContent([survey]));
});

beforeEach(() => {
  phone = createPhone();
});

/** `getChanges` returns the fields to replace in a record of the export. */
function importExport(getChanges = () => ({})) {
  return phone.importContent(
    formatCsv(records.map(record => ({ ...record, ...getChanges(record) })))
  );
}

async function importSurvey(getChanges) {
  return (await importExport(getChanges)).surveys[0];
}

async function countHeatSamples(query = {}) {
  const heatCells = await listHeatCells(phone.context.database, query);
  return sum(heatCells, heatCell => heatCell.count);
}

describe.each([
  ['no change', () => ({})],
  ['corrected values', () => CORRECTION],
  ['rounded cell ids', () => ({ cell_id: '2.74E+06' })],
  ['times cut to seconds', ({ t }) => ({ t: t.replace('.345', '') })],
  ['times in another zone', ({ t }) => ({ t: t.replace('Z', '+02:00') })],
  ['a corrected position', () => ({ lat: 52.38 })],
  ['no ids and a rounded position', () => ({ reading_id: '', lat: 52.3701 })],
])('a copy with %s', (_, getChanges) => {
  test('is counted once with the recorded survey', async () => {
    await phone.storeSurvey(READINGS);

    await importExport(getChanges);

    expect(await countHeatSamples()).toBe(READING_COUNT);
  });

  test('leaves the recorded survey unchanged', async () => {
    const recorded = await phone.storeSurvey(READINGS);

    await importExport(getChanges);

    expect(await phone.listReadings(recorded)).toEqual(READINGS);
  });

  test('uploads and exports the recorded ids', async () => {
    await phone.storeSurvey(READINGS);

    const readings = await phone.listReadings(await importSurvey(getChanges));

    expect(readings.map(({ id }) => id)).toEqual(READINGS.map(({ id }) => id));
  });

  test('is counted once with an original that is imported later', async () => {
    await importExport(getChanges);

    await importExport();

    expect(await countHeatSamples()).toBe(READING_COUNT);
  });
});

describe('a corrected copy of a recorded survey', () => {
  let recorded;
  let result;

  beforeEach(async () => {
    recorded = await phone.storeSurvey(READINGS);
    result = await importExport(() => CORRECTION);
  });

  test('shows the values of the file', async () => {
    expect(await phone.listReadings(result.surveys[0])).toMatchObject(
      Array(READING_COUNT).fill({ cellDetail: { cellId: '777', rsrp: -80 } })
    );
  });

  test('gets a note that the heatmap keeps the earlier values', () => {
    expect(result.notes.join()).toContain(
      'Where the file differs (40 readings), the heatmap keeps the earlier values'
    );
  });

  test('is found among the uploads that hold the recorded readings', async () => {
    const { database } = phone.context;
    const [{ id }] = result.surveys;
    await database.runTransaction(transaction =>
      updateSurvey(transaction, id, { fleetUploadedAt: START_TIME_MS })
    );

    expect(await listUploadedSurveys(database, [READINGS[0].id])).toMatchObject(
      [{ id }]
    );
  });

  test('is counted once in a period of the heatmap', async () => {
    expect(await countHeatSamples({ startTimeMs: 0 })).toBe(READING_COUNT);
  });

  test('replaces it in the heatmap when it is deleted', async () => {
    await phone.archive.deleteSurveys([recorded.id]);

    expect(await listHeatCells(phone.context.database)).toMatchObject([
      { count: READING_COUNT, min: -80, max: -80 },
    ]);
  });

  test('is counted once with a second copy when it is deleted', async () => {
    await importExport(() => ({ lat: 52.38 }));

    await phone.archive.deleteSurveys([recorded.id]);

    expect(await countHeatSamples()).toBe(READING_COUNT);
  });

  test('leaves nothing when both are deleted', async () => {
    await phone.archive.deleteSurveys([recorded.id, result.surveys[0].id]);

    expect((await phone.dumpTables()).flat()).toEqual([]);
  });
});

test('a copy at another position enters the heatmap when its original is deleted', async () => {
  const recorded = await phone.storeSurvey(READINGS);
  await importExport(() => ({ lat: 52.38 }));

  await phone.archive.deleteSurveys([recorded.id]);

  expect(await countHeatSamples()).toBe(READING_COUNT);
});

test('a copy with a corrected carrier names it when its original is deleted', async () => {
  const recorded = await phone.storeSurvey(READINGS);
  await importExport(() => ({ carrier: 'Skylark', mnc: '02' }));
  // Any deletion removes the carriers that no counted reading has.
  await phone.archive.deleteSurveys([(await phone.storeDrive(1)).id]);

  await phone.archive.deleteSurveys([recorded.id]);

  expect(await listCarriers(phone.context.database)).toMatchObject([
    { name: 'Skylark', sampleCount: READING_COUNT },
  ]);
});

test('an original shows its cell ids after a copy that has lost them', async () => {
  await importExport(() => ({ cell_id: '2.74E+06' }));

  expect(await phone.listReadings(await importSurvey())).toEqual(READINGS);
});

test('an id at another time and position is another reading', async () => {
  await importExport();

  await importExport(({ t }) => ({ t: t.replace('2026', '2025'), lat: 52.38 }));

  expect(await countHeatSamples()).toBe(2 * READING_COUNT);
});

test('a recorded reading that differs only in its id is another reading', async () => {
  await phone.storeSurvey([{ ...READINGS[0], id: createCellularReading().id }]);

  await importExport();

  expect(await countHeatSamples()).toBe(READING_COUNT + 1);
});

describe('a scan with a transmitter that the recorded scan lacks', () => {
  const scan = createScanReading();
  let recorded;
  let imported;

  beforeEach(async () => {
    recorded = await phone.storeSurvey([scan]);
    const { surveys } = await phone.importContent(
      formatCsv([
        createWifiRecord(),
        createWifiRecord({ ap_id: '02:00:00:00:00:02', rssi: -70 }),
      ])
    );
    [imported] = surveys;
  });

  test('shows it in the imported survey', async () => {
    expect(await phone.listReadings(imported)).toMatchObject([
      { radioDetails: [{ rssi: -60 }, { rssi: -70 }] },
    ]);
  });

  test('leaves the recorded scan unchanged', async () => {
    expect(await phone.listReadings(recorded)).toEqual([scan]);
  });

  test('is counted once', async () => {
    expect(await countHeatSamples({ metric: 'wifi' })).toBe(1);
  });
});

describe('the same file again', () => {
  beforeEach(() => importExport());

  test('says that it was already on the phone', async () => {
    expect((await importExport()).notes).toEqual([
      'Your Archive already has “Walk” from that time, so this one is named “Walk (2)”.',
      'This phone already had every reading in this file. The heatmap counts each reading once.',
    ]);
  });

  test('gets a name of its own each time', async () => {
    await importExport();
    await importExport();

    const surveys = await phone.archive.listSurveys();

    expect(surveys.map(({ name }) => name).sort()).toEqual([
      'Walk',
      'Walk (2)',
      'Walk (3)',
    ]);
  });

  test('keeps its readings when the first import is deleted', async () => {
    const [first] = await phone.archive.listSurveys();
    const second = await importSurvey();

    await phone.archive.deleteSurveys([first.id]);

    expect(await phone.listReadings(second)).toEqual(READINGS);
  });
});

test('counts the readings that were already on the phone', async () => {
  await phone.storeSurvey(READINGS.slice(0, 15));

  expect((await importExport()).notes.join()).toContain(
    'already had 15 of these 40 readings'
  );
});

test('a survey of another day keeps a name that is in use', async () => {
  await phone.storeSurvey([], { name: 'Walk', startedAt: 0, endedAt: 1000 });

  expect((await importSurvey()).name).toBe('Walk');
});
