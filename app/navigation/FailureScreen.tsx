import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTranslate } from '@/hooks/useTranslate';

export function FailureScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const t = useTranslate();
  return (
    <EmptyState
      icon="construct-outline"
      tone="warning"
      title={t('shell.failure.title')}
      message={t('shell.failure.message')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
