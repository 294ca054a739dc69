import { type ReactElement, useState } from 'react';
import { ListControls, type ListFilter } from '@/components/screen/ListControls';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import {
  ANALYSIS_VIEWS,
  type AnalysisView,
  countWorkplaceAnalyses,
  listWorkplaceAnalyses,
} from '@/models/workplaceAnalyses';
import type { ScreenProps } from '@/types/navigation';
import { AnalysisCard } from './AnalysisCard';

export function AnalysisListScreen({ navigation }: ScreenProps<'WorkplaceAnalysisList'>): ReactElement {
  const t = useTranslate();
  const [filter, setFilter] = useState<ListFilter<AnalysisView>>({ view: 'latest', search: '' });
  const analyses = usePagedReplicaQuery(listWorkplaceAnalyses, filter);
  const counts = useReplicaQuery(countWorkplaceAnalyses).data;
  const hasAnalyses = Boolean(counts?.all);
  const addAction = usePermission('workplaceAnalysis:write') && {
    label: t('analyses.add'),
    onPress: () => navigation.navigate('WorkplaceAnalysisForm', {}),
  };

  return (
    <Screen
      title={t('analyses.title')}
      subtitle={counts && t('common.itemCount', { count: counts[filter.view] })}
      addAction={hasAnalyses && addAction}
    >
      <RecordList
        query={analyses}
        renderItem={(analysis) => (
          <AnalysisCard
            analysis={analysis}
            onPress={() => navigation.navigate('WorkplaceAnalysisDetail', { id: analysis.id })}
          />
        )}
        controls={
          hasAnalyses && (
            <ListControls
              searchLabel={t('analyses.search')}
              views={ANALYSIS_VIEWS}
              getViewLabel={(view) => t(`analyses.views.${view}`)}
              counts={counts}
              filter={filter}
              onChange={setFilter}
            />
          )
        }
        isFiltered={hasAnalyses}
        empty={{
          icon: 'beaker-outline',
          title: t('analyses.emptyTitle'),
          message: t('analyses.emptyMessage'),
          action: addAction && { ...addAction, icon: 'add' },
        }}
      />
    </Screen>
  );
}
