import type { ReactElement } from 'react';
import { DatePickerField } from '@/components/form/DatePickerField';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FieldRow } from '@/components/form/FieldRow';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { findRegulations } from '@/models/regulations';
import { buildTrademarkSave } from '@/models/trademarks';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { addToDate } from '@/utils/dates';

function TrademarkForm({ title, target }: { title: string; target: EditTarget<'trademark'> }): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const termYears = useReplicaQuery(findRegulations).data?.trademarkTermYears;
  const form = useRecordForm<Schemas['TrademarkFields']>({
    target,
    schemaName: 'TrademarkFields',
    defaultValues: { name: '', renewalAt: '' },
    onSubmit: (fields) => queueWrite(buildTrademarkSave(target, fields)),
  });
  const { control } = form;

  function prefillRenewalDate(filedAt: string): void {
    if (!termYears || target.existing || form.getFieldState('renewalAt').isDirty) return;
    form.setValue('renewalAt', addToDate(filedAt, termYears, 'year'), { shouldValidate: true });
  }

  return (
    <FormScreen form={form} title={title}>
      <TextField
        control={control}
        name="name"
        kind="name"
        label={t('brand.trademarkFields.name')}
        autoFocus={!target.existing}
      />
      <FieldRow>
        <DatePickerField
          control={control}
          name="filedAt"
          label={t('brand.trademarkFields.filedAt')}
          isPastOnly
          onSelect={prefillRenewalDate}
        />
        <DatePickerField control={control} name="renewalAt" label={t('brand.trademarkFields.renewalAt')} />
      </FieldRow>
      <TextField control={control} name="registrationNo" label={t('brand.trademarkFields.registrationNo')} />
      <TextField
        control={control}
        name="classes"
        label={t('brand.trademarkFields.classes')}
        hint={t('brand.hints.classes')}
      />
      <TextField control={control} name="notes" kind="multiline" label={t('brand.trademarkFields.notes')} />
    </FormScreen>
  );
}

export function TrademarkFormScreen({ route }: ScreenProps<'TrademarkForm'>): ReactElement {
  const t = useTranslate();
  const { id } = route.params;
  const title = t(id ? 'brand.trademarks.edit' : 'brand.trademarks.add');
  return (
    <EditTargetLoader type="trademark" id={id} title={title}>
      {(target) => <TrademarkForm title={title} target={target} />}
    </EditTargetLoader>
  );
}
