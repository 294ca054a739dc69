import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';
import { formatNumber } from '@/utils/format';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { useCenteredSelection } from './useCenteredSelection';

interface Props<Value> {
  options: { value: Value; label: string; count?: number }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function FilterPills<Value extends string>({ options, value, onChange }: Props<Value>): ReactElement {
  const palette = usePalette();
  const selectedColors = { backgroundColor: palette.primary, borderColor: palette.primary };
  const unselectedColors = { backgroundColor: palette.surface, borderColor: palette.border };
  const { scrollViewRef, storeLayout } = useCenteredSelection(value);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={(event) => storeLayout(option.value, event)}
            style={styles.target}
          >
            <View style={[styles.pill, isSelected ? selectedColors : unselectedColors]}>
              <Typography variant="label" style={isSelected && { color: palette.onPrimary }}>
                {option.count === undefined ? option.label : `${option.label} ${formatNumber(option.count)}`}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Extends over the screen margin, so that pills scroll to the edge.
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  target: { paddingVertical: SPACING.xs },
  pill: { paddingHorizontal: 13, paddingVertical: SPACING.sm, borderWidth: 1, borderRadius: RADIUS.pill },
});
