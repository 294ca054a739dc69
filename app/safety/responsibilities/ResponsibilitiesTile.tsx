import type { ReactElement } from 'react';
import { MenuTile } from '@/components/ui/MenuTile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { countResponsibilities } from '@/models/responsibilities';

export function ResponsibilitiesTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const counts = useReplicaQuery(countResponsibilities).data;
  return (
    <MenuTile
      icon="id-card-outline"
      title={t('responsibilities.title')}
      subtitle={counts && t('responsibilities.count', { count: counts.all })}
      onPress={() => navigation.navigate('ResponsibilityList')}
    />
  );
}
