import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { Tone } from '@/constants/palette';
import { TEXT_STYLES } from '@/constants/typography';
import { usePalette } from '@/hooks/usePalette';

interface Props extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  /** `neutral` is secondary text. */
  tone?: Tone;
}

export function Typography({ variant = 'body', tone, style, ...textProps }: Props): ReactElement {
  const palette = usePalette();
  const color = tone ? palette.tones[tone].text : palette.text;
  return <Text maxFontSizeMultiplier={2} {...textProps} style={[TEXT_STYLES[variant], { color }, style]} />;
}
