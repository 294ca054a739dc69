import sql from 'sql-template-tag';
import { isPermitted } from '../../../access/queries.js';
import type { Schemas } from '../../../api.js';
import type { Database } from '../../../database/database.js';
import type { ReadContext, WriteContext } from '../../../sync/context.js';
import {
  EDIT_COLUMNS,
  listEditAssignments,
  listEditValues,
  listMetadataColumns,
  type RecordEdit,
} from '../../../sync/queries.js';
import type { RecordType } from '../../../sync/record-type.js';

export const memberType: RecordType<Schemas['Member']> = {
  name: 'member',
  table: 'memberships',
  getTitle: (member) => member.name,
  // Everyone may call or mail the assigned specialist and physician.
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('memberships')}, memberships.name, role, unit_scope AS "unitScope", firm_id AS "firmId",
      person_id AS "personId", status, contact.email, contact.phone, memberships.is_anonymized AS "isAnonymized",
      EXISTS (SELECT FROM active_members AS active WHERE active.org_id = memberships.org_id AND active.user_id = memberships.id) AS "hasAccess"
    FROM memberships
    JOIN organizations ON organizations.id = memberships.org_id
    LEFT JOIN LATERAL (
      SELECT users.email, memberships.phone FROM users
      WHERE users.id = memberships.id AND (
        ${isPermitted(member, 'member:write')} OR users.id IN (${member.userId}, specialist_user_id, physician_user_id))
    ) AS contact ON true
    WHERE memberships.org_id = ${member.orgId}`,
};

/** Resolves to false if the user already has a membership. */
export async function insertMembership(
  { database }: WriteContext,
  edit: RecordEdit,
  name: string,
  fields: Schemas['MemberFields'],
): Promise<boolean> {
  const rowCount = await database.execute(sql`
    INSERT INTO memberships (${EDIT_COLUMNS}, name, role, unit_scope, firm_id, phone, person_id)
    VALUES (${listEditValues(edit)}, ${name}, ${fields.role}, ${fields.unitScope}, ${fields.firmId}, ${fields.phone},
      ${fields.personId})
    ON CONFLICT (org_id, id) DO NOTHING`);
  return rowCount === 1;
}

export async function updateMembership(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['MemberEditFields'],
): Promise<void> {
  await database.execute(sql`
    UPDATE memberships
    SET ${listEditAssignments(edit)}, role = ${fields.role}, unit_scope = ${fields.unitScope}, firm_id = ${fields.firmId},
      name = coalesce(${fields.name}, name), phone = ${fields.phone}, person_id = ${fields.personId}
    WHERE org_id = ${edit.orgId} AND id = ${edit.id}`);
}

export async function updateMembershipStatus(
  { database, member }: WriteContext,
  userId: string,
  status: Schemas['Member']['status'],
): Promise<void> {
  await database.execute(sql`
    UPDATE memberships SET status = ${status}, previous_status = status
    WHERE org_id = ${member.orgId} AND id = ${userId} AND status <> ${status}`);
}

export async function restoreMembershipStatus({ database, member }: WriteContext, userId: string): Promise<void> {
  await database.execute(sql`
    UPDATE memberships SET status = previous_status WHERE org_id = ${member.orgId} AND id = ${userId}`);
}

export async function updateOwnMembershipName({ database, member }: WriteContext, name: string): Promise<void> {
  await database.execute(sql`
    UPDATE memberships SET name = ${name} WHERE org_id = ${member.orgId} AND id = ${member.userId}`);
}

export async function hasOtherActiveAdmin({ database, member }: ReadContext, userId: string): Promise<boolean> {
  const rowCount = await database.execute(sql`
    SELECT 1 FROM memberships WHERE org_id = ${member.orgId} AND id <> ${userId} AND role = 'admin' AND status = 'active'`);
  return rowCount > 0;
}

export async function findUserIdOfPerson(
  { database, member }: ReadContext,
  personId: string,
): Promise<string | undefined> {
  const row = await database.findRow<{ id: string }>(sql`
    SELECT id FROM memberships WHERE org_id = ${member.orgId} AND person_id = ${personId}`);
  return row?.id;
}

export function listOpenInvitations(database: Database, userId: string): Promise<{ orgId: string }[]> {
  return database.listRows(sql`
    SELECT memberships.org_id AS "orgId"
    FROM memberships
    JOIN active_members ON active_members.org_id = memberships.org_id AND active_members.user_id = memberships.id
    WHERE memberships.id = ${userId} AND memberships.status = 'invited'`);
}
