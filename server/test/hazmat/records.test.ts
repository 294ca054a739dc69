import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { beforeEach, describe, expect, it } from 'vitest';
import { decryptCredentials, encryptCredentials } from '../../src/modules/hazmat/credentials/encryption.js';
import { isExemptByPoints } from '../../src/modules/hazmat/declarations/loads.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient } from '../support/organization.js';
import { getRuntime, logLines } from '../support/test-server.js';
import { EXEMPTION_CASES } from './exemption-cases.js';
import {
  createMaterial,
  createWorkPlanItem,
  CREDENTIALS,
  MATERIAL_FIELDS,
  WORK_PLAN_ITEM_FIELDS,
} from './factories.js';

let admin: TestClient;

beforeEach(async () => {
  admin = await createAdminClient();
});

describe('the 1.1.3.6 exemption', () => {
  it.each(EXEMPTION_CASES)('is decided for %s', (_name, fields, isExempt) => {
    expect(isExemptByPoints(fields)).toBe(isExempt);
  });
});

describe('a completed work plan item', () => {
  let path: string;

  beforeEach(async () => {
    path = `/work-plan-items/${(await createWorkPlanItem(admin)).id}`;
    await admin.post(`${path}/complete`).expect(200);
  });

  it('stays done when it is edited', async () => {
    expect((await admin.put(path, { ...WORK_PLAN_ITEM_FIELDS, month: 4 })).body).toMatchObject({
      month: 4,
      status: 'done',
    });
  });

  it('accepts a second completion', async () => {
    expect((await admin.post(`${path}/complete`)).body.status).toBe('done');
  });

  it('can be reopened', async () => {
    expect((await admin.post(`${path}/reopen`)).body.status).toBe('planned');
  });
});

describe('a material', () => {
  it('keeps the leading zeros of UN 0081 through an edit', async () => {
    const { id } = await createMaterial(admin);

    const response = await admin.put(`/materials/${id}`, { ...MATERIAL_FIELDS, unNumber: '0081' });

    expect(response.body.unNumber).toBe('0081');
  });

  it("publishes its safety data sheet's review date as a deadline", async () => {
    const { id } = await createMaterial(admin, { safetyDataSheetReviewAt: '2099-03-01' });

    expect(await admin.listRecords('deadline')).toMatchObject([{ linkId: id, dueDate: '2099-03-01' }]);
  });

  it('requires a class', async () => {
    const response = await admin.put(`/materials/${randomUUID()}`, { ...MATERIAL_FIELDS, adrClass: undefined });

    expect(response.body).toMatchObject({ status: 422, errors: [{ field: 'adrClass' }] });
  });
});

describe('U-ETDS credentials', () => {
  it('are reported by their save time only', async () => {
    await admin.put('/transport-credentials', CREDENTIALS).expect(204);

    expect((await admin.get('/transport-setup')).body).toEqual({
      hasAddress: true,
      credentialsSavedAt: expect.any(String),
    });
  });

  it('are in plain text in neither the database, the feed nor the log', async () => {
    await admin.put('/transport-credentials', CREDENTIALS).expect(204);

    const rows = await getRuntime().database.listRows(sql`
      SELECT encode(encrypted_value, 'escape') FROM transport_credentials UNION ALL SELECT event::text FROM audit_events AS event`);

    expect(JSON.stringify([rows, await admin.pullChanges(), logLines])).not.toMatch(/carrier-4711|gizli/);
  });

  it.each([
    ['another secret key', '2'.repeat(64), 'organization-1'],
    ['another organization', '1'.repeat(64), 'organization-2'],
  ])('do not decrypt for %s', (_name, secretKey, orgId) => {
    const encryptedValue = encryptCredentials('1'.repeat(64), 'organization-1', CREDENTIALS);

    expect(decryptCredentials(secretKey, orgId, encryptedValue)).toBeNull();
  });
});
