import {
  createPhone,
  formatCsv,
  parseCsv,
} from '../../surveyFile/__tests__/transferFixture';
import { describeDeletion } from '../describeDeletion';

let phone;
let original;
let records;

beforeEach(async () => {
  phone = createPhone();
  original = await phone.storeDrive(4, { name: 'Walk' });
  records = parseCsv(await phone.exportContent([original]));
});

async function importCopy(copyRecords, overrides = {}) {
  const { surveys } = await phone.importContent(
    formatCsv(
      copyRecords.map(record => ({
        ...record,
        survey_name: 'Copy',
        ...overrides,
      }))
    )
  );
  return surveys[0];
}

function getMessage(...surveys) {
  return describeDeletion(
    phone.context.database,
    surveys.map(survey => survey.id)
  );
}

test('readings that no other survey holds leave', async () => {
  expect(await getMessage(original)).toContain('The readings leave this phone');
});

test.each([
  ['an exact', {}],
  ['an edited', { cell_id: '7' }],
])('the readings of a survey stay in %s copy', async (_, overrides) => {
  await importCopy(records, overrides);

  expect(await getMessage(original)).toContain(
    'The readings stay on this phone and your heatmap, because they are also in “Copy”.'
  );
});

test('the readings of an edited copy stay in the original', async () => {
  const copy = await importCopy(records, { cell_id: '7' });

  expect(await getMessage(copy)).toContain('they are also in “Walk”');
});

test('counts the readings that a partial copy keeps', async () => {
  await importCopy(records.slice(0, 3));

  expect(await getMessage(original)).toContain(
    'keep 3 of the 4 readings, as part of “Copy”. The rest leave for good.'
  );
});

test('readings leave if every survey that holds them is deleted', async () => {
  const copy = await importCopy(records);

  expect(await getMessage(original, copy)).toContain('The readings leave');
});
