import sql from 'sql-template-tag';
import { SYSTEM_USER_ID } from '../../../access/members.js';
import type { Schemas } from '../../../api.js';
import type { Database } from '../../../database/database.js';
import type { WriteContext } from '../../../sync/context.js';
import { listEditAssignments, listMetadataColumns, type RecordEdit } from '../../../sync/queries.js';
import type { RecordType } from '../../../sync/record-type.js';

export const organizationType: RecordType<Schemas['Organization']> = {
  name: 'organization',
  table: 'organizations',
  getTitle: (organization) => organization.name ?? '',
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('organizations')}, name, tax_office AS "taxOffice", tax_no AS "taxNo", sgk_no AS "sgkNo",
      address, district, province, phone, email, hazard_class AS "hazardClass", time_zone AS "timeZone", modules,
      signature_modules AS "signatureModules", nace_code AS "naceCode", specialist_user_id AS "specialistUserId",
      physician_user_id AS "physicianUserId"
    FROM organizations
    WHERE org_id = ${member.orgId}`,
};

/** updated_at is the epoch, so that the first profile edit wins whatever its clock says. */
export async function insertEmptyOrganization(database: Database, id: string, now: Date): Promise<void> {
  await database.execute(sql`
    INSERT INTO organizations (org_id, id, created_at, created_by, updated_at, updated_by)
    VALUES (${id}, ${id}, ${now}, ${SYSTEM_USER_ID}, 'epoch', ${SYSTEM_USER_ID})`);
}

export async function updateOrganization(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['OrganizationFields'],
): Promise<void> {
  await database.execute(sql`
    UPDATE organizations
    SET ${listEditAssignments(edit)}, name = ${fields.name}, tax_office = ${fields.taxOffice}, tax_no = ${fields.taxNo},
      sgk_no = ${fields.sgkNo}, address = ${fields.address}, district = ${fields.district}, province = ${fields.province},
      phone = ${fields.phone}, email = ${fields.email}, hazard_class = ${fields.hazardClass},
      nace_code = ${fields.naceCode}, time_zone = coalesce(${fields.timeZone}, time_zone),
      specialist_user_id = ${fields.specialistUserId}, physician_user_id = ${fields.physicianUserId}
    WHERE id = ${edit.id}`);
}

export async function hasTimeZone(database: Database, name: string): Promise<boolean> {
  return (await database.execute(sql`SELECT 1 FROM pg_timezone_names WHERE name = ${name}`)) > 0;
}

/** Gives a new sequence number to every record that has a deadline, so that the write path recomputes the deadline. */
export async function markDeadlineRecordsChanged({ database, member }: WriteContext): Promise<void> {
  await database.execute(sql`
    UPDATE changes SET change_seq = nextval('change_sequence')
    WHERE org_id = ${member.orgId}
      AND (record_type, record_id) IN (SELECT link_type, link_id FROM deadlines WHERE org_id = ${member.orgId})`);
}
