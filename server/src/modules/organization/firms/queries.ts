import sql from 'sql-template-tag';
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

export const firmType: RecordType<Schemas['Firm']> = {
  name: 'firm',
  table: 'firms',
  getTitle: (firm) => firm.name,
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('firms')}, name, kind, tax_no AS "taxNo", phone, email, is_linked AS "isLinked"
    FROM firms
    WHERE org_id = ${member.orgId}`,
};

export async function upsertFirm(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['FirmFields'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO firms (${EDIT_COLUMNS}, name, kind, tax_no, phone, email)
    VALUES (${listEditValues(edit)}, ${fields.name}, ${fields.kind}, ${fields.taxNo}, ${fields.phone}, ${fields.email})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, name = excluded.name, kind = excluded.kind,
      tax_no = excluded.tax_no, phone = excluded.phone, email = excluded.email`);
}

export async function updateFirmLink({ database, member }: WriteContext, id: string, isLinked: boolean): Promise<void> {
  await database.execute(sql`UPDATE firms SET is_linked = ${isLinked} WHERE org_id = ${member.orgId} AND id = ${id}`);
}

export async function isTaxNoTaken({ database, member }: ReadContext, id: string, taxNo: string): Promise<boolean> {
  const rowCount = await database.execute(sql`
    SELECT 1 FROM firms WHERE org_id = ${member.orgId} AND tax_no = ${taxNo} AND id <> ${id}`);
  return rowCount > 0;
}

export async function listConsultantIds({ database, member }: ReadContext, firmId: string): Promise<string[]> {
  const rows = await database.listRows<{ id: string }>(sql`
    SELECT id FROM memberships WHERE org_id = ${member.orgId} AND firm_id = ${firmId}`);
  return rows.map((row) => row.id);
}
