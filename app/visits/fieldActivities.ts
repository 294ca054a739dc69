import { findDraft } from '@/models/syncQueue';
import { getVisitDraftKey, listVisits } from '@/models/visits';
import type { Replica } from '@/services/database/replica';
import type { ServiceModule } from '@/types/api';
import type { FieldActivity } from '@/types/features';

export async function listVisitActivities(
  replica: Replica,
  module: ServiceModule,
  limit: number,
): Promise<FieldActivity[]> {
  const appearance = { icon: 'walk-outline', kindKey: `visits.entries.${module}.title` } as const;
  const visits = await listVisits(replica, { module, view: 'mine', search: '' }, { limit, offset: 0 });
  const activities = visits.map(({ id, notes, createdAt, syncState }): FieldActivity => ({
    ...appearance,
    id,
    title: notes ?? '',
    time: createdAt,
    state: syncState,
    open: (navigation) => navigation.navigate('VisitDetail', { id }),
  }));

  const draft = await findDraft(replica, getVisitDraftKey(module));
  if (draft) {
    activities.push({
      ...appearance,
      id: draft.key,
      title: String(draft.values.notes ?? ''),
      time: draft.savedAt,
      state: 'draft',
      open: (navigation) => navigation.navigate('VisitForm', { module }),
    });
  }
  return activities;
}
