import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { clock } from '../support/test-server.js';
import {
  createDocument,
  createInstruction,
  createPerson,
  createPpeIssue,
  createQualification,
  PPE_ITEM_FIELDS,
  setEmployment,
} from './factories.js';

let admin: TestClient;
let personId: string;

beforeEach(async () => {
  admin = await createAdminClient();
  personId = (await createPerson(admin)).id;
});

async function listDeadlineLinkIds(): Promise<string[]> {
  return (await admin.listRecords('deadline')).map((deadline) => deadline.linkId);
}

describe('a qualification', () => {
  it('passes its deadline to a renewal of the same kind', async () => {
    await createQualification(admin, personId, { kind: 'İlk yardım', expiresAt: '2027-03-01' });

    const renewal = await createQualification(admin, personId, { kind: 'İLK YARDIM', expiresAt: '2030-03-01' });

    expect(await listDeadlineLinkIds()).toEqual([renewal.id]);
  });

  it('is current again once its renewal is deleted', async () => {
    const original = await createQualification(admin, personId, { expiresAt: '2027-03-01' });
    const renewal = await createQualification(admin, personId, { expiresAt: '2030-03-01' });

    await admin.delete(`/qualifications/${renewal.id}`);

    expect(await listDeadlineLinkIds()).toEqual([original.id]);
  });

  it('has no deadline once the person has left', async () => {
    await createQualification(admin, personId, { expiresAt: '2030-03-01' });

    await setEmployment(admin, personId, { status: 'terminated' });

    expect(await listDeadlineLinkIds()).toEqual([]);
  });

  it('of a person without a unit is refused for a member with a unit scope', async () => {
    const hr = await createMemberClient(admin, 'hr', { unitScope: [(await createUnit(admin)).id] });

    await hr.put(`/qualifications/${randomUUID()}`, { personId, kind: 'First aid' }).expect(403);
  });
});

describe('protective equipment', () => {
  it('is issued to several people as one record each', async () => {
    const issues = [personId, (await createPerson(admin)).id].map((id) => ({ id: randomUUID(), personId: id }));

    await admin.post('/ppe-issues', { ...PPE_ITEM_FIELDS, issues }).expect(204);

    expect(await admin.listRecords('ppeIssue')).toEqual(
      expect.arrayContaining(issues.map((issue) => expect.objectContaining(issue))),
    );
  });

  it('is issued to nobody if one recipient is unknown', async () => {
    const issues = [personId, randomUUID()].map((id) => ({ id: randomUUID(), personId: id }));

    await admin.post('/ppe-issues', { ...PPE_ITEM_FIELDS, issues }).expect(404);

    expect(await admin.listRecords('ppeIssue')).toEqual([]);
  });

  it('passes its deadline to its replacement', async () => {
    await createPpeIssue(admin, personId, { issuedAt: '2026-01-01' });

    const replacement = await createPpeIssue(admin, personId, { issuedAt: '2027-01-01' });

    expect(await listDeadlineLinkIds()).toEqual([replacement.id]);
  });

  it('cannot be due before it is issued', async () => {
    const body = { ...PPE_ITEM_FIELDS, personId, replaceBy: '2020-01-01' };

    const response = await admin.put(`/ppe-issues/${randomUUID()}`, body);

    expect(response.body.errors).toMatchObject([{ field: 'replaceBy', code: 'replacement_before_issue' }]);
  });
});

describe('an instruction', () => {
  let path: string;

  beforeEach(async () => {
    path = `/instructions/${(await createInstruction(admin)).id}`;
  });

  it('keeps the acknowledgements of two phones', async () => {
    const safety = await createMemberClient(admin, 'safety');
    const otherPersonId = (await createPerson(admin)).id;

    await Promise.all([
      admin.post(`${path}/acknowledge`, { personIds: [personId] }),
      safety.post(`${path}/acknowledge`, { personIds: [otherPersonId] }),
    ]);

    const acknowledgements = await admin.listRecords('acknowledgement');
    expect(new Set(acknowledgements.map((row) => row.personId))).toEqual(new Set([personId, otherPersonId]));
  });

  it('keeps the earlier time of a person who is recorded twice', async () => {
    const acknowledgedAt = '2026-06-01T08:00:00.000Z';
    await admin.post(`${path}/acknowledge`, { personIds: [personId] });

    await admin.post(`${path}/acknowledge`, { personIds: [personId], acknowledgedAt });

    expect(await admin.listRecords('acknowledgement')).toMatchObject([{ acknowledgedAt }]);
  });

  it("caps an acknowledgement's time at the server's", async () => {
    await admin.post(`${path}/acknowledge`, { personIds: [personId], acknowledgedAt: '2099-01-01T00:00:00Z' });

    const [acknowledgement] = await admin.listRecords('acknowledgement');

    expect(Date.parse(acknowledgement!.acknowledgedAt)).toBeLessThanOrEqual(clock.getNow().getTime());
  });

  it('loses a withdrawn acknowledgement', async () => {
    await admin.post(`${path}/acknowledge`, { personIds: [personId] });

    await admin.post(`${path}/withdraw-acknowledgement`, { personId });

    expect(await admin.listRecords('acknowledgement')).toEqual([]);
  });

  it('is deleted with its acknowledgements', async () => {
    await admin.post(`${path}/acknowledge`, { personIds: [personId] });
    const { cursor } = await admin.pullChanges();

    await admin.delete(path).expect(204);

    expect((await admin.pullChanges(cursor)).removedIds.acknowledgement).toHaveLength(1);
  });
});

describe('a document', () => {
  it('has a deadline on its expiry date', async () => {
    const document = await createDocument(admin, { expiresAt: '2030-03-01' });

    expect(await admin.listRecords('deadline')).toMatchObject([{ linkId: document.id, dueDate: '2030-03-01' }]);
  });

  it('of the company cannot be moved to a person by HR', async () => {
    const hr = await createMemberClient(admin, 'hr');
    const { id, name, url, version } = await createDocument(admin);

    await hr
      .put(`/documents/${id}`, { ownerType: 'person', ownerId: personId, name, url, baseVersion: version })
      .expect(403);
  });
});
