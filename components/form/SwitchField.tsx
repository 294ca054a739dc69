import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { FieldProps } from './FieldFrame';

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <RowGroup>
      <SwitchRow title={label} subtitle={hint} value={Boolean(value)} onChange={onChange} />
    </RowGroup>
  );
}
