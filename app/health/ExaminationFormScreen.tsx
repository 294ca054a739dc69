import { type ReactElement, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { DatePickerField } from '@/components/form/DatePickerField';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { PersonField } from '@/components/form/PersonField';
import { SegmentedField } from '@/components/form/SegmentedField';
import { SelectField } from '@/components/form/SelectField';
import { StartDateField } from '@/components/form/StartDateField';
import { TextField } from '@/components/form/TextField';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildExaminationSave, findExaminationDefaults } from '@/models/examinations';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { addToDate, getToday } from '@/utils/dates';

const KINDS = ['preEmployment', 'periodic', 'returnToWork'] as const;
const RESULTS = ['fit', 'fitWithRestrictions', 'unfit'] as const;

interface Props {
  title: string;
  target: EditTarget<'examination'>;
  initialPersonId: string | undefined;
}

function ExaminationForm({ title, target, initialPersonId }: Props): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const form = useRecordForm<Required<Schemas['ExaminationFields']>>({
    target,
    schemaName: 'ExaminationFields',
    // `result` has no default, so that nobody is declared fit by omission.
    defaultValues: { personId: initialPersonId, kind: 'periodic', examinedAt: getToday(), restrictions: null },
    validate: (values) => ({
      restrictions: values.result === 'fitWithRestrictions' && !values.restrictions && t('common.errors.required'),
      nextDueAt: values.nextDueAt < values.examinedAt && t('health.errors.next_examination_too_early'),
    }),
    onSubmit: (values) => queueWrite(buildExaminationSave(target, values)),
  });
  const { control, setValue } = form;
  const [personId, examinedAt, result] = useWatch({ control, name: ['personId', 'examinedAt', 'result'] });
  const { kind: defaultKind, intervalYears } = useReplicaQuery(findExaminationDefaults, personId).data ?? {};
  const [isKindChosen, setIsKindChosen] = useState(target.existing !== null);
  const [isNextDateChosen, setIsNextDateChosen] = useState(target.existing !== null);

  useEffect(() => {
    if (defaultKind && !isKindChosen) setValue('kind', defaultKind);
  }, [defaultKind, isKindChosen, setValue]);

  useEffect(() => {
    if (!intervalYears || isNextDateChosen) return;
    setValue('nextDueAt', addToDate(examinedAt, intervalYears, 'year'), { shouldValidate: true });
  }, [examinedAt, intervalYears, isNextDateChosen, setValue]);

  return (
    <FormScreen form={form} title={title}>
      <PersonField control={control} name="personId" label={t('health.fields.personId')} />
      <SelectField
        control={control}
        name="kind"
        label={t('health.fields.kind')}
        options={KINDS.map((value) => ({ value, label: t(`health.kinds.${value}`) }))}
        onSelect={() => setIsKindChosen(true)}
      />
      <SegmentedField
        control={control}
        name="result"
        label={t('health.fields.result')}
        options={RESULTS.map((value) => ({ value, label: t(`health.shortResults.${value}`) }))}
      />
      {result === 'fitWithRestrictions' && (
        <TextField
          control={control}
          name="restrictions"
          kind="multiline"
          label={t('health.fields.restrictions')}
          hint={t('health.restrictionsHint')}
        />
      )}
      <StartDateField control={control} name="examinedAt" dueName="nextDueAt" label={t('health.fields.examinedAt')} />
      <DatePickerField
        control={control}
        name="nextDueAt"
        label={t('health.fields.nextDueAt')}
        hint={intervalYears ? t('health.intervalHint', { count: intervalYears }) : undefined}
        onSelect={() => setIsNextDateChosen(true)}
      />
    </FormScreen>
  );
}

export function ExaminationFormScreen({ route }: ScreenProps<'ExaminationForm'>): ReactElement {
  const t = useTranslate();
  const { id, personId } = route.params;
  const title = t(id ? 'health.edit' : 'health.add');
  return (
    <EditTargetLoader type="examination" id={id} title={title}>
      {(target) => <ExaminationForm title={title} target={target} initialPersonId={personId} />}
    </EditTargetLoader>
  );
}
