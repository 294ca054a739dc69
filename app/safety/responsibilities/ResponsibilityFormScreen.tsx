import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { DatePickerField } from '@/components/form/DatePickerField';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FileField } from '@/components/form/FileField';
import { FormScreen } from '@/components/form/FormScreen';
import { PersonField } from '@/components/form/PersonField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildResponsibilitySave, DUTY_KINDS, getDutyName } from '@/models/responsibilities';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { getToday } from '@/utils/dates';

interface Props {
  title: string;
  target: EditTarget<'responsibility'>;
  personId: string | undefined;
  initialKind: Schemas['Responsibility']['kind'];
}

function ResponsibilityForm({ title, target, personId, initialKind }: Props): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const form = useRecordForm<Required<Schemas['ResponsibilityFields']>>({
    target,
    schemaName: 'ResponsibilityFields',
    defaultValues: {
      personId,
      kind: initialKind,
      duty: getDutyName({ kind: initialKind, duty: '' }),
      assignedAt: getToday(),
      notes: null,
      letterUrl: null,
    },
    onSubmit: (fields) => queueWrite(buildResponsibilitySave(target, fields)),
  });
  const { control } = form;
  const isCustomDuty = useWatch({ control, name: 'kind' }) === 'other';

  return (
    <FormScreen form={form} title={title}>
      <PersonField control={control} name="personId" label={t('responsibilities.fields.personId')} />
      <SelectField
        control={control}
        name="kind"
        label={t('responsibilities.fields.kind')}
        options={DUTY_KINDS.map((value) => ({ value, label: t(`responsibilities.kinds.${value}`) }))}
        onSelect={(kind) => form.setValue('duty', getDutyName({ kind, duty: '' }))}
      />
      {isCustomDuty && <TextField control={control} name="duty" label={t('responsibilities.fields.duty')} />}
      <DatePickerField
        control={control}
        name="assignedAt"
        isClearable
        label={t('responsibilities.fields.assignedAt')}
      />
      <TextField control={control} name="notes" kind="multiline" label={t('responsibilities.fields.notes')} />
      <FileField control={control} name="letterUrl" label={t('responsibilities.fields.letterUrl')} />
    </FormScreen>
  );
}

export function ResponsibilityFormScreen({ route }: ScreenProps<'ResponsibilityForm'>): ReactElement {
  const t = useTranslate();
  const { id, personId, kind = 'employeeRepresentative' } = route.params;
  const title = t(id ? 'responsibilities.edit' : 'responsibilities.add');
  return (
    <EditTargetLoader type="responsibility" id={id} title={title}>
      {(target) => <ResponsibilityForm title={title} target={target} personId={personId} initialKind={kind} />}
    </EditTargetLoader>
  );
}
