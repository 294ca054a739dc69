import type { ReactElement } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslate } from '@/hooks/useTranslate';
import type { SyncState } from '@/types/api';
import { Banner } from './ui/Banner';

/** Heads the detail screen of a record whose write the server refused. */
export function SyncNotice({ state }: { state: SyncState }): ReactElement | null {
  const t = useTranslate();
  const navigation = useAppNavigation();
  if (state !== 'rejected') return null;
  return (
    <Banner
      tone="danger"
      message={t('sync.rejectedNotice')}
      action={{ label: t('sync.seeReason'), onPress: () => navigation.navigate('Sync') }}
    />
  );
}
