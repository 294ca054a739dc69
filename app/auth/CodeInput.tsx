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
  const cells = useRef<string[]>([]);
  const cellStyle = { ...styles.cell, color: palette.text };

  // A pasted or autofilled code arrives whole in one cell, and is spread over all of them.
  function spreadCellText(text: string, index: number): void {
    cells.current[index] = text;
    if (text.length > 1) {
      const code = (text.length >= CODE_LENGTH ? text : cells.current.join('')).slice(0, CODE_LENGTH);
      cells.current = [...code];
      input.current?.setValue(code);
    }
    onChange(cells.current.join(''));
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
