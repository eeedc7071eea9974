const FIELD_PREFIX = 'answers.';

/** The API's `answers`, from the fields of `/waivers/questions`. */
export function readAnswers(fields) {
  return Object.entries(fields)
    .filter(([name]) => name.startsWith(FIELD_PREFIX))
    .map(([name, value]) => ({ question_id: name.slice(FIELD_PREFIX.length), value }));
}
