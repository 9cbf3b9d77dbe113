// Applies the row limit before any row is parsed or stored, by counting lines.
import { assertWithinLimit } from '../../surveyFile/limits';
import { CHUNK_SIZE_BYTES } from './ByteSource';
import type { CsvFile } from './detectFormat';

/** Counting is much cheaper than parsing, so one task can take more bytes. */
const COUNTING_CHUNK_SIZE_BYTES = 4 * CHUNK_SIZE_BYTES;

function countOccurrences(chunk: Uint8Array, byte: number): number {
  let count = 0;
  let index = chunk.indexOf(byte);
  while (index !== -1) {
    count += 1;
    index = chunk.indexOf(byte, index + 1);
  }
  return count;
}

/** `onBytesRead` cancels by throwing. */
export async function assertRowCount(
  csvFiles: CsvFile[],
  onBytesRead: (byteCount: number) => void
): Promise<void> {
  let rowCount = 0;
  for (const { source, header } of csvFiles) {
    rowCount -= header.lineNumber;
    const readChunk = source.createReader(COUNTING_CHUNK_SIZE_BYTES);
    for (let chunk = await readChunk(); chunk; chunk = await readChunk()) {
      rowCount += countOccurrences(chunk, header.newline.charCodeAt(0));
      assertWithinLimit('rowCount', rowCount);
      onBytesRead(chunk.length);
    }
  }
}
