import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useAppContext } from '@/hooks/useAppContext';
import { toCalendarDate } from '@/utils/dates';
import { formatDate, formatDayAndTime } from '@/utils/format';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';

const MODES = {
  date: { icon: 'calendar-outline', formatValue: formatDate, serializeDate: toCalendarDate },
  datetime: { icon: 'time-outline', formatValue: formatDayAndTime, serializeDate: (date: Date) => date.toISOString() },
} as const;

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  /** `date` holds YYYY-MM-DD, and `datetime` an ISO instant. */
  mode?: keyof typeof MODES;
  isPastOnly?: boolean;
  isClearable?: boolean;
  placeholder?: string;
  /** Called after the user picks, such as to prefill other fields. */
  onSelect?(value: string): void;
}

export function DatePickerField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  mode = 'date',
  isPastOnly,
  isClearable,
  placeholder,
  onSelect,
}: Props<Values>): ReactElement {
  const { DatePicker } = useAppContext().services;
  const {
    field: { ref: focusRef, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [openedAt, setOpenedAt] = useState<Date | null>(null);
  const { icon, formatValue, serializeDate } = MODES[mode];

  function confirmDate(date: Date): void {
    setOpenedAt(null);
    onChange(serializeDate(date));
    onSelect?.(serializeDate(date));
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} focusRef={focusRef}>
      <PickerButton
        label={label}
        icon={icon}
        placeholder={placeholder}
        valueText={value ? formatValue(value) : undefined}
        hasError={fieldState.invalid}
        onPress={() => setOpenedAt(new Date())}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      {openedAt && (
        <DatePicker
          title={label}
          mode={mode}
          value={value ? dayjs(value).toDate() : openedAt}
          maximumDate={isPastOnly ? openedAt : undefined}
          onConfirm={confirmDate}
          onCancel={() => setOpenedAt(null)}
        />
      )}
    </FieldFrame>
  );
}
