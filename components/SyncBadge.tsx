import type { ReactElement } from 'react';
import { useTranslate } from '@/hooks/useTranslate';
import type { SyncState } from '@/types/api';
import { Badge } from './ui/Badge';

export function SyncBadge({ state }: { state: SyncState }): ReactElement | null {
  const t = useTranslate();
  if (state === 'pending') return <Badge label={t('sync.pending')} tone="warning" icon="sync-outline" />;
  if (state === 'rejected') return <Badge label={t('sync.notSent')} tone="danger" icon="alert-circle" />;
  return null;
}
