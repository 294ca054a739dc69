import type { ReactElement } from 'react';
import { MenuTile } from '@/components/ui/MenuTile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { countWorkplaceAnalyses } from '@/models/workplaceAnalyses';

export function AnalysesTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const counts = useReplicaQuery(countWorkplaceAnalyses).data;
  const overdueCount = counts?.overdue ?? 0;
  return (
    <MenuTile
      icon="beaker-outline"
      title={t('analyses.title')}
      subtitle={counts && t('analyses.nonCompliantCount', { count: counts.nonCompliant })}
      badge={overdueCount > 0 && { tone: 'danger', label: t('measurements.overdueCount', { count: overdueCount }) }}
      onPress={() => navigation.navigate('WorkplaceAnalysisList')}
    />
  );
}
