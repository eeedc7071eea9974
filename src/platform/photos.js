import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const MAX_EDGE_PX = 2048;
const JPEG_QUALITY = 0.8;

async function compressPhoto({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PX) {
    context.resize(width >= height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return { uri: saved.uri, file: { uri: saved.uri, name: 'photo.jpg', type: 'image/jpeg' } };
}

export const photos = {
  /**
   * Opens the system photo picker, which needs no permission, and compresses the selection to JPEG.
   * `uri` displays a photo and `file` is the value for `FormData.append`. Cancelling returns `[]`.
   *
   * @returns {Promise<{ uri: string, file: object }[]>}
   */
  async pickPhotos({ limit }) {
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    });
    const compressedPhotos = [];
    // Sequential, because each decoded photo can take over 100 MB of memory.
    for (const asset of (result.assets ?? []).slice(0, limit)) {
      compressedPhotos.push(await compressPhoto(asset));
    }
    return compressedPhotos;
  },
};
