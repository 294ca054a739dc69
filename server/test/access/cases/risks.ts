import { randomUUID } from 'node:crypto';
import { buildNewAction } from '../../actions/factories.js';
import {
  ANALYSIS_DATES,
  ANALYSIS_FIELDS,
  approveRiskAnalysis,
  createRiskAnalysis,
  createRiskItem,
  ITEM_FIELDS,
} from '../../risks/factories.js';
import type { AccessCases, FeedCase, OperationCase, Scenario } from '../matrix.js';

const WRITER_CASE: Pick<OperationCase, 'allowedRoles' | 'module' | 'isUnitScoped'> = {
  allowedRoles: ['admin', 'safety'],
  module: 'safety',
  isUnitScoped: true,
};

const READER_CASE: Pick<FeedCase, 'readerRoles' | 'module' | 'isUnitScoped'> = {
  readerRoles: ['admin', 'safety', 'ops', 'physician'],
  module: 'safety',
  isUnitScoped: true,
};

async function createItem({ owner, unitId }: Scenario): Promise<{ id: string; analysisId: string }> {
  const analysis = await createRiskAnalysis(owner, { unitId });
  return createRiskItem(owner, analysis.id, { photoUrls: [await owner.uploadFile()] });
}

export default {
  operations: [
    {
      ...WRITER_CASE,
      operationId: 'saveRiskAnalysis',
      prepareRequest: async ({ unitId }) => ({
        method: 'put',
        path: `/risk-analyses/${randomUUID()}`,
        body: { ...ANALYSIS_FIELDS, unitId, title: 'Filling line', team: 'Elif Demir' },
      }),
    },
    {
      ...WRITER_CASE,
      operationId: 'deleteRiskAnalysis',
      prepareRequest: async (scenario) => ({
        method: 'delete',
        path: `/risk-analyses/${(await createItem(scenario)).analysisId}`,
      }),
    },
    {
      ...WRITER_CASE,
      operationId: 'approveRiskAnalysis',
      prepareRequest: async (scenario) => ({
        method: 'post',
        path: `/risk-analyses/${(await createItem(scenario)).analysisId}/approve`,
        body: { signatureUrl: await scenario.owner.uploadFile() },
      }),
    },
    {
      ...WRITER_CASE,
      operationId: 'reviseRiskAnalysis',
      newIdPaths: ['id'],
      async prepareRequest(scenario) {
        const { id } = await approveRiskAnalysis(scenario.owner, (await createItem(scenario)).analysisId);
        return { method: 'post', path: `/risk-analyses/${id}/revise`, body: { ...ANALYSIS_DATES, id: randomUUID() } };
      },
    },
    {
      ...WRITER_CASE,
      operationId: 'copyRiskAnalysis',
      newIdPaths: ['id'],
      prepareRequest: async (scenario) => ({
        method: 'post',
        path: `/risk-analyses/${(await createItem(scenario)).analysisId}/copy`,
        body: { ...ANALYSIS_DATES, id: randomUUID(), unitId: scenario.unitId },
      }),
    },
    {
      ...WRITER_CASE,
      operationId: 'saveRiskItem',
      newIdPaths: ['action.id'],
      prepareRequest: async ({ owner, unitId }) => ({
        method: 'put',
        path: `/risk-items/${randomUUID()}`,
        body: {
          ...ITEM_FIELDS,
          analysisId: (await createRiskAnalysis(owner, { unitId })).id,
          photoUrls: [await owner.uploadFile()],
          controls: 'Warning sign',
          residualLikelihood: 1,
          residualSeverity: 3,
          action: buildNewAction(owner.userId, { priority: 'high', kind: 'preventive' }),
        },
      }),
    },
    {
      ...WRITER_CASE,
      operationId: 'deleteRiskItem',
      prepareRequest: async (scenario) => ({
        method: 'delete',
        path: `/risk-items/${(await createItem(scenario)).id}`,
      }),
    },
  ],
  feed: [
    {
      ...READER_CASE,
      recordType: 'riskAnalysis',
      createRecord: ({ owner, unitId }) => createRiskAnalysis(owner, { unitId }),
    },
    { ...READER_CASE, recordType: 'riskItem', createRecord: createItem },
  ],
} satisfies AccessCases;
