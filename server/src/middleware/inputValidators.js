import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import OpenApiValidator from 'express-openapi-validator';
import { createNotFoundError } from '../domain/errors.js';
import { isUuid } from '../domain/uuids.js';
import { convertToApiError } from './errors.js';
import { loadApiSpec } from './validation.js';

// Services trust their input. A handler that createValidator does not precede, such as a page's,
// checks its input here, against the same schemas.

const { paths, components } = loadApiSpec();

// A form holds only text, so types are coerced. OpenAPI's annotations are unknown to strict mode.
const ajv = addFormats(
  new Ajv({
    allErrors: true,
    coerceTypes: true,
    useDefaults: true,
    removeAdditional: true,
    strict: false,
  }),
);

function getOperation(operationId) {
  const operations = Object.values(paths).flatMap(Object.values);
  const operation = operations.find((candidate) => candidate.operationId === operationId);
  if (!operation) throw new TypeError(`operationId ${operationId} is not in openapi.yaml`);
  return operation;
}

function convertToViolation({ instancePath, keyword, params, message }) {
  const path = ['/body' + instancePath, params.missingProperty].filter(Boolean).join('/');
  return { path, errorCode: keyword, message };
}

/** Compiles at the first call, as createValidator does, to keep the server's start short. */
function compileValidator(schema) {
  let validate;
  return (fields) => {
    validate ??= ajv.compile({ ...schema, components });
    const input = Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== ''));
    if (validate(input)) return input;
    const errors = validate.errors.map(convertToViolation);
    throw convertToApiError(new OpenApiValidator.error.BadRequest({ path: '/body', errors }));
  };
}

/** Validates a copy, because coercion changes nested values that a form may show again. */
function compileNestedValidator(schema) {
  const validate = compileValidator(schema);
  return (fields) => validate(structuredClone(fields));
}

// Each validator takes fields, and returns typed input or throws the API's `invalid_input` error.
// An empty field counts as absent.

export function createBodyValidator(operationId) {
  const { schema } = getOperation(operationId).requestBody.content['application/json'];
  return compileNestedValidator(schema);
}

export function createQueryValidator(operationId) {
  const parameters = getOperation(operationId)
    .parameters.map((entry) => components.parameters[entry.$ref?.split('/').at(-1)] ?? entry)
    .filter((parameter) => parameter.in === 'query');
  return compileValidator({
    type: 'object',
    additionalProperties: false,
    required: parameters.filter(({ required }) => required).map(({ name }) => name),
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
  });
}

/** For a form that no operation matches. `schemaName` is a key of `components.schemas`. */
export function createSchemaValidator(schemaName) {
  return compileNestedValidator({ $ref: `#/components/schemas/${schemaName}` });
}

/** Returns a path parameter that must be a UUID. Anything else gives the 404 page. */
export function readIdParameter(req, name = 'id') {
  const id = req.params[name];
  if (!isUuid(id)) throw createNotFoundError('page', id);
  return id;
}
