import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import { useCenteredSelection } from './useCenteredSelection';

interface Props<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** Underlined tabs that scroll sideways and keep the selected one in view. */
export function TabStrip<Value extends string>({ options, value, onChange }: Props<Value>): ReactElement {
  const palette = usePalette();
  const { scrollViewRef, storeLayout } = useCenteredSelection(value);

  return (
    <View style={[styles.strip, { backgroundColor: palette.surface, borderBottomColor: palette.border }]}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              onLayout={(event) => storeLayout(option.value, event)}
              style={styles.tab}
            >
              <View style={[styles.label, isSelected && { borderBottomColor: palette.primary }]}>
                <Typography variant="bodyStrong" tone={isSelected ? 'info' : 'neutral'} style={styles.text}>
                  {option.label}
                </Typography>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderBottomWidth: 1 },
  content: { paddingHorizontal: SPACING.xs },
  tab: { paddingHorizontal: SPACING.md },
  label: {
    minHeight: CONTROL_HEIGHT.touchTarget,
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  text: { fontSize: 14 },
});
