import sql, { type Sql } from 'sql-template-tag';
import type { Member } from '../../../access/members.js';
import { isInScope } from '../../../access/queries.js';
import type { Schemas } from '../../../api.js';
import type { ReadContext } from '../../../sync/context.js';

/** The uncancelled declarations in the member's scope that depart in `year` of the organization's time zone. */
function selectDeclarationsOfYear(member: Member, year: number): Sql {
  return sql`
    SELECT org_id, id, transport_mode, status = 'sent' OR is_declared_by_carrier AS is_declared
    FROM transport_declarations
    WHERE org_id = ${member.orgId} AND ${isInScope(member, sql`unit_id`)} AND NOT is_cancelled
      AND depart_at >= make_timestamptz(${year}, 1, 1, 0, 0, 0, ${member.timeZone})
      AND depart_at < make_timestamptz(${year + 1}, 1, 1, 0, 0, 0, ${member.timeZone})`;
}

export function countDeclarations(
  { database, member }: ReadContext,
  year: number,
): Promise<Omit<Schemas['TransportSummary'], 'classes'>> {
  return database.getRow(sql`
    SELECT count(*) FILTER (WHERE is_declared) AS "declaredCount",
      count(*) FILTER (WHERE NOT is_declared) AS "undeclaredCount"
    FROM (${selectDeclarationsOfYear(member, year)}) AS declaration`);
}

export function listClassTonnages({ database, member }: ReadContext, year: number): Promise<Schemas['ClassTonnage'][]> {
  return database.listRows(sql`
    SELECT adr_class AS "adrClass", sum(quantity_kg) AS "totalKg",
      coalesce(sum(quantity_kg) FILTER (WHERE transport_mode = 'packages'), 0) AS "packagesKg",
      coalesce(sum(quantity_kg) FILTER (WHERE transport_mode = 'tank'), 0) AS "tankKg",
      coalesce(sum(quantity_kg) FILTER (WHERE transport_mode = 'bulk'), 0) AS "bulkKg"
    FROM (${selectDeclarationsOfYear(member, year)}) AS declaration
    JOIN transport_loads ON transport_loads.org_id = declaration.org_id AND declaration_id = declaration.id
    WHERE is_declared
    GROUP BY adr_class
    ORDER BY adr_class`);
}
