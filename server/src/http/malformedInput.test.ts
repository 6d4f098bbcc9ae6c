import { buildSampleHouse } from '@levelmark/dev/seed/sampleHouse';
import { createFileForm, pullAllRecords } from '@levelmark/dev/testing/apiClient';
import { callRoute, prepareRouteInputs, ROUTE_ACCESS } from '@levelmark/dev/testing/routeTable';
import { createSampleJpeg, SAMPLE_PDF } from '@levelmark/dev/testing/sampleFiles';
import { test } from '@levelmark/dev/testing/serverTest';
import { saveRecords } from '@levelmark/dev/testing/testRecords';
import { isPlainObject, uniqBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect } from 'vitest';

const PROPERTY_OPTIONS = { seed: 11, numRuns: 40 };

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '',
    ' ',
    'a\0b',
    'constructor',
    '__proto__',
    '%',
    "'",
    '-1',
    '1e400',
    'x'.repeat(3000),
  ),
);
const valueArbitrary = fc.oneof(
  textArbitrary,
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(undefined, '\ud83d', -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308),
);

/** Generates copies of `value` in which one field, at any depth, is replaced. */
function mutateValue(value, replacement = valueArbitrary) {
  const entries = Array.isArray(value) || isPlainObject(value) ? Object.entries(value) : [];
  if (entries.length === 0) return replacement;
  const mutations = entries.map(([key, field]) =>
    fc
      .oneof(replacement, mutateValue(field, replacement))
      .map((mutated) => Object.assign(structuredClone(value), { [key]: mutated })),
  );
  return fc.oneof(...mutations);
}

function mutateInput(input = { query: { unknown: '' } }) {
  const mutations = [];
  if (input.query) mutations.push(fc.record({ query: mutateValue(input.query, textArbitrary) }));
  if (input.pathParameter) mutations.push(fc.record({ pathParameter: textArbitrary }));
  if (isPlainObject(input.body)) mutations.push(fc.record({ body: mutateValue(input.body) }));
  if (input.body) mutations.push(fc.record({ body: valueArbitrary }));
  return fc.oneof(...mutations).map((mutation) => ({ ...input, ...mutation }));
}

async function expectNoServerError(pendingResponse) {
  const response = await pendingResponse;
  expect(response.status, await response.text()).toBeLessThan(500);
}

test.for(Object.keys(ROUTE_ACCESS))(
  '%s answers a mutated request without a server error',
  { timeout: 180_000 },
  async (route, { server, clients }) => {
    const inputs = await prepareRouteInputs(clients);
    const property = fc.asyncProperty(mutateInput(inputs[route]), (input) =>
      expectNoServerError(callRoute(server.url, route, input, clients.admin.token)),
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  },
);

test.for([
  ['POST /media', SAMPLE_PDF],
  ['POST /underlays/render', SAMPLE_PDF],
  ['PUT /company/logo', await createSampleJpeg()],
])(
  '%s answers a damaged file without a server error',
  async ([route, bytes], { server, clients }) => {
    const inputs = await prepareRouteInputs(clients);
    const property = fc.asyncProperty(
      fc.nat(bytes.length),
      fc.uint8Array(),
      (byteCount, suffix) => {
        const body = createFileForm(Buffer.concat([bytes.subarray(0, byteCount), suffix]));
        return expectNoServerError(
          callRoute(server.url, route, { ...inputs[route], body }, clients.admin.token),
        );
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  },
);

test('answers an unparsable body without a server error', async ({ server, admin }) => {
  const property = fc.asyncProperty(
    fc.constantFrom('/sync', '/auth/sign-in', '/underlays/render'),
    fc.constantFrom(
      'application/json',
      'text/plain',
      'multipart/form-data',
      'multipart/form-data; boundary=b',
      'unknown',
    ),
    fc.constantFrom(
      '',
      '{"changes":',
      '--b\r\n',
      '--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n',
    ),
    textArbitrary,
    (path, contentType, prefix, text) => {
      const headers = { authorization: `Bearer ${admin.token}`, 'content-type': contentType };
      return expectNoServerError(
        fetch(server.url + path, { method: 'POST', headers, body: prefix + text }),
      );
    },
  );
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 300 });
});

test('gives each mutated record a result, and stores only records that a device can read', async ({
  field,
}) => {
  const { records, content } = buildSampleHouse();
  await saveRecords(field, records);
  const recordArbitrary = fc.oneof(
    ...uniqBy(records, (record) => record.recordType).map((record) => mutateValue(record)),
  );
  const property = fc.asyncProperty(
    fc.array(recordArbitrary, { minLength: 30 }),
    async (mutatedRecords) => {
      expect(await field.push(mutatedRecords)).toHaveLength(mutatedRecords.length);
      await pullAllRecords(field, { indexCursor: 0, projectCursors: { [content.project.id]: 0 } });
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});
