import type { ReactElement } from 'react';
import { MenuTile } from '@/components/ui/MenuTile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { countEmergencyRecords } from '@/models/emergencyPlans';
import { joinParts } from '@/utils/text';

export function EmergencyTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const counts = useReplicaQuery(countEmergencyRecords).data;
  const overdueCount = counts?.overduePlans ?? 0;
  return (
    <MenuTile
      icon="flame-outline"
      title={t('emergency.title')}
      subtitle={
        counts &&
        joinParts(
          t('emergency.team.count', { count: counts.teams }),
          t('emergency.plan.count', { count: counts.plans }),
        )
      }
      badge={overdueCount > 0 && { tone: 'danger', label: t('measurements.overdueCount', { count: overdueCount }) }}
      onPress={() => navigation.navigate('Emergency')}
    />
  );
}
