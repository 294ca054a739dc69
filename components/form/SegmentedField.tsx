import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface Props<Values extends FieldValues> extends Omit<FieldProps<Values>, 'label'> {
  label?: string;
  options: { value: string; label: string }[];
}

export function SegmentedField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
}: Props<Values>): ReactElement {
  const {
    field: { ref: focusRef, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} focusRef={focusRef}>
      <SegmentedControl options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
