const FEATURE_SIZE_PX = 260;
const OCTAVE_WEIGHTS = [0.58, 0.26, 0.11, 0.05];
const WATER_LEVEL = 0.31;
const BAND_HEIGHT = 0.045;
const CONTOUR_SHADE = 0.95;
const WATER_COLOR = [170, 211, 232];
const LAND_COLORS = [
  [240, 238, 224],
  [232, 238, 217],
  [220, 234, 207],
  [208, 228, 197],
  [197, 221, 187],
  [190, 214, 180],
  [205, 214, 188],
  [222, 220, 202],
  [236, 233, 222],
];

function hashCell(column, row) {
  let hash = Math.imul(column, 374761393) + Math.imul(row, 668265263);
  hash = Math.imul(hash ^ (hash >>> 13), 1274126177);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

function interpolateSmoothly(start, end, fraction) {
  return start + (end - start) * fraction * fraction * (3 - 2 * fraction);
}

function sampleValueNoise(x, y) {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const upper = interpolateSmoothly(hashCell(column, row), hashCell(column + 1, row), x - column);
  const lower = interpolateSmoothly(
    hashCell(column, row + 1),
    hashCell(column + 1, row + 1),
    x - column,
  );
  return interpolateSmoothly(upper, lower, y - row);
}

/** Returns the elevation band at a point. Negative bands are water. */
function getBandIndex(x, y) {
  let elevation = 0;
  for (let octave = 0; octave < OCTAVE_WEIGHTS.length; octave += 1) {
    const frequency = 2.1 ** octave;
    // The shear keeps the noise grid from showing as horizontal and vertical edges.
    elevation +=
      OCTAVE_WEIGHTS[octave] *
      sampleValueNoise((x + 0.5 * y) * frequency, (y - 0.5 * x) * frequency);
  }
  return Math.max(-1, Math.floor((elevation - WATER_LEVEL) / BAND_HEIGHT));
}

/** Fills `canvas` with generated lakes and contour bands that move with `camera`. */
export function drawTerrain(canvas, camera) {
  const { width, height } = canvas;
  const context = canvas.getContext('2d');
  const image = context.createImageData(width, height);
  const originX = camera.x * camera.scale - width / 2;
  const originY = camera.y * camera.scale - height / 2;
  const previousRowBands = [];

  for (let row = 0; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) {
      const band = getBandIndex(
        (originX + column) / FEATURE_SIZE_PX,
        (originY + row) / FEATURE_SIZE_PX,
      );
      const isContour = band !== previousRowBands[column] || band !== previousRowBands[column - 1];
      const color = band < 0 ? WATER_COLOR : (LAND_COLORS[band] ?? LAND_COLORS.at(-1));
      const shade = isContour ? CONTOUR_SHADE : 1;
      const offset = (row * width + column) * 4;
      image.data[offset] = color[0] * shade;
      image.data[offset + 1] = color[1] * shade;
      image.data[offset + 2] = color[2] * shade;
      image.data[offset + 3] = 255;
      previousRowBands[column] = band;
    }
  }
  context.putImageData(image, 0, 0);
}
