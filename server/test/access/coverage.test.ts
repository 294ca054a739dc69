import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { API_SPECIFICATION } from '../../src/http/specification.js';
import { type HttpMethod, sendRequest } from '../support/client.js';
import { CASE_FILES } from './load-cases.js';

const allCases = CASE_FILES.map(([, cases]) => cases);
const accountOperations = new Map(allCases.flatMap((cases) => Object.entries(cases.accountOperations ?? {})));
const pathItems: Record<string, object> = API_SPECIFICATION.paths;
const operations = Object.entries(pathItems).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).flatMap(([method, { operationId }]) =>
    operationId ? [{ operationId, path, method: method as HttpMethod }] : [],
  ),
);

it('has a case for every OpenAPI operation', () => {
  const coveredIds = [
    ...accountOperations.keys(),
    ...allCases.flatMap((cases) => cases.operations.map(({ operationId }) => operationId)),
  ];

  expect(operations.map(({ operationId }) => operationId).filter((id) => !coveredIds.includes(id))).toEqual([]);
});

it('has a case for every record type of the feed', () => {
  const coveredTypes: string[] = allCases.flatMap((cases) => cases.feed.map(({ recordType }) => recordType));
  const feedTypes = Object.keys(API_SPECIFICATION.components.schemas.FeedRecords.properties);

  expect(feedTypes.filter((type) => !coveredTypes.includes(type))).toEqual([]);
});

it.each(operations.filter(({ operationId }) => accountOperations.has(operationId)))(
  'requires a token for $operationId unless it is listed as public',
  async ({ operationId, method, path }) => {
    const response = await sendRequest(method, path.replace(/\{\w+\}/g, randomUUID()));

    expect(response.status === 401 ? 'token' : 'public').toBe(accountOperations.get(operationId));
  },
);
