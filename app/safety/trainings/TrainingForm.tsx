import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { DatePickerField } from '@/components/form/DatePickerField';
import { FieldRow } from '@/components/form/FieldRow';
import { FormScreen } from '@/components/form/FormScreen';
import { MemberField } from '@/components/form/MemberField';
import { MoreDetails } from '@/components/form/MoreDetails';
import { NumberField } from '@/components/form/NumberField';
import { SegmentedField } from '@/components/form/SegmentedField';
import { TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { MAX_PEOPLE_PER_REQUEST } from '@/models/attendances';
import { buildTrainingSave, calculateValidUntil, type TrainingFormValues } from '@/models/trainings';
import type { EditTarget } from '@/models/writes';
import { countDaysUntil } from '@/utils/dates';
import { useAttendanceWrites } from './attendance/useAttendanceWrites';
import { AttendeesField } from './AttendeesField';
import { TopicFields } from './TopicFields';

const DELIVERIES = ['faceToFace', 'remote'] as const;

interface Props {
  title: string;
  target: EditTarget<'training'>;
  isPast: boolean;
  addedTopicId: string | undefined;
  defaults: Partial<TrainingFormValues>;
}

export function TrainingForm({ title, target, isPast, addedTopicId, defaults }: Props): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const { account } = useSession();
  const { addAttendees, markAttendees } = useAttendanceWrites();
  const status = target.existing?.status ?? (isPast ? 'held' : 'planned');

  function findAttendeesError(personIds: string[]): string | false {
    if (isPast && personIds.length === 0) return t('common.errors.required');
    return (
      personIds.length > MAX_PEOPLE_PER_REQUEST && t('common.validation.maxItems', { limit: MAX_PEOPLE_PER_REQUEST })
    );
  }

  async function saveTraining({ personIds, ...fields }: TrainingFormValues): Promise<void> {
    await queueWrite(buildTrainingSave(target, fields));
    const training = { ...fields, id: target.id, validUntil: calculateValidUntil(fields) };
    await addAttendees(training, personIds);
    if (isPast) await markAttendees(training, personIds, true);
  }

  const form = useRecordForm<TrainingFormValues>({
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
      <TopicFields form={form} isNew={!target.existing} addedTopicId={addedTopicId} />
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
        roles={account.trainingAssigneeRoles}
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
