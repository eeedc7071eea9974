import { AxiosError } from 'axios';

import { apiClient } from '../../src/lib/api/client';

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

/** A stub value for a list that has one page. */
export function createPage(items) {
  return { items, next_cursor: null };
}

/** A stub value for a request that gets no response. */
export const NETWORK_FAILURE = Symbol('NETWORK_FAILURE');

/**
 * Answers the API client from `stubs`, keyed like `'GET /me/bookings'`. A value is the response
 * body, `createErrorResponse(...)`, `NETWORK_FAILURE`, or a function of the request that returns
 * one of them. A request without a stub gets a 404.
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
    if (result instanceof StubResponse) {
      const response = { status: result.status, data: result.body };
      throw new AxiosError(request.route, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return { status: 200, data: result, headers: {}, config };
  };

  return requests;
}
