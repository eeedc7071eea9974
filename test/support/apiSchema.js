import Ajv from 'ajv';

import apiSpec from '../../server/openapi.yaml';

export { apiSpec };

// Formats are not checked, so that fixtures can use readable ids such as `slot-1`.
const ajv = new Ajv({
  strict: false,
  allErrors: true,
  validateFormats: false,
  validateSchema: false,
});
ajv.addSchema(apiSpec, 'api');

function findOperationPath(method, url) {
  const matchesUrl = (template) => new RegExp(`^${template.replace(/{\w+}/g, '[^/]+')}$`).test(url);
  return [url, ...Object.keys(apiSpec.paths).filter(matchesUrl)].find(
    (template) => apiSpec.paths[template]?.[method],
  );
}

function listViolations(pointer, body) {
  const validateBody = ajv.getSchema(`api#/${pointer}`);
  if (validateBody(body)) {
    return [];
  }
  return validateBody.errors.map((error) => `body${error.instancePath} ${error.message}`);
}

/** Lists how a stubbed response to a route such as `'GET /me'` differs from openapi.yaml. */
export function listResponseViolations(route, { status, body }) {
  const [method, url] = route.replace(/^\w+/, (name) => name.toLowerCase()).split(' ');
  const template = findOperationPath(method, url);
  if (!template) {
    return ['openapi.yaml has no such operation'];
  }
  if (status >= 400) {
    return listViolations('components/schemas/Error', body);
  }

  const { responses } = apiSpec.paths[template][method];
  const responsePath = `paths/${encodeURIComponent(template.replaceAll('/', '~1'))}/${method}/responses`;
  const violationsByStatus = Object.entries(responses)
    .filter(([responseStatus]) => responseStatus.startsWith('2'))
    .map(([responseStatus, response]) => {
      if (!response.$ref && !response.content?.['application/json']) {
        return [];
      }
      const pointer = response.$ref?.slice(2) ?? `${responsePath}/${responseStatus}`;
      return listViolations(`${pointer}/content/application~1json/schema`, body);
    });
  return violationsByStatus.every((violations) => violations.length > 0)
    ? violationsByStatus[0]
    : [];
}
