// Decodes UTF-8 strictly, so that another encoding gives an error and not wrong
// names. Hermes has no TextDecoder of its own.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { UserFacingError } from '../../../helpers/errors';
import { CHUNK_SIZE_BYTES, type ByteSource } from './ByteSource';

/** Resolves to the next piece of text, or to null at the end. */
export type TextReader = () => Promise<string | null>;

export function stripByteOrderMark(text: string): string {
  return text.replace(/^\ufeff+/, '');
}

export function createTextReader(
  source: ByteSource,
  onBytesRead?: (byteCount: number) => void
): TextReader {
  const readChunk = source.createReader(CHUNK_SIZE_BYTES);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  return async () => {
    const chunk = await readChunk();
    if (chunk !== null) {
      onBytesRead?.(chunk.length);
    }
    try {
      const text = decoder.decode(chunk ?? undefined, {
        stream: chunk !== null,
      });
      return chunk === null ? null : text;
    } catch {
      throw new UserFacingError(
        `${source.name} is not UTF-8 text. Choose a Wavetrail CSV or ZIP file, or save it from your spreadsheet as “CSV UTF-8”.`
      );
    }
  };
}
