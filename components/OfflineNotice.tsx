import type { ReactElement } from 'react';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useTranslate } from '@/hooks/useTranslate';
import { Banner } from './ui/Banner';

export type OfflineBehavior = 'cachedRead' | 'queuedWrite' | 'onlineOnly';

/** Says, while there is no connection, what that means on this screen. */
export function OfflineNotice({ behavior }: { behavior: OfflineBehavior }): ReactElement | null {
  const t = useTranslate();
  const { isOnline } = useConnectivity();
  return isOnline ? null : (
    <Banner tone="warning" icon="cloud-offline-outline" message={t(`common.offlineNotice.${behavior}`)} />
  );
}
