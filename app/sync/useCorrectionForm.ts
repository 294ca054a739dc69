import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecordLinks } from '@/hooks/useContributions';
import { useRecord } from '@/hooks/useReplicaQuery';
import { useSession } from '@/hooks/useSession';
import { listCreatedIds, type QueuedWrite } from '@/services/database/writeQueue';
import { findActiveMembership } from '@/services/session/sessionManager';

/** Returns a function that opens the form for correcting the refused `write`, or undefined if it has none. */
export function useCorrectionForm(write: QueuedWrite): (() => void) | undefined {
  const navigation = useAppNavigation();
  const openOrgId = findActiveMembership(useSession())?.orgId;
  const { method, path, recordType, recordId } = write.request;
  const { edit, commandForms } = useRecordLinks()(recordType) ?? {};
  const record = useRecord(recordType, recordId).data;

  if (write.orgId !== openOrgId || method === 'DELETE') return undefined;
  if (method === 'PUT') return record && edit ? () => edit(navigation, recordId) : undefined;

  // The records that a refused command would create are not in the replica.
  const isRecordGone = !record && !listCreatedIds(write.request).includes(recordId);
  // No input corrects a missing permission or a disabled module.
  if (isRecordGone || write.problem?.status === 403) return undefined;
  const openForm = commandForms?.[path.slice(path.lastIndexOf('/') + 1)];
  return openForm && (() => openForm(navigation, write));
}
