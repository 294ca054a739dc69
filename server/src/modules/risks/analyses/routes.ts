import { type RequestHandler, Router } from 'express';
import type { Schemas } from '../../../api.js';
import { handleRecordWrite, respondToWrite } from '../../../http/handlers.js';
import type { WriteContext } from '../../../sync/context.js';
import { findRecord } from '../../../sync/queries.js';
import { copyRiskAnalysis, reviseRiskAnalysis } from './copying.js';
import { riskAnalysisType } from './queries.js';
import { approveRiskAnalysis, deleteRiskAnalysis, saveRiskAnalysis } from './service.js';

/** Like `handleRecordWrite`, except that a replay returns the draft named by the body's `id`. */
function handleDraftCreation<Input>(
  createDraft: (context: WriteContext, sourceId: string, input: Input) => Promise<Schemas['RiskAnalysis']>,
): RequestHandler<{ id: string }> {
  return (request, response) =>
    respondToWrite(
      request,
      response,
      (context) => createDraft(context, request.params.id, request.body),
      (context) => findRecord(context, riskAnalysisType, request.body.id),
    );
}

export const riskAnalysisRouter = Router();

riskAnalysisRouter.put('/risk-analyses/:id', handleRecordWrite(riskAnalysisType, saveRiskAnalysis));
riskAnalysisRouter.delete('/risk-analyses/:id', handleRecordWrite(riskAnalysisType, deleteRiskAnalysis));
riskAnalysisRouter.post('/risk-analyses/:id/approve', handleRecordWrite(riskAnalysisType, approveRiskAnalysis));
riskAnalysisRouter.post('/risk-analyses/:id/revise', handleDraftCreation(reviseRiskAnalysis));
riskAnalysisRouter.post('/risk-analyses/:id/copy', handleDraftCreation(copyRiskAnalysis));
