import { listAuditDrafts, listOwnAudits } from '@/models/audits';
import type { Replica } from '@/services/database/replica';
import type { FieldActivity } from '@/types/features';

const ACTIVITY_KIND = { icon: 'clipboard-outline', kindKey: 'audits.audit' } as const;

export async function listAuditActivities(replica: Replica, limit: number): Promise<FieldActivity[]> {
  const entries = (await listOwnAudits(replica, limit)).map(({ id, title, createdAt, syncState }): FieldActivity => ({
    ...ACTIVITY_KIND,
    id,
    title: title ?? '',
    time: createdAt,
    state: syncState,
    open: (navigation) => navigation.navigate('AuditDetail', { id }),
  }));
  const drafts = (await listAuditDrafts(replica)).map(({ draftKey, title, savedAt }): FieldActivity => ({
    ...ACTIVITY_KIND,
    id: draftKey,
    title: title ?? '',
    time: savedAt,
    state: 'draft',
    open: (navigation) => navigation.navigate('AuditForm', { draftKey }),
  }));
  return [...entries, ...drafts];
}
