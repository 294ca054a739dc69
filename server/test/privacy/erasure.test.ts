import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { createDeclaration } from '../hazmat/factories.js';
import { createMedicalNote, MEDICAL_NOTE_FIELDS } from '../health/factories.js';
import { createCandidate, createHireRequest } from '../hr/factories.js';
import { createIncident, INCIDENT_FIELDS, SGK_NOTICE } from '../incidents/factories.js';
import { fetchAccount, inviteMember } from '../organization/factories.js';
import { createDocument, createPerson, setEmployment } from '../personnel/factories.js';
import { attachCertificate, createCertifiedAttendance } from '../safety/factories.js';
import { sendRequest, type TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient } from '../support/organization.js';
import { clock, getRuntime, runScheduledJob } from '../support/test-server.js';
import { dumpDatabase, dumpFileStore, filterLines } from './dumps.js';
import {
  buildOwnFields,
  buildPersonSubject,
  completeRequest,
  createDeletionRequest,
  eraseSubject,
  fetchPreview,
  SUBJECT,
} from './factories.js';

const { fullName } = SUBJECT;

let admin: TestClient;
let person: Schemas['PersonWithIdentity'];

beforeEach(async () => {
  admin = await createAdminClient();
  person = await createPerson(admin, SUBJECT);
});

async function fetchPersonPreview(): Promise<Schemas['ErasurePreview']> {
  return fetchPreview(admin, await createDeletionRequest(admin, buildPersonSubject(person)));
}

async function listNames(client: TestClient): Promise<string[]> {
  return (await client.listRecords('person')).map((record) => record.fullName).sort();
}

describe('the preview', () => {
  it('counts what is deleted and what is anonymized', async () => {
    await createDocument(admin, { ownerType: 'person', ownerId: person.id });
    await createIncident(admin, { type: 'accident', personId: person.id });

    expect(await fetchPersonPreview()).toMatchObject({
      deleted: [{ recordType: 'document', count: 1 }],
      anonymized: [
        { recordType: 'person', count: 1 },
        { recordType: 'incident', count: 1 },
      ],
      fileCount: 1,
      resultEmail: SUBJECT.email,
    });
  });

  it('lists only the retention periods that are still running', async () => {
    clock.setNow('2027-01-09T09:00:00Z');
    await setEmployment(admin, person.id, { status: 'terminated', terminationDate: '2016-05-31' });

    expect((await fetchPersonPreview()).retentionPeriods).toEqual([{ kind: 'health', endsAt: '2031-05-31' }]);
  });

  it('neither counts nor lists medical notes', async () => {
    const physician = await createMemberClient(admin, 'physician');
    await createMedicalNote(physician, person.id);
    const personId = (await createPerson(admin)).id;
    await physician.createRecord('medical-notes', {
      ...MEDICAL_NOTE_FIELDS,
      personId,
      text: `Infected by ${fullName}`,
    });

    expect(await fetchPersonPreview()).toMatchObject({
      deleted: [],
      fileCount: 0,
      mentions: [],
    });
  });

  it('must be reviewed again once another record names the person', async () => {
    const request = await createDeletionRequest(admin, buildPersonSubject(person));
    const { hash } = await fetchPreview(admin, request);
    await createIncident(admin, { witnesses: fullName });

    expect((await completeRequest(admin, request, hash)).body).toMatchObject({ status: 409, code: 'preview_outdated' });
  });
});

describe('a namesake', () => {
  it('keeps their file and the mentions that the admin keeps', async () => {
    await createPerson(admin, { fullName });
    const kept = await createIncident(admin, { witnesses: fullName });
    await createIncident(admin, { witnesses: `Cemal Bulut, ${fullName}` });

    await eraseSubject(admin, buildPersonSubject(person), { keptKeys: [`incident:${kept.id}`] });

    expect(await listNames(admin)).toEqual(['Deleted person', fullName]);
    expect((await admin.listRecords('incident')).map(({ witnesses }) => witnesses).sort()).toEqual([
      'Cemal Bulut, [deleted]',
      fullName,
    ]);
  });

  it('limits the suggested mentions to those with an identifier that they do not share', async () => {
    await createPerson(admin, { fullName });
    await createIncident(admin, { witnesses: fullName });
    await createDeclaration(admin, { driverName: fullName, driverNationalId: SUBJECT.nationalId });

    expect((await fetchPersonPreview()).mentions).toMatchObject([
      { recordType: 'incident', excerpts: [fullName], isSuggested: false },
      { recordType: 'transportDeclaration', isSuggested: true },
    ]);
  });

  it('is erased if the admin identifies them as the subject', async () => {
    const candidate = await createCandidate(admin, { fullName });

    await eraseSubject(admin, buildPersonSubject(person), { includedIds: [candidate.id] });

    expect(await admin.listRecords('candidate')).toEqual([]);
  });
});

describe('a candidate', () => {
  it('is deleted with their application, offer, hire request and provisional personnel file', async () => {
    await createHireRequest(admin);
    const [candidate] = await admin.listRecords('candidate');

    await eraseSubject(admin, { subjectType: 'candidate', subjectId: candidate!.id });

    const { records } = await admin.pullChanges();
    expect(
      [records.candidate, records.application, records.offer, records.approvalRequest].flatMap<unknown>(
        (list) => list ?? [],
      ),
    ).toEqual([]);
    expect(await listNames(admin)).toEqual([fullName]);
  });

  it('is removed from the audit events after their record was deleted', async () => {
    const email = 'tanju@example.com';
    const { id } = await createCandidate(admin, { fullName: 'Tanju Erdemli', email, notes: 'Lives in Darıca' });
    await admin.delete(`/candidates/${id}`).expect(204);

    await eraseSubject(admin, { subjectType: 'other', subjectName: 'tanju erdemli', email });

    expect(filterLines(await dumpDatabase(), ['Tanju', 'Darıca'])).toEqual([]);
  });
});

describe('a member', () => {
  it('loses the account with the last membership', async () => {
    const member = await createMemberClient(admin, 'field');

    await eraseSubject(admin, buildOwnFields(member));

    await sendRequest('get', '/me', member.token).expect(401);
  });

  it('keeps the account and their data in another organization', async () => {
    const member = await createMemberClient(admin, 'field', { name: fullName, email: SUBJECT.email });
    const otherAdmin = await createAdminClient();
    await createMemberClient(otherAdmin, 'field', { email: member.email });
    await createPerson(otherAdmin, SUBJECT);

    await eraseSubject(admin, buildOwnFields(member));

    expect(await fetchAccount(member)).toMatchObject({
      user: { name: fullName },
      memberships: [{ orgId: otherAdmin.orgId }],
    });
    expect(await listNames(otherAdmin)).toEqual([fullName]);
    expect(JSON.stringify(await admin.pullChanges())).not.toContain(member.email);
  });

  it('can be invited again without regaining their earlier records', async () => {
    const member = await createMemberClient(admin, 'field');
    await createMemberClient(await createAdminClient(), 'field', { email: member.email });
    await createIncident(member);
    await eraseSubject(admin, buildOwnFields(member));

    await inviteMember(admin, { email: member.email }).expect(200);

    expect(await member.listRecords('incident')).toEqual([]);
  });

  it.each([
    ['last_admin', 'field'],
    ['own_deletion', 'admin'],
  ] as const)('gets %s when completing their own request beside another %s', async (code, otherRole) => {
    await createMemberClient(admin, otherRole);
    const request = await createDeletionRequest(admin, buildOwnFields(admin));
    const { hash, blocker } = await fetchPreview(admin, request);

    expect(blocker).toBe(code);
    expect((await completeRequest(admin, request, hash)).body).toMatchObject({ status: 409, code });
  });
});

describe('a write that arrives after the deletion', () => {
  it('cannot edit the anonymized person', async () => {
    await eraseSubject(admin, buildPersonSubject(person));

    const response = await admin.put(`/people/${person.id}`, { ...SUBJECT, baseVersion: person.version });

    expect(response.body).toMatchObject({ status: 409, code: 'record_anonymized' });
  });

  it('cannot add a document to the anonymized person', async () => {
    await eraseSubject(admin, buildPersonSubject(person));
    const fields = { ownerType: 'person', ownerId: person.id, name: 'ID card', url: await admin.uploadFile() };

    expect((await admin.put(`/documents/${randomUUID()}`, fields)).body).toMatchObject({
      status: 409,
      code: 'record_anonymized',
    });
  });

  it('does not attach a certificate', async () => {
    const attendance = await createCertifiedAttendance(admin, person);
    await eraseSubject(admin, buildPersonSubject(person));

    expect(await attachCertificate(admin, attendance)).toMatchObject({ certificateUrl: null, isAnonymized: true });
  });

  it('edits a redacted record only from its redacted version', async () => {
    const { id, version } = await createIncident(admin, { witnesses: fullName });
    await eraseSubject(admin, buildPersonSubject(person));

    const response = await admin.put(`/incidents/${id}`, {
      ...INCIDENT_FIELDS,
      witnesses: fullName,
      baseVersion: version,
    });

    expect(response.body).toMatchObject({ status: 409, code: 'record_redacted' });
    await admin.put(`/incidents/${id}`, { ...INCIDENT_FIELDS, baseVersion: version + 1 }).expect(200);
  });

  it('can still record the SGK notice of an anonymized accident', async () => {
    const { id } = await createIncident(admin, { type: 'accident', personId: person.id });
    await eraseSubject(admin, buildPersonSubject(person));

    await admin.post(`/incidents/${id}/record-sgk-notice`, SGK_NOTICE).expect(200);
  });
});

it('leaves a personnel file unchanged whose id a member reused for their request', async () => {
  const member = await createMemberClient(admin, 'field');
  await member.put(`/deletion-requests/${person.id}`, buildOwnFields(member)).expect(200);
  const listPersonRows = async (): Promise<string[]> =>
    filterLines(filterLines(await dumpDatabase(), [person.id]), [fullName]);
  const expected = await listPersonRows();

  await completeRequest(admin, person, (await fetchPreview(admin, person)).hash).expect(200);

  expect(await listPersonRows()).toEqual(expected);
});

it('deletes the bytes of a file later if the file store fails', async () => {
  await createDocument(admin, { ownerType: 'person', ownerId: person.id });
  const stub = vi.spyOn(getRuntime().fileStorage, 'deleteFile').mockRejectedValue(new Error('EIO'));
  await eraseSubject(admin, buildPersonSubject(person));
  expect(await dumpFileStore(admin.orgId)).toHaveLength(1);
  stub.mockRestore();

  await runScheduledJob('retryDeletionOutboxes');

  expect(await dumpFileStore(admin.orgId)).toEqual([]);
});

it('flags the anonymized person, member and accident in the feed, and no other record', async () => {
  const member = await createMemberClient(admin, 'field');
  await admin.put(`/members/${member.userId}`, { role: 'field', unitScope: [], personId: person.id }).expect(200);
  await createIncident(admin, { type: 'accident', personId: person.id });
  await createIncident(admin, { personId: (await createPerson(admin)).id, type: 'accident' });

  await eraseSubject(admin, buildPersonSubject(person));

  const { records } = await admin.pullChanges();
  const flags = [records.person, records.member, records.incident].map((items) =>
    items!.map((item) => item.isAnonymized).sort(),
  );
  expect(flags).toEqual(Array(3).fill([false, true]));
});
