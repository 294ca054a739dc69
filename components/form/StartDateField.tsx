import type { ReactElement } from 'react';
import { type FieldPath, type FieldValues, useController, useWatch } from 'react-hook-form';
import { moveDueDate } from '@/utils/dates';
import { DatePickerField } from './DatePickerField';
import type { FieldProps } from './FieldFrame';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  dueName: FieldPath<Values>;
}

/** The date of a periodic record. Picking another moves the due date in field `dueName` with it. */
export function StartDateField<Values extends FieldValues>({ dueName, ...fieldProps }: Props<Values>): ReactElement {
  const { control, name } = fieldProps;
  const startDate = useWatch({ control, name });
  const { value: dueDate, onChange: setDueDate } = useController({ control, name: dueName }).field;

  function updateDueDate(newStartDate: string): void {
    if (dueDate) setDueDate(moveDueDate(dueDate, startDate, newStartDate));
  }

  return <DatePickerField {...fieldProps} isPastOnly onSelect={updateDueDate} />;
}
