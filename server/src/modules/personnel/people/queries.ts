import sql, { type Sql } from 'sql-template-tag';
import type { Member } from '../../../access/members.js';
import { isInScope, isPermitted } from '../../../access/queries.js';
import type { Schemas } from '../../../api.js';
import type { ReadContext, WriteContext } from '../../../sync/context.js';
import {
  EDIT_ASSIGNMENTS,
  EDIT_COLUMNS,
  listEditValues,
  listMetadataColumns,
  type RecordEdit,
} from '../../../sync/queries.js';
import type { RecordType } from '../../../sync/record-type.js';
import { unitType } from '../../organization/units/queries.js';

export type Employment = Pick<Schemas['Person'], 'status' | 'terminationDate' | 'unitId' | 'jobTitle' | 'hireDate'>;

const JOB_COLUMNS = sql`
  unit_id AS "unitId", full_name AS "fullName", job_title AS "jobTitle", hire_date AS "hireDate", status,
  termination_date AS "terminationDate", is_anonymized AS "isAnonymized"`;
const IDENTITY_COLUMNS = sql`national_id AS "nationalId", birth_date AS "birthDate", phone, email`;

function selectPeople(member: Member, columns: Sql, canRead: Sql): Sql {
  return sql`
    SELECT ${listMetadataColumns('people')}, ${columns}
    FROM people
    WHERE org_id = ${member.orgId} AND ${isInScope(member, sql`unit_id`)} AND ${canRead}`;
}

export const personType: RecordType<Schemas['Person']> = {
  name: 'person',
  table: 'people',
  getTitle: (person) => person.fullName,
  selectVisible: (member) => selectPeople(member, JOB_COLUMNS, sql`true`),
};

export const personIdentityType: RecordType<Schemas['PersonIdentity']> = {
  name: 'personIdentity',
  table: 'people',
  readPermissions: ['personIdentity:read'],
  getTitle: () => '',
  selectVisible: (member) => selectPeople(member, IDENTITY_COLUMNS, isPermitted(member, 'personIdentity:read')),
};

/** Both feed types as the one record that a PUT edits, so that a conflict in either of them is detected. */
export const personWithIdentityType: RecordType<Schemas['PersonWithIdentity']> = {
  ...personType,
  selectVisible: (member) =>
    selectPeople(member, sql`${JOB_COLUMNS}, ${IDENTITY_COLUMNS}`, isPermitted(member, 'personIdentity:read')),
};

/** `initialStatus` applies to a new person only. */
export async function upsertPerson(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['PersonFields'],
  initialStatus: Schemas['PersonStatus'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO people (${EDIT_COLUMNS}, status, unit_id, full_name, job_title, hire_date, national_id, birth_date, phone, email)
    VALUES (${listEditValues(edit)}, ${initialStatus}, ${fields.unitId}, ${fields.fullName}, ${fields.jobTitle},
      ${fields.hireDate}, ${fields.nationalId}, ${fields.birthDate}, ${fields.phone}, ${fields.email})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, unit_id = excluded.unit_id, full_name = excluded.full_name,
      job_title = excluded.job_title, hire_date = excluded.hire_date, national_id = excluded.national_id,
      birth_date = excluded.birth_date, phone = excluded.phone, email = excluded.email`);
}

export async function updateEmployment(
  { database, member }: WriteContext,
  id: string,
  { status, terminationDate, unitId, jobTitle, hireDate }: Employment,
): Promise<void> {
  await database.execute(sql`
    UPDATE people
    SET status = ${status}, termination_date = ${terminationDate}, unit_id = ${unitId}, job_title = ${jobTitle},
      hire_date = ${hireDate}
    WHERE org_id = ${member.orgId} AND id = ${id}`);
}

/** Searches the whole organization, whatever the member's unit scope. */
export async function findPersonIdByNationalId(
  { database, member }: ReadContext,
  nationalId: string,
): Promise<string | undefined> {
  const row = await database.findRow<{ id: string }>(sql`
    SELECT id FROM people WHERE org_id = ${member.orgId} AND national_id = ${nationalId}`);
  return row?.id;
}

export function listVisiblePeople({ database, member }: ReadContext, ids: string[]): Promise<Schemas['Person'][]> {
  return database.listRows(sql`SELECT * FROM (${personType.selectVisible(member)}) AS person WHERE id = ANY (${ids})`);
}

export function listVisibleUnits({ database, member }: ReadContext): Promise<Schemas['Unit'][]> {
  return database.listRows(unitType.selectVisible(member));
}

/** Clears the references from applications and hire requests to the person. */
export async function unlinkHireRecords({ database, member }: WriteContext, personId: string): Promise<void> {
  await database.execute(sql`
    UPDATE applications SET person_id = NULL WHERE org_id = ${member.orgId} AND person_id = ${personId}`);
  await database.execute(sql`
    UPDATE approval_requests SET person_id = NULL WHERE org_id = ${member.orgId} AND person_id = ${personId} AND kind = 'hire'`);
}
