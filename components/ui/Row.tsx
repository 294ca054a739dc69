import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '@/constants/layout';

interface Props extends ViewProps {
  gap?: keyof typeof SPACING;
  isWrapping?: boolean;
}

export function Row({ gap = 'sm', isWrapping, style, ...viewProps }: Props): ReactElement {
  return <View {...viewProps} style={[styles.row, { gap: SPACING[gap] }, isWrapping && styles.wrapping, style]} />;
}

/** Takes the remaining space of its row or column. */
export function Fill({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
