import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { basename } from 'node:path';
import { pathToFileURL } from 'node:url';

import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { fileStorage } from '../fileStorage';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./mockFileSystem')
);
jest.mock('@react-native-documents/picker', () =>
  jest.requireActual('./mockDocumentPicker')
);

function mockPickedFile(content) {
  const copyPath = `${CachesDirectoryPath}/picker/copy`;
  mkdirSync(`${CachesDirectoryPath}/picker`, { recursive: true });
  writeFileSync(copyPath, content);
  pick.mockResolvedValue([{ uri: 'content://1', name: 'Walk.csv' }]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: pathToFileURL(copyPath).href },
  ]);
}

function mockCopyError(size, copyError) {
  pick.mockResolvedValue([{ uri: 'content://1', name: 'Walk.csv', size }]);
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError }]);
}

afterEach(() => rmSync(CachesDirectoryPath, { recursive: true, force: true }));

test('reads back appended bytes that are not valid UTF-8', async () => {
  const path = await fileStorage.createTemporaryFile('Walk.zip');
  await fileStorage.appendChunk(path, Uint8Array.of(0, 255, 208));
  await fileStorage.appendChunk(path, Uint8Array.of(9, 128, 7).subarray(1));
  expect(await fileStorage.readChunk(path, 1, 3)).toEqual(
    Uint8Array.of(255, 208, 128)
  );
});

test('keeps two temporary files of the same name apart', async () => {
  const firstPath = await fileStorage.createTemporaryFile('Walk.csv');
  const secondPath = await fileStorage.createTemporaryFile('Walk.csv');
  expect(secondPath).not.toBe(firstPath);
  expect(basename(secondPath)).toBe('Walk.csv');
});

test('returns a copy of the picked file', async () => {
  mockPickedFile('survey_id');
  const [file] = await fileStorage.pickFiles();
  expect(file).toMatchObject({ name: 'Walk.csv', sizeBytes: 9 });
  expect(readFileSync(file.path, 'utf8')).toBe('survey_id');
});

test('lets the user pick several files', async () => {
  mockCopyError(0, 'No data was copied');
  pick.mockResolvedValue([
    { uri: 'content://1', name: 'a.csv', size: 0 },
    { uri: 'content://2', name: 'b.csv', size: 0 },
  ]);
  expect(await fileStorage.pickFiles()).toMatchObject([
    { name: 'a.csv' },
    { name: 'b.csv' },
  ]);
  expect(pick).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowMultiSelection: true })
  );
});

test('returns no files when the picker is cancelled', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await fileStorage.pickFiles()).toEqual([]);
});

test('rejects when the copy fails', async () => {
  mockCopyError(100, 'ENOSPC');
  await expect(fileStorage.pickFiles()).rejects.toThrow('ENOSPC');
});

test('returns an empty file although the picker cannot copy it', async () => {
  mockCopyError(0, 'No data was copied');
  expect(await fileStorage.pickFiles()).toMatchObject([{ sizeBytes: 0 }]);
});

test('deletes exports and picked copies together', async () => {
  mockPickedFile('survey_id');
  await fileStorage.pickFiles();
  await fileStorage.createTemporaryFile('Walk.zip');
  await fileStorage.deleteTemporaryFiles();
  expect(readdirSync(CachesDirectoryPath)).toEqual([]);
});

test('deleting a missing file succeeds', async () => {
  await expect(
    fileStorage.deleteFile(`${CachesDirectoryPath}/missing`)
  ).resolves.toBeUndefined();
});
