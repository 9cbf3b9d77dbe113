import {
  createCellularRecord,
  createCellularRecords,
  createPhone,
  formatCsv,
} from '../../surveyFile/__tests__/transferFixture';

async function importWarnings(records) {
  return (await createPhone().importContent(formatCsv(records))).warnings;
}

test('rounded cell ids get one warning with their count and first line', async () => {
  const records = createCellularRecords(3, { cell_id: '6.87E+10' });

  expect(await importWarnings(records)).toEqual([
    expect.stringContaining(
      'The cell ID is unknown in 3 rows, because a spreadsheet has rounded it (“6.87E+10” on line 2 of drive.csv).'
    ),
  ]);
});

test('a rounded cell id of a point measurement gets a warning', async () => {
  const record = createCellularRecord({
    cell_id: '6.87E+10',
    spot_label: 'Desk',
  });

  expect(await importWarnings([record])).toHaveLength(1);
});

test('an MNC without its leading zeros gets a warning', async () => {
  expect(await importWarnings([createCellularRecord({ mnc: 1 })])).toEqual([
    expect.stringContaining('(MNC) is unknown in 1 row'),
  ]);
});

test.each([
  { cell_id: '' },
  { cell_id: '6.8719476734E+10' },
  { mcc: 234, mnc: 1, plmn: '234_01' },
])('a row with %j gets no warning', async overrides => {
  expect(await importWarnings([createCellularRecord(overrides)])).toEqual([]);
});

test('a skipped row gets no warning', async () => {
  const skippedRecord = createCellularRecord({ cell_id: '6.87E+10', lat: 91 });

  expect(await importWarnings([createCellularRecord(), skippedRecord])).toEqual(
    []
  );
});
