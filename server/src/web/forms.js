import express from 'express';
import { ApiError } from '../domain/errors.js';
import { hashToken } from '../domain/tokens.js';
import { MAX_BODY_BYTES } from '../middleware/input.js';
import { describeFormError } from '../views/pages/errorText.js';

/** Keeps the last of repeated fields, and cleans its text as the API cleans JSON strings. */
function normalizeField([name, values]) {
  const text = [values].flat().at(-1);
  return [name, text.replaceAll('\r\n', '\n').replaceAll('\0', '').trim().toWellFormed()];
}

function normalizeFields(fields = {}) {
  return Object.fromEntries(Object.entries(fields).map(normalizeField));
}

/** The query string's fields, each as one trimmed string. */
export function readQuery(req) {
  return normalizeFields(req.query);
}

/** Sets `req.body` to the form's fields, each as one trimmed string. */
export const parseForm = [
  express.urlencoded({ limit: MAX_BODY_BYTES }),
  (req, res, next) => {
    req.body = normalizeFields(req.body);
    next();
  },
];

/**
 * Returns the handler of a form's POST. When `submit(req, res)` is refused, `showPage(req, res)`
 * shows the form again under the error's status, with what was typed and the errors in `it.form`.
 */
export function handleForm(submit, showPage) {
  return async (req, res) => {
    try {
      await submit(req, res);
    } catch (error) {
      if (!(error instanceof ApiError) || error.status === 404) throw error;
      res.locals.form = { values: req.body, ...describeFormError(error) };
      await showPage(req, res.status(error.status));
    }
  };
}

/**
 * The argument of runIdempotently for a form that includes `/partials/formKey`. The key covers the
 * input, so a double submit repeats no effect, and a form that was edited after Back is a new one.
 */
export function getFormIdempotency(req, input) {
  const key = hashToken(JSON.stringify([req.path, req.body.form_key, input]));
  return { userId: req.user?.id, key, requestHash: key };
}
