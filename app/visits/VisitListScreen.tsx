import { type ReactElement, useState } from 'react';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { FilterPills } from '@/components/ui/FilterPills';
import { SearchBar } from '@/components/ui/SearchBar';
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
  const [view, setView] = useState<VisitFilter['view']>('all');
  const [search, setSearch] = useState('');
  const visits = usePagedReplicaQuery(listVisits, { module, contractId, view, search });
  const counts = useReplicaQuery(countVisitsByView, { module, contractId }).data;
  const contract = useRecord('contract', contractId).data ?? undefined;
  const hasVisits = counts !== undefined && counts.all > 0;
  const addAction = usePermission(`${module}Visit:write`) && {
    label: t('visits.add'),
    onPress: () => navigation.navigate('VisitForm', { module, contract }),
  };

  const controls = hasVisits && (
    <>
      <SearchBar label={t('visits.search')} value={search} onChange={setSearch} />
      <FilterPills
        value={view}
        onChange={setView}
        options={VIEWS.map((value) => ({ value, label: t(`visits.views.${value}`), count: counts[value] }))}
      />
    </>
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
