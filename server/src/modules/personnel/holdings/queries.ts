import sql from 'sql-template-tag';
import type { WriteContext } from '../../../sync/context.js';

export interface EmploymentEnd {
  personId: string;
  endedAt: string;
  /** Records with a later date stay current. */
  maxDate?: string;
}

export interface EndedRecord {
  id: string;
  title: string;
}

export function endPpeIssues(
  { database, member }: WriteContext,
  { personId, endedAt, maxDate = 'infinity' }: EmploymentEnd,
): Promise<EndedRecord[]> {
  return database.listRows(sql`
    UPDATE ppe_issues SET ended_at = ${endedAt}
    WHERE org_id = ${member.orgId} AND person_id = ${personId} AND ended_at IS NULL AND issued_at <= ${maxDate}
    RETURNING id, item AS title`);
}

export function endResponsibilities(
  { database, member }: WriteContext,
  { personId, endedAt, maxDate = 'infinity' }: EmploymentEnd,
): Promise<EndedRecord[]> {
  return database.listRows(sql`
    UPDATE responsibilities SET ended_at = ${endedAt}
    WHERE org_id = ${member.orgId} AND person_id = ${personId} AND ended_at IS NULL
      AND (assigned_at IS NULL OR assigned_at <= ${maxDate})
    RETURNING id, duty AS title`);
}

/** Resolves to the teams. */
export function endTeamMemberships(
  { database, member }: WriteContext,
  { personId, endedAt }: EmploymentEnd,
): Promise<EndedRecord[]> {
  return database.listRows(sql`
    UPDATE emergency_team_members SET ended_at = ${endedAt}
    WHERE org_id = ${member.orgId} AND person_id = ${personId} AND ended_at IS NULL
    RETURNING team_id AS id, '' AS title`);
}
