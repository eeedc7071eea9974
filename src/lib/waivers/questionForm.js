// The Package Editor's questions and waiver. A row holds its choices as lines of text.
import { randomUUID } from 'expo-crypto';

import { i18n } from '../../locales/i18n';
import { formatNumber } from '../format/locale';
import { joinDetails } from '../format/text';
import { MAX_CHOICE_COUNT, MAX_CHOICE_LENGTH, MAX_WAIVER_LENGTH } from '../limits';

const CHOICE_LIMITS = { minCount: 2, maxCount: MAX_CHOICE_COUNT, maxLength: MAX_CHOICE_LENGTH };

const t = i18n.getFixedT(null, 'waivers');

/** Without `question`, returns a new row. useFieldArray reserves the name `id`. */
export function createQuestionRow(question = {}) {
  const { id = randomUUID(), label = '', kind = 'text', choices = [] } = question;
  const { is_required = false, scope = 'booking' } = question;
  return { question_id: id, label, kind, choices: choices.join('\n'), is_required, scope };
}

/** A single line is read as a list with commas, as in "Yes, No". */
function parseChoices(text) {
  const choices = text.trim().split(text.trim().includes('\n') ? '\n' : ',');
  return [...new Set(choices.map((choice) => choice.trim()).filter(Boolean))];
}

const isBlankRow = (row) => row.label.trim() === '' && row.choices.trim() === '';

export function createQuestionInputs(rows) {
  return rows
    .filter((row) => !isBlankRow(row))
    .map(({ question_id: id, choices, ...fields }) => ({
      id,
      ...fields,
      choices: fields.kind === 'choice' ? parseChoices(choices) : [],
    }));
}

function findChoicesError(text) {
  const { minCount, maxCount, maxLength } = CHOICE_LIMITS;
  const choices = parseChoices(text);
  const isValid =
    choices.length >= minCount &&
    choices.length <= maxCount &&
    choices.every((choice) => choice.length <= maxLength);
  return !isValid && t('editor.choicesInvalid', CHOICE_LIMITS);
}

// The field has no `maxLength`, which would truncate a pasted waiver silently.
function findWaiverError({ length }) {
  const counts = { limit: formatNumber(MAX_WAIVER_LENGTH), length: formatNumber(length) };
  return length > MAX_WAIVER_LENGTH && t('editor.waiverTooLong', counts);
}

/** Returns a message, or false, for each field path. */
export function findQuestionErrors({ questions, waiver_text: waiverText }) {
  const errors = { waiver_text: findWaiverError(waiverText) };
  questions.forEach((row, index) => {
    if (isBlankRow(row)) return;
    errors[`questions.${index}.label`] = row.label.trim() === '' && t('editor.questionRequired');
    errors[`questions.${index}.choices`] = row.kind === 'choice' && findChoicesError(row.choices);
  });
  return errors;
}

export function summarizeQuestions({ questions, waiver_text: waiverText }) {
  const count = createQuestionInputs(questions).length;
  const summary = joinDetails(
    count > 0 && t('editor.questionCount', { count }),
    waiverText.trim() && t('editor.waiverOn'),
  );
  return summary || t('editor.summaryEmpty');
}
