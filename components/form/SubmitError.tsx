import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useTranslate } from '@/hooks/useTranslate';
import { ConnectionError } from '@/services/api/errors';
import { describeError } from '@/services/api/errorText';

interface Props {
  error: unknown;
  onRetry(): void;
}

export function SubmitError({ error, onRetry }: Props): ReactElement | null {
  const t = useTranslate();
  if (!error) return null;
  if (!(error instanceof ConnectionError)) return <Banner tone="danger" message={describeError(error)} />;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={describeError(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
