import { findLastSyncTime } from '@/models/syncQueue';
import { formatRecentTime } from '@/utils/format';
import { useReplicaQuery } from './useReplicaQuery';
import { useTranslate } from './useTranslate';

export function useLastUpdatedText(): string | undefined {
  const t = useTranslate();
  const syncedAt = useReplicaQuery(findLastSyncTime).data;
  return syncedAt ? t('common.lastUpdated', { time: formatRecentTime(syncedAt) }) : undefined;
}
