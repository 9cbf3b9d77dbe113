import { range } from 'd3-array';

import { UserFacingError } from '../../../helpers/errors';
import {
  createCellularRecord,
  createCellularRecords,
  createPhone,
  createTransferOptions,
  formatCsv,
} from '../../surveyFile/__tests__/transferFixture';
import { createZip } from './zipFixture';

const CSV = formatCsv(createCellularRecords(1200));
const [HEADER] = CSV.split('\n');

/** Offsets in a central directory header. */
const FLAGS_OFFSET = 8;
const SIZE_OFFSET = 24;

function createZipWithDirectoryField(offset, value) {
  const zip = createZip({ 'a.csv': CSV });
  zip.writeUInt32LE(value, zip.lastIndexOf('PK\x01\x02') + offset);
  return zip;
}

function createZipWithChangedDigit() {
  const zip = createZip({ 'a.csv': CSV }, 0);
  zip.write('-96', zip.lastIndexOf('-95'));
  return zip;
}

describe.each([
  [
    'a wrong header',
    CSV.replace('lat,lon', 'y,x'),
    'missing the columns lat, lon.',
  ],
  [
    'a repeated column',
    CSV.replace('ap_name', 'ap_name,Value'),
    'two columns named value',
  ],
  ['an empty file', '', 'is empty'],
  ['a header without rows', HEADER, 'no readings'],
  [
    'only invalid rows',
    formatCsv(createCellularRecords(2, { value: 5 })),
    'outside the valid range (line 2 of drive.csv)',
  ],
  [
    'an ambiguous date',
    CSV + formatCsv([createCellularRecord({ t: '01/02/2026 10:00:00' })]),
    '“01/02/2026 10:00:00” on line 1203 of drive.csv could have the day or the month first',
  ],
  [
    'Windows-1252 text',
    Buffer.from(CSV.replace('Northlink', 'Télécom'), 'latin1'),
    'not UTF-8',
  ],
  [
    'UTF-16 without a byte order mark',
    Buffer.from(CSV, 'utf16le'),
    'CSV UTF-8',
  ],
  [
    'an unrelated header',
    'time,level\n1,2\n',
    'You can import files from Wavetrail',
  ],
  [
    'a ZIP whose second survey is Windows-1252 text',
    createZip({
      'a.csv': CSV,
      'b.csv': Buffer.from(CSV.replace('Northlink', 'Télécom'), 'latin1'),
    }),
    'b.csv is not UTF-8',
  ],
  [
    'an unclosed quote',
    CSV.replace('Northlink', '"Northlink'),
    'Line 2 of drive.csv has a quotation mark',
  ],
  [
    'an unclosed quote at the end',
    `${CSV}"abc\n`,
    'Line 1202 of drive.csv has a quotation mark',
  ],
  [
    'an endless line',
    CSV + 'x'.repeat(300_000),
    'Line 1202 of drive.csv is too long',
  ],
  [
    'too many readings at one time',
    formatCsv(
      range(501).map(index => createCellularRecord({ lat: 52 + index / 1e4 }))
    ),
    'with the same time',
  ],
  [
    'a newer CSV',
    formatCsv([
      createCellularRecord({ survey_type: 'cellular', format_version: 2 }),
    ]),
    'newer version',
  ],
  [
    'a newer ZIP',
    createZip({ 'a.csv': CSV, 'manifest.json': '{"formatVersion":2}' }),
    'newer version',
  ],
  [
    'a damaged manifest',
    createZip({ 'a.csv': CSV, 'manifest.json': '{"form' }),
    'manifest.json in this ZIP file is damaged',
  ],
  [
    'a workbook',
    createZip({ 'xl/workbook.xml': '<workbook/>' }),
    'holds no file with the header row of a survey',
  ],
  [
    'a ZIP whose second survey lacks a column',
    createZip({ 'a.csv': CSV, 'b.csv': CSV.replace('lat', 'y') }),
    'b.csv is missing the column lat',
  ],
  [
    'a truncated ZIP',
    createZip({ 'a.csv': CSV }).subarray(0, -30),
    'damaged or incomplete',
  ],
  [
    'a ZIP with a wrong checksum',
    createZipWithChangedDigit(),
    'damaged or incomplete',
  ],
  [
    'a ZIP with invalid compressed data',
    createZip({ 'a.csv': CSV }).fill(0xff, 35, 60),
    'damaged or incomplete',
  ],
  [
    'a ZIP that understates its size',
    createZipWithDirectoryField(SIZE_OFFSET, 1000),
    'damaged or incomplete',
  ],
  [
    'a ZIP that unpacks to over 500 MB',
    createZipWithDirectoryField(SIZE_OFFSET, 500_000_001),
    'more than 500 MB',
  ],
  [
    'an encrypted ZIP',
    createZipWithDirectoryField(FLAGS_OFFSET, 1),
    'has a password',
  ],
])('%s', (_, content, expectedMessage) => {
  let phone;
  let error;

  beforeAll(async () => {
    phone = createPhone();
    error = await phone.importContent(content).catch(reason => reason);
  });

  test('gives an error that names the cause', () => {
    expect(error).toBeInstanceOf(UserFacingError);
    expect(error.message).toContain(expectedMessage);
  });

  test('creates nothing', async () => {
    expect((await phone.dumpTables()).flat()).toEqual([]);
  });
});

test('rejects a CSV of over 500 MB by its size', async () => {
  const { fileStorage, importer } = createPhone();
  fileStorage.setPickedFile('large.csv', CSV);
  const file = {
    ...(await fileStorage.pickFiles())[0],
    sizeBytes: 500_000_001,
  };

  await expect(
    importer.importFiles([file], createTransferOptions())
  ).rejects.toThrow('more than 500 MB');
});
