import sharp from 'sharp';
import { ApiError, createFieldError } from '../domain/errors.js';

const MAX_MEGAPIXELS = 50;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'heif'];
const FULL_EDGE_PX = 1600;
const FULL_QUALITY = 80;
const MAX_CARD_BYTES = 60_000;

/** Tried in order until the card image fits MAX_CARD_BYTES. The last one fits even pure noise. */
const CARD_ENCODINGS = [
  { edgePx: 900, quality: 72 },
  { edgePx: 800, quality: 50 },
  { edgePx: 640, quality: 40 },
  { edgePx: 320, quality: 30 },
];

// No image is read twice, so libvips's cache would only hold memory.
sharp.cache(false);

function createUndecodableError() {
  const message = 'photo is not a complete JPEG, PNG, WebP or AVIF image';
  return createFieldError('photo', 'photo_invalid', message);
}

function resizeToFit(image, edgePx) {
  return image.resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true });
}

async function decodeImage(bytes) {
  // metadata() reads only the header, so the pixel limit is checked before any decoding.
  const { format, width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (!ACCEPTED_FORMATS.includes(format)) throw createUndecodableError();
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    const message = `photo is ${width}x${height} pixels, which exceeds ${MAX_MEGAPIXELS} megapixels`;
    throw createFieldError('photo', 'photo_too_many_pixels', message, MAX_MEGAPIXELS);
  }
  const uprightImage = sharp(bytes, { failOn: 'error' }).autoOrient();
  return resizeToFit(uprightImage, FULL_EDGE_PX)
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
}

async function encodeCard(image) {
  let bytes;
  for (const { edgePx, quality } of CARD_ENCODINGS) {
    bytes = await resizeToFit(image.clone(), edgePx).webp({ quality, effort: 2 }).toBuffer();
    if (bytes.length < MAX_CARD_BYTES) break;
  }
  return bytes;
}

/** Returns the `card` and `full` files of an uploaded image: upright and without metadata. */
export async function createPhotoFiles(bytes) {
  const { data, info } = await decodeImage(bytes).catch((error) => {
    throw error instanceof ApiError ? error : createUndecodableError();
  });
  const { width, height, channels } = info;
  const image = sharp(data, { raw: { width, height, channels } });
  const [card, full] = await Promise.all([
    encodeCard(image),
    image.clone().jpeg({ quality: FULL_QUALITY }).toBuffer(),
  ]);
  return { card, full };
}
