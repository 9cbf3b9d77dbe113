// Refuses a file with too many rows without parsing or storing any of them.
// It estimates from samples, and counts in full only a file near the limit.
import type { FileStorage, PickedFile } from '../../../platform/FileStorage';
import {
  assertWithinLimit,
  IMPORT_LIMITS,
  ImportLimitError,
} from '../../surveyFile/limits';
import {
  assertNotCancelled,
  type TransferOptions,
} from '../../surveyFile/transfer';
import { CHUNK_SIZE_BYTES, type ByteSource } from './ByteSource';

const LINE_FEED = 0x0a;
const SAMPLE_COUNT = 64;
/** The header makes the first chunk's lines longer than the rest. */
const ESTIMATE_MARGIN = 1.25;
/** Counting is much cheaper than parsing, so one task can take more bytes. */
const COUNTING_CHUNK_SIZE_BYTES = 4 * CHUNK_SIZE_BYTES;

function countLineFeeds(chunk: Uint8Array): number {
  let count = 0;
  let index = chunk.indexOf(LINE_FEED);
  while (index !== -1) {
    count += 1;
    index = chunk.indexOf(LINE_FEED, index + 1);
  }
  return count;
}

/** Leaves out the row that `sample` starts in, which may be only part of one. */
function estimateRowCount(sample: Uint8Array, totalSizeBytes: number): number {
  return ((countLineFeeds(sample) - 1) * totalSizeBytes) / sample.length;
}

/** Refuses a CSV file if samples from all over it each put it past the limit. */
export async function assertSampledRowCount(
  fileStorage: FileStorage,
  { path, sizeBytes }: PickedFile
): Promise<void> {
  const strideBytes = Math.floor(sizeBytes / SAMPLE_COUNT);
  if (strideBytes < CHUNK_SIZE_BYTES) {
    return;
  }
  for (let index = 0; index < SAMPLE_COUNT; index += 1) {
    const offset = index * strideBytes;
    const sample = await fileStorage.readChunk(path, offset, CHUNK_SIZE_BYTES);
    if (estimateRowCount(sample, sizeBytes) <= IMPORT_LIMITS.rowCount.max) {
      return;
    }
  }
  throw new ImportLimitError('rowCount');
}

/** Extrapolates from first chunks, because a ZIP entry has no random access. */
export async function isNearRowLimit(
  sources: ByteSource[],
  signal: AbortSignal
): Promise<boolean> {
  let rowCount = 0;
  for (const source of sources) {
    const chunk = await source.createReader(CHUNK_SIZE_BYTES)();
    rowCount += chunk ? estimateRowCount(chunk, source.sizeBytes) : 0;
    assertNotCancelled(signal);
  }
  return rowCount * ESTIMATE_MARGIN > IMPORT_LIMITS.rowCount.max;
}

export async function assertExactRowCount(
  sources: ByteSource[],
  { signal, onProgress }: TransferOptions
): Promise<void> {
  // One line of each source is its header.
  let rowCount = -sources.length;
  for (const source of sources) {
    const readChunk = source.createReader(COUNTING_CHUNK_SIZE_BYTES);
    for (let chunk = await readChunk(); chunk; chunk = await readChunk()) {
      rowCount += countLineFeeds(chunk);
      assertWithinLimit('rowCount', rowCount);
      onProgress(rowCount / IMPORT_LIMITS.rowCount.max);
      assertNotCancelled(signal);
    }
  }
}
