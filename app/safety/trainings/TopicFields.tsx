import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { SelectField } from '@/components/form/SelectField';
import { UnitField } from '@/components/form/UnitField';
import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import type { RecordForm } from '@/hooks/form/useRecordForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOperation } from '@/hooks/useOperation';
import { useReplicaFactory, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useCanEdit } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { findHazardClassRules } from '@/models/regulations';
import { findTopicDefaults, type TrainingFormValues } from '@/models/trainings';
import { listTrainingTopics } from '@/models/trainingTopics';

interface Props {
  form: RecordForm<TrainingFormValues>;
  isNew: boolean;
  /** A topic that the user has just added from this form. */
  addedTopicId: string | undefined;
}

/** The topic and the unit, which prefill the duration and the validity. */
export function TopicFields({ form, isNew, addedTopicId }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const createReplica = useReplicaFactory();
  const canAddTopic = useCanEdit('training:write', null);
  const { control } = form;
  const [topicId, unitId] = useWatch({ control, name: ['topicId', 'unitId'] });
  const topics = useReplicaQuery(listTrainingTopics).data ?? [];
  const isBasic = topics.find(({ id }) => id === topicId)?.statutoryKind === 'basic';
  const rules = useReplicaQuery(findHazardClassRules, unitId).data;

  const { run: selectTopic } = useOperation(async (selectedId: string) => {
    const defaults = await findTopicDefaults(createReplica(), selectedId, unitId);
    for (const name of ['topicId', 'topic', 'durationHours', 'validMonths'] as const) {
      if (defaults) form.setValue(name, defaults[name]);
    }
  });

  // A value that the user has typed stays.
  const unitPrefill = useOperation(async (selectedUnitId: string | null) => {
    const defaults = await findTopicDefaults(createReplica(), topicId, selectedUnitId);
    for (const name of ['durationHours', 'validMonths'] as const) {
      if (defaults && !form.getFieldState(name).isDirty) form.setValue(name, defaults[name]);
    }
  });

  useEffect(() => {
    if (addedTopicId) selectTopic(addedTopicId);
  }, [addedTopicId, selectTopic]);

  return (
    <>
      <View>
        <SelectField
          control={control}
          name="topicId"
          label={t('trainings.fields.topic')}
          options={topics.map((topic) => ({ value: topic.id, label: topic.name }))}
          hint={
            isBasic && rules
              ? t('trainings.basicHours', { first: rules.firstTrainingHours, repeat: rules.repeatTrainingHours })
              : undefined
          }
          onSelect={selectTopic}
        />
        {canAddTopic && (
          <Row>
            <TextButton
              icon="add"
              label={t('trainings.topics.add')}
              onPress={() => navigation.navigate('TrainingTopicForm', { isForTraining: true })}
            />
          </Row>
        )}
      </View>
      <UnitField control={control} name="unitId" onSelect={isNew ? unitPrefill.run : undefined} />
    </>
  );
}
