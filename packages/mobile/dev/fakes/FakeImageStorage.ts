// Pictures in memory, for tests and command-line tools. It decodes nothing: a
// file with a JPEG or PNG signature is stored unchanged and has `imageSize`.
import { fromByteArray } from 'base64-js';

import type { FileStorage, PickedFile } from '../../src/platform/FileStorage';
import type { ImageSize, ImageStorage } from '../../src/platform/ImageStorage';

const BASE64_SIGNATURE_PATTERN = /^(\/9j\/|iVBORw0KGg)/;

interface ReadableFileStorage extends FileStorage {
  readFile(path: string): Promise<Uint8Array>;
}

export class FakeImageStorage implements ImageStorage {
  imageSize: ImageSize = { widthPx: 2000, heightPx: 1000 };
  private readonly base64ById = new Map<string, string>();

  constructor(private readonly fileStorage: ReadableFileStorage) {}

  async pickImage(): Promise<PickedFile | null> {
    const [file = null] = await this.fileStorage.pickFiles();
    return file;
  }

  async storeImage(
    sourcePath: string,
    imageId: string
  ): Promise<ImageSize | null> {
    const base64 = fromByteArray(await this.fileStorage.readFile(sourcePath));
    if (!BASE64_SIGNATURE_PATTERN.test(base64)) {
      return null;
    }
    this.base64ById.set(imageId, base64);
    return this.imageSize;
  }

  async getImageUri(imageId: string): Promise<string> {
    return `file:///images/${imageId}.jpg`;
  }

  async readImageBase64(imageId: string): Promise<string> {
    const base64 = this.base64ById.get(imageId);
    if (base64 === undefined) {
      throw new Error(`No image has the id "${imageId}".`);
    }
    return base64;
  }

  async listImageIds(): Promise<string[]> {
    return [...this.base64ById.keys()];
  }

  async deleteImage(imageId: string): Promise<void> {
    this.base64ById.delete(imageId);
  }
}
