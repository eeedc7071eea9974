import { create, isCancel } from 'axios';

import { getDeviceLocale } from '../format/locale';
import { createApiError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;

/** Calls resolve to the response body and reject with an `ApiError`. */
export const apiClient = create({ timeout: REQUEST_TIMEOUT_MS });

const formatAuthorization = (token) => `Bearer ${token}`;

/** The server reads a phone number without a country code in this tag's region. */
function getLanguageTag() {
  const { languageCode, regionCode } = getDeviceLocale();
  return [languageCode, regionCode].filter(Boolean).join('-');
}

/**
 * Connects `apiClient` to the server and the session. `onUnauthorized(error)` runs when the server
 * rejects the current token.
 */
export function configureApiClient({ baseUrl, getToken, onUnauthorized }) {
  apiClient.defaults.baseURL = baseUrl;
  apiClient.defaults.headers.common['Accept-Language'] = getLanguageTag();
  apiClient.interceptors.request.clear();
  apiClient.interceptors.response.clear();

  function addToken(config) {
    const token = getToken();
    if (token && !config.isAnonymous) {
      config.headers.Authorization = formatAuthorization(token);
    }
    return config;
  }

  function rejectWithApiError(error) {
    if (isCancel(error)) {
      throw error;
    }
    // A late 401 for an earlier token says nothing about the current session.
    const hasCurrentToken = error.config?.headers.Authorization === formatAuthorization(getToken());
    const apiError = createApiError(error);
    if (apiError.status === 401 && hasCurrentToken) {
      onUnauthorized(apiError);
    }
    throw apiError;
  }

  apiClient.interceptors.request.use(addToken, null, { synchronous: true });
  apiClient.interceptors.response.use((response) => response.data, rejectWithApiError);
}

/** Returns the request config that sends `token` in place of the current session's. */
export function createTokenConfig(token) {
  return { isAnonymous: true, headers: { Authorization: formatAuthorization(token) } };
}

/** Returns the request config that sends `idempotencyKey`. */
export function createIdempotentConfig(idempotencyKey) {
  return { headers: { 'Idempotency-Key': idempotencyKey } };
}

/** Returns the request config for query `params` whose `options`, if any, travel as JSON. */
export function createSelectionConfig({ options, ...params }) {
  return {
    params: { ...params, options: options && JSON.stringify(options) },
    // By default axios leaves commas and colons unescaped, which the server rejects.
    paramsSerializer: { encode: encodeURIComponent },
  };
}

/** Returns the request config for a FormData body. `onProgress` receives a fraction from 0 to 1. */
export function createUploadConfig(onProgress) {
  return {
    // Without this header axios declares a URL-encoded body, which Android's network stack rejects.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
  };
}
