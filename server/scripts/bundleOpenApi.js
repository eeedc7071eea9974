// Joins the files of openapi/ and the catalogue of error codes into openapi.yaml. With --check, it
// only compares.

import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { parseDocument } from 'yaml';
import { ERROR_STATUSES, FIELD_ERROR_CODES } from '../src/domain/errors.js';

const SOURCE_DIRECTORY = new URL('../openapi/', import.meta.url);
const OUTPUT_FILE = new URL('../openapi.yaml', import.meta.url);
const BASE_FILE_NAME = 'base.yaml';
const MERGED_SECTIONS = [['paths'], ['components', 'parameters'], ['components', 'schemas']];

function readSource(fileName) {
  return parseDocument(readFileSync(new URL(fileName, SOURCE_DIRECTORY), 'utf8'));
}

function buildBundle() {
  const bundle = readSource(BASE_FILE_NAME);
  const fileNames = readdirSync(SOURCE_DIRECTORY).filter((name) => name !== BASE_FILE_NAME);
  for (const source of fileNames.sort().map(readSource)) {
    for (const section of MERGED_SECTIONS) {
      // addIn throws on a key that two files define.
      source.getIn(section)?.items.forEach((pair) => bundle.addIn(section, pair));
    }
  }
  bundle.setIn(['components', 'schemas', 'ErrorCode'], {
    type: 'string',
    description: 'A later release may add codes.',
    enum: Object.keys(ERROR_STATUSES),
  });
  bundle.setIn(['components', 'schemas', 'FieldErrorCode'], {
    type: 'string',
    enum: FIELD_ERROR_CODES,
  });
  bundle.commentBefore = ' Generated from openapi/ by `npm run generate:api-types`. Do not edit.';
  return bundle.toString({ lineWidth: 0 });
}

const bundleText = buildBundle();
if (!process.argv.includes('--check')) {
  writeFileSync(OUTPUT_FILE, bundleText);
} else if (readFileSync(OUTPUT_FILE, 'utf8') !== bundleText) {
  console.error('openapi.yaml is out of date: run `npm run generate:api-types`');
  process.exitCode = 1;
}
