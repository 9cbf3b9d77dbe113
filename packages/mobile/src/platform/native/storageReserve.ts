// Holds free space in a file beside the database.
import { exists, unlink, writeFile } from '@dr.pogodin/react-native-fs';

import type { StorageReserve } from '../Storage';
import { DATA_DIRECTORY } from './dataDirectory';

const RESERVE_PATH = `${DATA_DIRECTORY}/reserve.bin`;

/** Emptying the tables logs about 0.1% of their size, so this suits 2 GB. */
const RESERVE_SIZE_BYTES = 3_000_000;

/** Three zero bytes. */
const BASE64_GROUP = 'AAAA';

async function releaseSpace(): Promise<void> {
  if (await exists(RESERVE_PATH)) {
    await unlink(RESERVE_PATH);
  }
}

async function reserveSpace(): Promise<void> {
  if (await exists(RESERVE_PATH)) {
    return;
  }
  try {
    await writeFile(
      RESERVE_PATH,
      BASE64_GROUP.repeat(RESERVE_SIZE_BYTES / 3),
      'base64'
    );
  } catch (error) {
    // The next call would mistake a partial file for a complete one.
    await releaseSpace();
    throw error;
  }
}

export const storageReserve: StorageReserve = { reserveSpace, releaseSpace };
