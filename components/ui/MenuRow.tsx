import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import type { Tone } from '@/constants/palette';
import { usePalette } from '@/hooks/usePalette';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface Props extends Required<ButtonAction> {
  tone?: Tone;
  isHighlighted?: boolean;
  trailing?: ReactNode;
}

/** A row of the side menu or an action sheet. */
export function MenuRow({ label, icon, tone, isHighlighted, trailing, onPress }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Touchable onPress={onPress} style={[styles.row, isHighlighted && { backgroundColor: palette.tones.info.tint }]}>
      <Icon name={icon} color={tone ? palette.tones[tone].text : palette.text} />
      <Typography variant="bodyMedium" tone={tone} style={styles.label}>
        {label}
      </Typography>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  label: { flex: 1 },
});
