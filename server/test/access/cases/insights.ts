import { randomUUID } from 'node:crypto';
import { createWorkedHours, WORKED_HOURS_FIELDS } from '../../insights/factories.js';
import { createUnit } from '../../support/organization.js';
import type { AccessCases, Scenario } from '../matrix.js';

/** A unit has one entry per month, so each case needs a unit of its own. */
async function createChildUnitId({ clients, unitId }: Scenario): Promise<string> {
  return (await createUnit(clients.admin, { parentId: unitId })).id;
}

async function createUnitEntry(scenario: Scenario): Promise<{ id: string }> {
  return createWorkedHours(scenario.clients.admin, { unitId: await createChildUnitId(scenario) });
}

export default {
  operations: [
    {
      operationId: 'getInsights',
      allowedRoles: ['admin', 'safety', 'hazmat', 'hr', 'ops', 'physician'],
      isUnitScoped: false,
      prepareRequest: async () => ({ method: 'get', path: '/insights' }),
    },
    {
      operationId: 'saveWorkedHours',
      allowedRoles: ['admin', 'safety', 'hr'],
      module: 'safety',
      isUnitScoped: true,
      prepareRequest: async (scenario) => ({
        method: 'put',
        path: `/worked-hours/${randomUUID()}`,
        body: { ...WORKED_HOURS_FIELDS, unitId: await createChildUnitId(scenario) },
      }),
    },
    {
      operationId: 'deleteWorkedHours',
      allowedRoles: ['admin', 'safety', 'hr'],
      module: 'safety',
      isUnitScoped: true,
      prepareRequest: async (scenario) => ({
        method: 'delete',
        path: `/worked-hours/${(await createUnitEntry(scenario)).id}`,
      }),
    },
  ],
  feed: [
    {
      recordType: 'workedHours',
      readerRoles: ['admin', 'safety', 'hr', 'ops', 'physician'],
      module: 'safety',
      isUnitScoped: true,
      createRecord: createUnitEntry,
    },
  ],
} satisfies AccessCases;
