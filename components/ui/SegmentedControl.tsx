import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_SHADOW, CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const INSET = 3;

interface Props<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({ options, value, onChange }: Props<Value>): ReactElement {
  const { isDark, surface, border, inputBorder } = usePalette();
  // The selected segment is the lighter part in both themes. A shadow is invisible in the dark one.
  const trackColor = isDark ? surface : border;
  const selectedStyle = isDark
    ? { backgroundColor: border, borderColor: inputBorder }
    : { backgroundColor: surface, boxShadow: CARD_SHADOW };
  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: trackColor, borderColor: border }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={INSET}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <Typography variant="label" tone={isSelected ? undefined : 'neutral'} style={styles.label}>
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: INSET - 1, borderWidth: 1, borderRadius: RADIUS.card },
  segment: {
    flex: 1,
    minHeight: CONTROL_HEIGHT.touchTarget - 2 * INSET,
    justifyContent: 'center',
    padding: SPACING.xs - 1,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.card - INSET,
  },
  label: { fontSize: 14, textAlign: 'center' },
});
