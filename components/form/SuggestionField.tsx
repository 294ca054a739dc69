import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { FilterPills } from '@/components/ui/FilterPills';
import { foldText } from '@/utils/text';
import type { FieldProps } from './FieldFrame';
import { TextField } from './TextField';

/** A text field above the `suggestions` that contain its text. A tap enters one. */
export function SuggestionField<Values extends FieldValues>({
  suggestions,
  ...fieldProps
}: FieldProps<Values> & { suggestions: string[] }): ReactElement {
  const { value, onChange } = useController(fieldProps).field;
  const options = [...new Set(suggestions)]
    .filter((suggestion) => suggestion !== value && foldText(suggestion).includes(foldText(value)))
    .map((suggestion) => ({ value: suggestion, label: suggestion }));

  return (
    <>
      <TextField {...fieldProps} />
      {options.length > 0 && <FilterPills<string> options={options} value={value} onChange={onChange} />}
    </>
  );
}
