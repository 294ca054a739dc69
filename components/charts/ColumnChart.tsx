import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Svg, { Line, Rect, Text } from 'react-native-svg';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { CONTROL_HEIGHT, SPACING } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { usePalette } from '@/hooks/usePalette';
import { formatNumber } from '@/utils/format';
import { ChartLegend, type ChartSeries } from './ChartLegend';

const MIN_COLUMN_WIDTH = CONTROL_HEIGHT.touchTarget;
const BAR_WIDTH = 26;
const MAX_BAR_HEIGHT = 110;
const BASELINE_Y = 130;

interface Column {
  /** A short text below the column. */
  label: string;
  /** What a screen reader says. */
  description: string;
  /** One non-negative value per series, stacked from the bottom. */
  values: number[];
  onPress(): void;
}

interface Props {
  columns: Column[];
  series: ChartSeries[];
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function StackedBar({
  values,
  series,
  scale,
  width,
}: {
  values: number[];
  series: ChartSeries[];
  scale: number;
  width: number;
}): ReactElement {
  const palette = usePalette();
  const total = sumValues(values);
  return (
    <Svg width={width} height={BASELINE_Y + 1} style={styles.bar}>
      <Line x1={0} x2={width} y1={BASELINE_Y} y2={BASELINE_Y} stroke={palette.border} />
      {values.map((value, index) => (
        <Rect
          key={index}
          x={(width - BAR_WIDTH) / 2}
          y={BASELINE_Y - sumValues(values.slice(0, index + 1)) * scale}
          width={BAR_WIDTH}
          height={value * scale}
          rx={4}
          fill={series[index]?.color}
          stroke={palette.surface}
        />
      ))}
      <Text
        x={width / 2}
        y={BASELINE_Y - total * scale - 6}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.semibold}
        fontSize={12}
        fill={total > 0 ? palette.text : palette.secondaryText}
      >
        {formatNumber(total)}
      </Text>
    </Svg>
  );
}

/** Each column is a full touch target, so the chart scrolls sideways. It opens on its last column. */
export function ColumnChart({ columns, series }: Props): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const [chartWidth, setChartWidth] = useState<number>(MIN_COLUMN_WIDTH);
  // A whole number of columns is visible, so that no label is clipped.
  const columnWidth = chartWidth / Math.max(1, Math.floor(chartWidth / MIN_COLUMN_WIDTH));
  const scale = MAX_BAR_HEIGHT / Math.max(1, ...columns.map((column) => sumValues(column.values)));

  function showLastColumn(): void {
    scrollView.current?.scrollToEnd({ animated: false });
    scrollView.current?.flashScrollIndicators();
  }

  return (
    <>
      <ScrollView
        ref={scrollView}
        horizontal
        persistentScrollbar
        contentContainerStyle={styles.columns}
        onLayout={({ nativeEvent }) => setChartWidth(nativeEvent.layout.width)}
        onContentSizeChange={showLastColumn}
      >
        {columns.map(({ label, description, values, onPress }) => (
          <Touchable
            key={label}
            aria-label={description}
            disabled={sumValues(values) === 0}
            onPress={onPress}
            style={styles.column}
          >
            <StackedBar values={values} series={series} scale={scale} width={columnWidth} />
            <Typography variant="caption" tone="neutral">
              {label}
            </Typography>
          </Touchable>
        ))}
      </ScrollView>
      <ChartLegend series={series} />
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACING.sm },
  column: { alignItems: 'center', gap: SPACING.xs },
  bar: { pointerEvents: 'none' },
});
