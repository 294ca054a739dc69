import { getIncidentDraftKey, listOwnIncidents } from '@/models/incidents';
import { findDraft } from '@/models/syncQueue';
import type { Replica } from '@/services/database/replica';
import type { FieldActivity } from '@/types/features';
import { INCIDENT_APPEARANCE, INCIDENT_TYPES } from './appearance';

export async function listIncidentActivities(replica: Replica, limit: number): Promise<FieldActivity[]> {
  const activities = (await listOwnIncidents(replica, limit)).map(
    ({ id, type, description, occurredAt, syncState }): FieldActivity => ({
      id,
      icon: INCIDENT_APPEARANCE[type].icon,
      kindKey: `incidents.types.${type}`,
      title: description,
      time: occurredAt,
      state: syncState,
      open: (navigation) => navigation.navigate('IncidentDetail', { id }),
    }),
  );

  for (const type of INCIDENT_TYPES) {
    const draft = await findDraft(replica, getIncidentDraftKey(type));
    if (!draft) continue;
    activities.push({
      id: draft.key,
      icon: INCIDENT_APPEARANCE[type].icon,
      kindKey: `incidents.types.${draft.values.type === 'accident' ? 'accident' : 'nearMiss'}`,
      title: String(draft.values.description),
      time: draft.savedAt,
      state: 'draft',
      open: (navigation) => navigation.navigate('IncidentForm', { type }),
    });
  }
  return activities;
}
