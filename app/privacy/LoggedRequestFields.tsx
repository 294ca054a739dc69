import type { ReactElement } from 'react';
import { type Control, type UseFormReturn, useWatch } from 'react-hook-form';
import { DatePickerField } from '@/components/form/DatePickerField';
import { MoreDetails } from '@/components/form/MoreDetails';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { listSubjectOptions, type RequestFields } from '@/models/deletionRequests';
import type { Schemas } from '@/types/api';

const SUBJECT_TYPES = ['person', 'candidate', 'member', 'other'] as const;

/** Unlike PersonField and MemberField, it also offers former employees and deactivated users. */
function SubjectField({
  control,
  type,
}: {
  control: Control<RequestFields>;
  type: Schemas['ErasureProfile']['type'];
}): ReactElement {
  const t = useTranslate();
  const options = useReplicaQuery(listSubjectOptions, type).data ?? [];
  return (
    <SelectField
      control={control}
      name="subjectId"
      icon="person-outline"
      label={t(`privacy.subjectTypes.${type}`)}
      options={options}
    />
  );
}

/** The fields of a request that an admin logs for someone. */
export function LoggedRequestFields({ form }: { form: UseFormReturn<RequestFields> }): ReactElement {
  const t = useTranslate();
  const { control } = form;
  const subjectType = useWatch({ control, name: 'subjectType' });
  return (
    <>
      <SelectField
        control={control}
        name="subjectType"
        label={t('privacy.fields.subjectType')}
        options={SUBJECT_TYPES.map((value) => ({ value, label: t(`privacy.subjectTypes.${value}`) }))}
        onSelect={() => form.setValue('subjectId', null)}
      />
      {subjectType === 'other' ? (
        <TextField
          control={control}
          name="subjectName"
          kind="name"
          label={t('privacy.fields.subjectName')}
          hint={t('privacy.form.otherHint')}
        />
      ) : (
        <SubjectField control={control} type={subjectType} />
      )}
      <DatePickerField control={control} name="receivedAt" label={t('privacy.fields.receivedAt')} isPastOnly />
      <TextField
        control={control}
        name="email"
        kind="email"
        label={t('privacy.fields.email')}
        hint={subjectType === 'other' ? undefined : t('privacy.form.emailHint')}
      />
      <MoreDetails control={control} names={['nationalId', 'phone', 'note']}>
        <TextField
          control={control}
          name="nationalId"
          kind="digits"
          label={t('privacy.fields.nationalId')}
          hint={t('privacy.form.identifierHint')}
        />
        <TextField control={control} name="phone" kind="phone" label={t('privacy.fields.phone')} />
        <TextField control={control} name="note" kind="multiline" label={t('privacy.fields.note')} />
      </MoreDetails>
    </>
  );
}
