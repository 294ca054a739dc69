import { expect, it } from 'vitest';
import { API_SPECIFICATION } from '../../src/http/specification.js';
import { REGISTRY } from '../../src/modules/registry.js';

it('lists in x-source-types every record type whose table a score counter reads', () => {
  const counterSql = REGISTRY.complianceCounters.map(({ selectIds }) => selectIds.text).join();
  const readTypeNames = [...REGISTRY.recordTypes.values()]
    .filter(({ table }) => new RegExp(`\\b${table}\\b`).test(counterSql))
    .map(({ name }) => name);

  // The organization's time zone decides which date is today.
  expect(API_SPECIFICATION.components.schemas.Dashboard['x-source-types'].toSorted()).toEqual(
    [...readTypeNames, 'organization'].toSorted(),
  );
});
