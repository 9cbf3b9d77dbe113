// The life cycle of a plan's image, which any number of surveys can share.
import { v4 as createUuid } from 'uuid';

import { UserFacingError } from '../../helpers/errors';
import type { ImageSize } from '../../platform/ImageStorage';
import type { Platform } from '../../platform/Platform';
import type { SqlConnection } from '../../platform/Storage';
import type { ServiceContext } from '../ServiceContext';
import { discardTemporaryFile } from '../surveyFile/temporaryFiles';

/** An image then takes at most 26 MB of memory. */
const MAX_IMAGE_SIDE_PX = 2560;

export interface PlanImage extends ImageSize {
  imageId: string;
}

export interface PickedPlanImage extends PlanImage {
  fileName: string;
}

/** Deletes the temporary file at `path`. Resolves to null if it does not decode. */
export async function storePlanImage(
  { imageStorage, fileStorage }: Platform,
  path: string
): Promise<PlanImage | null> {
  const imageId = createUuid();
  try {
    const size = await imageStorage.storeImage(
      path,
      imageId,
      MAX_IMAGE_SIDE_PX
    );
    return size && { ...size, imageId };
  } finally {
    await discardTemporaryFile(fileStorage, path);
  }
}

/** Resolves to null if the user cancels. */
export async function pickPlanImage(
  platform: Platform
): Promise<PickedPlanImage | null> {
  const file = await platform.imageStorage.pickImage();
  if (!file) {
    return null;
  }
  const image = await storePlanImage(platform, file.path);
  if (!image) {
    throw new UserFacingError(
      `“${file.name}” isn’t a picture that Wavetrail can open. Choose a JPEG or PNG. For a PDF, take a screenshot of the plan and choose that.`
    );
  }
  return { ...image, fileName: file.name };
}

export async function listUsedImageIds(
  connection: SqlConnection
): Promise<string[]> {
  const rows = await connection.execute<{ imageId: string }>(
    `SELECT DISTINCT floorPlan ->> 'imageId' AS imageId FROM surveys
     WHERE imageId IS NOT NULL`
  );
  return rows.map(({ imageId }) => imageId);
}

/** Deletes those of `imageIds` that no survey uses. */
export async function deleteUnusedImages(
  { database, platform }: ServiceContext,
  imageIds: string[]
): Promise<void> {
  const usedIds = await listUsedImageIds(database);
  for (const imageId of imageIds.filter(id => !usedIds.includes(id))) {
    await platform.imageStorage.deleteImage(imageId);
  }
}

/**
 * Also deletes an image whose survey has not started yet, so call it only at
 * launch and when clearing all data.
 */
export async function deleteAllUnusedImages(
  context: ServiceContext
): Promise<void> {
  const imageIds = await context.platform.imageStorage.listImageIds();
  await deleteUnusedImages(context, imageIds);
}
