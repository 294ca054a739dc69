import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SIZE = 56;

/** The space that scrolling content leaves at its end, so that the button covers nothing. */
export const ADD_BUTTON_CLEARANCE = SIZE + 2 * SPACING.lg;

export function AddButton({ label, onPress }: ButtonAction): ReactElement {
  const palette = usePalette();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, { backgroundColor: palette.primary }]}>
      <Icon name="add" size={30} color={palette.onPrimary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    boxShadow: '0 4px 10px rgba(16, 24, 40, 0.25)',
  },
});
