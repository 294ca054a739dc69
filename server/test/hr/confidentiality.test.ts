import { beforeAll, describe, expect, it } from 'vitest';
import type { Role, Schemas } from '../../src/api.js';
import { createClientPerRole } from '../access/organization-fixture.js';
import { createNationalId } from '../personnel/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient } from '../support/organization.js';
import {
  approveRequest,
  createOffer,
  createOfferRequest,
  getPendingRequest,
  OFFER_FIELDS,
  rejectRequest,
  setApprovers,
} from './factories.js';

const SALARY_TEXT = String(OFFER_FIELDS.salary);
const EXCLUDED_ROLES: Role[] = ['safety', 'hazmat', 'ops', 'field', 'physician'];

describe('after a hire that an ops manager approved', () => {
  let clients: Record<Role, TestClient>;
  let cvUrl: string;
  let adminFeed: Schemas['FeedPage'];

  beforeAll(async () => {
    const admin = await createAdminClient();
    clients = await createClientPerRole(admin);
    const { hr, ops } = clients;
    await setApprovers(admin, 'hire', [ops]);
    cvUrl = await hr.uploadFile();
    const offer = await createOffer(hr, { cvUrl });
    await hr.post(`/offers/${offer.id}/submit`).expect(200);
    await approveRequest(admin, await getPendingRequest(hr, offer.id)).expect(200);
    await hr.post(`/applications/${offer.applicationId}/request-hire`, { nationalId: createNationalId() }).expect(200);
    await approveRequest(ops, await getPendingRequest(hr, offer.applicationId)).expect(200);
    adminFeed = await admin.pullChanges();
  });

  async function fetchAllHistories(client: TestClient): Promise<string> {
    const paths = Object.entries<{ id: string }[]>(adminFeed.records).flatMap(([type, records]) =>
      records.map(({ id }) => `/audit-events/${type}/${id}`),
    );
    return (await Promise.all(paths.map((path) => client.get(path)))).map((response) => response.text).join();
  }

  function listSecrets(text: string): string[] {
    return [SALARY_TEXT, cvUrl].filter((secret) => text.includes(secret));
  }

  it('has the salary and CV in the history that HR reads', async () => {
    expect(listSecrets(await fetchAllHistories(clients.hr))).toHaveLength(2);
  });

  it.each(EXCLUDED_ROLES)('has no salary or CV in the feed of %s', async (role) => {
    expect(listSecrets(JSON.stringify(await clients[role].pullChanges()))).toEqual([]);
  });

  it.each(EXCLUDED_ROLES)('has no salary or CV in any history that %s reads', async (role) => {
    expect(listSecrets(await fetchAllHistories(clients[role]))).toEqual([]);
  });

  it.each(EXCLUDED_ROLES)('refuses the CV download to %s', async (role) => {
    expect((await clients[role].downloadFile(cvUrl)).status).toBe(404);
  });
});

describe('an offer request', () => {
  it('leaves the salary and the rejection reason out of its notifications', async () => {
    const admin = await createAdminClient();
    const hr = await createMemberClient(admin, 'hr');

    await rejectRequest(admin, await createOfferRequest(hr), `${SALARY_TEXT} is too high`);

    expect([...(await admin.listRecords('notification')), ...(await hr.listRecords('notification'))]).toMatchObject([
      { title: 'Offer waits for your decision', body: 'Zeynep Arslan' },
      { title: 'Offer rejected', body: 'Zeynep Arslan' },
    ]);
  });

  it('is hidden from its approver once their role is ops', async () => {
    const admin = await createAdminClient();
    const approver = await createMemberClient(admin, 'hr');
    await setApprovers(admin, 'offer', [approver]);
    await createOfferRequest(admin);

    await admin.put(`/members/${approver.userId}`, { role: 'ops', unitScope: [] }).expect(200);

    expect(await approver.listRecords('approvalRequest')).toEqual([]);
  });
});
