import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const ART_SIZE = { width: 1200, height: 800 };
const PHOTO_WIDTH_PX = 900;

/** Each variant crops, mirrors and tints a category's artwork differently. */
const VARIANTS = [
  { scale: 1, hue: 0, isMirrored: false },
  { scale: 0.75, hue: 25, isMirrored: true },
  { scale: 0.85, hue: -30, isMirrored: false },
  { scale: 0.95, hue: 50, isMirrored: true },
  { scale: 0.7, hue: -15, isMirrored: false },
];

/** Returns a JPEG of the category's artwork. Consecutive variant indexes look different. */
export function renderSeedPhoto(category, variantIndex) {
  const { scale, hue, isMirrored } = VARIANTS[variantIndex % VARIANTS.length];
  const width = Math.round(ART_SIZE.width * scale);
  const height = Math.round(ART_SIZE.height * scale);
  const left = Math.round((ART_SIZE.width - width) * 0.5);
  const top = Math.round((ART_SIZE.height - height) * 0.6);
  return sharp(fileURLToPath(new URL(`art/${category}.svg`, import.meta.url)))
    .extract({ left, top, width, height })
    .resize(PHOTO_WIDTH_PX)
    .flop(isMirrored)
    .modulate({ hue })
    .jpeg({ quality: 92 })
    .toBuffer();
}
