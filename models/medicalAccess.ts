import type { OnlineRequest } from '@/services/sync/writes';
import type { Schemas } from '@/types/api';

export type MedicalColleague = Schemas['MedicalColleague'];

/** Whether the organization has a medical note that the member does not hold. */
export function hasUngrantedNotes({ colleagues, hasOrphanedNotes }: Schemas['MedicalAccess']): boolean {
  return hasOrphanedNotes || colleagues.some((colleague) => colleague.hasOtherNotes);
}

export function buildMedicalGrant({ id, grantableNoteCount }: MedicalColleague, isSubscribed: boolean): OnlineRequest {
  const body: Schemas['MedicalGrantInput'] = { noteCount: grantableNoteCount, isSubscribed };
  return { method: 'POST', path: `/medical-access/${id}/grant`, body };
}

export function buildMedicalRevocation({ id }: MedicalColleague): OnlineRequest {
  return { method: 'POST', path: `/medical-access/${id}/revoke` };
}
