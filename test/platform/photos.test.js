import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { photos } from '../../src/platform/photos';

jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ uri: 'file:///small.jpg' }), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: 'jpeg' } };
});
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

function pickPhotoOfSize(width, height) {
  launchImageLibraryAsync.mockResolvedValueOnce({
    assets: [{ uri: 'file:///source.heic', width, height }],
  });
  return photos.pickPhotos({ limit: 3 });
}

test.each([
  [4032, 3024, [[{ width: 2048 }]]],
  [3024, 4032, [[{ height: 2048 }]]],
  [800, 600, []],
])('limits the long edge of a %i×%i photo to 2048', async (width, height, expectedCalls) => {
  await pickPhotoOfSize(width, height);

  expect(ImageManipulator.manipulate().resize.mock.calls).toEqual(expectedCalls);
});

test('returns the compressed file as a FormData part', async () => {
  const [photo] = await pickPhotoOfSize(4032, 3024);

  expect(photo.file).toEqual({ uri: 'file:///small.jpg', name: 'photo.jpg', type: 'image/jpeg' });
});

test('returns no photos when the picker is cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await photos.pickPhotos({ limit: 3 })).toEqual([]);
});
