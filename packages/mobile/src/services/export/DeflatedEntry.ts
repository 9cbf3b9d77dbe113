// A compressed ZIP entry. fflate's ZipDeflate buffers the first 96 kB and then
// compresses them in one long task, and has no flush to prevent that.
import { Deflate, ZipPassThrough } from 'fflate';

import { DEFLATE_METHOD } from '../surveyFile/zipMethods';

/** Under Hermes, level 1 takes a third of the default level's time. */
const COMPRESSION_LEVEL = 1;

export class DeflatedEntry extends ZipPassThrough {
  private readonly deflate = new Deflate(
    { level: COMPRESSION_LEVEL },
    (chunk, isFinal) => this.ondata(null, chunk, isFinal)
  );

  constructor(fileName: string) {
    super(fileName);
    this.compression = DEFLATE_METHOD;
  }

  protected process(chunk: Uint8Array, isFinal: boolean): void {
    this.deflate.push(chunk, isFinal);
    if (!isFinal) {
      this.deflate.flush();
    }
  }
}
