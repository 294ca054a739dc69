import sql from 'sql-template-tag';
import { isInScope } from '../../../access/queries.js';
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

export const unitType: RecordType<Schemas['Unit']> = {
  name: 'unit',
  table: 'units',
  getTitle: (unit) => unit.name,
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('units')}, parent_id AS "parentId", name, type, hazard_class AS "hazardClass",
      sgk_no AS "sgkNo", path_ids AS "pathIds", branch_hazard_class AS "branchHazardClass", branch_sgk_no AS "branchSgkNo"
    FROM units
    WHERE org_id = ${member.orgId} AND ${isInScope(member, sql`id`)}`,
};

export async function upsertUnit(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['UnitFields'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO units (${EDIT_COLUMNS}, parent_id, name, type, hazard_class, sgk_no)
    VALUES (${listEditValues(edit)}, ${fields.parentId}, ${fields.name}, ${fields.type}, ${fields.hazardClass}, ${fields.sgkNo})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, parent_id = excluded.parent_id, name = excluded.name,
      type = excluded.type, hazard_class = excluded.hazard_class, sgk_no = excluded.sgk_no`);
}

/** Recomputes the derived columns of the unit and every unit below it, and resolves to the greatest depth. */
export async function updateSubtreePaths({ database, member }: WriteContext, unitId: string): Promise<number> {
  const { depth } = await database.getRow<{ depth: number }>(sql`
    WITH RECURSIVE subtree (id, path_ids, hazard_class, sgk_no) AS (
      SELECT units.id, parent.path_ids || units.id, coalesce(units.hazard_class, parent.branch_hazard_class),
        coalesce(units.sgk_no, parent.branch_sgk_no)
      FROM units
      LEFT JOIN units AS parent ON parent.org_id = units.org_id AND parent.id = units.parent_id
      WHERE units.org_id = ${member.orgId} AND units.id = ${unitId}
      UNION ALL
      SELECT units.id, subtree.path_ids || units.id, coalesce(units.hazard_class, subtree.hazard_class),
        coalesce(units.sgk_no, subtree.sgk_no)
      FROM units JOIN subtree ON units.org_id = ${member.orgId} AND units.parent_id = subtree.id
    ), updated AS (
      UPDATE units
      SET path_ids = subtree.path_ids, branch_hazard_class = subtree.hazard_class, branch_sgk_no = subtree.sgk_no
      FROM subtree
      WHERE units.org_id = ${member.orgId} AND units.id = subtree.id
        AND (units.path_ids, units.branch_hazard_class, units.branch_sgk_no)
          IS DISTINCT FROM (subtree.path_ids, subtree.hazard_class, subtree.sgk_no)
    )
    SELECT max(cardinality(path_ids)) AS depth FROM subtree`);
  return depth;
}

export function countUnitDependents(
  { database, member }: ReadContext,
  unitId: string,
): Promise<{ childCount: number; personCount: number; scopedMemberCount: number }> {
  return database.getRow(sql`
    SELECT (SELECT count(*) FROM units WHERE org_id = ${member.orgId} AND parent_id = ${unitId}) AS "childCount",
      (SELECT count(*) FROM people WHERE org_id = ${member.orgId} AND unit_id = ${unitId}) AS "personCount",
      (SELECT count(*) FROM memberships WHERE org_id = ${member.orgId} AND ${unitId} = ANY (unit_scope)) AS "scopedMemberCount"`);
}
