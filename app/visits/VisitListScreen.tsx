import { type ReactElement, useState } from 'react';
import { ListControls, type ListFilter } from '@/components/screen/ListControls';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { usePagedReplicaQuery, useRecord, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { formatContractKind } from '@/models/contracts';
import { countVisitsByView, listVisits, type VisitFilter } from '@/models/visits';
import type { ScreenProps } from '@/types/navigation';
import { VisitCard } from './VisitCard';

const VIEWS = ['all', 'mine', 'withRecommendations'] as const;

export function VisitListScreen({ navigation, route }: ScreenProps<'VisitList'>): ReactElement {
  const t = useTranslate();
  const { module, contractId } = route.params;
  const [filter, setFilter] = useState<ListFilter<VisitFilter['view']>>({ view: 'all', search: '' });
  const visits = usePagedReplicaQuery(listVisits, { module, contractId, ...filter });
  const counts = useReplicaQuery(countVisitsByView, { module, contractId }).data;
  const contract = useRecord('contract', contractId).data ?? undefined;
  const hasVisits = counts !== undefined && counts.all > 0;
  const addAction = usePermission(`${module}Visit:write`) && {
    label: t('visits.add'),
    onPress: () => navigation.navigate('VisitForm', { module, contract }),
  };

  const controls = hasVisits && (
    <ListControls
      searchLabel={t('visits.search')}
      views={VIEWS}
      getViewLabel={(view) => t(`visits.views.${view}`)}
      counts={counts}
      filter={filter}
      onChange={setFilter}
    />
  );

  return (
    <Screen
      title={t('visits.title')}
      subtitle={contract ? formatContractKind(contract.kind) : t(`shell.modules.${module}.title`)}
      addAction={hasVisits && addAction}
    >
      <RecordList
        query={visits}
        renderItem={(visit) => (
          <VisitCard visit={visit} onPress={() => navigation.navigate('VisitDetail', { id: visit.id })} />
        )}
        controls={controls}
        isFiltered={hasVisits}
        empty={{
          icon: 'walk-outline',
          title: t('visits.emptyTitle'),
          message: t('visits.emptyMessage'),
          action: addAction && { ...addAction, icon: 'add' },
        }}
      />
    </Screen>
  );
}
