import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { CONTROL_HEIGHT, SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface Props<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** Underlined tabs that scroll sideways and keep the selected one in view. */
export function TabStrip<Value extends string>({ options, value, onChange }: Props<Value>): ReactElement {
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const scrollView = useRef<ScrollView>(null);
  const [tabCenters, setTabCenters] = useState<Record<string, number>>({});
  const selectedCenter = tabCenters[value] ?? 0;

  useEffect(() => {
    scrollView.current?.scrollTo({ x: Math.max(0, selectedCenter - width / 2) });
  }, [selectedCenter, width]);

  return (
    <View style={[styles.strip, { backgroundColor: palette.surface, borderBottomColor: palette.border }]}>
      <ScrollView
        ref={scrollView}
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
              onLayout={({ nativeEvent: { layout } }) =>
                setTabCenters((centers) => ({ ...centers, [option.value]: layout.x + layout.width / 2 }))
              }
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
