// Pictures as JPEG files in the data directory, which no backup includes.
import { exists, mkdir, readdir, readFile } from '@dr.pogodin/react-native-fs';
import { types } from '@react-native-documents/picker';

import type { ImageStorage } from '../ImageStorage';
import { DATA_DIRECTORY } from './dataDirectory';
import { deletePath, pickDocuments } from './fileStorage';
import NativeImage from './specs/NativeImage';

const IMAGE_DIRECTORY = `${DATA_DIRECTORY}/images`;
const FILE_EXTENSION = '.jpg';

function getImagePath(imageId: string): string {
  return `${IMAGE_DIRECTORY}/${imageId}${FILE_EXTENSION}`;
}

export const imageStorage: ImageStorage = {
  async pickImage() {
    const [file = null] = await pickDocuments(
      { type: types.images, allowMultiSelection: false },
      'Floor plan'
    );
    return file;
  },
  async storeImage(sourcePath, imageId, maxSidePx) {
    await mkdir(IMAGE_DIRECTORY);
    return NativeImage.convertImage(
      sourcePath,
      getImagePath(imageId),
      maxSidePx
    );
  },
  getImageUri: async imageId => `file://${getImagePath(imageId)}`,
  readImageBase64: imageId => readFile(getImagePath(imageId), 'base64'),
  async listImageIds() {
    const fileNames = (await exists(IMAGE_DIRECTORY))
      ? await readdir(IMAGE_DIRECTORY)
      : [];
    return fileNames.map(fileName => fileName.replace(FILE_EXTENSION, ''));
  },
  deleteImage: imageId => deletePath(getImagePath(imageId)),
};
