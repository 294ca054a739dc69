import { requirePermission } from '../../../../access/permissions.js';
import { requireWritableUnit } from '../../../../access/scope.js';
import type { Schemas } from '../../../../api.js';
import type { WriteContext } from '../../../../sync/context.js';
import { deleteRecord, type Saved, saveRecord } from '../../../../sync/records.js';
import { attachFiles } from '../../../files/service.js';
import { getPeople } from '../../../personnel/people/service.js';
import { emergencyTeamType, replaceTeamMembers, upsertEmergencyTeam } from './queries.js';

export async function saveEmergencyTeam(
  context: WriteContext,
  id: string,
  input: Schemas['EmergencyTeamInput'],
): Promise<Saved<Schemas['EmergencyTeam']>> {
  requirePermission(context.member, 'emergency:write');
  await requireWritableUnit(context, input.unitId);
  const leaderId = input.leaderId ?? null;
  const memberIds = leaderId ? [leaderId, ...input.memberIds] : input.memberIds;
  await getPeople(context, memberIds);
  return saveRecord(context, emergencyTeamType, id, input, async (edit) => {
    await upsertEmergencyTeam(context, edit, input);
    await replaceTeamMembers(context, id, memberIds, leaderId);
    await attachFiles(context, emergencyTeamType, id, [input.planUrl]);
  });
}

export async function deleteEmergencyTeam(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'emergency:write');
  await deleteRecord(context, emergencyTeamType, id);
}
