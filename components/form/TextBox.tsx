import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { SPACING } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { usePalette } from '@/hooks/usePalette';
import type { GlyphName } from '@/types/icons';
import { useFormLayout } from './formLayout';
import { InputBox } from './InputBox';

export interface TextBoxProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  icon?: GlyphName;
  hasError?: boolean;
  trailing?: ReactNode;
}

/** A bordered text input whose return key moves to the form's next one. */
export function TextBox({ icon, hasError, trailing, ...inputProps }: TextBoxProps): ReactElement {
  const palette = usePalette();
  const { inputs } = useFormLayout();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    const input = inputRef.current;
    if (!input) return;
    inputs.add(input);
    return () => void inputs.delete(input);
  }, [inputs]);

  function focusNextInput(): void {
    const orderedInputs = [...inputs];
    const nextInput = orderedInputs[orderedInputs.findIndex((input) => input === inputRef.current) + 1];
    if (nextInput) nextInput.focus();
    else inputRef.current?.blur();
  }

  const { multiline } = inputProps;
  return (
    <InputBox icon={icon} hasError={hasError} isFocused={isFocused}>
      <TextInput
        ref={inputRef}
        placeholderTextColor={palette.secondaryText}
        maxFontSizeMultiplier={2}
        enterKeyHint={multiline ? undefined : 'next'}
        submitBehavior={multiline ? 'newline' : 'submit'}
        onSubmitEditing={multiline ? undefined : focusNextInput}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, multiline && styles.multiline, { color: palette.text }]}
      />
      {trailing}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 15,
  },
  multiline: { minHeight: 96, lineHeight: 21, textAlignVertical: 'top' },
});
