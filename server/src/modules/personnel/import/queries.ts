import sql from 'sql-template-tag';
import type { ReadContext, WriteContext } from '../../../sync/context.js';
import { EDIT_COLUMNS } from '../../../sync/queries.js';
import type { Employment } from '../people/queries.js';

export interface PersonValues {
  unitId: string | null;
  fullName: string;
  nationalId: string;
  jobTitle: string | null;
  hireDate: string | null;
  birthDate: string | null;
  phone: string | null;
  email: string | null;
}

export interface StoredPerson extends PersonValues, Pick<Employment, 'status' | 'terminationDate'> {
  id: string;
  hasPendingRequest: boolean;
}

/** Searches the whole organization, whatever the member's unit scope. */
export function listPeopleByNationalIds(
  { database, member }: ReadContext,
  nationalIds: string[],
): Promise<StoredPerson[]> {
  return database.listRows(sql`
    SELECT id, unit_id AS "unitId", full_name AS "fullName", national_id AS "nationalId", job_title AS "jobTitle",
      hire_date AS "hireDate", birth_date AS "birthDate", phone, email, status, termination_date AS "terminationDate",
      id IN (
        SELECT person_id FROM approval_requests WHERE org_id = ${member.orgId} AND status = 'pending' AND person_id IS NOT NULL
      ) AS "hasPendingRequest"
    FROM people
    WHERE org_id = ${member.orgId} AND national_id = ANY (${nationalIds})`);
}

export async function upsertPeople(
  { database, member, now, deviceId }: WriteContext,
  people: (Partial<PersonValues> & { id: string })[],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO people (${EDIT_COLUMNS}, unit_id, full_name, national_id, job_title, hire_date, birth_date, phone, email)
    SELECT ${member.orgId}, id, 1, ${now}, ${member.userId}, ${now}, ${member.userId}, ${deviceId},
      "unitId", "fullName", "nationalId", "jobTitle", "hireDate", "birthDate", phone, email
    FROM json_to_recordset(${JSON.stringify(people)}) AS person (
      id uuid, "unitId" uuid, "fullName" text, "nationalId" text, "jobTitle" text, "hireDate" date, "birthDate" date,
      phone text, email text)
    ON CONFLICT (org_id, id) DO UPDATE SET version = people.version + 1, updated_at = excluded.updated_at,
      updated_by = excluded.updated_by, device_id = excluded.device_id, unit_id = excluded.unit_id,
      full_name = excluded.full_name, job_title = excluded.job_title, hire_date = excluded.hire_date,
      birth_date = excluded.birth_date, phone = excluded.phone, email = excluded.email`);
}
