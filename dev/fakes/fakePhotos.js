const MAX_EDGE_PX = 2048;

function selectFiles({ isMultiple }) {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'image/*', multiple: isMultiple });
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function compressPhoto(sourceFile) {
  const bitmap = await createImageBitmap(sourceFile);
  const scale = Math.min(1, MAX_EDGE_PX / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  const file = new File([blob], 'photo.jpg', { type: blob.type });
  return { uri: URL.createObjectURL(file), file };
}

export const fakePhotos = {
  async pickPhotos({ limit }) {
    const files = await selectFiles({ isMultiple: limit > 1 });
    return Promise.all(files.slice(0, limit).map(compressPhoto));
  },
};
