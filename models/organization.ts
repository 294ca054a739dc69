import sql from 'sql-template-tag';
import type { Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { OnlineRequest } from '@/services/sync/writes';
import type { LocalRecord, Schemas } from '@/types/api';
import type { Member } from './members';
import type { EditTarget } from './writes';

export type Organization = LocalRecord<'organization'>;

export const SAFETY_TEAM_DUTIES = [
  { duty: 'specialist', field: 'specialistUserId', role: 'safety' },
  { duty: 'physician', field: 'physicianUserId', role: 'physician' },
] as const;

export type SafetyTeamDuty = (typeof SAFETY_TEAM_DUTIES)[number];

export interface SafetyTeamMember {
  duty: SafetyTeamDuty['duty'];
  member: Member;
}

export function findOrganization(replica: Replica): Promise<Organization | null> {
  return replica.findRecord('organization', replica.orgId);
}

/** The assigned specialist and physician, unless they have lost access. */
export async function listSafetyTeam(replica: Replica): Promise<SafetyTeamMember[]> {
  const organization = await findOrganization(replica);
  const team: SafetyTeamMember[] = [];
  for (const { duty, field } of SAFETY_TEAM_DUTIES) {
    const member = await replica.findRecord('member', organization?.[field]);
    if (member?.hasAccess) team.push({ duty, member });
  }
  return team;
}

/** Includes the assigned member whatever their role and access now are, so that the assignment can be cleared. */
export async function listDutyCandidates(replica: Replica, { field, role }: SafetyTeamDuty): Promise<Member[]> {
  const assignedId = (await findOrganization(replica))?.[field] ?? null;
  return replica.listRecords('member', {
    where: sql`id = ${assignedId} OR (body ->> 'hasAccess' AND body ->> 'role' IN (${role}, 'admin'))`,
  });
}

export function buildModuleChange(module: Schemas['ModuleName'], settings: Schemas['ModuleSettings']): OnlineRequest {
  return { method: 'POST', path: `/modules/${module}/configure`, body: settings };
}

export function buildOrganizationSave(
  { id, existing }: EditTarget<'organization'>,
  fields: Schemas['OrganizationFields'],
): WriteRequest {
  return {
    method: 'PUT',
    path: '',
    body: { ...fields, baseVersion: existing?.version },
    recordType: 'organization',
    recordId: id,
    title: fields.name,
    overlays: [{ type: 'organization', id, kind: 'update', fields }],
  };
}
