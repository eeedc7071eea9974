import { readFileSync } from 'node:fs';
import OpenApiValidator from 'express-openapi-validator';
import { load } from 'js-yaml';
import { isUuid } from '../domain/uuids.js';
import { FILE_UPLOADER_OPTIONS } from './uploads.js';

const API_SPEC = load(readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8'));

/** Returns a copy, because the validator changes the document that it is given. */
export function loadApiSpec() {
  return structuredClone(API_SPEC);
}

/**
 * Checks each request, and its need for a token, against openapi.yaml. Tests also turn on the checks
 * of the responses and of the document itself.
 */
export function createValidator({ validateResponses = false, validateApiSpec = false } = {}) {
  return OpenApiValidator.middleware({
    apiSpec: loadApiSpec(),
    // Reporting every error lets a form mark all its fields. The body limit bounds the work.
    validateRequests: { allErrors: true, allowUnknownQueryParameters: true },
    validateResponses,
    validateApiSpec,
    validateSecurity: { handlers: { sessionToken: (req) => Boolean(req.user) } },
    ajvFormats: { mode: 'full' },
    // Ajv's own format also accepts a urn:uuid: prefix, which PostgreSQL refuses.
    formats: { uuid: { type: 'string', validate: isUuid } },
    fileUploader: FILE_UPLOADER_OPTIONS,
  });
}
