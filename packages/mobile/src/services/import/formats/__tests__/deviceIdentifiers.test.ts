// Two logs that differ only in their subscriber and device identifiers must give
// equal databases and exports. Then no stored value, hashed or not, reveals one.
import { unzipSync } from 'fflate';

import {
  createNetworkSurveyFiles,
  formatGNetTrackLog,
  formatTowerCollectorLog,
  formatWigleLog,
  importLogs,
} from './logFixtures';

const IDENTIFIER = '490154203237518';
const OTHER_IDENTIFIER = '356938035643809';

function createGNetTrackFiles(identifier) {
  const row = {
    IMEI: identifier,
    IMSI: identifier,
    MSISDN: identifier.slice(4),
    IP: `10.0.0.${identifier.slice(-2)}`,
  };
  const misalignedRow = {
    ...row,
    RAWCELLID: identifier,
    LAC: identifier,
    PSC: identifier,
    ARFCN: identifier,
  };
  return {
    [`drive_${identifier}.txt`]: formatGNetTrackLog([
      row,
      misalignedRow,
      { ...row, Latitude: '' },
    ]),
  };
}

function createMissionFiles(identifier) {
  const rows = [
    {
      deviceSerialNumber: identifier,
      missionId: `NS ${identifier} 20260615-120000`,
    },
  ];
  return createNetworkSurveyFiles({
    lte: rows,
    nr: rows,
    wifi: rows,
    bluetooth: rows,
  });
}

async function dumpDatabase({ context: { database } }) {
  const tables = await database.execute(
    "SELECT name FROM sqlite_master WHERE type = 'table'"
  );
  return JSON.stringify(
    await Promise.all(
      tables.map(({ name }) => database.execute(`SELECT * FROM ${name}`))
    )
  );
}

async function dumpExports(phone, surveys) {
  const zipEntries = Object.entries(
    unzipSync(await phone.exportContent(surveys, 'zip'))
  );
  return [
    await phone.exportContent(surveys, 'csv'),
    ...zipEntries.flatMap(([name, bytes]) => [name, Buffer.from(bytes)]),
  ].join('\n');
}

/** Returns every table of the database and both exports, as text. */
async function dumpImport(files) {
  const { phone, surveys } = await importLogs(files);
  return `${await dumpDatabase(phone)}\n${await dumpExports(phone, surveys)}`;
}

describe.each([
  ['G-NetTrack', createGNetTrackFiles],
  ['Network Survey', createMissionFiles],
  [
    'Tower Collector',
    device => ({ 'log.csv': formatTowerCollectorLog([{ device }]) }),
  ],
  [
    'WiGLE',
    model => ({ 'log.csv': formatWigleLog([{}]).replace('Acme Phone', model) }),
  ],
])('%s', (_appName, createFiles) => {
  test('the identifier is in no table and no export', async () => {
    const dump = await dumpImport(createFiles(IDENTIFIER));

    expect(dump).toContain('52.3701');
    expect(dump).not.toContain(IDENTIFIER.slice(4));
  });

  test('no stored or exported value depends on the identifier', async () => {
    expect(await dumpImport(createFiles(IDENTIFIER))).toBe(
      await dumpImport(createFiles(OTHER_IDENTIFIER))
    );
  });
});
