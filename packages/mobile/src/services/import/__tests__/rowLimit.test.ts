import {
  createCellularRecords,
  createPhone,
  formatCsv,
} from '../../surveyFile/__tests__/transferFixture';
import { REQUIRED_COLUMNS } from '../../surveyFile/columns';
import { IMPORT_LIMITS } from '../../surveyFile/limits';
import { createZip } from './zipFixture';

afterEach(() => jest.restoreAllMocks());

test('rejects a CSV of 2,000,001 rows', async () => {
  const content = `${REQUIRED_COLUMNS}\n${',\n'.repeat(2_000_001)}`;

  await expect(createPhone().importContent(content)).rejects.toThrow(
    /more than 2\D000\D000 rows/
  );
});

describe('with a limit of 2,000 rows', () => {
  beforeEach(() => jest.replaceProperty(IMPORT_LIMITS.rowCount, 'max', 2000));

  test.each([
    ['CSV', csv => csv],
    ['ZIP', csv => createZip({ 'a.csv': csv })],
    ['CSV with CR line endings', csv => csv.replaceAll('\n', '\r')],
  ])('rejects a %s of 2,001 rows before storing any', async (_, encode) => {
    const phone = createPhone();
    const runTransaction = jest.spyOn(phone.context.database, 'runTransaction');

    await expect(
      phone.importContent(encode(formatCsv(createCellularRecords(2001))))
    ).rejects.toThrow(/more than 2\D?000 rows/);

    expect(runTransaction).not.toHaveBeenCalled();
  });

  test('reports progress while it counts the rows', async () => {
    const onProgress = jest.fn();
    const content = formatCsv(createCellularRecords(2001));

    await Promise.allSettled([
      createPhone().importContent(content, { onProgress }),
    ]);

    expect(onProgress).toHaveBeenCalled();
  });

  test('imports 2,000 rows', async () => {
    const records = createCellularRecords(2000);

    const result = await createPhone().importContent(formatCsv(records));

    expect(result.readingCount).toBe(2000);
  });
});
