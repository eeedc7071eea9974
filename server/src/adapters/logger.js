import pino from 'pino';

/** Keeps only fields that cannot hold row values, such as the `detail` of a PostgreSQL error. */
function serializeError(error) {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
