import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import type { QueryState } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { ConnectionError } from '@/services/api/errors';
import { describeError } from '@/services/api/errorText';

interface Props {
  query: QueryState<unknown>;
  cardCount?: number;
}

/** Stands in for a query's missing data: loading, an error with retry, or a record that is gone. */
export function QueryFallback({ query, cardCount }: Props): ReactElement {
  const t = useTranslate();
  if (query.error) {
    return (
      <EmptyState
        icon={query.error instanceof ConnectionError ? 'cloud-offline-outline' : 'alert-circle-outline'}
        tone="warning"
        title={t('common.loadFailed')}
        message={describeError(query.error)}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: query.retry }}
      />
    );
  }
  if (query.data === undefined) return <Skeleton cardCount={cardCount} />;
  return (
    <EmptyState
      icon="file-tray-outline"
      tone="neutral"
      title={t('common.recordGoneTitle')}
      message={t('common.recordGoneMessage')}
    />
  );
}
