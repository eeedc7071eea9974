import { i18n, NAMESPACES } from '../../locales/i18n';

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** The rejection value of every API call. `status` is null when no response arrived. */
export class ApiError extends Error {
  constructor({ status = null, code, message, fields = {}, details = {} }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.details = details;
  }
}

export function createApiError(axiosError) {
  const { response, message } = axiosError;
  if (!response) {
    const code = TIMEOUT_CODES.includes(axiosError.code) ? 'timeout' : 'network_error';
    return new ApiError({ code, message });
  }
  // A proxy's error page has no `error` object.
  const body = response.data?.error ?? { code: 'unknown', message };
  return new ApiError({ ...body, status: response.status });
}

export function isConnectionError(error) {
  return error instanceof ApiError && error.status === null;
}

/** A mistyped link has an id that is not a UUID, which is a 400; another user's record is a 403. */
export function isNotFoundError(error) {
  return [400, 403, 404].includes(error?.status);
}

/** For `catch`: a deletion that finds nothing, as after a lost response, counts as done. */
export function ignoreNotFound(error) {
  if (error.status !== 404) throw error;
}

/** Returns true when the request may or may not have taken effect on the server. */
export function isOutcomeUnknown(error) {
  return isConnectionError(error) || error.status >= 500;
}

/** A lockout lasts from seconds to a day. It is rounded up to minutes, and past an hour to hours. */
function getRateLimitMessage({ limit_name: limitName, limit, retry_after_seconds: seconds }) {
  const minuteCount = Math.ceil(seconds / 60);
  const [unit, count] =
    minuteCount > 60 ? ['hours', Math.ceil(minuteCount / 60)] : ['minutes', minuteCount];
  const wait = i18n.t(`duration.long.${unit}`, { count });
  return i18n.t('errors:rateLimit', { context: limitName, limit, wait });
}

/**
 * Returns the user-facing text under `errors.<code>`, searching every namespace. The text can
 * interpolate `error.details`; `{{name_cents, money}}` formats an amount in `details.currency`.
 */
export function getErrorMessage(error) {
  if (error?.code === 'rate_limited' && error.details.retry_after_seconds) {
    return getRateLimitMessage(error.details);
  }
  return i18n.t([`errors.${error?.code}`, 'errors.unknown'], { ...error?.details, ns: NAMESPACES });
}

/** Returns the user-facing text under `fieldErrors.<code>`, searching every namespace. */
export function getFieldErrorMessage({ code, limit }) {
  return i18n.t([`fieldErrors.${code}`, 'fieldErrors.invalid'], { limit, ns: NAMESPACES });
}

/**
 * Shows a failed request on a react-hook-form form. Each entry of `error.fields` is set on the form
 * field of the same name, or on the one that `fieldNames` maps it to. Any other failure is set as
 * `formState.errors.root.server`.
 *
 * @param {Record<string, string>} [fieldNames] API field name to form field name.
 */
export function applyFormErrors(form, error, fieldNames = {}) {
  const fieldErrors = Object.entries(error.fields ?? {})
    .map(([apiName, fieldError]) => ({ name: fieldNames[apiName] ?? apiName, fieldError }))
    .filter(({ name }) => form.getValues(name) !== undefined);

  if (fieldErrors.length === 0) {
    form.setError('root.server', { type: error.code, message: getErrorMessage(error) });
  }
  fieldErrors.forEach(({ name, fieldError }, index) => {
    const message = getFieldErrorMessage(fieldError);
    form.setError(name, { type: fieldError.code, message }, { shouldFocus: index === 0 });
  });
}
