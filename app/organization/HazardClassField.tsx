import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/components/form/FieldFrame';
import { SelectField } from '@/components/form/SelectField';
import { useTranslate } from '@/hooks/useTranslate';

const HAZARD_CLASSES = ['low', 'hazardous', 'veryHazardous'] as const;

export function HazardClassField<Values extends FieldValues>(
  fieldProps: Omit<FieldProps<Values>, 'label'>,
): ReactElement {
  const t = useTranslate();
  const options = HAZARD_CLASSES.map((value) => ({ value, label: t(`organization.hazardClasses.${value}`) }));
  return <SelectField {...fieldProps} label={t('organization.fields.hazardClass')} options={options} isClearable />;
}
