// The images of floor plans, which are kept out of backups.
import type { PickedFile } from './FileStorage';

export interface ImageSize {
  widthPx: number;
  heightPx: number;
}

export interface ImageStorage {
  /** Resolves to a temporary file of FileStorage, or to null if cancelled. */
  pickImage(): Promise<PickedFile | null>;
  /**
   * Stores a temporary file as an upright JPEG on white, without its metadata
   * and with no side over `maxSidePx`. Resolves to null if it does not decode.
   */
  storeImage(
    sourcePath: string,
    imageId: string,
    maxSidePx: number
  ): Promise<ImageSize | null>;
  /** Resolves to the `uri` of an Image's source. */
  getImageUri(imageId: string): Promise<string>;
  readImageBase64(imageId: string): Promise<string>;
  listImageIds(): Promise<string[]>;
  /** Does nothing if the image does not exist. */
  deleteImage(imageId: string): Promise<void>;
}
