import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError, createFieldError } from '../domain/errors.js';

const MAX_MEGAPIXELS = 50;
// These decoders hold the whole image in memory. The others shrink it as they read.
const MAX_PROGRESSIVE_MEGAPIXELS = 16;
const MAX_AVIF_MEGAPIXELS = 5;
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

// One image at a time bounds the memory, and leaves libuv's other threads free to serve files.
const limitProcessing = pLimit(1);

function createUndecodableError() {
  const message = 'photo is not a complete JPEG, PNG, WebP or AVIF image';
  return createFieldError('photo', 'photo_invalid', message);
}

function resizeToFit(image, edgePx) {
  return image.resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true });
}

function getMaxMegapixels({ format, isProgressive }) {
  if (format === 'heif') return MAX_AVIF_MEGAPIXELS;
  return isProgressive ? MAX_PROGRESSIVE_MEGAPIXELS : MAX_MEGAPIXELS;
}

async function decodeImage(input) {
  // metadata() reads only the header, so the pixel limit is checked before any decoding.
  const metadata = await sharp(input, { limitInputPixels: false }).metadata();
  const { format, width, height } = metadata;
  const maxMegapixels = getMaxMegapixels(metadata);
  if (!ACCEPTED_FORMATS.includes(format)) throw createUndecodableError();
  if (width * height > maxMegapixels * 1e6) {
    const message = `photo is ${width}x${height} pixels, which exceeds ${maxMegapixels} megapixels`;
    throw createFieldError('photo', 'photo_too_many_pixels', message, maxMegapixels);
  }
  const uprightImage = sharp(input, { failOn: 'error' }).autoOrient();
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

async function convertImage(input) {
  const { data, info } = await decodeImage(input).catch((error) => {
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

/**
 * Returns the `card` and `full` files of an image: upright and without metadata.
 * @param {Buffer | string} input The image's bytes, or the path of its file.
 */
export function createPhotoFiles(input) {
  return limitProcessing(convertImage, input);
}

/** Turns each pixel of `png` into a square of `factor` pixels. */
export async function enlargePng(png, factor) {
  const image = sharp(png);
  const { width } = await image.metadata();
  return image
    .resize({ width: width * factor, kernel: 'nearest' })
    .png()
    .toBuffer();
}
