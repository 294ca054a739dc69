import { randomUUID } from 'node:crypto';
import type { Role, Schemas } from '../../../src/api.js';
import { buildNewAction } from '../../actions/factories.js';
import {
  AUDIT_FIELDS,
  buildSectionsWithPhotos,
  CHECKLIST_FIELDS,
  createAudit,
  createChecklist,
} from '../../audits/factories.js';
import type { AccessCases, FeedCase, OperationCase } from '../matrix.js';

function listOperationCases(module: Schemas['ServiceModule'], specialistRole: Role): OperationCase[] {
  const shared = { module, variant: module, isUnitScoped: true };
  return [
    {
      ...shared,
      operationId: 'saveAudit',
      allowedRoles: ['admin', specialistRole, 'field'],
      prepareRequest: async ({ clients, owner, unitId }) => ({
        method: 'put',
        path: `/audits/${randomUUID()}`,
        body: {
          ...AUDIT_FIELDS,
          module,
          unitId,
          title: 'Fire safety',
          findings: 'An exit is blocked.',
          lat: 40.8,
          lng: 29.4,
          checklistId: (await createChecklist(clients.admin, { module })).id,
          sections: buildSectionsWithPhotos([await owner.uploadFile()]),
          actions: [buildNewAction(owner.userId)],
        },
      }),
      newIdPaths: ['actions.0.id'],
    },
    {
      ...shared,
      operationId: 'deleteAudit',
      allowedRoles: ['admin', specialistRole, 'field'],
      prepareRequest: async ({ owner, unitId }) => ({
        method: 'delete',
        path: `/audits/${(await createAudit(owner, { module, unitId })).id}`,
      }),
    },
    {
      ...shared,
      operationId: 'saveChecklist',
      allowedRoles: ['admin', specialistRole],
      prepareRequest: async ({ unitId }) => ({
        method: 'put',
        path: `/checklists/${randomUUID()}`,
        body: { ...CHECKLIST_FIELDS, module, unitId, intervalMonths: 1, starterKey: 'fire', isArchived: false },
      }),
    },
    {
      ...shared,
      operationId: 'deleteChecklist',
      allowedRoles: ['admin', specialistRole],
      prepareRequest: async ({ owner, unitId }) => ({
        method: 'delete',
        path: `/checklists/${(await createChecklist(owner, { module, unitId })).id}`,
      }),
    },
  ];
}

function listFeedCases(module: Schemas['ServiceModule'], readerRoles: Role[]): FeedCase[] {
  const shared = { module, variant: module, isUnitScoped: true };
  return [
    {
      ...shared,
      recordType: 'audit',
      readerRoles,
      createRecord: async ({ owner, unitId }) =>
        createAudit(owner, { module, unitId, sections: buildSectionsWithPhotos([await owner.uploadFile()]) }),
    },
    {
      ...shared,
      recordType: 'checklist',
      readerRoles: [...readerRoles, 'field'],
      createRecord: ({ owner, unitId }) => createChecklist(owner, { module, unitId }),
    },
  ];
}

export default {
  operations: [...listOperationCases('safety', 'safety'), ...listOperationCases('hazmat', 'hazmat')],
  feed: [
    ...listFeedCases('safety', ['admin', 'safety', 'ops', 'physician']),
    ...listFeedCases('hazmat', ['admin', 'hazmat', 'ops']),
  ],
} satisfies AccessCases;
