import { readdirSync, readFileSync } from 'node:fs';
import OpenApiValidator from 'express-openapi-validator';
import { parse } from 'yaml';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

const SPEC_DIRECTORY = new URL('../../openapi/', import.meta.url);

export function loadApiSpec() {
  const readPart = (name) => parse(readFileSync(new URL(name, SPEC_DIRECTORY), 'utf8'));
  const spec = readPart('common.yaml');
  for (const name of readdirSync(SPEC_DIRECTORY).filter((file) => file !== 'common.yaml')) {
    const part = readPart(name);
    for (const [path, item] of Object.entries(part.paths ?? {})) {
      spec.paths[path] = { ...spec.paths[path], ...item };
    }
    Object.assign(spec.components.schemas, part.components?.schemas);
    Object.assign(spec.components.parameters, part.components?.parameters);
  }
  return spec;
}

/** Checks each request, and its need for a token, against openapi.yaml. */
export function createValidator({ validateResponses }) {
  return OpenApiValidator.middleware({
    apiSpec: loadApiSpec(),
    // Reporting every error lets a form mark all its fields. The body limit bounds the work.
    validateRequests: { allErrors: true, allowUnknownQueryParameters: true },
    validateResponses,
    validateSecurity: { handlers: { sessionToken: (req) => Boolean(req.user) } },
    ajvFormats: { mode: 'full' },
    fileUploader: { limits: { fileSize: MAX_PHOTO_BYTES, files: 1 } },
  });
}
