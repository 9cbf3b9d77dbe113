// Decodes UTF-8 strictly. Hermes has no TextDecoder, and fflate's substitute
// turns a file in another encoding into wrong names without an error.
import { strFromU8 } from 'fflate';

import { UserFacingError } from '../../helpers/errors';
import { CHUNK_SIZE_BYTES, type ByteSource } from './ByteSource';

/** A multi-byte character at the end of a chunk, which may be incomplete. */
const TRAILING_CHARACTER_PATTERN = /[\xc0-\xff][\x80-\xbf]{0,2}$/;

/** Resolves to the next piece of text, or to null at the end. */
export type TextReader = () => Promise<string | null>;

/** `byteString` has one character per byte. Returns null unless it is UTF-8. */
function decodeUtf8(byteString: string): string | null {
  try {
    return decodeURIComponent(escape(byteString));
  } catch {
    return null;
  }
}

export function stripByteOrderMark(text: string): string {
  return text.replace(/^\ufeff+/, '');
}

export function createTextReader(
  source: ByteSource,
  onBytesRead?: (byteCount: number) => void
): TextReader {
  const readChunk = source.createReader(CHUNK_SIZE_BYTES);
  let remainder = '';
  return async () => {
    const chunk = await readChunk();
    if (chunk === null && remainder === '') {
      return null;
    }
    let byteString = remainder;
    remainder = '';
    if (chunk !== null) {
      onBytesRead?.(chunk.length);
      byteString += strFromU8(chunk, true);
      remainder =
        TRAILING_CHARACTER_PATTERN.exec(byteString.slice(-3))?.[0] ?? '';
    }
    const text = decodeUtf8(
      byteString.slice(0, byteString.length - remainder.length)
    );
    if (text === null) {
      throw new UserFacingError(
        `${source.name} is not UTF-8 text. Choose a Wavetrail CSV or ZIP file, or save it from your spreadsheet as “CSV UTF-8”.`
      );
    }
    return text;
  };
}
