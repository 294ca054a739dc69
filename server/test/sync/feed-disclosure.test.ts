import sql from 'sql-template-tag';
import { beforeAll, describe, expect, it } from 'vitest';
import { addPermissions, getMember } from '../../src/access/members.js';
import { canReadType } from '../../src/sync/feed/type-access.js';
import { ALL_ROLES } from '../access/matrix.js';
import { createAudit } from '../audits/factories.js';
import { createExamination, createMedicalNote } from '../health/factories.js';
import { createPerson, movePerson } from '../personnel/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';
import { getRuntime } from '../support/test-server.js';

describe('after an employee with an examination and three medical notes changes unit', () => {
  const observers = new Map<string, { client: TestClient; cursor: string }>();

  async function pullMove(name: string, limit?: number) {
    const { client, cursor } = observers.get(name)!;
    return (await client.get('/changes').query({ cursor, limit }).expect(200)).body;
  }

  beforeAll(async () => {
    const admin = await createAdminClient();
    const author = await createMemberClient(admin, 'physician');
    const otherPhysician = await createMemberClient(admin, 'physician');
    const field = await createMemberClient(admin, 'field');
    const unit = await createUnit(admin);
    const person = await createPerson(admin);
    await createExamination(author, person.id);
    for (let index = 0; index < 3; index += 1) await createMedicalNote(author, person.id);
    for (const [name, client] of Object.entries({ admin, otherPhysician, field })) {
      observers.set(name, { client, cursor: (await client.pullChanges()).cursor });
    }
    await movePerson(admin, person, unit.id);
  });

  it.each([
    ['admin', 'medicalNote'],
    ['otherPhysician', 'medicalNote'],
    ['field', 'examination'],
    ['field', 'personIdentity'],
  ])('%s gets no removed id of type %s', async (name, type) => {
    expect((await pullMove(name)).removedIds).not.toHaveProperty(type);
  });

  it.each(['admin', 'otherPhysician'])('the notes do not count toward the page size of %s', async (name) => {
    const recordCount = Object.values((await pullMove(name)).records).flat().length;

    expect((await pullMove(name, recordCount + 1)).hasNextPage).toBe(false);
  });

  it('the cursor does not show the sequence number, which each note advanced', async () => {
    const { sequence } = await getRuntime().database.getRow<{ sequence: number }>(sql`
      SELECT max(change_seq) AS sequence FROM changes WHERE org_id = ${observers.get('admin')!.client.orgId}`);

    expect((await pullMove('admin')).cursor).not.toMatch(new RegExp(`\\b${sequence}\\b|0000${sequence.toString(16)}`));
  });
});

it('names a changed type that the score counts, without ids, to a role that cannot read it', async () => {
  const admin = await createAdminClient();
  const hr = await createMemberClient(admin, 'hr');
  const { cursor } = await hr.pullChanges();

  await createAudit(admin);

  expect((await hr.pullChanges(cursor)).removedIds.audit).toEqual([]);
});

it('sends a deleted note as a removed id to its author', async () => {
  const admin = await createAdminClient();
  const author = await createMemberClient(admin, 'physician');
  const { id } = await createMedicalNote(author, (await createPerson(admin)).id);
  const { cursor } = await author.pullChanges();

  await author.delete(`/medical-notes/${id}`).expect(204);

  expect((await author.pullChanges(cursor)).removedIds).toEqual({ medicalNote: [id] });
});

it.each(ALL_ROLES)(
  'readPermissions exclude %s from exactly the types whose selectVisible is constant false',
  async (role) => {
    const runtime = getRuntime();
    const { orgId, userId } = await createAdminClient();
    const member = addPermissions(runtime.registry, { ...(await getMember(runtime, orgId, userId)), role });

    for (const type of runtime.registry.recordTypes.values()) {
      const plan = await runtime.database.listRows<{ 'QUERY PLAN': string }>(
        sql`EXPLAIN ${type.selectVisible(member)}`,
      );
      const isConstantFalse = plan.some((row) => row['QUERY PLAN'] === '  One-Time Filter: false');

      expect.soft(canReadType(member, type), type.name).toBe(!isConstantFalse);
    }
  },
);
