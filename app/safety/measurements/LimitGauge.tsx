import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { CHART_FILLS } from '@/constants/palette';
import { usePalette } from '@/hooks/usePalette';
import { useTranslate } from '@/hooks/useTranslate';
import { formatReading, isBreach, type Reading } from '@/models/measurements';

const SCALE_HEADROOM = 1.25;

/** The value, and a bar that marks where its limit stands. */
export function LimitGauge({ reading }: { reading: Reading }): ReactElement {
  const t = useTranslate();
  const palette = usePalette();
  const { value, unit, limit, limitType } = reading;
  const valueText = (
    <Typography variant="heading" tone={isBreach(reading) ? 'danger' : undefined}>
      {formatReading(reading)}
    </Typography>
  );
  if (limit === null) return valueText;

  const limitText = t(`measurements.limits.${limitType}`, { limit: formatReading({ value: limit, unit }) });
  const scaleMin = Math.min(0, value, limit) * SCALE_HEADROOM;
  const scaleSpan = Math.max(0, value, limit) * SCALE_HEADROOM - scaleMin || 1;
  return (
    <>
      <Row isWrapping style={styles.labels}>
        {valueText}
        <Typography variant="caption" tone="neutral">
          {limitText}
        </Typography>
      </Row>
      <View style={styles.track}>
        <ProgressBar
          label={limitText}
          fraction={(value - scaleMin) / scaleSpan}
          color={CHART_FILLS[isBreach(reading) ? 'danger' : 'success']}
        />
        <View
          style={[styles.mark, { left: `${(100 * (limit - scaleMin)) / scaleSpan}%`, backgroundColor: palette.text }]}
        />
      </View>
    </>
  );
}

export function LimitBadge({ reading }: { reading: Reading }): ReactElement {
  const t = useTranslate();
  if (reading.limit === null) return <Badge label={t('measurements.noLimit')} />;
  if (!isBreach(reading)) return <Badge tone="success" icon="checkmark-circle" label={t('measurements.withinLimit')} />;
  return <Badge tone="danger" icon="alert-circle" label={t(`measurements.breaches.${reading.limitType}`)} />;
}

const styles = StyleSheet.create({
  labels: { alignItems: 'baseline', justifyContent: 'space-between' },
  track: { height: 14, justifyContent: 'center' },
  mark: { position: 'absolute', top: 0, bottom: 0, width: 2, borderRadius: 1 },
});
