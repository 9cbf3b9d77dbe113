import { range } from 'd3-array';

import {
  createCellularRecord,
  createPhone,
  createWifiRecord,
  formatCsv,
  importReadings,
} from '../../surveyFile/__tests__/transferFixture';
import { REQUIRED_COLUMNS } from '../../surveyFile/columns';
import { CHUNK_SIZE_BYTES } from '../files/ByteSource';

const RECORDS = [
  createWifiRecord(),
  createWifiRecord({ t: '2026-06-15T10:00:02.000Z', ap_name: 'Café, 1' }),
];
const CLEAN_CSV = formatCsv(RECORDS);

function encodeUnicodeText() {
  const text = formatCsv(RECORDS, { delimiter: '\t' }).replaceAll('\n', '\r\n');
  return Buffer.from(`\ufeff${text}`, 'utf16le');
}

function createLightRecord(overrides) {
  return createCellularRecord({ type: 'light', unit: 'lux', ...overrides });
}

test.each([
  ['a byte order mark', `\ufeff${CLEAN_CSV}`],
  [
    'a byte order mark and quoted fields',
    `\ufeff${formatCsv(RECORDS, { quotes: true })}`,
  ],
  ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
  ['CR', CLEAN_CSV.replaceAll('\n', '\r')],
  ['mixed line endings', CLEAN_CSV.replace('Office\n', 'Office\r\n')],
  ['no final line ending', CLEAN_CSV.trimEnd()],
  ['tabs', formatCsv(RECORDS, { delimiter: '\t' })],
  [
    'semicolons and decimal commas',
    formatCsv(RECORDS, { delimiter: ';' }).replaceAll('.', ','),
  ],
  ['tabs in UTF-16LE, as Excel’s “Unicode text”', encodeUnicodeText()],
  ['tabs in UTF-16BE', encodeUnicodeText().swap16()],
  ['a Unicode minus sign', CLEAN_CSV.replaceAll(',-', ',\u2212')],
  [
    'an upper-case header',
    CLEAN_CSV.replace(/.*/, header => header.toUpperCase()),
  ],
  [
    'reordered columns',
    formatCsv(RECORDS, { columns: [...REQUIRED_COLUMNS].reverse() }),
  ],
  [
    'an extra column',
    formatCsv(RECORDS.map(record => ({ ...record, label: 'checked' }))),
  ],
  ['empty rows', CLEAN_CSV.replaceAll('\n', '\n\n,,,\n')],
  ['a title row', `Site survey; June\n\n${CLEAN_CSV}`],
  [
    'a second header',
    RECORDS.map(record => `\ufeff${formatCsv([record])}`).join(''),
  ],
])('a file with %s reads like a clean one', async (_, content) => {
  const phone = createPhone();

  const result = await phone.importContent(content);

  expect(result).toMatchObject({ readingCount: 2, skippedRowCount: 0 });
  expect(await phone.listReadings(result.surveys[0])).toEqual(
    await importReadings(CLEAN_CSV)
  );
});

test('a space after each separator is not part of a name', async () => {
  const content = formatCsv([createWifiRecord()], { delimiter: ', ' });

  expect(await importReadings(content)).toMatchObject([
    { radioDetails: [{ name: 'Office' }] },
  ]);
});

test('an SSID is exact wherever a chunk boundary splits it', async () => {
  const name = 'Сеть 📶, "a"\r\nb';
  const csv = formatCsv([createWifiRecord({ ap_name: name })]).replace(
    /\n$/,
    '\r\n'
  );
  const nameOffset = csv.indexOf('"');

  for (const splitOffset of range(nameOffset, Buffer.byteLength(csv))) {
    const title = `${'x'.repeat(CHUNK_SIZE_BYTES - splitOffset - 1)}\n`;
    expect(await importReadings(title + csv)).toMatchObject([
      { radioDetails: [{ name }] },
    ]);
  }
});

test.each([
  ['52.37', '6,598.5', 6598.5],
  ['52.37', '1,234', 1234],
  ['52.37', '1.234', 1.234],
  ['52,37', '6.598,5', 6598.5],
  ['52,37', '6\u00a0598,5', 6598.5],
  ['52,37', '1.234', 1234],
  ['52,37', '1,234', 1.234],
])(
  'beside the latitude %s, the value %s is %d',
  async (lat, value, expected) => {
    const content = formatCsv([createLightRecord({ lat, lon: 4, value })], {
      delimiter: ';',
    });

    expect(await importReadings(content)).toMatchObject([{ value: expected }]);
  }
);

describe.each([';', ','])(
  '1,234 lx without a position, delimited by %j',
  delimiter => {
    const record = createLightRecord({
      lat: '',
      lon: '',
      value: '1,234',
      spot_label: 'Desk',
    });

    async function importValue(records) {
      const phone = createPhone();
      const { surveys } = await phone.importContent(
        formatCsv(records, { delimiter })
      );
      const [{ measurement }] = await phone.archive.listPointMeasurements(
        surveys[0].id
      );
      return measurement.value;
    }

    test('takes the decimal separator of an earlier row', async () => {
      const reading = createLightRecord({ lat: '52,37', lon: 4, value: 1 });

      expect(await importValue([reading, record])).toBe(1.234);
    });

    test('takes the decimal separator of the calibration', async () => {
      expect(
        await importValue([{ ...record, light_calibration_factor: '1,125' }])
      ).toBe(1.234);
    });

    test('is skipped if nothing shows the decimal separator', async () => {
      await expect(importValue([record])).rejects.toThrow(
        'thousands or decimals'
      );
    });
  }
);
