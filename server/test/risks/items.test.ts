import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { buildNewAction, createAction } from '../actions/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient } from '../support/organization.js';
import { createHighItem, createRiskAnalysis, createRiskItem, ITEM_FIELDS } from './factories.js';

const ACTION_REQUIRED = { status: 422, errors: [{ field: 'action', code: 'risk_action_required' }] };

let admin: TestClient;

beforeEach(async () => {
  admin = await createAdminClient();
});

async function putNewItem(method: Schemas['RiskMethod'], fields: object): Promise<Awaited<Test>> {
  const analysisId = (await createRiskAnalysis(admin, { method })).id;
  return admin.put(`/risk-items/${randomUUID()}`, { ...ITEM_FIELDS, analysisId, ...fields });
}

function putItemEdit({ id, analysisId, version }: Schemas['RiskItem'], fields: object): Test {
  return admin.put(`/risk-items/${id}`, { ...ITEM_FIELDS, analysisId, baseVersion: version, ...fields });
}

describe('the 5×5 matrix', () => {
  it.each([
    [2, 3, 6, 'low'],
    [2, 4, 8, 'medium'],
    [3, 4, 12, 'medium'],
  ])('saves %i × %i without an action as %i, %s', async (likelihood, severity, score, level) => {
    const response = await putNewItem('matrix', { likelihood, severity });

    expect(response.body).toMatchObject({ score, level, isActionRequired: false });
  });

  it('refuses score 15 without an action, and stores nothing', async () => {
    const response = await putNewItem('matrix', { likelihood: 3, severity: 5 });

    expect(response.body).toMatchObject(ACTION_REQUIRED);
    expect(await admin.listRecords('riskItem')).toEqual([]);
  });

  it('calculates the residual risk', async () => {
    const response = await putNewItem('matrix', { residualLikelihood: 1, residualSeverity: 3 });

    expect(response.body).toMatchObject({ residualScore: 3, residualLevel: 'low' });
  });

  it.each([
    [{ likelihood: 6 }, 'likelihood', 'invalid'],
    [{ likelihood: 2.5 }, 'likelihood', 'invalid'],
    [{ severity: 7 }, 'severity', 'invalid'],
    [{ frequency: 2 }, 'frequency', 'invalid'],
    [{ score: 1 }, 'score', 'invalid'],
    [{ residualLikelihood: 1 }, 'residualSeverity', 'required'],
  ])('returns 422 for %j', async (fields, field, code) => {
    const response = await putNewItem('matrix', fields);

    expect(response.body).toMatchObject({ status: 422, errors: [{ field, code }] });
  });
});

describe('Fine-Kinney', () => {
  it.each([
    [0.1, 3, 3, 0.9, 'acceptable'],
    [3, 6, 1, 18, 'acceptable'],
    [10, 2, 1, 20, 'possible'],
    [10, 1, 7, 70, 'substantial'],
    [6, 2, 15, 180, 'substantial'],
    [0.2, 10, 100, 200, 'high'],
    [10, 1, 40, 400, 'high'],
    [6, 10, 7, 420, 'veryHigh'],
  ])('rates %d × %d × %d as %d, %s', async (likelihood, frequency, severity, score, level) => {
    const action = buildNewAction(admin.userId);

    const response = await putNewItem('fineKinney', { likelihood, frequency, severity, action });

    expect(response.body).toMatchObject({ score, level, isActionRequired: score >= 200 });
  });

  it('refuses score 200 without an action', async () => {
    const response = await putNewItem('fineKinney', { likelihood: 1, frequency: 2, severity: 100 });

    expect(response.body).toMatchObject(ACTION_REQUIRED);
  });

  it('requires a frequency', async () => {
    const response = await putNewItem('fineKinney', { likelihood: 1, severity: 3 });

    expect(response.body).toMatchObject({ status: 422, errors: [{ field: 'frequency', code: 'required' }] });
  });
});

describe('the action of a high item', () => {
  it('is saved by the same request', async () => {
    const { item, actionId } = await createHighItem(admin);

    expect(item).toMatchObject({ score: 16, level: 'high' });
    expect(await admin.listRecords('action')).toMatchObject([
      { id: actionId, sourceType: 'riskItem', sourceId: item.id },
    ]);
  });

  it('rolls the item back if its owner is unknown', async () => {
    const response = await putNewItem('matrix', { action: buildNewAction(randomUUID()) });

    expect(response.body).toMatchObject({ status: 422, errors: [{ field: 'action.ownerUserId' }] });
    expect(await admin.listRecords('riskItem')).toEqual([]);
  });

  it('is required when an edit raises the score', async () => {
    const item = await createRiskItem(admin, (await createRiskAnalysis(admin)).id);

    const response = await putItemEdit(item, { likelihood: 5, severity: 3 });

    expect(response.body).toMatchObject(ACTION_REQUIRED);
  });

  it('is not required again by an edit', async () => {
    const { item } = await createHighItem(admin);

    const response = await putItemEdit(item, { likelihood: 5, severity: 4 });

    expect(response.body).toMatchObject({ score: 20 });
  });

  it('is not overwritten by a repeated PUT', async () => {
    const { item, actionId } = await createHighItem(admin);

    await putItemEdit(item, { action: buildNewAction(admin.userId, { id: actionId }) }).expect(200);

    expect(await admin.listRecords('action')).toMatchObject([{ id: actionId, version: 1 }]);
  });

  it('cannot be deleted while it is the only one', async () => {
    const { actionId } = await createHighItem(admin);

    const response = await admin.delete(`/actions/${actionId}`);

    expect(response.body).toMatchObject({ status: 409, code: 'risk_only_action' });
  });

  it('can be deleted once there is another', async () => {
    const { item, actionId } = await createHighItem(admin);
    await createAction(admin, { sourceType: 'riskItem', sourceId: item.id });

    const response = await admin.delete(`/actions/${actionId}`);

    expect(response.status).toBe(204);
  });

  it('outlives the item', async () => {
    const { item, actionId } = await createHighItem(admin);

    await admin.delete(`/risk-items/${item.id}`).expect(204);

    expect(await admin.listRecords('action')).toMatchObject([{ id: actionId }]);
  });
});
