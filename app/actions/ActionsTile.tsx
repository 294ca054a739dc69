import type { ReactElement } from 'react';
import { MenuTile } from '@/components/ui/MenuTile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { countActionsByView } from '@/models/actions';
import type { Schemas } from '@/types/api';

export function ActionsTile({ module }: { module: Schemas['ServiceModule'] }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const counts = useReplicaQuery(countActionsByView, { module }).data;
  const overdueCount = counts?.overdue ?? 0;
  return (
    <MenuTile
      icon="construct-outline"
      title={t('actions.title')}
      subtitle={counts && t('actions.openCount', { count: counts.active })}
      badge={overdueCount > 0 && { tone: 'danger', label: t('actions.overdueCount', { count: overdueCount }) }}
      onPress={() => navigation.navigate('ActionList', { module })}
    />
  );
}
