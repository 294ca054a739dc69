import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { CHART_FILLS } from '@/constants/palette';
import { usePalette } from '@/hooks/usePalette';
import { Typography } from './Typography';

const CIRCLE = { cx: 44, cy: 44, r: 39, strokeWidth: 9, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

interface Props {
  /** From 0 to 100. */
  score: number;
  label: string;
  tone: keyof typeof CHART_FILLS;
  size?: number;
}

export function ScoreRing({ score, label, tone, size = 88 }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${score}`}
      style={[styles.container, { width: size, height: size }]}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size} viewBox="0 0 88 88">
          <Circle {...CIRCLE} stroke={palette.border} />
          {score > 0 && (
            <Circle
              {...CIRCLE}
              stroke={CHART_FILLS[tone]}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <Typography variant="title" allowFontScaling={false} style={{ fontSize: size * 0.31, lineHeight: size * 0.4 }}>
        {score}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
