import { type ReactElement, useState } from 'react';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { ListControls, type ListFilter } from '@/components/screen/ListControls';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { Button } from '@/components/ui/Button';
import { UnitFilter } from '@/components/UnitFilter';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDueTrainingForm } from '@/hooks/useDuePeople';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { countMatrixStates, listMatrixRows, MATRIX_VIEWS, type MatrixView } from '@/models/trainingMatrix';
import { listTrainingTopics, type TrainingTopic } from '@/models/trainingTopics';
import { MatrixHeader, MatrixRowCard } from './MatrixGrid';

interface Props {
  topics: TrainingTopic[];
  topic: TrainingTopic;
  onSelectTopic(index: number): void;
}

function TrainingMatrix({ topics, topic, onSelectTopic }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canAddPerson = usePermission('person:write');
  const canWrite = usePermission('training:write');
  const [unitId, setUnitId] = useState<string | null>(null);
  const [filter, setFilter] = useState<ListFilter<MatrixView>>({ view: 'all', search: '' });
  const scope = { topicId: topic.id, unitId };
  const rows = usePagedReplicaQuery(listMatrixRows, { ...scope, ...filter });
  const counts = useReplicaQuery(countMatrixStates, scope).data;
  const planning = useDueTrainingForm();
  const hasEmployees = counts?.all !== 0 || unitId !== null;
  const columnProps = { topics, selectedIndex: topics.indexOf(topic) };

  const controls = hasEmployees && (
    <>
      <UnitFilter unitId={unitId} onChange={setUnitId} />
      <ListControls
        searchLabel={t('trainings.attendance.search')}
        views={MATRIX_VIEWS}
        getViewLabel={(view) => t(`trainings.matrix.views.${view}`)}
        counts={counts}
        filter={filter}
        onChange={setFilter}
      />
      <MatrixHeader {...columnProps} onSelect={onSelectTopic} />
    </>
  );
  const footer = canWrite && hasEmployees && (
    <Button
      label={t('trainings.matrix.planForDue')}
      icon="calendar-outline"
      isBusy={planning.isRunning}
      onPress={() => planning.run(scope)}
    />
  );

  return (
    <Screen title={t('trainings.matrix.title')} subtitle={topic.name} footer={footer}>
      <RecordList
        query={rows}
        renderItem={(row) => <MatrixRowCard {...columnProps} row={row} />}
        controls={controls}
        isFiltered={hasEmployees}
        empty={{
          icon: 'grid-outline',
          title: t('trainings.matrix.emptyTitle'),
          message: t('trainings.matrix.emptyMessage'),
          action: canAddPerson && {
            label: t('people.add'),
            icon: 'add',
            onPress: () => navigation.navigate('PersonForm', {}),
          },
        }}
      />
    </Screen>
  );
}

export function TrainingMatrixScreen(): ReactElement {
  const t = useTranslate();
  const query = useReplicaQuery(listTrainingTopics);
  const [topicIndex, setTopicIndex] = useState(0);
  const topics = query.data ?? [];
  const topic = topics[topicIndex] ?? topics[0];
  if (!topic) return <FallbackScreen title={t('trainings.matrix.title')} query={query} />;
  return <TrainingMatrix topics={topics} topic={topic} onSelectTopic={setTopicIndex} />;
}
