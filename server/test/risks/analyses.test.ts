import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { configureModule } from '../organization/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import {
  ANALYSIS_FIELDS,
  approveRiskAnalysis,
  createHighItem,
  createRiskAnalysis,
  createRiskItem,
  ITEM_FIELDS,
} from './factories.js';

let admin: TestClient;

beforeEach(async () => {
  admin = await createAdminClient();
});

describe('a draft risk analysis', () => {
  it('refuses a review date before its date', async () => {
    const response = await admin.put(`/risk-analyses/${randomUUID()}`, {
      ...ANALYSIS_FIELDS,
      nextReviewAt: '2027-01-03',
    });

    expect(response.body).toMatchObject({ status: 422, errors: [{ field: 'nextReviewAt' }] });
  });

  it('keeps its method while it has items', async () => {
    const { analysisId } = await createHighItem(admin);

    const response = await admin.put(`/risk-analyses/${analysisId}`, { ...ANALYSIS_FIELDS, method: 'fineKinney' });

    expect(response.body).toMatchObject({ status: 422, errors: [{ field: 'method', code: 'risk_method_locked' }] });
  });

  it('keeps its unit while an item has an action', async () => {
    const { analysisId } = await createHighItem(admin);
    const unitId = (await createUnit(admin)).id;

    const response = await admin.put(`/risk-analyses/${analysisId}`, { ...ANALYSIS_FIELDS, unitId });

    expect(response.body).toMatchObject({ status: 422, errors: [{ field: 'unitId', code: 'risk_unit_locked' }] });
  });

  it('removes its items from a replica when it moves out of scope', async () => {
    const unitId = (await createUnit(admin)).id;
    const ops = await createMemberClient(admin, 'ops', { unitScope: [unitId] });
    const analysisId = (await createRiskAnalysis(admin, { unitId })).id;
    const item = await createRiskItem(admin, analysisId);
    const { cursor } = await ops.pullChanges();

    await admin.put(`/risk-analyses/${analysisId}`, { ...ANALYSIS_FIELDS, unitId: (await createUnit(admin)).id });

    expect((await ops.pullChanges(cursor)).removedIds.riskItem).toEqual([item.id]);
  });

  it('is deleted with its items', async () => {
    const { id } = await createRiskAnalysis(admin);
    await createRiskItem(admin, id, { photoUrls: [await admin.uploadFile()] });

    await admin.delete(`/risk-analyses/${id}`).expect(204);

    expect(await admin.listRecords('riskItem')).toEqual([]);
  });

  it('takes no item from a scoped member while it is organization-wide', async () => {
    const safety = await createMemberClient(admin, 'safety', { unitScope: [(await createUnit(admin)).id] });
    const analysisId = (await createRiskAnalysis(admin)).id;

    const response = await safety.put(`/risk-items/${randomUUID()}`, { ...ITEM_FIELDS, analysisId });

    expect(response.status).toBe(403);
  });
});

describe('approving a risk analysis', () => {
  it('records the approver', async () => {
    const { analysisId } = await createHighItem(admin);

    const analysis = await approveRiskAnalysis(admin, analysisId);

    expect(analysis).toMatchObject({ status: 'approved', approvedBy: admin.userId, signature: null });
  });

  it('returns 409 without items', async () => {
    const { id } = await createRiskAnalysis(admin);

    const response = await admin.post(`/risk-analyses/${id}/approve`);

    expect(response.body).toMatchObject({ status: 409, code: 'risk_analysis_empty' });
  });

  it('returns 422 without a signature that the module requires', async () => {
    await configureModule(admin, 'safety', { requiresSignature: true });
    const { analysisId } = await createHighItem(admin);

    const response = await admin.post(`/risk-analyses/${analysisId}/approve`, {});

    expect(response.body).toMatchObject({ status: 422, errors: [{ code: 'signature_required' }] });
  });

  it('stores the signature', async () => {
    const { analysisId } = await createHighItem(admin);
    const signatureUrl = await admin.uploadFile();

    const response = await admin.post(`/risk-analyses/${analysisId}/approve`, { signatureUrl });

    expect(response.body.signature).toMatchObject({ url: signatureUrl, signerId: admin.userId });
  });

  it('locks the analysis and its items', async () => {
    const { item, analysisId } = await createHighItem(admin);
    await approveRiskAnalysis(admin, analysisId);

    const responses = [
      await admin.put(`/risk-analyses/${analysisId}`, ANALYSIS_FIELDS),
      await admin.post(`/risk-analyses/${analysisId}/approve`, {}),
      await admin.delete(`/risk-analyses/${analysisId}`),
      await admin.put(`/risk-items/${randomUUID()}`, { ...ITEM_FIELDS, analysisId }),
      await admin.put(`/risk-items/${item.id}`, { ...ITEM_FIELDS, analysisId }),
      await admin.delete(`/risk-items/${item.id}`),
    ];

    expect(new Set(responses.map((response) => response.body.code))).toEqual(new Set(['risk_analysis_approved']));
  });

  it('refuses an edit of a locked item under the id of a draft', async () => {
    const { item, analysisId } = await createHighItem(admin);
    await approveRiskAnalysis(admin, analysisId);
    const draft = await createRiskAnalysis(admin);

    const response = await admin.put(`/risk-items/${item.id}`, { ...ITEM_FIELDS, analysisId: draft.id });

    expect(response.body).toMatchObject({ status: 422, errors: [{ field: 'analysisId' }] });
  });
});
