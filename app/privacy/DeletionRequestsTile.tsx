import type { ReactElement } from 'react';
import { MenuTile } from '@/components/ui/MenuTile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { countDeletionRequests } from '@/models/deletionRequests';

export function DeletionRequestsTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const count = useReplicaQuery(countDeletionRequests).data?.pending ?? 0;
  return (
    <MenuTile
      icon="person-remove-outline"
      title={t('privacy.list.title')}
      subtitle={t('privacy.list.summary')}
      badge={count > 0 && { label: t('privacy.list.pendingCount', { count }), tone: 'warning' }}
      onPress={() => navigation.navigate('DeletionRequestList')}
    />
  );
}
