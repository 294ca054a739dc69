import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';
import type { GlyphName } from '@/types/icons';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface ButtonAction {
  label: string;
  icon?: GlyphName;
  onPress(): void;
}

interface Props extends ButtonAction {
  variant?: 'primary' | 'secondary' | 'danger';
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, icon, onPress, variant = 'primary', isDisabled, isBusy, style }: Props): ReactElement {
  const { primary, onPrimary, tones } = usePalette();
  const variants = { primary: { tint: primary, text: onPrimary }, secondary: tones.info, danger: tones.danger };
  const { tint, text } = isDisabled ? tones.neutral : variants[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: tint }, style]}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={text} /> : icon && <Icon name={icon} color={text} />}
      <Typography variant="button" style={[styles.label, { color: text }, isDisabled && styles.disabledLabel]}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  disabledLabel: { opacity: 0.6 },
});
