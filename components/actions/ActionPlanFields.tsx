import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { DatePickerField } from '@/components/form/DatePickerField';
import { FieldRow } from '@/components/form/FieldRow';
import { MemberField } from '@/components/form/MemberField';
import { SegmentedField } from '@/components/form/SegmentedField';
import { TextField } from '@/components/form/TextField';
import { useTranslate } from '@/hooks/useTranslate';
import type { Schemas } from '@/types/api';

const PRIORITIES = ['low', 'medium', 'high'] as const;
const KINDS = ['corrective', 'preventive'] as const;

/** The ActionPlan fields of the enclosing FormProvider. `unitId` limits the owners on offer. */
export function ActionPlanFields({ unitId }: { unitId: string | null | undefined }): ReactElement {
  const t = useTranslate();
  const { control } = useFormContext<Schemas['ActionPlan']>();
  return (
    <>
      <TextField control={control} name="description" kind="multiline" label={t('actions.descriptionPrompt')} />
      <FieldRow>
        <MemberField control={control} name="ownerUserId" unitId={unitId} label={t('actions.fields.ownerUserId')} />
        <DatePickerField control={control} name="dueAt" label={t('actions.fields.dueAt')} />
      </FieldRow>
      <SegmentedField
        control={control}
        name="priority"
        label={t('actions.fields.priority')}
        options={PRIORITIES.map((priority) => ({ value: priority, label: t(`actions.priorities.${priority}`) }))}
      />
      <SegmentedField
        control={control}
        name="kind"
        label={t('actions.fields.kind')}
        options={KINDS.map((kind) => ({ value: kind, label: t(`actions.kinds.${kind}`) }))}
      />
    </>
  );
}
