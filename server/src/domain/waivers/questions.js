import { randomUUID } from 'node:crypto';
import { createFieldError, createInvalidInputError } from '../errors.js';

const MIN_CHOICE_COUNT = 2;

function normalizeQuestion(question) {
  const {
    id = randomUUID(),
    label,
    kind = 'text',
    is_required = false,
    scope = 'booking',
  } = question;
  const choices = kind === 'choice' ? [...new Set(question.choices?.filter(Boolean))] : [];
  if (kind === 'choice' && choices.length < MIN_CHOICE_COUNT) {
    const message = `question "${label}" of kind choice has ${choices.length} distinct choices`;
    throw createFieldError('questions', 'too_few', message, MIN_CHOICE_COUNT);
  }
  return { id, label, kind, choices, is_required, scope };
}

/** Fills in the defaults and the missing ids. */
export function normalizeQuestions(inputQuestions) {
  const questions = inputQuestions.map(normalizeQuestion);
  if (new Set(questions.map(({ id }) => id)).size < questions.length) {
    throw createFieldError('questions', 'invalid', 'questions repeats an id');
  }
  return questions;
}

/** @param {'booking' | 'guest'} scope */
export function filterQuestions(questions, scope) {
  return questions.filter((question) => question.scope === scope);
}

function findAnswerErrorCode(question, value) {
  if (value === '') return question.is_required ? 'required' : null;
  return question.kind === 'choice' && !question.choices.includes(value) ? 'invalid' : null;
}

/**
 * Returns the answer to store for each of `questions`, or throws an error with the field
 * `answers.<id>` for each that is missing or not a choice. Other answers are dropped, since the
 * guide may have removed their question meanwhile.
 */
export function resolveAnswers(questions, inputAnswers) {
  const fieldErrors = {};
  const answers = questions.map((question) => {
    const value = inputAnswers.find((answer) => answer.question_id === question.id)?.value ?? '';
    const code = findAnswerErrorCode(question, value);
    const field = `answers.${question.id}`;
    if (code) fieldErrors[field] = { code, message: `${field} is ${code}` };
    return { question_id: question.id, label: question.label, value };
  });
  if (Object.keys(fieldErrors).length > 0) throw createInvalidInputError(fieldErrors);
  return answers;
}

/** A checkout without `inputAnswers`, as from an older app, leaves them to the guest form. */
export function resolveCheckoutAnswers(questions, inputAnswers) {
  return inputAnswers ? resolveAnswers(filterQuestions(questions, 'booking'), inputAnswers) : [];
}
