// Decodes UTF-8, or the UTF-16 that a byte order mark announces. Hermes has no
// TextDecoder of its own.
import {
  getBOMEncoding,
  legacyHookDecode,
  TextDecoder,
} from '@exodus/bytes/encoding-lite.js';

import { UserFacingError } from '../../../helpers/errors';
import { CHUNK_SIZE_BYTES, type ByteSource } from './ByteSource';

/** Resolves to the next piece of text, or to null at the end. */
export type TextReader = () => Promise<string | null>;

export function stripByteOrderMark(text: string): string {
  return text.replace(/^\ufeff+/, '');
}

/** Returns the text of the first chunk, with U+FFFD for each invalid byte. */
export async function readLeadingText(source: ByteSource): Promise<string> {
  const chunk = await source.createReader(CHUNK_SIZE_BYTES)();
  return chunk === null ? '' : legacyHookDecode(chunk, 'utf-8');
}

/** Decodes strictly, so that another encoding gives an error, not wrong names. */
export function createTextReader(
  source: ByteSource,
  onBytesRead?: (byteCount: number) => void
): TextReader {
  const readChunk = source.createReader(CHUNK_SIZE_BYTES);
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  return async () => {
    const chunk = await readChunk();
    if (chunk !== null) {
      onBytesRead?.(chunk.length);
      decoder ??= new TextDecoder(getBOMEncoding(chunk) ?? 'utf-8', {
        fatal: true,
      });
    }
    try {
      const text = decoder?.decode(chunk ?? undefined, {
        stream: chunk !== null,
      });
      return chunk === null ? null : (text ?? '');
    } catch {
      throw new UserFacingError(
        `${source.name} is not UTF-8 text. Save it from your spreadsheet as “CSV UTF-8” and import it again.`
      );
    }
  };
}
