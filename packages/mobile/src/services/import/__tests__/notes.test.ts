import {
  createCellularRecord,
  createCellularRecords,
  createPhone,
  formatCsv,
} from '../../surveyFile/__tests__/transferFixture';

async function importNotes(records) {
  return (await createPhone().importContent(formatCsv(records))).notes;
}

test('rounded cell ids get one note with their count and first line', async () => {
  const records = createCellularRecords(3, { cell_id: '6.87E+10' });

  expect(await importNotes(records)).toEqual([
    expect.stringContaining(
      'The cell ID is unknown in 3 rows, because a spreadsheet has rounded it (“6.87E+10” on line 2 of drive.csv).'
    ),
  ]);
});

test('a rounded cell id of a point measurement gets a note', async () => {
  const record = createCellularRecord({
    cell_id: '6.87E+10',
    spot_label: 'Desk',
  });

  expect(await importNotes([record])).toHaveLength(1);
});

test('an MNC without its leading zeros gets a note', async () => {
  expect(await importNotes([createCellularRecord({ mnc: 1 })])).toEqual([
    expect.stringContaining('(MNC) is unknown in 1 row'),
  ]);
});

test.each([
  { cell_id: '' },
  { cell_id: '6.8719476734E+10' },
  { mcc: 234, mnc: 1, plmn: '234_01' },
])('a row with %j gets no note', async overrides => {
  expect(await importNotes([createCellularRecord(overrides)])).toEqual([]);
});

test('a skipped row gets no note', async () => {
  const skippedRecord = createCellularRecord({ cell_id: '6.87E+10', lat: 91 });

  expect(await importNotes([createCellularRecord(), skippedRecord])).toEqual(
    []
  );
});
