import { type ReactElement, useState } from 'react';
import { ListControls } from '@/components/screen/ListControls';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { countTrainings, listTrainings, TRAINING_VIEWS } from '@/models/trainings';
import type { ScreenProps } from '@/types/navigation';
import { TrainingCard } from './TrainingCard';

export function TrainingListScreen({ navigation, route }: ScreenProps<'TrainingList'>): ReactElement {
  const t = useTranslate();
  const [filter, setFilter] = useState({ view: route.params.view, search: '' });
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const trainings = usePagedReplicaQuery(listTrainings, filter);
  const counts = useReplicaQuery(countTrainings).data;
  const hasTrainings = Boolean(counts?.all);
  const addAction = usePermission('training:write') && {
    label: t('trainings.add'),
    onPress: () => setIsAddSheetOpen(true),
  };
  const addChoices: SheetAction[] = [
    { label: t('trainings.plan'), icon: 'calendar-outline', onPress: () => navigation.navigate('TrainingForm', {}) },
    {
      label: t('trainings.recordPast'),
      icon: 'time-outline',
      onPress: () => navigation.navigate('TrainingForm', { isPast: true }),
    },
  ];

  const controls = (
    <>
      <RowGroup>
        <ListRow
          icon="grid-outline"
          title={t('trainings.matrix.title')}
          subtitle={t('trainings.matrix.hint')}
          onPress={() => navigation.navigate('TrainingMatrix')}
        />
      </RowGroup>
      {hasTrainings && (
        <ListControls
          searchLabel={t('trainings.search')}
          views={TRAINING_VIEWS}
          getViewLabel={(view) => t(`trainings.views.${view}`)}
          counts={counts}
          filter={filter}
          onChange={setFilter}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('trainings.title')}
      subtitle={counts && t('common.itemCount', { count: counts[filter.view] })}
      actions={[
        {
          label: t('trainings.topics.title'),
          icon: 'library-outline',
          onPress: () => navigation.navigate('TrainingTopicList'),
        },
      ]}
      addAction={hasTrainings && addAction}
    >
      <RecordList
        query={trainings}
        renderItem={(training) => (
          <TrainingCard
            training={training}
            onPress={() => navigation.navigate('TrainingDetail', { id: training.id })}
          />
        )}
        controls={controls}
        isFiltered={hasTrainings}
        empty={{
          icon: 'school-outline',
          title: t('trainings.emptyTitle'),
          message: t('trainings.emptyMessage'),
          action: addAction && { ...addAction, icon: 'add' },
        }}
      />
      <ActionSheet
        isVisible={isAddSheetOpen}
        title={t('trainings.add')}
        actions={addChoices}
        onClose={() => setIsAddSheetOpen(false)}
      />
    </Screen>
  );
}
