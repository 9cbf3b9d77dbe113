import { sum } from 'd3-array';
import { zipSync } from 'fflate';

import {
  createCellularRecords,
  createPhone,
  formatCsv,
} from '../../surveyFile/__tests__/transferFixture';
import { REQUIRED_COLUMNS } from '../../surveyFile/columns';
import { IMPORT_LIMITS } from '../../surveyFile/limits';

afterEach(() => jest.restoreAllMocks());

test('refuses a CSV of 2,100,000 rows from samples of it', async () => {
  const phone = createPhone();
  const readChunk = jest.spyOn(phone.fileStorage, 'readChunk');
  const content = `${REQUIRED_COLUMNS}\n${',,,,,,,,,\n'.repeat(2_100_000)}`;

  await expect(phone.importContent(content)).rejects.toThrow(
    /more than 2\D000\D000 rows/
  );

  const readByteCount = sum(readChunk.mock.calls, ([, , length]) => length);
  expect(readByteCount).toBeLessThan(content.length / 5);
});

describe('with a limit of 2,000 rows', () => {
  beforeEach(() => jest.replaceProperty(IMPORT_LIMITS.rowCount, 'max', 2000));

  test.each([
    ['CSV', csv => csv],
    ['ZIP', csv => zipSync({ 'a.csv': Buffer.from(csv) })],
  ])('refuses a %s of 2,001 rows before storing any', async (_, encode) => {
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

  test('imports 2,000 rows of which the first are much shorter', async () => {
    const records = createCellularRecords(2000).map((record, index) => ({
      ...record,
      comment: index < 1000 ? '' : 'x'.repeat(2500),
    }));

    const result = await createPhone().importContent(formatCsv(records));

    expect(result.readingCount).toBe(2000);
  });
});
