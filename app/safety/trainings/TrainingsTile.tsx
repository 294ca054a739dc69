import type { ReactElement } from 'react';
import { MenuTile } from '@/components/ui/MenuTile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { countTrainings } from '@/models/trainings';

export function TrainingsTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const counts = useReplicaQuery(countTrainings).data;
  const expiredCount = counts?.expired ?? 0;
  return (
    <MenuTile
      icon="school-outline"
      title={t('trainings.title')}
      subtitle={counts && t('trainings.plannedCount', { count: counts.planned })}
      badge={expiredCount > 0 && { tone: 'danger', label: t('trainings.expiredCount', { count: expiredCount }) }}
      onPress={() => navigation.navigate('TrainingList', { view: 'all' })}
    />
  );
}
