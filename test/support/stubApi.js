import { AxiosError } from 'axios';

import { apiClient } from '../../src/lib/api/client';
import { listResponseViolations } from './apiSchema';

const stubViolations = new Set();

// The app would catch an error thrown during a request, so violations are reported afterwards.
afterEach(() => {
  const violations = [...stubViolations];
  stubViolations.clear();
  if (violations.length > 0) {
    throw new Error(`Stubs differ from openapi.yaml:\n${violations.join('\n')}`);
  }
});

class StubResponse {
  constructor(status, body) {
    this.status = status;
    this.body = body;
  }
}

/** A stub value that answers with an API error. `extra` holds `fields` or `details`. */
export function createErrorResponse(status, code, extra = {}) {
  return new StubResponse(status, { error: { code, message: code, ...extra } });
}

/** A stub value that rejects the input `fieldName` with the error `code`. */
export function createFieldErrorResponse(fieldName, code) {
  return createErrorResponse(400, 'invalid_input', {
    fields: { [fieldName]: { code, message: code } },
  });
}

/** A stub value for a list that has one page. */
export function createPage(items) {
  return { items, next_cursor: null };
}

/** A stub value for a request that fails without a response. */
export const NETWORK_FAILURE = Symbol('NETWORK_FAILURE');

/** A stub value for a request that stays pending. */
export const PENDING_RESPONSE = new Promise(() => {});

/**
 * Answers the API client from `stubs`, keyed like `'GET /me/bookings'`. A value is the response
 * body, one of the stub values above, or a function of the request that returns either. A request
 * without a stub gets a 404. A response that openapi.yaml does not allow fails the test.
 *
 * @returns {{ route: string, params: object, body: object, headers: object }[]} The requests so far.
 */
export function stubApi(stubs) {
  const requests = [];

  apiClient.defaults.adapter = async (config) => {
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      params: config.params,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      headers: config.headers.toJSON(),
    };
    requests.push(request);

    const stub =
      request.route in stubs ? stubs[request.route] : createErrorResponse(404, 'not_found');
    const result = await (typeof stub === 'function' ? stub(request) : stub);
    if (result === NETWORK_FAILURE) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const { status, body } =
      result instanceof StubResponse ? result : { status: 200, body: result };
    for (const violation of listResponseViolations(request.route, { status, body })) {
      stubViolations.add(`${request.route}: ${violation}`);
    }
    const response = { status, data: body, headers: {}, config };
    if (status >= 400) {
      throw new AxiosError(request.route, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };

  return requests;
}
