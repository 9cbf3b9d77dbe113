import { exists, unlink, writeFile } from '@dr.pogodin/react-native-fs';

import { storageReserve } from '../storageReserve';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('reserves 3 MB', async () => {
  await storageReserve.reserveSpace();
  const [, content, encoding] = writeFile.mock.lastCall;
  expect(Buffer.byteLength(content, encoding)).toBe(3_000_000);
});

test('does not rewrite an existing reserve', async () => {
  exists.mockResolvedValue(true);
  await storageReserve.reserveSpace();
  expect(writeFile).not.toHaveBeenCalled();
});

test('deletes a partly written reserve', async () => {
  exists.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  writeFile.mockRejectedValue(new Error('ENOSPC'));
  await expect(storageReserve.reserveSpace()).rejects.toThrow('ENOSPC');
  expect(unlink).toHaveBeenCalledWith(writeFile.mock.lastCall[0]);
});
