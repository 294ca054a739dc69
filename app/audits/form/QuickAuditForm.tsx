import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { DatePickerField } from '@/components/form/DatePickerField';
import { FormScreen } from '@/components/form/FormScreen';
import { PhotoField } from '@/components/form/PhotoField';
import { SegmentedField } from '@/components/form/SegmentedField';
import { TextField } from '@/components/form/TextField';
import { useTranslate } from '@/hooks/useTranslate';
import { type AuditFormProps, SiteFields } from './SiteFields';

const RESULTS = ['pass', 'findings'] as const;

export function QuickAuditForm({ form, shouldLocateOnOpen }: AuditFormProps): ReactElement {
  const t = useTranslate();
  const { control } = form;
  const [module, result] = useWatch({ control, name: ['module', 'result'] });

  return (
    <FormScreen
      form={form}
      title={t('audits.quickResult')}
      subtitle={t(`shell.modules.${module}.title`)}
      submitLabel={t('audits.save')}
    >
      <SegmentedField
        control={control}
        name="result"
        options={RESULTS.map((value) => ({ value, label: t(`audits.results.${value}`) }))}
      />
      <TextField
        control={control}
        name="title"
        label={t('audits.fields.title')}
        placeholder={t('audits.titlePlaceholder')}
      />
      <TextField
        control={control}
        name="findings"
        kind="multiline"
        label={t(result === 'findings' ? 'audits.fields.findings' : 'audits.remarks')}
      />
      <PhotoField control={control} name="photoUrls" label={t('audits.fields.photoUrls')} />
      <SiteFields form={form} shouldLocateOnOpen={shouldLocateOnOpen} />
      <DatePickerField control={control} name="nextDueAt" isClearable label={t('audits.fields.nextDueAt')} />
    </FormScreen>
  );
}
