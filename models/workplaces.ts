import sql from 'sql-template-tag';
import type { Replica } from '@/services/database/replica';
import type { Schemas } from '@/types/api';
import { findOrganization } from './organization';
import { buildPersonFilter } from './people';
import { findRegulations } from './regulations';

type HazardClass = Schemas['HazardClassRules']['hazardClass'];

interface WorkplaceHeadCount {
  employeeCount: number;
  rules: Schemas['HazardClassRules'];
}

/**
 * The employees in and below `unitId`, per workplace. As on the server, a unit's workplace is the nearest branch with
 * its own hazard class or SGK number, else the organization. Null while an employee has no hazard class.
 */
export async function findWorkplaceHeadCounts(
  replica: Replica,
  unitId: string | null,
): Promise<WorkplaceHeadCount[] | null> {
  const { where } = await buildPersonFilter(replica, { status: 'employed', unitId });
  const branchId = sql`(
    SELECT branch.id FROM json_each(unit.body, '$.pathIds') AS path
    CROSS JOIN ${replica.selectRecords('unit')} AS branch ON branch.id = path.value
    WHERE coalesce(branch.body ->> 'hazardClass', branch.body ->> 'sgkNo') IS NOT NULL
    ORDER BY path.key DESC LIMIT 1)`;
  // A branch above the member's scope is not in the replica, so only its hazard class and SGK number identify it.
  const rows = await replica.listRows<{ branchHazardClass: HazardClass | null; employeeCount: number }>(sql`
    SELECT unit.body ->> 'branchHazardClass' AS branchHazardClass, sum(count) AS employeeCount
    FROM (
      SELECT body ->> 'unitId' AS unit_id, count(*) AS count FROM ${replica.selectRecords('person')} WHERE ${where} GROUP BY 1
    )
    LEFT JOIN ${replica.selectRecords('unit')} AS unit ON unit.id = unit_id
    GROUP BY branchHazardClass, unit.body ->> 'branchSgkNo', ${branchId}`);
  const organization = await findOrganization(replica);
  const regulations = await findRegulations(replica);

  const headCounts: WorkplaceHeadCount[] = [];
  for (const { branchHazardClass, employeeCount } of rows) {
    const hazardClass = branchHazardClass ?? organization?.hazardClass;
    const rules = hazardClass && regulations?.hazardClasses[hazardClass];
    if (!rules) return null;
    headCounts.push({ employeeCount, rules });
  }
  return headCounts;
}
