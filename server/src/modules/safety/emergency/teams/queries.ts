import sql from 'sql-template-tag';
import { isInScope, isPermitted } from '../../../../access/queries.js';
import type { Schemas } from '../../../../api.js';
import type { WriteContext } from '../../../../sync/context.js';
import {
  EDIT_ASSIGNMENTS,
  EDIT_COLUMNS,
  listEditValues,
  listMetadataColumns,
  type RecordEdit,
} from '../../../../sync/queries.js';
import type { RecordType } from '../../../../sync/record-type.js';

export const emergencyTeamType: RecordType<Schemas['EmergencyTeam']> = {
  name: 'emergencyTeam',
  table: 'emergency_teams',
  readPermissions: ['emergency:read'],
  getTitle: () => '',
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('emergency_teams')}, unit_id AS "unitId", kind, plan_url AS "planUrl",
      coalesce(member_ids, '{}') AS "memberIds", leader_ids[1] AS "leaderId"
    FROM emergency_teams, LATERAL (
      SELECT array_agg(person_id ORDER BY person_id) AS member_ids,
        array_agg(person_id) FILTER (WHERE is_leader) AS leader_ids
      FROM emergency_team_members AS members
      JOIN people ON people.org_id = members.org_id AND people.id = person_id
      WHERE members.org_id = emergency_teams.org_id AND team_id = emergency_teams.id AND ended_at IS NULL
        AND ${isInScope(member, sql`people.unit_id`)}
    ) AS visible_members
    WHERE org_id = ${member.orgId} AND ${isInScope(member, sql`unit_id`)} AND ${isPermitted(member, 'emergency:read')}`,
};

export async function upsertEmergencyTeam(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['EmergencyTeamFields'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO emergency_teams (${EDIT_COLUMNS}, unit_id, kind, plan_url)
    VALUES (${listEditValues(edit)}, ${fields.unitId}, ${fields.kind}, ${fields.planUrl})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, unit_id = excluded.unit_id, kind = excluded.kind,
      plan_url = excluded.plan_url`);
}

/** Members outside the writer's unit scope stay, and one of them stays the leader while `leaderId` is null. */
export async function replaceTeamMembers(
  { database, member }: WriteContext,
  teamId: string,
  memberIds: string[],
  leaderId: string | null,
): Promise<void> {
  await database.execute(sql`
    DELETE FROM emergency_team_members AS members USING people
    WHERE members.org_id = ${member.orgId} AND team_id = ${teamId} AND ended_at IS NULL
      AND people.org_id = members.org_id AND people.id = person_id AND ${isInScope(member, sql`people.unit_id`)}`);
  if (leaderId) {
    await database.execute(sql`
      UPDATE emergency_team_members SET is_leader = false WHERE org_id = ${member.orgId} AND team_id = ${teamId}`);
  }
  await database.execute(sql`
    INSERT INTO emergency_team_members (org_id, team_id, person_id, is_leader)
    SELECT org_id, ${teamId}, id, id IS NOT DISTINCT FROM ${leaderId}
    FROM people WHERE org_id = ${member.orgId} AND id = ANY (${memberIds})
    ON CONFLICT (org_id, team_id, person_id) DO UPDATE SET is_leader = excluded.is_leader, ended_at = NULL`);
}
