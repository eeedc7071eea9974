// Writes the input limits of server/openapi.yaml that the app's forms apply to src/lib/limits.js.
// With --check, it only compares.

const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { load } = require('js-yaml');

const SPEC_FILE = path.resolve(__dirname, '../../server/openapi.yaml');
const OUTPUT_FILE = path.resolve(__dirname, '../../src/lib/limits.js');

/** Each path starts at a schema, a parameter, or an operation, which stands for its JSON body. */
const PATHS_BY_CONSTANT = {
  MAX_AMOUNT_CENTS: 'Amount.maximum',
  MAX_ANSWER_LENGTH: 'AnswerInputs.items.value.maxLength',
  MAX_AREA_NAME_LENGTH: 'GuideProfileInput.area_name.maxLength',
  MAX_BIO_LENGTH: 'GuideProfileInput.bio.maxLength',
  MAX_BLOCK_REASON_LENGTH: 'createTimeBlock.reason.maxLength',
  MAX_BOOKING_WINDOW_DAYS: 'PackageInput.booking_window_days.maximum',
  MAX_CAPACITY: 'PartySize.maximum',
  MAX_CHANNEL_LENGTH: 'Channel.maxLength',
  MAX_CHOICE_COUNT: 'QuestionInput.choices.maxItems',
  MAX_CHOICE_LENGTH: 'QuestionInput.choices.items.maxLength',
  MAX_CLIENT_NOTE_LENGTH: 'updateClient.note.maxLength',
  MAX_DESCRIPTION_LENGTH: 'PackageInput.description.maxLength',
  MAX_DURATION_MIN: 'PackageInput.duration_min.maximum',
  MAX_KEYWORD_COUNT: 'PackageInput.keywords.maxItems',
  MAX_KEYWORD_LENGTH: 'PackageInput.keywords.items.maxLength',
  MAX_LINK_LENGTH: 'ProfileLink.maxLength',
  MAX_MEETING_POINT_NAME_LENGTH: 'PackageInput.meeting_point_name.maxLength',
  MAX_MESSAGE_LENGTH: 'MessageText.maxLength',
  MAX_NAME_LENGTH: 'updateAccount.display_name.maxLength',
  MAX_NOTE_LENGTH: 'Note.maxLength',
  MAX_OPTION_QUANTITY: 'SelectedOptions.items.quantity.maximum',
  MAX_PHOTO_COUNT: 'PhotoOrder.photo_ids.maxItems',
  MAX_PLACE_COUNT: 'ServedPlaces.maxItems',
  MAX_PLACE_LENGTH: 'ServedPlaces.items.maxLength',
  MAX_PRICE_NAME_LENGTH: 'PriceOptionInput.name.maxLength',
  MAX_PRICE_OPTION_COUNT: 'PackageInput.price_options.maxItems',
  MAX_QUESTION_COUNT: 'PackageInput.questions.maxItems',
  MAX_QUESTION_LENGTH: 'QuestionInput.label.maxLength',
  MAX_SCHEDULE_RULE_COUNT: 'PackageInput.schedule_rules.maxItems',
  MAX_SEARCH_TEXT_LENGTH: 'SearchText.schema.maxLength',
  MAX_TITLE_LENGTH: 'PackageInput.title.maxLength',
  MAX_WAIVER_LENGTH: 'PackageInput.waiver_text.maxLength',
  MIN_PASSWORD_LENGTH: 'setPassword.password.minLength',
};

const spec = load(readFileSync(SPEC_FILE, 'utf8'));
const bodyEntries = Object.values(spec.paths)
  .flatMap((pathItem) => Object.values(pathItem))
  .map(({ operationId, requestBody }) => [
    operationId,
    requestBody?.content['application/json']?.schema,
  ]);
const roots = {
  ...Object.fromEntries(bodyEntries),
  ...spec.components.parameters,
  ...spec.components.schemas,
};

function readLimit(limitPath) {
  const limit = limitPath
    .split('.')
    .reduce((node, key) => node?.properties?.[key] ?? node?.[key], roots);
  if (typeof limit !== 'number') throw new Error(`openapi.yaml has no number at ${limitPath}`);
  return limit;
}

const outputText = [
  '// Generated from server/openapi.yaml by `npm run generate:api-types`. Do not edit.\n\n',
  ...Object.entries(PATHS_BY_CONSTANT).map(
    ([name, limitPath]) => `export const ${name} = ${readLimit(limitPath)};\n`,
  ),
].join('');

if (!process.argv.includes('--check')) {
  writeFileSync(OUTPUT_FILE, outputText);
} else if (readFileSync(OUTPUT_FILE, 'utf8') !== outputText) {
  console.error('src/lib/limits.js is out of date: run `npm run generate:api-types`');
  process.exitCode = 1;
}
