import type { ReactElement } from 'react';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { SyncBadge } from '@/components/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useCanEdit } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { listTrainingTopics, type TrainingTopic } from '@/models/trainingTopics';
import type { ScreenProps } from '@/types/navigation';
import { joinParts } from '@/utils/text';

function TopicCard({ topic, onPress }: { topic: TrainingTopic; onPress?(): void }): ReactElement {
  const t = useTranslate();
  const { durationHours, validMonths, statutoryKind } = topic;
  const defaultValidity = t(statutoryKind === 'induction' ? 'trainings.noExpiry' : 'trainings.topics.byHazardClass');
  return (
    <RowGroup>
      <ListRow
        icon={statutoryKind ? 'shield-checkmark-outline' : 'library-outline'}
        title={topic.name}
        subtitle={joinParts(
          durationHours !== null && t('trainings.hourCount', { count: durationHours }),
          validMonths === null ? defaultValidity : t('trainings.topics.validFor', { count: validMonths }),
        )}
        badges={
          <>
            {statutoryKind && <Badge tone="info" label={t('trainings.topics.statutory')} />}
            {topic.isRequiredForAll && <Badge label={t('trainings.topics.fields.isRequiredForAll')} />}
            <SyncBadge state={topic.syncState} />
          </>
        }
        onPress={onPress}
      />
    </RowGroup>
  );
}

export function TopicListScreen({ navigation }: ScreenProps<'TrainingTopicList'>): ReactElement {
  const t = useTranslate();
  const canEdit = useCanEdit('training:write', null);
  const topics = useReplicaQuery(listTrainingTopics);
  return (
    <Screen
      title={t('trainings.topics.title')}
      subtitle={topics.data && t('common.itemCount', { count: topics.data.length })}
      addAction={
        canEdit && { label: t('trainings.topics.add'), onPress: () => navigation.navigate('TrainingTopicForm', {}) }
      }
    >
      <RecordList
        query={topics}
        renderItem={(topic) => (
          <TopicCard
            topic={topic}
            onPress={canEdit ? () => navigation.navigate('TrainingTopicForm', { id: topic.id }) : undefined}
          />
        )}
        empty={{ icon: 'library-outline', title: t('trainings.topics.title'), message: t('common.noOptions') }}
      />
    </Screen>
  );
}
