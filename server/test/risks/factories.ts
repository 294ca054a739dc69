import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/api.js';
import { buildNewAction } from '../actions/factories.js';
import type { TestClient } from '../support/client.js';

export const ANALYSIS_DATES = { date: '2027-01-04', nextReviewAt: '2099-01-04' };
export const ANALYSIS_FIELDS: Schemas['RiskAnalysisFields'] = { ...ANALYSIS_DATES, method: 'matrix' };
export const ITEM_FIELDS = { hazard: 'Unguarded conveyor drive', likelihood: 2, severity: 3 };

export function createRiskAnalysis(
  client: TestClient,
  fields: Partial<Schemas['RiskAnalysisFields']> = {},
): Promise<Schemas['RiskAnalysis']> {
  return client.createRecord('risk-analyses', { ...ANALYSIS_FIELDS, ...fields });
}

export function createRiskItem(
  client: TestClient,
  analysisId: string,
  fields: Partial<Schemas['RiskItemFields']> = {},
): Promise<Schemas['RiskItem']> {
  return client.createRecord('risk-items', { ...ITEM_FIELDS, analysisId, ...fields });
}

/** Creates a draft analysis with one item of score 16 and its action. */
export async function createHighItem(
  client: TestClient,
): Promise<{ item: Schemas['RiskItem']; analysisId: string; actionId: string }> {
  const analysisId = (await createRiskAnalysis(client)).id;
  const action = buildNewAction(client.userId);
  const item = await createRiskItem(client, analysisId, { likelihood: 4, severity: 4, action });
  return { item, analysisId, actionId: action.id };
}

export async function approveRiskAnalysis(client: TestClient, id: string): Promise<Schemas['RiskAnalysis']> {
  return (await client.post(`/risk-analyses/${id}/approve`, {}).expect(200)).body;
}

export async function reviseRiskAnalysis(
  client: TestClient,
  id: string,
  items?: Schemas['RiskItemCopy'][],
): Promise<Schemas['RiskAnalysis']> {
  return (await client.post(`/risk-analyses/${id}/revise`, { ...ANALYSIS_DATES, id: randomUUID(), items }).expect(200))
    .body;
}
