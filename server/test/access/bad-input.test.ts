// Corrupts the valid request of every access case, one part at a time.
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { API_SPECIFICATION } from '../../src/http/specification.js';
import { CASE_FILES } from './load-cases.js';
import type { MatrixRequest } from './matrix.js';
import { createMatrixOrganization, type MatrixOrganization } from './organization-fixture.js';

const RUN_COUNT = Number(process.env.BAD_INPUT_RUNS ?? 6);
const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
const UNKNOWN_ID = '99999999-9999-4999-8999-999999999999';

const BAD_TEXTS = [
  '',
  ' ',
  'a\0b',
  "'; --",
  '%',
  UNKNOWN_ID,
  '2027-02-31',
  '1900-01-01',
  '2199-12-31',
  '0000-01-01T00:00:00Z',
  '2027-06-30T23:59:60Z',
  '2027-01-01T00:00:00+23:59',
  '2027-01-01T00:00:00+03',
  '-1',
  '9'.repeat(30),
];
const BAD_NUMBERS = [-1, 0, 0.5, 1e-9, 2 ** 31, 2 ** 53, 1e308];
const badValue = fc.constantFrom<unknown>(
  ...BAD_TEXTS,
  ...BAD_NUMBERS,
  '\ud800',
  'x'.repeat(20_000),
  'x'.repeat(1_100_000),
  undefined,
  null,
  true,
  [],
  [null],
  [UNKNOWN_ID, UNKNOWN_ID],
  {},
);

const pathItems: object[] = Object.values(API_SPECIFICATION.paths);
const operationsById = new Map(
  pathItems.flatMap((pathItem) => Object.values(pathItem).map((operation) => [operation.operationId, operation])),
);

function listValuePaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listValuePaths(child).map((path) => [key, ...path]),
  ]);
}

function replaceValue(target: object, [key, ...rest]: string[], value: unknown): object {
  const replacement = rest.length > 0 ? replaceValue(Reflect.get(target, key!), rest, value) : value;
  return Object.assign(structuredClone(target), { [key!]: replacement });
}

function corruptRequest(operationId: string, request: MatrixRequest): fc.Arbitrary<MatrixRequest> {
  const { path, body, file } = request;
  const [pathname = '', query] = path.split('?');
  const parameters: { in?: string; name: string }[] = operationsById.get(operationId).parameters ?? [];
  const queryNames = parameters.filter((parameter) => parameter.in === 'query').map(({ name }) => name);

  const withBadId = fc
    .constantFrom(UNKNOWN_ID, 'abc', '%00', '%zz')
    .map((id) => ({ ...request, path: path.replace(/[0-9a-f-]{36}/, id) }));
  const withBadQuery = fc
    .tuple(fc.constantFrom('unknown', ...queryNames), fc.constantFrom(...BAD_TEXTS))
    .map(([name, text]) => {
      const searchParameters = new URLSearchParams(query);
      searchParameters.set(name, text);
      return { ...request, path: `${pathname}?${searchParameters}` };
    });
  const withBadAddress = fc.oneof(withBadId, withBadQuery);

  if (file) {
    const withTruncatedFile = fc
      .nat(file.bytes.length)
      .map((length) => ({ ...request, file: { ...file, bytes: file.bytes.subarray(0, length) } }));
    return fc.oneof(withBadAddress, withTruncatedFile);
  }
  const valuePaths = listValuePaths(body);
  if (!body || valuePaths.length === 0) return withBadAddress;
  const withBadField = fc
    .tuple(fc.constantFrom(...valuePaths), badValue)
    .map(([valuePath, value]) => ({ ...request, body: replaceValue(body, valuePath, value) }));
  return fc.oneof({ arbitrary: withBadAddress, weight: 1 }, { arbitrary: withBadField, weight: 9 });
}

for (const [fileName, { operations }] of CASE_FILES.filter(([, cases]) => cases.operations.length > 0)) {
  describe(fileName, () => {
    let organization: MatrixOrganization;
    beforeAll(async () => void (organization = await createMatrixOrganization()));

    for (const [index, { operationId, variant = '', allowedRoles, prepareRequest }] of operations.entries()) {
      it(`answers bad input to ${operationId} ${variant} without a 5xx`, async () => {
        const owner = organization.clients[allowedRoles[0]!];
        const request = await prepareRequest({ ...organization, owner });
        if (request.method === 'put' && !request.file)
          request.body = { updatedAt: new Date().toISOString(), baseVersion: 1, ...request.body };

        const property = fc.asyncProperty(
          corruptRequest(operationId, request),
          async ({ method, path, body, file }) => {
            const response = await (file
              ? owner.send(method, path).attach('file', file.bytes, file.name)
              : owner.send(method, path).send(body));
            expect(response.status).toBeLessThan(500);
          },
        );
        await fc.assert(property, { numRuns: RUN_COUNT, seed: SEED + index, endOnFailure: true });
      });
    }
  });
}
