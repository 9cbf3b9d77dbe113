// Temporary files through react-native-fs, and the system document picker.
import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  read,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { fromByteArray, toByteArray } from 'base64-js';
import { v4 as createUuid } from 'uuid';

import type { FileStorage, PickedFile } from '../FileStorage';

/** react-native-share can expose only files under the cache directory. */
const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/survey-files`;
/** A fixed name, because a document provider can report any text as a name. */
const PICKED_COPY_NAME = 'picked-file';

/** Each file has a directory of its own, so that equal names do not collide. */
async function createTemporaryPath(name: string): Promise<string> {
  const directory = `${TEMPORARY_DIRECTORY}/${createUuid()}`;
  await mkdir(directory);
  return `${directory}/${name}`;
}

async function createTemporaryFile(name: string): Promise<string> {
  const path = await createTemporaryPath(name);
  await writeFile(path, '', 'base64');
  return path;
}

export async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

async function copyDocument({
  uri,
  size,
}: DocumentPickerResponse): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: PICKED_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    // On Android, the picker reports the copy of an empty file as an error.
    if (size === 0) {
      return createTemporaryFile(PICKED_COPY_NAME);
    }
    throw new Error(copy.copyError);
  }
  // The picker copies into a new directory outside TEMPORARY_DIRECTORY.
  const copyPath = decodeURIComponent(copy.localUri.replace('file://', ''));
  const path = await createTemporaryPath(PICKED_COPY_NAME);
  await moveFile(copyPath, path);
  await unlink(copyPath.slice(0, copyPath.lastIndexOf('/')));
  return path;
}

interface PickerOptions {
  /** A MIME type on Android and a uniform type identifier on iOS. */
  type: string;
  allowMultiSelection: boolean;
}

/** Resolves to no files if the user cancels. */
export async function pickDocuments(
  options: PickerOptions,
  fallbackName: string
): Promise<PickedFile[]> {
  const files: PickedFile[] = [];
  try {
    for (const pickedDocument of await pick(options)) {
      const path = await copyDocument(pickedDocument);
      const { size } = await stat(path);
      files.push({
        name: pickedDocument.name ?? fallbackName,
        path,
        sizeBytes: size,
      });
    }
    return files;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return [];
    }
    // The usual cause is a full disk, which the earlier copies would keep full.
    await Promise.all(files.map(({ path }) => deletePath(path)));
    throw error;
  }
}

export const fileStorage: FileStorage = {
  // Providers label CSV with many MIME types, so import checks the content.
  pickFiles: () =>
    pickDocuments(
      { type: types.allFiles, allowMultiSelection: true },
      'Imported survey'
    ),
  async readChunk(path, offset, length) {
    // On iOS, a length of 0 reads to the end of the file.
    return length === 0
      ? new Uint8Array()
      : toByteArray(await read(path, length, offset, 'base64'));
  },
  createTemporaryFile,
  appendChunk: (path, chunk) =>
    appendFile(path, fromByteArray(chunk), 'base64'),
  deleteFile: deletePath,
  deleteTemporaryFiles: () => deletePath(TEMPORARY_DIRECTORY),
};
