import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { getRuntime } from '../support/test-server.js';
import {
  buildPersonFields,
  createDocument,
  createInstruction,
  createPerson,
  createPpeIssue,
  createQualification,
  movePerson,
  setEmployment,
} from './factories.js';

describe('the national ID', () => {
  it("is absent from a field user's feed", async () => {
    const admin = await createAdminClient();
    const field = await createMemberClient(admin, 'field');
    const person = await createPerson(admin);

    const feedText = JSON.stringify(await field.pullChanges());

    expect(feedText).toContain(person.fullName);
    expect(feedText).not.toContain(person.nationalId);
  });

  it('is audited only under the restricted record type', async () => {
    const person = await createPerson(await createAdminClient());

    const events = await getRuntime().database.listRows(sql`
      SELECT record_type FROM audit_events WHERE record_id = ${person.id} AND field_changes -> 'nationalId' IS NOT NULL`);

    expect(events).toEqual([{ record_type: 'personIdentity' }]);
  });

  it('must have 11 digits', async () => {
    const admin = await createAdminClient();

    const response = await admin.put(`/people/${randomUUID()}`, buildPersonFields({ nationalId: '1234567890' }));

    expect(response.body).toMatchObject({ status: 422, errors: [{ field: 'nationalId' }] });
  });

  it('is unique within an organization', async () => {
    const admin = await createAdminClient();
    await createPerson(admin, { nationalId: '12345678901' });

    const response = await admin.put(`/people/${randomUUID()}`, buildPersonFields({ nationalId: '12345678901' }));

    expect(response.body.errors).toMatchObject([{ field: 'nationalId', code: 'national_id_taken' }]);
  });

  it('may recur in another organization', async () => {
    await createPerson(await createAdminClient(), { nationalId: '12345678901' });

    const person = await createPerson(await createAdminClient(), { nationalId: '12345678901' });

    expect(person.nationalId).toBe('12345678901');
  });
});

it('refuses a status in the PUT', async () => {
  const admin = await createAdminClient();

  await admin.put(`/people/${randomUUID()}`, { ...buildPersonFields(), status: 'terminated' }).expect(422);
});

it('notifies an editor whose change of a restricted field lost a conflict', async () => {
  const admin = await createAdminClient();
  const hr = await createMemberClient(admin, 'hr');
  const fields = buildPersonFields();
  const person = await createPerson(admin, fields);

  await hr.put(`/people/${person.id}`, { ...fields, phone: '0555 000 00 00', updatedAt: '2020-01-01T00:00:00Z' });

  expect(await hr.listRecords('notification')).toMatchObject([{ category: 'overwrittenEdit', linkId: person.id }]);
});

it("removes a person who moves out of a user's scope from that replica, with all their records", async () => {
  const admin = await createAdminClient();
  const unit = await createUnit(admin);
  const hr = await createMemberClient(admin, 'hr', { unitScope: [unit.id] });
  const person = await createPerson(admin, { unitId: unit.id });
  await createQualification(admin, person.id, { expiresAt: '2030-01-01' });
  await createPpeIssue(admin, person.id, { replaceBy: null });
  await createDocument(admin, { ownerType: 'person', ownerId: person.id });
  await admin.post(`/instructions/${(await createInstruction(admin)).id}/acknowledge`, { personIds: [person.id] });
  const { records, cursor } = await hr.pullChanges();

  await movePerson(admin, person, (await createUnit(admin)).id);

  const { removedIds } = await hr.pullChanges(cursor);
  const types = [
    'person',
    'personIdentity',
    'qualification',
    'ppeIssue',
    'document',
    'acknowledgement',
    'deadline',
  ] as const;
  for (const type of types) expect(removedIds[type], type).toEqual([records[type]?.[0]?.id]);
});

it('refuses to delete a person who has records', async () => {
  const admin = await createAdminClient();
  const person = await createPerson(admin);
  await createQualification(admin, person.id);

  expect((await admin.delete(`/people/${person.id}`)).body).toMatchObject({ status: 409, code: 'record_in_use' });
});

it('refuses to delete a unit that holds a person', async () => {
  const admin = await createAdminClient();
  const unit = await createUnit(admin);
  await createPerson(admin, { unitId: unit.id });

  expect((await admin.delete(`/units/${unit.id}`)).body).toMatchObject({ status: 409, code: 'unit_has_people' });
});

it('refuses a hire date after the termination date', async () => {
  const admin = await createAdminClient();
  const { id, fullName, nationalId } = await createPerson(admin);
  await setEmployment(admin, id, { status: 'terminated', terminationDate: '2025-06-30' });

  const response = await admin.put(`/people/${id}`, { fullName, nationalId, hireDate: '2025-07-01', baseVersion: 1 });

  expect(response.body.errors).toMatchObject([{ field: 'hireDate', code: 'hire_after_termination' }]);
});
