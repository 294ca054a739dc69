import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '@/constants/layout';

const MIN_FIELD_WIDTH = 165;

/** Two short fields side by side. They stack on a narrow phone or with large text. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.lg },
  field: { flexGrow: 1, flexShrink: 1 },
});
