import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, Text, type TextProps } from 'react-native';
import type { Tone } from '@/constants/palette';
import { TEXT_STYLES } from '@/constants/typography';
import { usePalette } from '@/hooks/usePalette';
import { NO_BREAK_SPACE } from '@/utils/text';

const MAX_NO_BREAK_FONT_SCALE = 1.3;

interface Props extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  /** `neutral` is secondary text. */
  tone?: Tone;
}

/** In large text a whole date can be wider than its column, and would then break between two digits. */
function allowBreaksInLargeText(children: ReactNode): ReactNode {
  if (typeof children !== 'string' || PixelRatio.getFontScale() <= MAX_NO_BREAK_FONT_SCALE) return children;
  return children.replaceAll(NO_BREAK_SPACE, ' ');
}

export function Typography({ variant = 'body', tone, style, children, ...textProps }: Props): ReactElement {
  const palette = usePalette();
  const color = tone ? palette.tones[tone].text : palette.text;
  return (
    <Text maxFontSizeMultiplier={2} {...textProps} style={[TEXT_STYLES[variant], { color }, style]}>
      {allowBreaksInLargeText(children)}
    </Text>
  );
}
