import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { buildNewAction, createAction } from '../actions/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import {
  ANALYSIS_DATES,
  ANALYSIS_FIELDS,
  approveRiskAnalysis,
  createHighItem,
  createRiskAnalysis,
  createRiskItem,
  ITEM_FIELDS,
  reviseRiskAnalysis,
} from './factories.js';

let admin: TestClient;
let item: Schemas['RiskItem'];
let analysisId: string;

beforeEach(async () => {
  admin = await createAdminClient();
  ({ item, analysisId } = await createHighItem(admin));
});

it('returns 409 when revising a draft', async () => {
  const response = await admin.post(`/risk-analyses/${analysisId}/revise`, { ...ANALYSIS_DATES, id: randomUUID() });

  expect(response.body).toMatchObject({ status: 409, code: 'risk_analysis_not_approved' });
});

describe('a revision', () => {
  let revision: Schemas['RiskAnalysis'];
  let revisedItemId: string;

  beforeEach(async () => {
    revisedItemId = randomUUID();
    await approveRiskAnalysis(admin, analysisId);
    revision = await reviseRiskAnalysis(admin, analysisId, [{ sourceId: item.id, id: revisedItemId }]);
  });

  it('is a draft with a copy of each item', async () => {
    expect(revision).toMatchObject({ status: 'draft', revision: 2, previousId: analysisId });
    expect(await admin.listRecords('riskItem')).toContainEqual(
      expect.objectContaining({ id: revisedItemId, analysisId: revision.id, originId: item.id, score: 16 }),
    );
  });

  it('edits a high item under its earlier action, leaving the approved item unchanged', async () => {
    const fields = { ...ITEM_FIELDS, analysisId: revision.id, likelihood: 5, severity: 5 };

    await admin.put(`/risk-items/${revisedItemId}`, fields).expect(200);

    expect(await admin.listRecords('riskItem')).toContainEqual(item);
  });

  it('supersedes the previous one when it is approved', async () => {
    await approveRiskAnalysis(admin, revision.id);

    const analyses = await admin.listRecords('riskAnalysis');
    expect(analyses.filter((analysis) => analysis.isSuperseded)).toMatchObject([{ id: analysisId }]);
  });

  it('replaces the review deadline when it is approved', async () => {
    await approveRiskAnalysis(admin, revision.id);

    const deadlines = await admin.listRecords('deadline');
    expect(deadlines.filter(({ kind }) => kind === 'riskReview')).toMatchObject([{ linkId: revision.id }]);
  });

  it('is the only successor of its analysis', async () => {
    const response = await admin.post(`/risk-analyses/${analysisId}/revise`, { ...ANALYSIS_DATES, id: randomUUID() });

    expect(response.body).toMatchObject({ status: 409, code: 'risk_analysis_revised' });
  });

  it('keeps its unit', async () => {
    const unitId = (await createUnit(admin)).id;

    const response = await admin.put(`/risk-analyses/${revision.id}`, { ...ANALYSIS_FIELDS, unitId });

    expect(response.body).toMatchObject({ status: 422, errors: [{ field: 'unitId', code: 'risk_unit_locked' }] });
  });

  it('moves its actions to the earlier item when it is deleted', async () => {
    await createAction(admin, { sourceType: 'riskItem', sourceId: revisedItemId });

    await admin.delete(`/risk-analyses/${revision.id}`).expect(204);

    expect(await admin.listRecords('action')).toMatchObject([{ sourceId: item.id }, { sourceId: item.id }]);
  });
});

describe('a copy to another unit', () => {
  let body: Schemas['RiskAnalysisCopy'];

  beforeEach(async () => {
    body = { ...ANALYSIS_DATES, id: randomUUID(), unitId: (await createUnit(admin)).id };
  });

  it('is a first draft, with its own action for a high item', async () => {
    const copy = { sourceId: item.id, id: randomUUID(), action: buildNewAction(admin.userId) };

    const response = await admin.post(`/risk-analyses/${analysisId}/copy`, { ...body, items: [copy] });

    expect(response.body).toMatchObject({ ...body, status: 'draft', revision: 1 });
    expect(await admin.listRecords('action')).toContainEqual(
      expect.objectContaining({ id: copy.action.id, sourceId: copy.id, unitId: body.unitId }),
    );
  });

  it('is refused without an action for a high item', async () => {
    const response = await admin.post(`/risk-analyses/${analysisId}/copy`, body);

    expect(response.body).toMatchObject({ status: 422, errors: [{ code: 'risk_action_required' }] });
    expect(await admin.listRecords('riskAnalysis')).toHaveLength(1);
  });

  it('cannot replace an existing analysis', async () => {
    const response = await admin.post(`/risk-analyses/${analysisId}/copy`, { ...body, id: analysisId });

    expect(response.body).toMatchObject({ status: 409, code: 'duplicate' });
  });

  it('gives the readers of its unit the photos', async () => {
    const ops = await createMemberClient(admin, 'ops', { unitScope: [body.unitId] });
    const source = await createRiskAnalysis(admin, { unitId: (await createUnit(admin)).id });
    const photoUrl = await admin.uploadFile();
    await createRiskItem(admin, source.id, { photoUrls: [photoUrl] });

    await admin.post(`/risk-analyses/${source.id}/copy`, body).expect(200);

    expect((await ops.downloadFile(photoUrl)).status).toBe(200);
  });

  it('is returned again by a replay', async () => {
    const path = `/risk-analyses/${(await createRiskAnalysis(admin)).id}/copy`;
    await admin.post(path, body).set('Idempotency-Key', body.id).expect(200);

    const response = await admin.post(path, body).set('Idempotency-Key', body.id);

    expect(response.body).toMatchObject({ id: body.id });
  });
});
