import {
  createCellularRecords,
  createPhone,
  formatCsv,
  parseCsv,
} from '../../surveyFile/__tests__/transferFixture';

async function importWithSkippedRow(phone) {
  const [firstRecord, ...records] = createCellularRecords(3);
  await phone.importContent(
    formatCsv([{ ...firstRecord, accuracy_m: 90 }, ...records])
  );
  return phone.archive.listSurveys();
}

test('a survey keeps a note of the rows that its import skipped', async () => {
  const [survey] = await importWithSkippedRow(createPhone());

  expect(survey.importNotes).toEqual([
    expect.stringMatching(/^Import skipped 1 row .* 50 m/),
  ]);
});

test('the note stays after an export and another import', async () => {
  const phone = createPhone();
  const surveys = await importWithSkippedRow(phone);

  const result = await createPhone().importContent(
    await phone.exportContent(surveys)
  );

  expect(result.surveys[0].importNotes).toEqual(surveys[0].importNotes);
});

test('a survey keeps a note of the rows that its file lacked', async () => {
  const phone = createPhone();
  const records = parseCsv(
    await phone.exportContent([await phone.storeDrive(5)])
  );

  const { surveys } = await createPhone().importContent(
    formatCsv(records.slice(0, 3))
  );

  expect(surveys[0].importNotes).toEqual([
    'The import lacked 2 of the 5 rows exported.',
  ]);
});
