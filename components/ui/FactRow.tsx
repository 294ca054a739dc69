import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/layout';
import { Typography } from './Typography';

interface Props {
  label: string;
  /** An empty value is shown as a dash. */
  value: string | ReactElement | null | undefined;
}

export function FactRow({ label, value }: Props): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Typography tone="neutral" style={styles.text}>
        {label}
      </Typography>
      {value && typeof value === 'object' ? (
        value
      ) : (
        <Typography selectable variant="bodyMedium" tone={value ? undefined : 'neutral'} style={styles.text}>
          {value || '–'}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    rowGap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flexShrink: 1 },
});
