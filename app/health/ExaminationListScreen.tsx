import { type ReactElement, useState } from 'react';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { FilterPills } from '@/components/ui/FilterPills';
import { SearchBar } from '@/components/ui/SearchBar';
import { UnitFilter } from '@/components/UnitFilter';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import {
  countFitnessByCategory,
  DUE_WINDOW_DAYS,
  FITNESS_CATEGORIES,
  type FitnessFilter,
  listFitness,
} from '@/models/examinations';
import type { ScreenProps } from '@/types/navigation';
import { FitnessCard } from './FitnessCard';

export function ExaminationListScreen({ navigation, route: { params } }: ScreenProps<'ExaminationList'>): ReactElement {
  const t = useTranslate();
  const [filter, setFilter] = useState<Required<FitnessFilter>>({
    category: params.category ?? 'due',
    unitId: params.unitId ?? null,
    search: '',
  });
  const people = usePagedReplicaQuery(listFitness, filter);
  const counts = useReplicaQuery(countFitnessByCategory, filter.unitId).data;
  const canAdd = usePermission('examination:write') && Boolean(counts?.all);
  const categories = FITNESS_CATEGORIES.filter((category) => category !== 'candidates' || counts?.candidates);
  const emptyCategory = counts?.all && filter.category !== 'candidates' ? filter.category : 'all';

  return (
    <Screen
      title={t('health.title')}
      subtitle={counts && t('people.count', { count: counts[filter.category] })}
      addAction={canAdd && { label: t('health.add'), onPress: () => navigation.navigate('ExaminationForm', {}) }}
    >
      <RecordList
        query={people}
        renderItem={(person) => <FitnessCard person={person} />}
        controls={
          <>
            <SearchBar
              label={t('people.search')}
              value={filter.search}
              onChange={(search) => setFilter({ ...filter, search })}
            />
            <UnitFilter unitId={filter.unitId} onChange={(unitId) => setFilter({ ...filter, unitId })} />
            <FilterPills
              options={categories.map((value) => ({
                value,
                label: t(`health.categories.${value}`),
                count: counts?.[value],
              }))}
              value={filter.category}
              onChange={(category) => setFilter({ ...filter, category })}
            />
          </>
        }
        isFiltered={filter.search !== '' || filter.category === 'candidates'}
        empty={{
          icon: emptyCategory === 'all' ? 'people-outline' : 'checkmark-circle-outline',
          title: t(`health.empty.${emptyCategory}.title`),
          message: t(`health.empty.${emptyCategory}.message`, { days: DUE_WINDOW_DAYS }),
        }}
      />
    </Screen>
  );
}
