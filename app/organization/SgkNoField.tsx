import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { FieldFrame, type FieldProps } from '@/components/form/FieldFrame';
import { TextBox } from '@/components/form/TextBox';
import { useTranslate } from '@/hooks/useTranslate';
import { formatSgkNo, removeSeparators } from '@/utils/registrationNumbers';

/** Holds the 26 digits alone. It shows a stored number in SGK's groups, and an edited one as typed. */
export function SgkNoField<Values extends FieldValues>({
  control,
  name,
  hint,
}: Omit<FieldProps<Values>, 'label'>): ReactElement {
  const t = useTranslate();
  const {
    field: { ref: focusRef, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [text, setText] = useState<string>(formatSgkNo(value) ?? value ?? '');
  const label = t('organization.fields.sgkNo');

  function changeText(typedText: string): void {
    setText(typedText);
    onChange(removeSeparators(typedText));
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} focusRef={focusRef}>
      <TextBox
        aria-label={label}
        inputMode="numeric"
        hasError={fieldState.invalid}
        value={text}
        onChangeText={changeText}
      />
    </FieldFrame>
  );
}
