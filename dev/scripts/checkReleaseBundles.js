// Fails when a bundle from `npm run export -- --source-maps` holds dev code or exceeds the budget.

const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../dist');
const MAX_BUNDLE_BYTES = 7_500_000;
const DEV_SOURCE_PATTERN = /^\/?(dev|e2e|server|test)\/|\/node_modules\/react-native-web\//;

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

for (const [platform, { bundle }] of Object.entries(readJson('metadata.json').fileMetadata)) {
  const byteCount = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;
  const { sources } = readJson(`${bundle}.map`);
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules`);

  if (devSources.length > 0) {
    console.error(`The ${platform} bundle contains dev code: ${devSources.join(', ')}`);
    process.exitCode = 1;
  }
  if (bundle.endsWith('.hbc') && byteCount > MAX_BUNDLE_BYTES) {
    console.error(`The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
    process.exitCode = 1;
  }
}
