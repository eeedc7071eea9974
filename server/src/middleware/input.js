import express from 'express';
import { ApiError } from '../domain/errors.js';

export const MAX_BODY_BYTES = 100_000;

/** Trims every string except a password, and refuses the one character that PostgreSQL cannot store. */
function normalizeJsonValue(key, value) {
  if (typeof value !== 'string') return value;
  if (value.includes('\0')) throw new SyntaxError(`${key} contains a NUL character`);
  return key.endsWith('password') ? value : value.trim().toWellFormed();
}

export const parseJsonBody = express.json({ limit: MAX_BODY_BYTES, reviver: normalizeJsonValue });

export function rejectNulInUrl(req, res, next) {
  if (req.url.includes('%00')) {
    throw new ApiError('invalid_input', 'the URL contains a NUL character');
  }
  next();
}
