import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text } from 'react-native-svg';
import { CHART_FILLS } from '@/constants/palette';
import { FONT_FAMILIES } from '@/constants/typography';
import { usePalette } from '@/hooks/usePalette';
import { formatNumber } from '@/utils/format';
import { calculateTicks } from './ticks';

const HEIGHT = 180;
const MARGIN = { top: 10, right: 4, bottom: 26, left: 40 };
const POINT_INSET = 22;
const MIN_LABEL_WIDTH = 56;
const MAX_MARKER_COUNT = 31;

interface LinePoint {
  label: string;
  value: number;
  /** The marker's fill. */
  color?: string;
}

interface Props {
  /** Names the chart for screen readers, which also read each point. */
  label: string;
  /** Evenly spaced, from left to right. */
  points: LinePoint[];
  /** Drawn as a dashed line. */
  threshold?: number | null;
  /** Values that the vertical axis always covers, such as [0, 100]. */
  range?: [number, number];
}

export function LineChart({ label, points, threshold = null, range }: Props): ReactElement {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const values = [...points.map((point) => point.value), ...(range ?? []), ...(threshold === null ? [] : [threshold])];
  const ticks = calculateTicks(Math.min(...values), Math.max(...values));
  const axisMin = Math.min(...ticks);
  const axisSpan = Math.max(...ticks) - axisMin;
  const plotRight = width - MARGIN.right;
  const lineWidth = plotRight - MARGIN.left - 2 * POINT_INSET;
  const lastIndex = points.length - 1;
  const labelInterval = Math.max(1, Math.ceil((MIN_LABEL_WIDTH * lastIndex) / lineWidth));
  const textProps = { fontFamily: FONT_FAMILIES.regular, fontSize: 11, fill: palette.secondaryText };

  const getX = (index: number): number =>
    MARGIN.left + POINT_INSET + lineWidth * (lastIndex === 0 ? 0.5 : index / lastIndex);
  const getY = (value: number): number =>
    HEIGHT - MARGIN.bottom - ((value - axisMin) / axisSpan) * (HEIGHT - MARGIN.top - MARGIN.bottom);

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}. ${points.map((point) => `${point.label}: ${formatNumber(point.value)}`).join('; ')}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height: HEIGHT }}
    >
      {width > 0 && points.length > 0 && (
        <Svg width={width} height={HEIGHT}>
          {ticks.map((tick) => (
            <G key={tick}>
              <Line x1={MARGIN.left} x2={plotRight} y1={getY(tick)} y2={getY(tick)} stroke={palette.border} />
              <Text {...textProps} x={MARGIN.left - 6} y={getY(tick) + 4} textAnchor="end">
                {formatNumber(tick)}
              </Text>
            </G>
          ))}
          {threshold !== null && (
            <Line
              x1={MARGIN.left}
              x2={plotRight}
              y1={getY(threshold)}
              y2={getY(threshold)}
              stroke={CHART_FILLS.danger}
              strokeWidth={1.5}
              strokeDasharray="5 4"
            />
          )}
          <Polyline
            points={points.map((point, index) => `${getX(index)},${getY(point.value)}`).join(' ')}
            fill="none"
            stroke={palette.primary}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {points.map((point, index) => (
            <G key={index}>
              {points.length <= MAX_MARKER_COUNT && (
                <Circle
                  cx={getX(index)}
                  cy={getY(point.value)}
                  r={5}
                  fill={point.color ?? palette.primary}
                  stroke={palette.surface}
                  strokeWidth={2}
                />
              )}
              {(lastIndex - index) % labelInterval === 0 && (
                <Text {...textProps} x={getX(index)} y={HEIGHT - 6} textAnchor="middle">
                  {point.label}
                </Text>
              )}
            </G>
          ))}
        </Svg>
      )}
    </View>
  );
}
