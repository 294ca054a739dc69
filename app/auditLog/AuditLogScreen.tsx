import { type ReactElement, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAuditEvents } from '@/hooks/useAuditEvents';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { findLastSyncTime } from '@/models/syncQueue';
import { AuditEventCard } from './AuditEventCard';
import { AuditLogFilters, type FilterValues } from './AuditLogFilters';

const DEFAULT_FILTER_VALUES: FilterValues = { action: 'all', actorId: null, recordType: null, lastDate: null };

export function AuditLogScreen(): ReactElement {
  const t = useTranslate();
  const { isOnline } = useConnectivity();
  const { control } = useForm({ defaultValues: DEFAULT_FILTER_VALUES });
  const values = useWatch({ control });
  const filter = { ...values, action: values.action === 'all' ? null : values.action };
  const events = useAuditEvents(filter);
  const syncedAt = useReplicaQuery(findLastSyncTime).data;

  // A sync follows every write and every pull to refresh. Refetching keeps the loaded pages and the scroll position.
  const refetchEvents = events.retry;
  useEffect(() => {
    refetchEvents();
  }, [syncedAt, refetchEvents]);

  return (
    <Screen title={t('auditLog.title')} subtitle={t('auditLog.summary')}>
      {isOnline ? (
        <RecordList
          query={events}
          renderItem={(event) => <AuditEventCard event={event} />}
          controls={<AuditLogFilters control={control} />}
          isFiltered={Object.values(filter).some(Boolean)}
          empty={{ icon: 'time-outline', title: t('auditLog.emptyTitle'), message: t('auditLog.emptyMessage') }}
        />
      ) : (
        <ScreenContent>
          <EmptyState
            icon="cloud-offline-outline"
            tone="warning"
            title={t('common.offline')}
            message={t('auditLog.offlineMessage')}
          />
        </ScreenContent>
      )}
    </Screen>
  );
}
