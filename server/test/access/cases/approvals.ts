import type { Schemas } from '../../../src/api.js';
import {
  approveRequest,
  createHireRequest,
  createOfferRequest,
  createTerminationRequest,
  FUTURE_TERMINATION,
  setApprovers,
} from '../../hr/factories.js';
import { createPerson } from '../../personnel/factories.js';
import type { TestClient } from '../../support/client.js';
import { createMemberClient } from '../../support/organization.js';
import type { AccessCases, Scenario } from '../matrix.js';

async function createRequestFor(
  { clients, unitId }: Scenario,
  approver: TestClient,
  requester = clients.admin,
): Promise<Schemas['ApprovalRequest']> {
  await setApprovers(clients.admin, 'termination', [approver]);
  return createTerminationRequest(requester, { personId: (await createPerson(clients.admin, { unitId })).id });
}

export default {
  operations: [
    {
      operationId: 'saveApprovalPolicy',
      allowedRoles: ['admin'],
      module: 'approvals',
      isUnitScoped: false,
      prepareRequest: async ({ clients }) => ({
        method: 'put',
        path: `/approval-policies/${(await setApprovers(clients.admin, 'hire', [])).id}`,
        body: { kind: 'hire', approverIds: [clients.ops.userId] },
      }),
    },
    {
      operationId: 'approveRequest',
      allowedRoles: ['admin', 'hr', 'ops'],
      module: 'approvals',
      isUnitScoped: true,
      prepareRequest: async (scenario) => ({
        method: 'post',
        path: `/approval-requests/${(await createRequestFor(scenario, scenario.owner)).id}/approve`,
        body: { signatureUrl: await scenario.owner.uploadFile() },
      }),
    },
    {
      operationId: 'rejectRequest',
      allowedRoles: ['admin', 'hr', 'ops'],
      module: 'approvals',
      isUnitScoped: true,
      prepareRequest: async (scenario) => ({
        method: 'post',
        path: `/approval-requests/${(await createRequestFor(scenario, scenario.owner)).id}/reject`,
        body: { reason: 'Not agreed' },
      }),
    },
    {
      operationId: 'withdrawRequest',
      allowedRoles: ['admin', 'hr'],
      module: 'approvals',
      isUnitScoped: true,
      prepareRequest: async (scenario) => ({
        method: 'post',
        path: `/approval-requests/${(await createRequestFor(scenario, scenario.clients.ops, scenario.owner)).id}/withdraw`,
      }),
    },
    {
      operationId: 'replaceApprover',
      allowedRoles: ['admin'],
      module: 'approvals',
      isUnitScoped: false,
      async prepareRequest(scenario) {
        const { admin, hr } = scenario.clients;
        const approver = await createMemberClient(admin, 'ops');
        const { id } = await createRequestFor(scenario, approver);
        await admin.post(`/members/${approver.userId}/deactivate`).expect(200);
        return {
          method: 'post',
          path: `/approval-requests/${id}/replace-approver`,
          body: { approverId: approver.userId, replacementId: hr.userId },
        };
      },
    },
    {
      operationId: 'requestTermination',
      allowedRoles: ['admin', 'hr'],
      isUnitScoped: true,
      prepareRequest: async ({ owner, unitId }) => ({
        method: 'post',
        path: `/people/${(await createPerson(owner, { unitId })).id}/request-termination`,
        body: { ...FUTURE_TERMINATION, note: 'Moves abroad' },
      }),
    },
    {
      operationId: 'cancelTermination',
      allowedRoles: ['admin'],
      isUnitScoped: false,
      async prepareRequest(scenario) {
        const request = await createRequestFor(scenario, scenario.owner);
        await approveRequest(scenario.owner, request).expect(200);
        return { method: 'post', path: `/people/${request.subjectId}/cancel-termination` };
      },
    },
    {
      operationId: 'getTerminationSummary',
      allowedRoles: ['admin', 'hr'],
      isUnitScoped: true,
      prepareRequest: async ({ owner, unitId }) => ({
        method: 'get',
        path: `/people/${(await createPerson(owner, { unitId })).id}/termination-summary`,
      }),
    },
  ],
  feed: [
    {
      recordType: 'approvalPolicy',
      readerRoles: ['admin', 'hr'],
      module: 'approvals',
      isUnitScoped: false,
      createRecord: ({ owner }) => setApprovers(owner, 'hire', []),
    },
    {
      recordType: 'approvalRequest',
      variant: 'signed termination',
      readerRoles: ['admin', 'hr'],
      module: 'approvals',
      isUnitScoped: true,
      async createRecord(scenario) {
        const { owner } = scenario;
        return (
          await approveRequest(owner, await createRequestFor(scenario, owner), await owner.uploadFile()).expect(200)
        ).body;
      },
    },
    {
      recordType: 'approvalRequest',
      variant: 'hire',
      readerRoles: ['admin', 'hr'],
      module: 'hr',
      isUnitScoped: true,
      createRecord: ({ owner, unitId }) => createHireRequest(owner, { unitId }),
    },
    {
      recordType: 'approvalRequest',
      variant: 'offer',
      readerRoles: ['admin', 'hr'],
      module: 'hr',
      isUnitScoped: true,
      createRecord: ({ owner, unitId }) => createOfferRequest(owner, unitId),
    },
  ],
} satisfies AccessCases;
