import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color?: string;
}

export function ProgressBar({ fraction, label, color }: Props): ReactElement {
  const palette = usePalette();
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: palette.border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: color ?? palette.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADIUS.pill } });
