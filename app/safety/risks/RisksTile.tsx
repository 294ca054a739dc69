import type { ReactElement } from 'react';
import { MenuTile } from '@/components/ui/MenuTile';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { countHighRisks, countRiskAnalysesByView } from '@/models/riskAnalyses';

export function RisksTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const counts = useReplicaQuery(countRiskAnalysesByView).data;
  const highCount = useReplicaQuery(countHighRisks).data ?? 0;
  return (
    <MenuTile
      icon="analytics-outline"
      title={t('risks.title')}
      subtitle={counts && t('risks.approvedCount', { count: counts.approved })}
      badge={highCount > 0 && { tone: 'danger', label: t('risks.highCount', { count: highCount }) }}
      onPress={() => navigation.navigate('RiskAnalysisList')}
    />
  );
}
