import { type ReactElement, useMemo } from 'react';
import { useStore } from 'zustand';
import { QueryFallback } from '@/components/screen/QueryFallback';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useLastUpdatedText } from '@/hooks/useLastUpdatedText';
import { useOperation } from '@/hooks/useOperation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { listQueueEntries } from '@/models/syncQueue';
import { ConnectionError } from '@/services/api/errors';
import { describeError } from '@/services/api/errorText';
import { listBlockedWrites } from '@/services/sync/push';
import { PendingEntryRow } from './PendingEntryRow';
import { RejectedEntryCard } from './RejectedEntryCard';

const MAX_PENDING_ROW_COUNT = 100;

/** Shows the user's queue over all organizations, so it also works when none is open. */
export function SyncScreen(): ReactElement {
  const t = useTranslate();
  const { sync } = useSession().workspace;
  const { isOnline, pushError, pullError } = useStore(sync.status);
  const lastUpdatedText = useLastUpdatedText();
  const query = useReplicaQuery(listQueueEntries);
  const syncAll = useOperation(() => sync.syncAll());

  const writes = query.data ?? [];
  const rejected = writes.filter((write) => write.state === 'rejected');
  const pending = writes.filter((write) => write.state === 'pending');
  const blocked = useMemo(() => listBlockedWrites(query.data ?? []), [query.data]);
  const sendableCount = pending.length - blocked.length;
  // After a reconnect, pullError keeps the outage's error until the whole download has ended.
  const isOutageError = pullError instanceof ConnectionError && pullError.reason === 'unreachable';
  const syncError = pushError ?? (isOutageError ? null : pullError);

  return (
    <Screen
      title={t('sync.title')}
      subtitle={lastUpdatedText}
      footer={
        <Button
          label={t('sync.tryNow')}
          icon="refresh"
          variant="secondary"
          isBusy={syncAll.isRunning}
          onPress={syncAll.run}
        />
      }
    >
      <ScreenContent>
        {!isOnline && (
          <Banner
            tone="warning"
            icon="cloud-offline-outline"
            title={writes.length > 0 ? t('sync.savedOnPhone', { count: writes.length }) : undefined}
            message={
              sendableCount > 0
                ? t('sync.sentOnReconnect', { count: sendableCount })
                : t('common.offlineNotice.cachedRead')
            }
          />
        )}
        {isOnline && syncError !== null && (
          <Banner tone="warning" title={t('sync.retrying')} message={describeError(syncError)} />
        )}
        {!query.data && <QueryFallback query={query} />}
        {query.data?.length === 0 && (
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title={t('sync.emptyTitle')}
            message={t('sync.emptyMessage')}
          />
        )}

        {rejected.length > 0 && <SectionHeader title={t('sync.needsAttention')} />}
        {rejected.map((write) => (
          <RejectedEntryCard key={write.position} write={write} />
        ))}

        {pending.length > 0 && <SectionHeader title={t('sync.pending')} note={String(pending.length)} />}
        <RowGroup>
          {pending.slice(0, MAX_PENDING_ROW_COUNT).map((write) => (
            <PendingEntryRow key={write.position} write={write} isBlocked={blocked.includes(write)} />
          ))}
        </RowGroup>
      </ScreenContent>
    </Screen>
  );
}
