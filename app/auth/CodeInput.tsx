import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';
import OtpInput from 'react-native-otp-textinput';
import { RADIUS, SPACING } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';

export const CODE_LENGTH = 6;

export function CodeInput({ onChange }: { onChange(code: string): void }): ReactElement {
  const t = useTranslate();
  const palette = usePalette();
  const input = useRef<OtpInput>(null);
  const code = useRef('');
  const cellStyle = { ...styles.cell, color: palette.text };

  function changeCode(text: string): void {
    code.current = text.slice(0, CODE_LENGTH);
    if (text.length <= CODE_LENGTH) onChange(text);
  }

  // A pasted or autofilled code arrives whole in one cell, and is spread over all of them.
  function spreadCellText(text: string): void {
    if (text.length > 1) input.current?.setValue(text.length === CODE_LENGTH ? text : code.current);
  }

  // The library throws on Backspace in a cell whose predecessor was never filled.
  function focusFirstEmptyCell(): void {
    const [firstEmptyCell, ...laterCells] = input.current?.inputs.slice(code.current.length) ?? [];
    if (laterCells.some((cell) => cell.isFocused())) firstEmptyCell?.focus();
  }

  return (
    <OtpInput
      ref={input}
      autoFocus
      aria-label={t('auth.code.label')}
      inputCount={CODE_LENGTH}
      maxLength={CODE_LENGTH}
      keyboardType="number-pad"
      autoComplete="one-time-code"
      tintColor={palette.primary}
      offTintColor={palette.inputBorder}
      containerStyle={styles.row}
      textInputStyle={cellStyle}
      onFocus={focusFirstEmptyCell}
      handleTextChange={changeCode}
      handleCellTextChange={spreadCellText}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm },
  cell: {
    flex: 1,
    minWidth: 0,
    height: 56,
    margin: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: RADIUS.card,
    fontFamily: FONT_FAMILIES.semibold,
  },
});
