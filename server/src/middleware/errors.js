import OpenApiValidator from 'express-openapi-validator';
import { isConnectionError, isStatementTimeout } from '../database/errors.js';
import { ApiError, createInvalidInputError } from '../domain/errors.js';
import { MAX_BODY_BYTES } from './input.js';
import { MAX_UPLOAD_BYTES } from './uploads.js';

const MAX_FIELD_ERROR_COUNT = 20;

const CODES_BY_STATUS = {
  401: 'unauthenticated',
  404: 'not_found',
  405: 'method_not_allowed',
  415: 'unsupported_media_type',
};

const LIMIT_CODES_BY_KEYWORD = {
  minLength: 'too_short',
  maxLength: 'too_long',
  minimum: 'too_small',
  maximum: 'too_large',
  minItems: 'too_few',
  maxItems: 'too_many',
};

// SQLSTATE class 22: PostgreSQL refused a value, such as a date outside its range.
const DATA_EXCEPTION_PATTERN = /^22[0-9A-Z]{3}$/;

/** Turns `{ path: '/body/title', errorCode: 'maxLength.openapi.validation' }` into a field entry. */
function describeViolation({ path, errorCode = '', message }) {
  const field = path.split('/').slice(2).join('.') || 'body';
  const [keyword] = errorCode.split('.');
  const limitCode = LIMIT_CODES_BY_KEYWORD[keyword];
  const limit = limitCode && Number(message.match(/-?\d+/));
  const isMissing = keyword === 'required' || (keyword === 'minLength' && limit === 1);
  const code = isMissing ? 'required' : (limitCode ?? 'invalid');
  return [field, { code, message: `${field} ${message}`, limit }];
}

export function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof OpenApiValidator.error.BadRequest) {
    const violations = error.errors.slice(0, MAX_FIELD_ERROR_COUNT).map(describeViolation);
    return createInvalidInputError(Object.fromEntries(violations));
  }
  if (error.status === 413) {
    const limit = error.type === 'entity.too.large' ? MAX_BODY_BYTES : MAX_UPLOAD_BYTES;
    const message = `the request body exceeds ${limit} bytes`;
    return new ApiError('payload_too_large', message, { limit });
  }
  if (error.status >= 400 && error.status < 500) {
    const code = CODES_BY_STATUS[error.status] ?? 'invalid_input';
    return new ApiError(code, error.message);
  }
  if (DATA_EXCEPTION_PATTERN.test(error.code)) {
    return new ApiError('invalid_input', error.message);
  }
  if (isConnectionError(error)) {
    return new ApiError('service_unavailable', 'the database is unavailable');
  }
  if (isStatementTimeout(error)) {
    return new ApiError('service_unavailable', 'the database timed out; try again');
  }
  return new ApiError('internal_error', 'the server failed to handle the request');
}

export function createErrorHandler(logger) {
  return (error, req, res, next) => {
    const { status, code, message, fields, details } = convertToApiError(error);
    // The validator reports an upload that its sender abandoned as a 500 error.
    if (status >= 500 && !(error instanceof ApiError) && !req.readableAborted) {
      logger.error({ err: error }, 'request failed');
    }
    if (res.headersSent) return next(error);
    if (details?.retry_after_seconds) res.set('Retry-After', details.retry_after_seconds);
    res.status(status).json({ error: { code, message, fields, details } });
  };
}
