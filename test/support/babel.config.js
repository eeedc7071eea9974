// Jest evaluates every module again for each test file, so a library loads each of its own modules
// at the first use. The app's imports stay eager, as they are on a phone.
const LIBRARY_OPTIONS = { lazyImports: (specifier) => specifier.startsWith('.') };

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [{ test: /\/node_modules\//, presets: [['babel-preset-expo', LIBRARY_OPTIONS]] }],
};
