import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fill, Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';
import { ChartLegend, type ChartSeries } from './ChartLegend';

interface Bar {
  label: string;
  /** One non-negative value per series. They are stacked. */
  values: number[];
  /** The formatted total. */
  valueText: string;
  /** Shown below the bar, such as the value of each series. */
  caption?: string;
  leading?: ReactNode;
  onPress?(): void;
}

interface Props {
  bars: Bar[];
  /** The legend. Without it there is one series, in the primary colour. */
  series?: ChartSeries[];
}

function sumValues({ values }: Bar): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function BarRow({ bar, series, maxTotal }: { bar: Bar; series: Props['series']; maxTotal: number }): ReactElement {
  const palette = usePalette();
  const content = (
    <Row gap="md">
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
  );
  if (!bar.onPress) return <View accessible>{content}</View>;
  return (
    <Touchable onPress={bar.onPress} style={styles.touchTarget}>
      {content}
    </Touchable>
  );
}

/** Horizontal bars on a common scale, which leaves room for long labels and large text. */
export function BarChart({ bars, series }: Props): ReactElement {
  const maxTotal = Math.max(0, ...bars.map(sumValues)) || 1;

  return (
    <View style={styles.chart}>
      {bars.map((bar, index) => (
        <BarRow key={index} bar={bar} series={series} maxTotal={maxTotal} />
      ))}
      {series && <ChartLegend series={series} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.lg },
  touchTarget: { paddingVertical: SPACING.sm, marginVertical: -SPACING.sm },
  bar: { gap: SPACING.xs },
  track: { flexDirection: 'row', height: 12, borderRadius: SPACING.xs, overflow: 'hidden' },
  visibleSegment: { minWidth: 3 },
});
