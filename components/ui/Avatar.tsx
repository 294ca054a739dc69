import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/layout';
import type { Tone } from '@/constants/palette';
import { usePalette } from '@/hooks/usePalette';
import { getInitials } from '@/utils/text';
import { Typography } from './Typography';

interface Props {
  name: string;
  size?: number;
  tone?: Tone;
}

export function Avatar({ name, size = 40, tone = 'info' }: Props): ReactElement {
  const backgroundColor = usePalette().tones[tone].tint;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Typography
        variant="badge"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.55 }}
      >
        {getInitials(name)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
