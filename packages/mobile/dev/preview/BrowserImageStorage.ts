// Pictures in the browser's Cache Storage, converted on a canvas.
import { fromByteArray } from 'base64-js';

import type { PickedFile } from '../../src/platform/FileStorage';
import type { ImageSize, ImageStorage } from '../../src/platform/ImageStorage';
import type { BrowserFileStorage } from './BrowserFileStorage';

const CACHE_NAME = 'images';
const JPEG_QUALITY = 0.9;

function drawOnWhite(bitmap: ImageBitmap, maxSidePx: number): OffscreenCanvas {
  const scale = Math.min(1, maxSidePx / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.max(1, Math.round(bitmap.width * scale)),
    Math.max(1, Math.round(bitmap.height * scale))
  );
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas;
}

export class BrowserImageStorage implements ImageStorage {
  constructor(private readonly fileStorage: BrowserFileStorage) {}

  async pickImage(): Promise<PickedFile | null> {
    const [file = null] = await this.fileStorage.pickFiles();
    return file;
  }

  async storeImage(
    sourcePath: string,
    imageId: string,
    maxSidePx: number
  ): Promise<ImageSize | null> {
    const file = this.fileStorage.getFile(sourcePath);
    const bitmap = await createImageBitmap(file).catch(() => null);
    if (!bitmap) {
      return null;
    }
    const canvas = drawOnWhite(bitmap, maxSidePx);
    bitmap.close();
    const blob = await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: JPEG_QUALITY,
    });
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${imageId}`, new Response(blob));
    return { widthPx: canvas.width, heightPx: canvas.height };
  }

  async getImageUri(imageId: string): Promise<string> {
    return `data:image/jpeg;base64,${await this.readImageBase64(imageId)}`;
  }

  async readImageBase64(imageId: string): Promise<string> {
    const response = await caches.match(`/${imageId}`);
    if (!response) {
      throw new Error(`No image has the id "${imageId}".`);
    }
    return fromByteArray(new Uint8Array(await response.arrayBuffer()));
  }

  async listImageIds(): Promise<string[]> {
    const cache = await caches.open(CACHE_NAME);
    const requests = await cache.keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  }

  async deleteImage(imageId: string): Promise<void> {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(`/${imageId}`);
  }
}
