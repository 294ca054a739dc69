import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { DatePickerField } from '@/components/form/DatePickerField';
import { FieldRow } from '@/components/form/FieldRow';
import { FormScreen } from '@/components/form/FormScreen';
import { MemberField } from '@/components/form/MemberField';
import { MoreDetails } from '@/components/form/MoreDetails';
import { NumberField } from '@/components/form/NumberField';
import { PersonField } from '@/components/form/PersonField';
import { SegmentedField } from '@/components/form/SegmentedField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { UnitField } from '@/components/form/UnitField';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';
import { type RecordForm, useRecordForm } from '@/hooks/form/useRecordForm';
import { useOperation } from '@/hooks/useOperation';
import { useReplicaFactory, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { MAX_PEOPLE_PER_REQUEST } from '@/models/attendances';
import { listPeople } from '@/models/people';
import { findHazardClassRules } from '@/models/regulations';
import {
  buildTrainingSave,
  calculateTopicDefaults,
  calculateValidUntil,
  findTopicDefaults,
  type TrainingFields,
} from '@/models/trainings';
import { listTrainingTopics } from '@/models/trainingTopics';
import type { EditTarget } from '@/models/writes';
import { countDaysUntil } from '@/utils/dates';
import { useAttendanceWrites } from './attendance/useAttendanceWrites';
import { useDuePeople } from '@/hooks/useDuePeople';

const DELIVERIES = ['faceToFace', 'remote'] as const;

type Values = TrainingFields & { personIds: string[] };

interface Props {
  title: string;
  target: EditTarget<'training'>;
  isPast: boolean;
  defaults: Partial<Values>;
}

function AttendeesField({ form, label }: { form: RecordForm<Values>; label: string }): ReactElement {
  const t = useTranslate();
  const createReplica = useReplicaFactory();
  const [topicId, unitId] = useWatch({ control: form.control, name: ['topicId', 'unitId'] });

  function setPersonIds(personIds: string[]): void {
    form.setValue('personIds', personIds, { shouldDirty: true, shouldValidate: true });
  }
  const dueSelection = useDuePeople(setPersonIds);
  const unitSelection = useOperation(async () => {
    const people = await listPeople(createReplica(), { status: 'employed', unitId });
    setPersonIds(people.map((person) => person.id));
  });

  return (
    <View>
      <PersonField control={form.control} name="personIds" isMultiple isClearable label={label} />
      <Row gap="lg" isWrapping>
        <TextButton
          icon="time-outline"
          label={t('trainings.selectDue')}
          onPress={() => dueSelection.run({ topicId, unitId })}
        />
        <TextButton
          icon="business-outline"
          label={t(unitId ? 'trainings.selectUnit' : 'trainings.selectAll')}
          onPress={unitSelection.run}
        />
      </Row>
    </View>
  );
}

function TopicFields({ form, isNew }: { form: RecordForm<Values>; isNew: boolean }): ReactElement {
  const t = useTranslate();
  const createReplica = useReplicaFactory();
  const { control } = form;
  const [topicId, unitId] = useWatch({ control, name: ['topicId', 'unitId'] });
  const topics = useReplicaQuery(listTrainingTopics).data ?? [];
  const isBasic = topics.find(({ id }) => id === topicId)?.statutoryKind === 'basic';
  const rules = useReplicaQuery(findHazardClassRules, unitId).data ?? null;

  function prefillFromTopic(selectedId: string): void {
    const topic = topics.find(({ id }) => id === selectedId);
    if (!topic) return;
    const { durationHours, validMonths } = calculateTopicDefaults(topic, rules);
    form.setValue('topic', topic.name);
    form.setValue('durationHours', durationHours);
    form.setValue('validMonths', validMonths);
  }

  // A value that the user has typed stays.
  const unitPrefill = useOperation(async (selectedUnitId: string | null) => {
    const defaults = await findTopicDefaults(createReplica(), topicId, selectedUnitId);
    for (const name of ['durationHours', 'validMonths'] as const) {
      if (defaults && !form.getFieldState(name).isDirty) form.setValue(name, defaults[name]);
    }
  });

  return (
    <>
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
        onSelect={prefillFromTopic}
      />
      <UnitField control={control} name="unitId" onSelect={isNew ? unitPrefill.run : undefined} />
    </>
  );
}

export function TrainingForm({ title, target, isPast, defaults }: Props): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const { addAttendees, markAttendees } = useAttendanceWrites();
  const status = target.existing?.status ?? (isPast ? 'held' : 'planned');

  function findAttendeesError(personIds: string[]): string | false {
    if (isPast && personIds.length === 0) return t('common.errors.required');
    return (
      personIds.length > MAX_PEOPLE_PER_REQUEST && t('common.validation.maxItems', { limit: MAX_PEOPLE_PER_REQUEST })
    );
  }

  async function saveTraining({ personIds, ...fields }: Values): Promise<void> {
    await queueWrite(buildTrainingSave(target, fields));
    const training = { ...fields, id: target.id, validUntil: calculateValidUntil(fields) };
    await addAttendees(training, personIds);
    if (isPast) await markAttendees(training, personIds, true);
  }

  const form = useRecordForm<Values>({
    target,
    schemaName: 'TrainingFields',
    defaultValues: defaults,
    validate: ({ personIds, plannedAt }) => ({
      personIds: findAttendeesError(personIds),
      plannedAt: status !== 'planned' && countDaysUntil(plannedAt) > 0 && t('trainings.errors.training_in_future'),
    }),
    onSubmit: saveTraining,
  });
  const { control } = form;
  const unitId = useWatch({ control, name: 'unitId' });

  return (
    <FormScreen form={form} title={title}>
      {status === 'certified' && <Banner tone="info" message={t('trainings.certifiedEditNotice')} />}
      <TopicFields form={form} isNew={!target.existing} />
      <DatePickerField
        control={control}
        name="plannedAt"
        mode="datetime"
        isPastOnly={isPast}
        label={t('trainings.fields.plannedAt')}
      />
      {!target.existing && (
        <AttendeesField form={form} label={t(isPast ? 'trainings.whoAttended' : 'trainings.fields.personIds')} />
      )}
      <FieldRow>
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
          placeholder={t('trainings.noExpiry')}
          suffix={t('trainings.months')}
        />
      </FieldRow>
      <SegmentedField
        control={control}
        name="delivery"
        options={DELIVERIES.map((value) => ({ value, label: t(`trainings.deliveries.${value}`) }))}
      />
      <TextField control={control} name="trainer" kind="name" label={t('trainings.fields.trainer')} />
      <MemberField
        control={control}
        name="assigneeId"
        unitId={unitId}
        label={t('trainings.fields.assigneeId')}
        hint={t('trainings.assigneeHint')}
      />
      <MoreDetails control={control} names={['provider', 'location']} isInitiallyOpen={target.existing !== null}>
        <TextField control={control} name="provider" kind="name" label={t('trainings.fields.provider')} />
        <TextField control={control} name="location" label={t('trainings.fields.location')} />
      </MoreDetails>
    </FormScreen>
  );
}
