/** An error that is safe to send to the caller. The app words it by `code` and `details`. */
export class ApiError extends Error {
  constructor(status, code, message, { fields, details } = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.details = details;
  }
}

/** 400: one input is invalid. `limit` is the bound that it exceeded, if any. */
export function createFieldError(field, code, message, limit) {
  const fields = { [field]: { code, message, limit } };
  return new ApiError(400, 'invalid_input', message, { fields });
}

/** 404: the resource does not exist, or belongs to someone else. */
export function createNotFoundError(resourceName, identifier) {
  return new ApiError(404, 'not_found', `${resourceName} ${identifier} was not found`);
}

/** 409: the input is valid, but the current state does not allow the request. */
export function createConflictError(code, message, details) {
  return new ApiError(409, code, message, { details });
}
