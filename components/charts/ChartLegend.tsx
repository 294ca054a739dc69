import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';

export interface ChartSeries {
  label: string;
  color: string;
}

export function ChartLegend({ series }: { series: ChartSeries[] }): ReactElement {
  return (
    <Row isWrapping gap="lg" style={styles.legend}>
      {series.map(({ label, color }) => (
        <Row key={label} gap="xs">
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Typography variant="caption" tone="neutral">
            {label}
          </Typography>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center' },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
