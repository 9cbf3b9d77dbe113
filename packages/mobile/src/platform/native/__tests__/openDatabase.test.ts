import { mkdir } from '@dr.pogodin/react-native-fs';
import { open } from '@op-engineering/op-sqlite';

import { openDatabase } from '../openDatabase';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
}));
jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

beforeEach(() => jest.resetAllMocks());

test('opens the database in a directory that iCloud does not back up', async () => {
  await openDatabase();
  const [{ location }] = open.mock.lastCall;
  expect(mkdir).toHaveBeenCalledWith(location, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('opens no database if the backup exclusion fails', async () => {
  mkdir.mockRejectedValue(new Error('ENOSPC'));
  await expect(openDatabase()).rejects.toThrow('ENOSPC');
  expect(open).not.toHaveBeenCalled();
});

test('returns the rows of a statement with parameters', async () => {
  open.mockReturnValue({
    execute: async (_sql, [value]) => ({ rows: [{ value }] }),
  });
  const connection = await openDatabase();
  expect(await connection.execute('SELECT ? AS value', [7])).toEqual([
    { value: 7 },
  ]);
});
