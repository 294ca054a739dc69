import type { ReactElement } from 'react';
import { SyncBadge } from '@/components/SyncBadge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useUnitNames } from '@/hooks/useNames';
import { findStandardKind, getMeasurementKindLabel, type Measurement, MEASUREMENT_SERIES } from '@/models/measurements';
import { formatDay } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { NextDue } from '../shared/NextDue';
import { CardHeading } from '../shared/sections';
import { LimitBadge, LimitGauge } from './LimitGauge';

const KIND_ICONS = {
  noise: 'volume-high-outline',
  dust: 'cloud-outline',
  lighting: 'bulb-outline',
  temperature: 'thermometer-outline',
  vibration: 'pulse-outline',
  gas: 'flask-outline',
  custom: 'speedometer-outline',
} as const;

export function MeasurementCard({
  measurement,
  onPress,
}: {
  measurement: Measurement;
  onPress?(): void;
}): ReactElement {
  const getUnitName = useUnitNames();
  return (
    <Card onPress={onPress}>
      <CardHeading
        icon={KIND_ICONS[findStandardKind(measurement.kind) ?? 'custom']}
        title={getMeasurementKindLabel(measurement.kind)}
        subtitle={joinParts(getUnitName(measurement.unitId), formatDay(measurement.measuredAt))}
      />
      <LimitGauge reading={measurement} />
      <Row isWrapping>
        <LimitBadge reading={measurement} />
        <SyncBadge state={measurement.syncState} />
        <NextDue series={MEASUREMENT_SERIES} record={measurement} />
      </Row>
    </Card>
  );
}
