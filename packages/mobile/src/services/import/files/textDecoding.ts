// Decodes UTF-8, or the UTF-16 that a byte order mark announces. Hermes has no
// TextDecoder of its own.
import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { UserFacingError } from '../../../helpers/errors';
import { CHUNK_SIZE_BYTES, type ByteSource } from './ByteSource';

/** Enough for a title and a header of several hundred columns. */
const MIN_LEADING_TEXT_LENGTH = 8000;

/** Resolves to the next piece of text, or to null at the end. */
export type TextReader = () => Promise<string | null>;

export function stripByteOrderMark(text: string): string {
  return text.replace(/^\ufeff+/, '');
}

interface TextReaderOptions {
  onBytesRead?(byteCount: number): void;
  /** If true, an invalid byte becomes U+FFFD. */
  allowsInvalidText?: boolean;
  chunkSizeBytes?: number;
}

/** Is strict by default, so that another encoding gives an error, not wrong names. */
export function createTextReader(
  source: ByteSource,
  {
    onBytesRead,
    allowsInvalidText,
    chunkSizeBytes = CHUNK_SIZE_BYTES,
  }: TextReaderOptions = {}
): TextReader {
  const readChunk = source.createReader(chunkSizeBytes);
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  return async () => {
    const chunk = await readChunk();
    if (chunk !== null) {
      onBytesRead?.(chunk.length);
      decoder ??= new TextDecoder(getBOMEncoding(chunk) ?? 'utf-8', {
        fatal: !allowsInvalidText,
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

/** Returns the start of `source`, with U+FFFD for each invalid byte. */
export async function readLeadingText(source: ByteSource): Promise<string> {
  const readText = createTextReader(source, { allowsInvalidText: true });
  let leadingText = '';
  while (leadingText.length < MIN_LEADING_TEXT_LENGTH) {
    const text = await readText();
    if (text === null) {
      break;
    }
    leadingText += text;
  }
  return leadingText;
}
