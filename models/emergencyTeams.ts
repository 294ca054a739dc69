import sql from 'sql-template-tag';
import { translateKey } from '@/locales/i18n';
import type { Page, Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { listPeopleByIds, type Person } from './people';
import { matchesSearch } from './recordSearch';
import { findWorkplaceHeadCounts } from './workplaces';
import { buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export type EmergencyTeam = LocalRecord<'emergencyTeam'>;
type TeamKind = EmergencyTeam['kind'];

export interface TeamStaffing {
  /** The employed members, leader first. */
  members: Person[];
  formerMembers: Person[];
  requiredSize: number | null;
}

export const TEAM_KINDS = ['firefighting', 'rescue', 'protection', 'firstAid', 'evacuation'] as const;

const TEAMS: Collection<'emergencyTeam'> = { type: 'emergencyTeam', path: '/emergency-teams' };

function getTeamName(kind: TeamKind): string {
  return translateKey(`emergency.team.kinds.${kind}`);
}

export function listEmergencyTeams(replica: Replica, search: string, page: Page): Promise<EmergencyTeam[]> {
  const where = matchesSearch(replica, search, TEAM_KINDS, getTeamName);
  return replica.listRecords('emergencyTeam', { where, orderBy: sql`body ->> 'createdAt', id`, page });
}

/**
 * The sum of the sizes that the workplaces in and below `unitId` require.
 * Null for an evacuation team, which has no statutory size, and while an employee has no hazard class.
 */
export async function findRequiredTeamSize(
  replica: Replica,
  kind: TeamKind,
  unitId: string | null,
): Promise<number | null> {
  if (kind === 'evacuation') return null;
  const headCounts = await findWorkplaceHeadCounts(replica, unitId);
  if (!headCounts) return null;
  const ruleName = kind === 'firstAid' ? 'employeesPerFirstAider' : 'employeesPerTeamMember';
  return headCounts.reduce((size, { employeeCount, rules }) => size + Math.ceil(employeeCount / rules[ruleName]), 0);
}

export async function getTeamStaffing(replica: Replica, team: Schemas['EmergencyTeam']): Promise<TeamStaffing> {
  const people = await listPeopleByIds(replica, team.memberIds);
  const members = people
    .filter(({ status }) => status === 'active' || status === 'terminationPending')
    .sort((first, second) => Number(second.id === team.leaderId) - Number(first.id === team.leaderId));
  return {
    members,
    formerMembers: people.filter((person) => !members.includes(person)),
    requiredSize: await findRequiredTeamSize(replica, team.kind, team.unitId),
  };
}

export function buildEmergencyTeamSave(
  target: EditTarget<'emergencyTeam'>,
  values: Required<Schemas['EmergencyTeamFields']>,
): WriteRequest {
  const { leaderId, memberIds } = values;
  const fields = { ...values, memberIds: leaderId ? [...new Set([leaderId, ...memberIds])] : memberIds };
  return buildSave(TEAMS, target, { fields, title: getTeamName(fields.kind), newRecord: fields });
}

/** Saves the team with its employed members only. */
export function buildFormerMemberRemoval(team: EmergencyTeam, { members }: TeamStaffing): WriteRequest {
  const { id, kind, unitId, planUrl } = team;
  const memberIds = members.map((person) => person.id);
  const leaderId = memberIds.find((memberId) => memberId === team.leaderId) ?? null;
  return buildEmergencyTeamSave({ id, existing: team }, { kind, unitId, planUrl, memberIds, leaderId });
}

export function buildEmergencyTeamDeletion(team: EmergencyTeam): WriteRequest {
  return buildDeletion(TEAMS, team.id, getTeamName(team.kind));
}
