import { randomUUID } from 'node:crypto';
import type { Test } from 'supertest';
import { describe, expect, it } from 'vitest';
import type { Schemas } from '../../src/api.js';
import { createIncident } from '../incidents/factories.js';
import { createPerson } from '../personnel/factories.js';
import type { TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient, createUnit } from '../support/organization.js';

function moveUnit(admin: TestClient, { id, name, type, version }: Schemas['Unit'], parentId: string | null): Test {
  return admin.put(`/units/${id}`, { name, type, parentId, baseVersion: version });
}

/** Resolves to the deepest unit. */
async function createUnitChain(admin: TestClient, depth: number): Promise<Schemas['Unit']> {
  return createUnit(admin, { parentId: depth > 1 ? (await createUnitChain(admin, depth - 1)).id : null });
}

describe('moving a unit', () => {
  it('returns 409 for a parent below the unit', async () => {
    const admin = await createAdminClient();
    const parent = await createUnit(admin);
    const child = await createUnit(admin, { parentId: parent.id });

    const response = await moveUnit(admin, parent, child.id);

    expect(response.body).toMatchObject({ status: 409, code: 'unit_cycle' });
  });

  it('refuses one of two simultaneous moves that would form a cycle', { repeats: 9 }, async () => {
    const admin = await createAdminClient();
    const otherAdmin = await createMemberClient(admin, 'admin');
    const [first, second] = [await createUnit(admin), await createUnit(admin)];

    const responses = await Promise.all([moveUnit(admin, first, second.id), moveUnit(otherAdmin, second, first.id)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it("gives its subtree the new branch's hazard class", async () => {
    const admin = await createAdminClient();
    const branch = await createUnit(admin, { type: 'branch', hazardClass: 'low' });
    const department = await createUnit(admin);
    const annex = await createUnit(admin, { type: 'annex', parentId: department.id });

    await moveUnit(admin, department, branch.id).expect(200);

    expect(await admin.listRecords('unit')).toContainEqual(
      expect.objectContaining({ id: annex.id, branchHazardClass: 'low' }),
    );
  });

  it('hides its records from a member scoped to its former parent', async () => {
    const admin = await createAdminClient();
    const parent = await createUnit(admin);
    const child = await createUnit(admin, { parentId: parent.id });
    await createIncident(admin, { unitId: child.id });
    const manager = await createMemberClient(admin, 'ops', { unitScope: [parent.id] });

    await moveUnit(admin, child, null).expect(200);

    expect(await manager.listRecords('incident')).toEqual([]);
  });

  it('returns 422 when a unit below it would pass depth 20', async () => {
    const admin = await createAdminClient();
    const unit = await createUnit(admin);
    await createUnit(admin, { parentId: unit.id });

    const response = await moveUnit(admin, unit, (await createUnitChain(admin, 19)).id);

    expect(response.body.errors).toMatchObject([{ field: 'parentId', code: 'unit_too_deep' }]);
  });
});

it('stores no hazard class for a department', async () => {
  const unit = await createUnit(await createAdminClient(), { type: 'department', hazardClass: 'low' });

  expect(unit.hazardClass).toBeNull();
});

describe('deleting a unit', () => {
  it('succeeds for an empty unit', async () => {
    const admin = await createAdminClient();
    const unit = await createUnit(admin);

    await admin.delete(`/units/${unit.id}`).expect(204);

    expect(await admin.listRecords('unit')).toEqual([]);
  });

  it('returns 404 for an unknown id', async () => {
    const admin = await createAdminClient();

    expect((await admin.delete(`/units/${randomUUID()}`)).status).toBe(404);
  });

  it.each<[string, (admin: TestClient, unitId: string) => Promise<unknown>]>([
    ['unit_has_children', (admin, parentId) => createUnit(admin, { parentId })],
    ['unit_has_people', (admin, unitId) => createPerson(admin, { unitId })],
    ['unit_has_records', (admin, unitId) => createIncident(admin, { unitId })],
    ['unit_in_scope', (admin, unitId) => createMemberClient(admin, 'ops', { unitScope: [unitId] })],
  ])('returns 409 with %s', async (code, createDependent) => {
    const admin = await createAdminClient();
    const unit = await createUnit(admin);
    await createDependent(admin, unit.id);

    const response = await admin.delete(`/units/${unit.id}`);

    expect(response.body).toMatchObject({ status: 409, code });
  });
});
