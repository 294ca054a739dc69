import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { formatFieldValue, getNamesById, getRecordTypeLabel } from '@/models/recordText';
import type { Replica } from '@/services/database/replica';

async function findName(replica: Replica, type: string | null, id: string | null): Promise<string | null> {
  if (!type || !id || (await replica.listRecordsOfAnyType([id])).length === 0) return null;
  return formatFieldValue(type, (await getNamesById(replica, id))[id], {}) || getRecordTypeLabel(type);
}

/** Null without a link, or if the replica lacks the record. Undefined while loading. */
export function useLinkedRecordName(type: string | null = null, id: string | null = null): string | null | undefined {
  return useReplicaQuery(findName, type, id).data;
}
