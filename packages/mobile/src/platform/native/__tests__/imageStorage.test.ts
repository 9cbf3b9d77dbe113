import { rmSync, writeFileSync } from 'node:fs';

import { DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { pick } from '@react-native-documents/picker';

import { DATA_DIRECTORY } from '../dataDirectory';
import { imageStorage } from '../imageStorage';
import NativeImage from '../specs/NativeImage';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./mockFileSystem')
);
jest.mock('@react-native-documents/picker', () =>
  jest.requireActual('./mockDocumentPicker')
);
jest.mock('../specs/NativeImage', () => ({ convertImage: jest.fn() }));

const IMAGE_SIZE = { widthPx: 300, heightPx: 400 };

beforeEach(() => {
  NativeImage.convertImage.mockImplementation(async (_, destinationPath) => {
    writeFileSync(destinationPath, 'JPEG');
    return IMAGE_SIZE;
  });
});

afterEach(() =>
  rmSync(DocumentDirectoryPath, { recursive: true, force: true })
);

test('the picker offers only images', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await imageStorage.pickImage()).toBeNull();
  expect(pick).toHaveBeenCalledWith({
    type: 'image/*',
    allowMultiSelection: false,
  });
});

test('an image is converted into the directory that backups exclude', async () => {
  const size = await imageStorage.storeImage('/picked', 'plan', 400);

  expect(size).toEqual(IMAGE_SIZE);
  expect(NativeImage.convertImage).toHaveBeenCalledWith(
    '/picked',
    `${DATA_DIRECTORY}/images/plan.jpg`,
    400
  );
});

test('a stored image can be listed and read', async () => {
  await imageStorage.storeImage('/picked', 'plan', 400);

  expect(await imageStorage.listImageIds()).toEqual(['plan']);
  expect(await imageStorage.readImageBase64('plan')).toBe(btoa('JPEG'));
});

test('no image is listed before the directory exists', async () => {
  expect(await imageStorage.listImageIds()).toEqual([]);
});

test('an image can be deleted twice', async () => {
  await imageStorage.storeImage('/picked', 'plan', 400);

  await imageStorage.deleteImage('plan');
  await imageStorage.deleteImage('plan');

  expect(await imageStorage.listImageIds()).toEqual([]);
});
