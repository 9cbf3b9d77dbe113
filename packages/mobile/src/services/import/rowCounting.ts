// Refuses a file with too many rows without parsing or storing any of them.
import { yieldOrCancel } from '../surveyFile/transfer';
import type { ByteSource } from './ByteSource';
import { assertWithinLimit, IMPORT_LIMITS } from './limits';

const LINE_FEED = 0x0a;
/** The header makes the first chunk's lines longer than the rest. */
const ESTIMATE_MARGIN = 1.25;

function countLineFeeds(chunk: Uint8Array): number {
  let count = 0;
  let index = chunk.indexOf(LINE_FEED);
  while (index !== -1) {
    count += 1;
    index = chunk.indexOf(LINE_FEED, index + 1);
  }
  return count;
}

/** Extrapolates from the first chunk. */
async function estimateRowCount(source: ByteSource): Promise<number> {
  const readChunk = source.createReader();
  const chunk = await readChunk();
  return chunk ? (countLineFeeds(chunk) * source.sizeBytes) / chunk.length : 0;
}

/** Reads `sources` in full only if their estimated row count nears the limit. */
export async function assertRowCount(
  sources: ByteSource[],
  signal: AbortSignal
): Promise<void> {
  let estimatedRowCount = 0;
  for (const source of sources) {
    estimatedRowCount += await estimateRowCount(source);
    await yieldOrCancel(signal);
  }
  if (estimatedRowCount * ESTIMATE_MARGIN <= IMPORT_LIMITS.rowCount.max) {
    return;
  }
  let lineCount = 0;
  for (const source of sources) {
    const readChunk = source.createReader();
    for (let chunk = await readChunk(); chunk; chunk = await readChunk()) {
      lineCount += countLineFeeds(chunk);
      // One line of each source is its header.
      assertWithinLimit('rowCount', lineCount - sources.length);
      await yieldOrCancel(signal);
    }
  }
}
