import { Ionicons } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';
import type { Tone } from '@/constants/palette';
import { usePalette } from '@/hooks/usePalette';
import type { GlyphName } from '@/types/icons';

interface Props {
  name: GlyphName;
  size?: number;
  tone?: Tone;
  color?: string;
}

export function Icon({ name, size = 20, tone = 'neutral', color }: Props): ReactElement {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? palette.tones[tone].text} />;
}
