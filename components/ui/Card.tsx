import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { CARD_SHADOW, RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style }: Props): ReactElement {
  const cardStyle = [styles.card, { backgroundColor: usePalette().surface }, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.sm, borderRadius: RADIUS.card, boxShadow: CARD_SHADOW },
});
