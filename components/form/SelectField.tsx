import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { type PickerOption, PickerSheet } from '@/components/ui/PickerSheet';
import type { GlyphName } from '@/types/icons';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerButton } from './PickerButton';

interface Props<Values extends FieldValues, Value> extends FieldProps<Values> {
  options: PickerOption<Value>[];
  icon?: GlyphName;
  placeholder?: string;
  /** The field holds an array of values. */
  isMultiple?: boolean;
  isClearable?: boolean;
  /** Called after the user picks, such as to prefill other fields. */
  onSelect?(value: Value): void;
}

export function SelectField<Values extends FieldValues, Value>({
  control,
  name,
  label,
  hint,
  options,
  isMultiple,
  isClearable,
  onSelect,
  ...buttonProps
}: Props<Values, Value>): ReactElement {
  const {
    field: { ref: focusRef, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues: Value[] = isMultiple ? (value ?? []) : [value];
  const selectedLabels = options
    .filter((option) => selectedValues.includes(option.value))
    .map((option) => option.label);

  function selectValue(picked: Value): void {
    if (!isMultiple) onChange(picked);
    else if (selectedValues.includes(picked)) onChange(selectedValues.filter((selected) => selected !== picked));
    else onChange([...selectedValues, picked]);
    onSelect?.(picked);
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} focusRef={focusRef}>
      <PickerButton
        {...buttonProps}
        label={label}
        valueText={selectedLabels.join(', ')}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => onChange(isMultiple ? [] : null) : undefined}
      />
      <PickerSheet
        isVisible={isOpen}
        title={label}
        options={options}
        selectedValues={selectedValues}
        isMultiple={isMultiple}
        onSelect={selectValue}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
}
