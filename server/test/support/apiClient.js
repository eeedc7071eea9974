import request from 'supertest';

/**
 * `api.get(path, query)` and `api.post(path, body)` return supertest requests with the token set.
 */
export function createApiClient(baseUrl, token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const createRequest = (method, path) => request(baseUrl)[method](path).set(headers);
  return {
    get: (path, query = {}) => createRequest('get', path).query(query),
    post: (path, body) => createRequest('post', path).send(body),
    put: (path, body) => createRequest('put', path).send(body),
    patch: (path, body) => createRequest('patch', path).send(body),
    delete: (path) => createRequest('delete', path),
  };
}
