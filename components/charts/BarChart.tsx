import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fill, Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';

interface Bar {
  label: string;
  /** One non-negative value per series. They are stacked. */
  values: number[];
  /** The formatted total. */
  valueText: string;
  /** Shown below the bar, such as the value of each series. */
  caption?: string;
  leading?: ReactNode;
}

interface Props {
  bars: Bar[];
  /** The legend. Without it there is one series, in the primary colour. */
  series?: { label: string; color: string }[];
}

function sumValues({ values }: Bar): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Horizontal bars on a common scale, which leaves room for long labels and large text. */
export function BarChart({ bars, series }: Props): ReactElement {
  const palette = usePalette();
  const maxTotal = Math.max(0, ...bars.map(sumValues)) || 1;

  return (
    <View style={styles.chart}>
      {bars.map((bar) => (
        <Row key={bar.label} accessible gap="md">
          {bar.leading}
          <Fill style={styles.bar}>
            <Row>
              <Fill>
                <Typography>{bar.label}</Typography>
              </Fill>
              <Typography variant="bodyStrong">{bar.valueText}</Typography>
            </Row>
            <View style={[styles.track, { backgroundColor: palette.tones.neutral.tint }]}>
              {bar.values.map((value, index) => (
                <View
                  key={index}
                  style={[
                    value > 0 && styles.visibleSegment,
                    {
                      width: `${(value / maxTotal) * 100}%`,
                      backgroundColor: series?.[index]?.color ?? palette.primary,
                    },
                  ]}
                />
              ))}
            </View>
            {bar.caption ? (
              <Typography variant="caption" tone="neutral">
                {bar.caption}
              </Typography>
            ) : null}
          </Fill>
        </Row>
      ))}
      {series && (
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
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.lg },
  bar: { gap: SPACING.xs },
  track: { flexDirection: 'row', height: 12, borderRadius: SPACING.xs, overflow: 'hidden' },
  visibleSegment: { minWidth: 3 },
  legend: { justifyContent: 'center' },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
