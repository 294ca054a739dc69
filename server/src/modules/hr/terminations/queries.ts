import sql from 'sql-template-tag';
import type { Schemas } from '../../../api.js';
import type { Database } from '../../../database/database.js';
import type { ReadContext } from '../../../sync/context.js';
import { approvalRequestType } from '../../approvals/requests/queries.js';

/** Ignores the member's role: HR reads neither teams nor duties, and needs them for the handover. */
export function getHoldings(
  { database, member }: ReadContext,
  personId: string,
): Promise<Omit<Schemas['TerminationSummary'], 'noticeWeeks'>> {
  const hasSafetyModule = member.modules.includes('safety');
  const isOfLatestEmployment = sql`(ended_at IS NULL
    OR ended_at = (SELECT termination_date FROM people WHERE org_id = ${member.orgId} AND id = ${personId}))`;
  return database.getRow(sql`
    SELECT
      ARRAY(
        SELECT item FROM ppe_issues
        WHERE org_id = ${member.orgId} AND person_id = ${personId} AND NOT is_superseded AND ${isOfLatestEmployment}
        ORDER BY item
      ) AS equipment,
      ARRAY(
        SELECT teams.kind FROM emergency_team_members AS members
        JOIN emergency_teams AS teams ON teams.org_id = members.org_id AND teams.id = members.team_id
        WHERE members.org_id = ${member.orgId} AND members.person_id = ${personId}
          AND ${isOfLatestEmployment} AND ${hasSafetyModule}
        ORDER BY teams.kind
      ) AS "teamKinds",
      ARRAY(
        SELECT duty FROM responsibilities
        WHERE org_id = ${member.orgId} AND person_id = ${personId} AND ${isOfLatestEmployment} AND ${hasSafetyModule}
        ORDER BY duty
      ) AS duties`);
}

export async function canReadTerminationRequest({ database, member }: ReadContext, personId: string): Promise<boolean> {
  const rowCount = await database.execute(sql`
    SELECT 1 FROM (${approvalRequestType.selectVisible(member)}) AS request
    WHERE kind = 'termination' AND "personId" = ${personId}`);
  return rowCount > 0;
}

/** The instant of the person's newest termination request, which must exist. */
export async function getTerminationRequestTime({ database, member }: ReadContext, personId: string): Promise<string> {
  const { requestedAt } = await database.getRow<{ requestedAt: string }>(sql`
    SELECT created_at AS "requestedAt" FROM approval_requests
    WHERE org_id = ${member.orgId} AND kind = 'termination' AND person_id = ${personId}
    ORDER BY created_at DESC LIMIT 1`);
  return requestedAt;
}

/** Over all organizations, each in its own time zone. Only an approved termination has a termination_date. */
export function listDueTerminations(database: Database, now: Date): Promise<{ orgId: string; personId: string }[]> {
  return database.listRows(sql`
    SELECT people.org_id AS "orgId", people.id AS "personId"
    FROM people JOIN organizations ON organizations.id = people.org_id
    WHERE people.status = 'terminationPending'
      AND people.termination_date <= (${now}::timestamptz AT TIME ZONE organizations.time_zone)::date`);
}
