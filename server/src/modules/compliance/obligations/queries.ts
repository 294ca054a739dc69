import sql from 'sql-template-tag';
import { buildViewerTable, isInViewerScope, VIEWER_MONTH, type ViewerContext } from '../../../access/viewer-queries.js';
import type { Schemas } from '../../../api.js';

export type TotalName =
  | Exclude<Schemas['ObligationKind'], PeriodicRecord['kind']>
  | 'employees'
  | 'identifiedEmployees'
  | 'previousEmployees'
  | 'previousSpecialistMinutes'
  | 'previousPhysicianMinutes';

export interface WorkplaceRow extends Omit<Schemas['Workplace'], 'employeeCount' | 'obligations'> {
  orgId: string;
}

export interface UnitKey {
  orgId: string;
  unitId: string | null;
}

/** A number of people or minutes in one unit. A name that starts with `previous` is of the previous month. */
export interface UnitTotal extends UnitKey {
  name: TotalName;
  value: number;
}

export interface PeriodicRecord extends UnitKey {
  kind: 'riskAnalysis' | 'emergencyPlan' | 'drill';
  id: string;
  date: string;
  /** The renewal date that the user entered. */
  renewAt: string | null;
}

/** One row per person and obligation that they count toward. */
const SELECT_COUNTED_PEOPLE = sql`
  SELECT person_id, kind || 'Team' AS name
  FROM emergency_team_members AS members
  JOIN emergency_teams AS teams ON teams.org_id = members.org_id AND teams.id = team_id
  WHERE members.org_id = viewer.org_id AND kind <> 'evacuation' AND ${isInViewerScope(sql`teams.unit_id`)}
    AND ended_at IS NULL
  UNION
  SELECT person_id, kind FROM responsibilities
  WHERE org_id = viewer.org_id AND kind IN ('employeeRepresentative', 'safetyCommitteeMember') AND ended_at IS NULL
  UNION
  SELECT person_id, 'basicTraining' FROM attendances
  WHERE org_id = viewer.org_id AND is_latest AND training_id = ANY (ARRAY(
    SELECT id FROM trainings
    WHERE org_id = viewer.org_id AND (valid_until IS NULL OR valid_until >= viewer.today)
      AND topic_id = (SELECT id FROM training_topics WHERE org_id = viewer.org_id AND statutory_kind = 'basic')))
  UNION
  SELECT person_id, 'examination' FROM examinations
  WHERE org_id = viewer.org_id AND NOT is_superseded AND next_due_at >= viewer.today`;

/** `identifiedEmployees` excludes anonymized people, for whom no training or examination can be recorded. */
const SELECT_EMPLOYEE_TOTALS = sql`
  SELECT unit_id, name, count(*) AS value
  FROM (
    -- Grouping stays linear where a join, planned on the stale statistics that follow an import, can be quadratic.
    SELECT (array_agg(unit_id) FILTER (WHERE name = 'employees'))[1] AS unit_id, array_agg(name) AS names
    FROM (
      SELECT id AS person_id, name, unit_id
      FROM people, unnest(ARRAY['employees', 'identifiedEmployees', 'previousEmployees']) AS name
      WHERE org_id = viewer.org_id AND is_employed
        AND (name <> 'identifiedEmployees' OR is_identified_employee)
        AND (name <> 'previousEmployees' OR hire_date IS NULL OR hire_date < month.first_date)
      UNION ALL
      SELECT person_id, name, NULL FROM (${SELECT_COUNTED_PEOPLE}) AS counted_people
    ) AS person_rows
    GROUP BY person_id HAVING bool_or(name = 'employees')
  ) AS employees, unnest(names) AS name
  WHERE name NOT IN ('basicTraining', 'examination') OR 'identifiedEmployees' = ANY (names)
  GROUP BY unit_id, name`;

const SELECT_MINUTE_TOTALS = sql`
  SELECT unit_id, CASE WHEN date >= month.first_date THEN current_name ELSE previous_name END AS name, sum(minutes)
  FROM visits
  JOIN memberships ON memberships.org_id = visits.org_id AND memberships.id = visitor_user_id
  JOIN (
    VALUES ('safety', 'specialistMinutes', 'previousSpecialistMinutes'),
      ('physician', 'physicianMinutes', 'previousPhysicianMinutes')
  ) AS names (role, current_name, previous_name) USING (role)
  WHERE visits.org_id = viewer.org_id AND module = 'safety'
    AND date BETWEEN (month.first_date - interval '1 month')::date AND viewer.today
  GROUP BY 1, 2`;

/** A unit belongs to the nearest branch with its own hazard class or SGK number, else to the organization. */
export function listWorkplaceRows(context: ViewerContext): Promise<WorkplaceRow[]> {
  const isUnitInScope = isInViewerScope(sql`unit.id`);
  return context.database.listRows(sql`
    SELECT viewer.org_id AS "orgId", branch_id AS "branchId",
      coalesce(CASE WHEN ${isInViewerScope(sql`branch.id`)} THEN branch.name END, organizations.name) AS name,
      coalesce(branch.branch_hazard_class, organizations.hazard_class) AS "hazardClass",
      coalesce(branch.branch_sgk_no, organizations.sgk_no) AS "sgkNo",
      workplace.unit_ids AS "unitIds", is_partial AS "isPartial"
    FROM ${buildViewerTable(context)}
    JOIN organizations ON organizations.id = viewer.org_id
    CROSS JOIN LATERAL (
      SELECT branch_id, NOT bool_and(${isUnitInScope}) AS is_partial,
        array_remove(array_agg(id ORDER BY depth, id) FILTER (WHERE ${isUnitInScope}), NULL) AS unit_ids
      FROM (
        SELECT id, cardinality(path_ids) AS depth, (
          SELECT id FROM units AS ancestor
          WHERE org_id = units.org_id AND id = ANY (units.path_ids) AND num_nonnulls(hazard_class, sgk_no) > 0
          ORDER BY cardinality(path_ids) DESC LIMIT 1
        ) AS branch_id
        FROM units WHERE org_id = viewer.org_id
        -- The organization is a workplace even if it has no units.
        UNION ALL SELECT NULL, 0, NULL
      ) AS unit
      GROUP BY branch_id
    ) AS workplace
    LEFT JOIN units AS branch ON branch.org_id = viewer.org_id AND branch.id = branch_id
    WHERE viewer.unit_ids IS NULL OR cardinality(workplace.unit_ids) > 0
    ORDER BY branch.name COLLATE "tr-x-icu" NULLS FIRST, branch_id`);
}

/** Includes units outside the scope. The caller reads only those of `WorkplaceRow.unitIds`. */
export function listUnitTotals(context: ViewerContext): Promise<UnitTotal[]> {
  return context.database.listRows(sql`
    SELECT viewer.org_id AS "orgId", unit_id AS "unitId", name, value
    FROM ${buildViewerTable(context)}, ${VIEWER_MONTH},
      LATERAL (${SELECT_EMPLOYEE_TOTALS} UNION ALL ${SELECT_MINUTE_TOTALS}) AS totals`);
}

/** The newest record of each kind and unit. Like `listUnitTotals`, it includes units outside the scope. */
export function listPeriodicRecords(context: ViewerContext): Promise<PeriodicRecord[]> {
  return context.database.listRows(sql`
    SELECT DISTINCT ON (viewer.org_id, unit_id, kind)
      viewer.org_id AS "orgId", unit_id AS "unitId", kind, id, date, renew_at AS "renewAt"
    FROM ${buildViewerTable(context)}, LATERAL (
      SELECT 'riskAnalysis' AS kind, id, unit_id, date, next_review_at AS renew_at FROM risk_analyses
      WHERE org_id = viewer.org_id AND status = 'approved' AND NOT is_superseded
      UNION ALL
      SELECT 'emergencyPlan', id, unit_id, prepared_at, renew_at FROM emergency_plans WHERE org_id = viewer.org_id
      UNION ALL
      SELECT 'drill', id, unit_id, held_at, NULL FROM drills WHERE org_id = viewer.org_id AND held_at <= viewer.today
    ) AS records
    ORDER BY viewer.org_id, unit_id, kind, date DESC, renew_at DESC, id`);
}
