import type { ReactElement } from 'react';
import { LineChart } from '@/components/charts/LineChart';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { CHART_FILLS } from '@/constants/palette';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { formatReading, isBreach, type Measurement, MEASUREMENT_SERIES } from '@/models/measurements';
import { listSeries } from '@/models/series';
import { formatDate } from '@/utils/format';
import { LimitBadge } from './LimitGauge';

/** The chart and list of the measurements of the same kind in the same unit. */
export function MeasurementTrend({ measurement }: { measurement: Measurement }): ReactElement | null {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const series = useReplicaQuery(listSeries<'measurement'>, MEASUREMENT_SERIES, measurement.id).data ?? [];
  const others = series.filter(({ id }) => id !== measurement.id);
  if (others.length === 0) return null;

  // Values in another unit of measure do not share the axis.
  const points = series
    .filter(({ unit }) => unit === measurement.unit)
    .reverse()
    .map((reading) => ({
      label: formatDate(reading.measuredAt, 'MMM ’YY'),
      value: reading.value,
      color: isBreach(reading) ? CHART_FILLS.danger : undefined,
    }));

  return (
    <>
      <SectionHeader title={t('measurements.trend')} />
      {points.length > 1 && (
        <Card>
          <LineChart label={t('measurements.trend')} points={points} threshold={measurement.limit} />
        </Card>
      )}
      <RowGroup>
        {others.map((other) => (
          <ListRow
            key={other.id}
            title={formatReading(other)}
            subtitle={formatDate(other.measuredAt)}
            trailing={<LimitBadge reading={other} />}
            onPress={() => navigation.push('MeasurementDetail', { id: other.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
