import type { ReactElement } from 'react';
import { MenuTile } from '@/components/ui/MenuTile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { countMeasurements } from '@/models/measurements';

export function MeasurementsTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const counts = useReplicaQuery(countMeasurements).data;
  const overdueCount = counts?.overdue ?? 0;
  return (
    <MenuTile
      icon="speedometer-outline"
      title={t('measurements.title')}
      subtitle={counts && t('measurements.breachCount', { count: counts.breaches })}
      badge={overdueCount > 0 && { tone: 'danger', label: t('measurements.overdueCount', { count: overdueCount }) }}
      onPress={() => navigation.navigate('MeasurementList', { view: 'latest' })}
    />
  );
}
