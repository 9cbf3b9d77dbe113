// Several picked files, and other apps' logs in ZIP and gzip files.
import { gzipSync, strToU8, zipSync } from 'fflate';

import { listHeatCells } from '../../../../test/storage';
import {
  createCancellingOptions,
  createPhone,
} from '../../surveyFile/__tests__/transferFixture';
import { TransferCancelledError } from '../../surveyFile/transfer';
import {
  createNetworkSurveyFiles,
  formatGNetTrackLog,
  formatTowerCollectorLog,
  formatWigleLog,
  importLog,
  importLogs,
} from '../formats/__tests__/logFixtures';

const LONG_LOG = formatGNetTrackLog(Array(1500).fill({}));
const LOGS = {
  'drive.txt': formatGNetTrackLog([{}, { NetworkTech: '--', Level: -200 }]),
  ...createNetworkSurveyFiles({ lte: [{ rsrp: -80 }], nr: [{}] }),
  'towers.csv': formatTowerCollectorLog([{}, { mnc: 20 }]),
  'wigle.csv.gz': gzipSync(strToU8(formatWigleLog([{}, {}]))),
};
const ZIPPED_LOGS = {
  'logs.zip': zipSync(
    Object.fromEntries(
      Object.entries(LOGS).map(([name, content]) => [
        name,
        new Uint8Array(Buffer.from(content)),
      ])
    )
  ),
};

test.each([
  ['picked together', LOGS],
  ['in a ZIP', ZIPPED_LOGS],
])('the logs of four apps, %s, give a survey each', async (_name, files) => {
  const { surveys, appNames } = await importLogs(files);

  expect(surveys.map(({ name }) => name)).toEqual([
    'drive',
    'Network Survey 20260615-120000',
    'towers',
    'wigle',
  ]);
  expect(appNames).toEqual([
    'G-NetTrack',
    'Network Survey',
    'Tower Collector',
    'WiGLE',
  ]);
});

test('logs that are imported twice count once on the heatmap', async () => {
  const { phone } = await importLogs(LOGS);
  const expectedHeatCells = await listHeatCells(phone.context.database);

  const { notes } = await phone.importFiles(ZIPPED_LOGS);

  expect(await listHeatCells(phone.context.database)).toEqual(
    expectedHeatCells
  );
  expect(notes).toContainEqual(
    expect.stringContaining('already had every reading')
  );
});

describe('a log without a time zone, imported in two zones,', () => {
  // Jest gives each test file a copy of process.env, which Date does not follow.
  const { env } = process.getBuiltinModule('process');
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const localRows = [{ deviceTime: '2026-06-15 10:00:00' }];

  afterEach(() => {
    env.TZ = originalTimeZone;
  });

  test.each([
    ['G-NetTrack', 'rsrp', { 'drive.txt': formatGNetTrackLog([{}]) }],
    ['Network Survey', 'rsrp', createNetworkSurveyFiles({ lte: localRows })],
    ['Network Survey', 'wifi', createNetworkSurveyFiles({ wifi: localRows })],
  ])('counts once: %s, %s', async (_appName, metric, files) => {
    env.TZ = 'Asia/Kolkata';
    const { phone } = await importLogs(files);
    env.TZ = 'Africa/Dakar';

    await phone.importFiles(files);

    expect(
      await listHeatCells(phone.context.database, { metric })
    ).toMatchObject([{ count: 1 }]);
  });
});

describe('two exports of one survey', () => {
  let surveys;

  beforeAll(async () => {
    const sender = createPhone();
    const content = await sender.exportContent([
      await sender.storeDrive(3, { name: 'Drive' }),
    ]);
    ({ surveys } = await importLogs({
      'first.csv': content,
      'second.csv': content,
    }));
  });

  test('stay two surveys', () => {
    expect(surveys).toMatchObject([{ readingCount: 3 }, { readingCount: 3 }]);
  });

  test('get different names', () => {
    expect(surveys).toMatchObject([{ name: 'Drive' }, { name: 'Drive (2)' }]);
  });
});

test('a log without positions among others is named in a warning', async () => {
  const { warnings } = await importLogs({
    ...LOGS,
    'indoors.txt': formatGNetTrackLog([{ Latitude: '', Longitude: '' }]),
  });

  expect(warnings).toEqual([
    expect.stringContaining('indoors.txt has no GPS positions'),
  ]);
});

test('files without a known header give an error that lists the apps', async () => {
  await expect(
    importLogs({ 'a.csv': 'a,b\n', 'b.csv': 'c,d\n' })
  ).rejects.toThrow(
    'Wavetrail, G-NetTrack, Network Survey, Tower Collector and WiGLE'
  );
});

test('the imported area crosses the antimeridian by the short way', async () => {
  const { importedArea } = await importLog(
    formatGNetTrackLog([{ Longitude: 179.5 }, { Longitude: -179.5 }])
  );

  expect(importedArea).toMatchObject({
    signalType: 'cellular',
    area: { west: 179.5, east: -179.5 },
  });
});

describe('nothing is left of any file', () => {
  async function expectNoChange(files, options, expectedError) {
    const phone = createPhone();
    const expectedTables = await phone.dumpTables();

    await expect(phone.importFiles(files, options)).rejects.toThrow(
      expectedError
    );

    expect(await phone.dumpTables()).toEqual(expectedTables);
    expect(phone.fileStorage.files.size).toBe(0);
  }

  test('if the last one is refused', () =>
    expectNoChange(
      { 'a.txt': LONG_LOG, 'b.txt': `${LOGS['drive.txt']}"unclosed\n` },
      {},
      'quotation mark'
    ));

  test('after Cancel', () =>
    expectNoChange(
      { 'a.txt': LONG_LOG, 'b.txt': LONG_LOG },
      createCancellingOptions(0.7),
      TransferCancelledError
    ));
});

describe('a gzip file', () => {
  const GZIP = gzipSync(strToU8(LONG_LOG));

  test('is recognised under any name', async () => {
    expect((await importLog(GZIP)).readingCount).toBe(1500);
  });

  test.each([
    ['is cut off', GZIP.slice(0, GZIP.length / 2)],
    ['has only its signature', GZIP.slice(0, 2)],
    [
      'has a wrong checksum',
      GZIP.map((byte, index) => (index === GZIP.length - 8 ? byte + 1 : byte)),
    ],
  ])('that %s is refused', async (_name, bytes) => {
    await expect(importLog(bytes)).rejects.toThrow('incomplete');
  });
});
