import { getErrorMessage } from '../../src/lib/api/errors';
import { i18n, NAMESPACES } from '../../src/locales/i18n';
import { apiSpec } from '../support/apiSchema';

const { ErrorCode, FieldErrorCode } = apiSpec.components.schemas;

function listCodesWithoutWording(section, codes) {
  return codes.filter((code) => !i18n.exists(`${section}.${code}`, { ns: NAMESPACES, count: 2 }));
}

test('has wording for every error code of the API', () => {
  expect(listCodesWithoutWording('errors', ErrorCode.enum)).toEqual([]);
});

test('has wording for every field error code of the API', () => {
  expect(listCodesWithoutWording('fieldErrors', FieldErrorCode.enum)).toEqual([]);
});

test.each([
  [600, '10 minutes'],
  [86_000, '24 hours'],
])('words a lockout of %i seconds as "%s"', (seconds, expectedWait) => {
  const error = { code: 'rate_limited', details: { retry_after_seconds: seconds } };

  expect(getErrorMessage(error)).toBe(`Too many tries for now. Try again in ${expectedWait}.`);
});
