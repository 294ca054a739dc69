import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { Typography } from '@/components/ui/Typography';
import { getLanguage } from '@/locales/i18n';
import { formatDecimalInput, parseAmount, parseDecimal } from '@/utils/numbers';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { TextBox, type TextBoxProps } from './TextBox';

const KEYBOARDS = {
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  money: { inputMode: 'decimal' },
  // The numeric keypads of iOS have no minus key.
  signed: { keyboardType: Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation' },
} satisfies Record<string, TextBoxProps>;

interface Props<Values extends FieldValues> extends FieldProps<Values>, TextBoxProps {
  kind?: keyof typeof KEYBOARDS;
  /** The unit, such as kg. */
  suffix?: string;
}

/** Text that is no number stays text, so that validation reports it. */
function parseInput(text: string, kind: keyof typeof KEYBOARDS): number | string | null {
  if (text.trim() === '') return null;
  const parseNumber = kind === 'money' ? parseAmount : parseDecimal;
  const value = parseNumber(text, getLanguage());
  return Number.isFinite(value) ? value : text;
}

export function NumberField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  kind = 'decimal',
  suffix,
  ...boxProps
}: Props<Values>): ReactElement {
  const {
    field: { ref: focusRef, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [typedText, setTypedText] = useState('');
  const formattedValue = typeof value === 'number' ? formatDecimalInput(value, getLanguage()) : (value ?? '');

  function changeText(text: string): void {
    setTypedText(text);
    onChange(parseInput(text, kind));
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} focusRef={focusRef}>
      <TextBox
        aria-label={label}
        trailing={suffix ? <Typography tone="neutral">{suffix}</Typography> : null}
        {...KEYBOARDS[kind]}
        {...boxProps}
        hasError={fieldState.invalid}
        // Keeps an unfinished "85," as typed, and follows a value that the form sets.
        value={parseInput(typedText, kind) === value ? typedText : formattedValue}
        onChangeText={changeText}
      />
    </FieldFrame>
  );
}
