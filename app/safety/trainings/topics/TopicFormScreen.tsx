import type { ReactElement } from 'react';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberField } from '@/components/form/NumberField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { useDeleteAction } from '@/components/screen/useDeleteAction';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { countTrainingsOfTopic } from '@/models/trainings';
import { buildTrainingTopicDeletion, buildTrainingTopicSave } from '@/models/trainingTopics';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

interface Props {
  title: string;
  target: EditTarget<'trainingTopic'>;
  isForTraining: boolean;
}

function TopicForm({ title, target, isForTraining }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { queueWrite } = useWrites();
  const { id, existing } = target;
  const isUnused = useReplicaQuery(countTrainingsOfTopic, id).data === 0;
  const deleteAction = useDeleteAction(buildTrainingTopicDeletion({ id, name: existing?.name ?? '' }));
  const form = useRecordForm<Required<Schemas['TrainingTopicFields']>>({
    target,
    schemaName: 'TrainingTopicFields',
    defaultValues: { name: '', isRequiredForAll: false, durationHours: null, validMonths: null, contents: null },
    onSubmit: (fields) => queueWrite(buildTrainingTopicSave(target, fields)),
    onSaved: isForTraining ? () => navigation.popTo('TrainingForm', { addedTopicId: id }, { merge: true }) : undefined,
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={title} actions={[existing?.statutoryKind === null && isUnused && deleteAction]}>
      <TextField control={control} name="name" label={t('trainings.topics.fields.name')} />
      <SwitchField
        control={control}
        name="isRequiredForAll"
        label={t('trainings.topics.fields.isRequiredForAll')}
        hint={t('trainings.topics.requiredHint')}
      />
      <NumberField
        control={control}
        name="durationHours"
        label={t('trainings.fields.durationHours')}
        suffix={t('trainings.hours')}
      />
      <NumberField
        control={control}
        name="validMonths"
        kind="integer"
        label={t('trainings.fields.validMonths')}
        placeholder={t(
          existing?.statutoryKind === 'induction' ? 'trainings.noExpiry' : 'trainings.topics.byHazardClass',
        )}
        suffix={t('trainings.months')}
      />
      <TextField
        control={control}
        name="contents"
        kind="multiline"
        label={t('trainings.topics.fields.contents')}
        hint={t('trainings.topics.contentsHint')}
      />
    </FormScreen>
  );
}

export function TopicFormScreen({ route }: ScreenProps<'TrainingTopicForm'>): ReactElement {
  const t = useTranslate();
  const { id, isForTraining = false } = route.params;
  const title = t(id ? 'trainings.topics.edit' : 'trainings.topics.add');
  return (
    <EditTargetLoader type="trainingTopic" id={id} title={title}>
      {(target) => <TopicForm title={title} target={target} isForTraining={isForTraining} />}
    </EditTargetLoader>
  );
}
