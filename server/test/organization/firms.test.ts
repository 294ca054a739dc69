import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient } from '../support/organization.js';
import { openSocket, waitForEvent } from '../support/sockets.js';
import { buildFirmFields, createFirm, fetchAccount, inviteMember } from './factories.js';

let admin: TestClient;
let firm: Schemas['Firm'];
let consultant: TestClient;

beforeEach(async () => {
  admin = await createAdminClient();
  firm = await createFirm(admin);
  consultant = await createMemberClient(admin, 'safety', { firmId: firm.id });
});

it("marks all of an unlinked firm's consultants as without access in the feed", async () => {
  await createMemberClient(admin, 'physician', { firmId: firm.id });
  const { cursor } = await admin.pullChanges();

  await admin.post(`/firms/${firm.id}/unlink`).expect(200);

  expect((await admin.pullChanges(cursor)).records.member).toMatchObject([{ hasAccess: false }, { hasAccess: false }]);
});

it("disconnects a consultant's socket on unlinking", async () => {
  const socket = openSocket(consultant.token);
  await waitForEvent(socket, 'connect');
  const reason = waitForEvent(socket, 'disconnect');

  await admin.post(`/firms/${firm.id}/unlink`).expect(200);

  expect(await reason).toBe('io server disconnect');
});

it("keeps another organization's link to the same firm on unlinking", async () => {
  const otherAdmin = await createAdminClient();
  const otherLink = await createFirm(otherAdmin, { taxNo: firm.taxNo });
  await inviteMember(otherAdmin, { email: consultant.email, firmId: otherLink.id }).expect(200);

  await admin.post(`/firms/${firm.id}/unlink`).expect(200);

  expect((await fetchAccount(consultant)).memberships).toMatchObject([{ orgId: otherAdmin.orgId }]);
});

it('restores access when the firm is linked again', async () => {
  await admin.post(`/firms/${firm.id}/unlink`).expect(200);

  await admin.post(`/firms/${firm.id}/link`).expect(200);

  expect((await consultant.get('/changes')).status).toBe(200);
});

it('leaves a deactivated consultant without access when the firm is linked again', async () => {
  await admin.post(`/firms/${firm.id}/unlink`).expect(200);
  await admin.post(`/members/${consultant.userId}/deactivate`).expect(200);

  await admin.post(`/firms/${firm.id}/link`).expect(200);

  expect((await consultant.get('/changes')).status).toBe(404);
});

it('returns 422 for an invitation to an unlinked firm', async () => {
  await admin.post(`/firms/${firm.id}/unlink`).expect(200);

  const response = await inviteMember(admin, { firmId: firm.id });

  expect(response.body.errors).toMatchObject([{ field: 'firmId', code: 'firm_unlinked' }]);
});

it('returns 422 for a second firm with the same tax number', async () => {
  const response = await admin.put(`/firms/${randomUUID()}`, { ...buildFirmFields(), taxNo: firm.taxNo });

  expect(response.body.errors).toMatchObject([{ field: 'taxNo', code: 'firm_exists' }]);
});

it('returns 409 for deleting a firm that has consultants', async () => {
  expect((await admin.delete(`/firms/${firm.id}`)).body).toMatchObject({ status: 409, code: 'record_in_use' });
});
