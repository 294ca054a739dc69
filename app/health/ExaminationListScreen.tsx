import { type ReactElement, useState } from 'react';
import { ListControls } from '@/components/screen/ListControls';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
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
          <ListControls
            searchLabel={t('people.search')}
            views={categories}
            getViewLabel={(category) => t(`health.categories.${category}`)}
            counts={counts}
            filter={{ view: filter.category, search: filter.search }}
            onChange={({ view, search }) => setFilter({ ...filter, category: view, search })}
          >
            <UnitFilter unitId={filter.unitId} onChange={(unitId) => setFilter({ ...filter, unitId })} />
          </ListControls>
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
