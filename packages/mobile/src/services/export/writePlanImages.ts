// Adds the images of floor plans to a ZIP, each one once.
import { toByteArray } from 'base64-js';

import type { Survey } from '../../models/survey';
import type { ImageStorage } from '../../platform/ImageStorage';
import { getImageFileName } from '../surveyFile/floorPlanFormat';
import type { ZipWriter } from './ZipWriter';

/** One task decodes this much. It is a multiple of base64's four characters. */
const BASE64_CHUNK_LENGTH = 64 * 1024;

export async function writePlanImages(
  imageStorage: ImageStorage,
  surveys: Survey[],
  zipWriter: ZipWriter
): Promise<void> {
  const imageIds = surveys.flatMap(({ floorPlan }) => floorPlan?.imageId ?? []);
  for (const imageId of new Set(imageIds)) {
    const base64 = await imageStorage.readImageBase64(imageId);
    await zipWriter.addFile(getImageFileName(imageId), async writeChunk => {
      for (let start = 0; start < base64.length; start += BASE64_CHUNK_LENGTH) {
        await writeChunk(
          toByteArray(base64.slice(start, start + BASE64_CHUNK_LENGTH))
        );
      }
    });
  }
}
