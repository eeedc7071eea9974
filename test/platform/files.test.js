import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { photos } from '../../src/platform/photos';
import { share } from '../../src/platform/share';

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({
    uri: `${directory}/${name}`,
    create: jest.fn(),
    write: jest.fn(),
  })),
}));
jest.mock('expo-image-manipulator', () => {
  const image = { saveAsync: async () => ({ uri: 'file:///small.jpg' }), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: { JPEG: 'jpeg' } };
});
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function pickPhotoOfSize(width, height) {
  launchImageLibraryAsync.mockResolvedValueOnce({
    assets: [{ uri: 'file:///source.heic', width, height }],
  });
  return photos.pickPhotos({ limit: 3 });
}

describe('photos', () => {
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
});

describe('share', () => {
  test('passes the URL in the field that the platform reads', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({});

    await share.shareText({ message: 'Book me', url: 'https://example.com/g/nora' });

    expect(Share.share).toHaveBeenCalledWith(
      Platform.select({
        android: { message: 'Book me https://example.com/g/nora' },
        ios: { message: 'Book me', url: 'https://example.com/g/nora' },
      }),
    );
  });

  test('shares text as a cached file of its type', async () => {
    await share.shareFile({ fileName: 'sales.csv', mimeType: 'text/csv', content: 'a,b' });

    expect(File.mock.results[0].value.write).toHaveBeenCalledWith('a,b');
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/sales.csv', {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  });
});
