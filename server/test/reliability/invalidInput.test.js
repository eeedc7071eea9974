import { describe, expect, test } from 'vitest';
import { encodeCursor } from '../../src/domain/pagination.js';
import { createClient } from '../support/factories.js';
import { useTestServer } from '../support/server.js';
import { createMarketplace } from './marketplace.js';
import { buildRequest, OPERATIONS, resolveReference, sendRequest } from './operations.js';

const server = useTestServer();

const EDGE_VALUES_BY_TYPE = {
  string: ['', `O'Brien & "sons" 100% \\ <b>😀`, 'x'.repeat(6000)],
  uuid: ['not-a-uuid', 'urn:uuid:00000000-0000-4000-8000-000000000000'],
  date: ['2027-02-31', '0000-01-01', '2000-01-01', '2199-12-31'],
  integer: [-1, 0, 1.5, 2_000_000_000, 2 ** 53],
  number: [-90, 180, 1e300, 1e-320],
  array: [[], [null], [{}]],
  object: [{}],
  boolean: [],
};

const EDGE_CURSORS = [
  'not a cursor',
  encodeCursor([2 ** 53 - 1]),
  encodeCursor(['2027-99-99T00:00:00.000Z', '00000000-0000-4000-8000-000000000000']),
];

const EDGE_JSON_TEXTS = ['', '[', 'null', '{}', '[null]', '[{}]'];

function listEdgeValues(name, schemaReference) {
  if (name === 'cursor') return EDGE_CURSORS;
  const schema = resolveReference(schemaReference);
  const { type, format } = resolveReference(schema.allOf?.[0] ?? schema);
  return EDGE_VALUES_BY_TYPE[format] ?? EDGE_VALUES_BY_TYPE[type];
}

function listBodyProperties(schemaReference) {
  const schema = resolveReference(schemaReference);
  if (!schema) return [];
  return [
    ...Object.entries(schema.properties ?? {}),
    ...(schema.allOf ?? []).flatMap(listBodyProperties),
  ];
}

/** Lists changes to a valid request, each of which puts one edge value in one input. */
function listMutations(operation) {
  const parameters = (operation.parameters ?? []).map(resolveReference);
  const parameterMutations = parameters
    .filter((parameter) => parameter.in !== 'header')
    .flatMap(({ name, in: location, schema }) => {
      // A parameter without a schema has JSON content.
      const values = schema ? listEdgeValues(name, schema) : EDGE_JSON_TEXTS;
      return values.map((value) => ({ location, name, value }));
    });
  const bodySchema = operation.requestBody?.content['application/json']?.schema;
  const bodyMutations = listBodyProperties(bodySchema).flatMap(([name, schema]) =>
    [null, ...listEdgeValues(name, schema)].map((value) => ({ location: 'body', name, value })),
  );
  return [...parameterMutations, ...bodyMutations];
}

function applyMutation(request, { location, name, value }) {
  if (location === 'path') return { ...request, [name]: value };
  return { ...request, [location]: { ...request[location], [name]: value } };
}

const operationsWithInput = OPERATIONS.filter((operation) => listMutations(operation).length > 0);

test.each(operationsWithInput)(
  '$operationId answers no edge value with a 5xx',
  async (operation) => {
    const request = buildRequest(operation, await createMarketplace(server));

    const failures = [];
    for (const mutation of listMutations(operation)) {
      const response = await sendRequest(
        request.owner.api,
        operation,
        applyMutation(request, mutation),
      );
      if (response.status >= 500) failures.push(mutation);
    }

    expect(failures).toEqual([]);
  },
);

describe('the error names the cause', () => {
  async function patchAccount(rawBody) {
    const { api } = await createClient(server);
    return api.patch('/me').type('json').send(rawBody);
  }

  test.each([
    ['malformed JSON', '{"display_name":', 400, /JSON/],
    ['a NUL character', '{"display_name":"a\\u0000b"}', 400, /display_name contains a NUL/],
    ['a body over 100 kB', JSON.stringify({ phone: 'x'.repeat(100_000) }), 413, /100000 bytes/],
    ['a long name', JSON.stringify({ display_name: 'x'.repeat(101) }), 400, /display_name.*100/],
  ])('for %s', async (description, rawBody, expectedStatus, expectedMessage) => {
    const { status, body } = await patchAccount(rawBody);

    expect([status, body.error.message]).toEqual([
      expectedStatus,
      expect.stringMatching(expectedMessage),
    ]);
  });

  test.each([
    ['/bookings/42', /id must match format "uuid"/],
    ['/me/bookings?cursor=abc', /cursor/],
    ['/me/bookings?limit=101', /limit.*100/],
    ['/me/bookings?q=a%00b', /NUL/],
    ['/packages?lat=91&lng=0', /lat.*90/],
    ['/packages?date=2027-02-31', /date/],
  ])('for GET %s', async (url, expectedMessage) => {
    const { api } = await createClient(server);

    const { body } = await api.get(url).expect(400);

    expect(body.error.message).toMatch(expectedMessage);
  });
});
