const { existsSync } = require('node:fs');
const path = require('node:path');

// The headless shell comes first, because it opens a page in half the time.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Returns `CHROMIUM_PATH`, or the first Chromium executable on `PATH`. */
function findChromium() {
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    process.env.PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

module.exports = { findChromium };
