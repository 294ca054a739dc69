import { type ReactElement, useState } from 'react';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { FilterPills } from '@/components/ui/FilterPills';
import { SearchBar } from '@/components/ui/SearchBar';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { countRiskAnalysesByView, listRiskAnalyses, type RiskAnalysisView } from '@/models/riskAnalyses';
import type { ScreenProps } from '@/types/navigation';
import { RiskAnalysisCard } from './RiskAnalysisCard';

const VIEWS: RiskAnalysisView[] = ['current', 'draft', 'approved', 'superseded'];

export function RiskAnalysisListScreen({ navigation }: ScreenProps<'RiskAnalysisList'>): ReactElement {
  const t = useTranslate();
  const [view, setView] = useState<RiskAnalysisView>('current');
  const [search, setSearch] = useState('');
  const analyses = usePagedReplicaQuery(listRiskAnalyses, { view, search });
  const counts = useReplicaQuery(countRiskAnalysesByView).data;
  const hasAnalyses = counts !== undefined && counts.current > 0;
  const addAction = usePermission('risk:write') && {
    label: t('risks.add'),
    onPress: () => navigation.navigate('RiskAnalysisForm', {}),
  };

  const controls = hasAnalyses && (
    <>
      <SearchBar label={t('risks.search')} value={search} onChange={setSearch} />
      <FilterPills
        value={view}
        onChange={setView}
        options={VIEWS.map((value) => ({ value, label: t(`risks.statuses.${value}`), count: counts[value] }))}
      />
    </>
  );

  return (
    <Screen
      title={t('risks.title')}
      subtitle={counts && t('common.itemCount', { count: counts[view] })}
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
