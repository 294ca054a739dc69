import { type ReactElement, useState } from 'react';
import { ListControls, type ListFilter } from '@/components/screen/ListControls';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { countRiskAnalysesByView, listRiskAnalyses, type RiskAnalysisView } from '@/models/riskAnalyses';
import type { ScreenProps } from '@/types/navigation';
import { RiskAnalysisCard } from './RiskAnalysisCard';

const VIEWS: RiskAnalysisView[] = ['current', 'draft', 'approved', 'superseded'];

export function RiskAnalysisListScreen({ navigation }: ScreenProps<'RiskAnalysisList'>): ReactElement {
  const t = useTranslate();
  const [filter, setFilter] = useState<ListFilter<RiskAnalysisView>>({ view: 'current', search: '' });
  const analyses = usePagedReplicaQuery(listRiskAnalyses, filter);
  const counts = useReplicaQuery(countRiskAnalysesByView).data;
  const hasAnalyses = counts !== undefined && counts.current > 0;
  const addAction = usePermission('risk:write') && {
    label: t('risks.add'),
    onPress: () => navigation.navigate('RiskAnalysisForm', {}),
  };

  const controls = hasAnalyses && (
    <ListControls
      searchLabel={t('risks.search')}
      views={VIEWS}
      getViewLabel={(view) => t(`risks.statuses.${view}`)}
      counts={counts}
      filter={filter}
      onChange={setFilter}
    />
  );

  return (
    <Screen
      title={t('risks.title')}
      subtitle={counts && t('common.itemCount', { count: counts[filter.view] })}
      addAction={hasAnalyses && addAction}
    >
      <RecordList
        query={analyses}
        renderItem={(analysis) => (
          <RiskAnalysisCard
            analysis={analysis}
            onPress={() => navigation.navigate('RiskAnalysisDetail', { id: analysis.id })}
          />
        )}
        controls={controls}
        isFiltered={hasAnalyses}
        empty={{
          icon: 'analytics-outline',
          title: t('risks.emptyTitle'),
          message: t('risks.emptyMessage'),
          action: addAction && { ...addAction, icon: 'add' },
        }}
      />
    </Screen>
  );
}
