import type { ReactElement } from 'react';
import { SyncBadge } from '@/components/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useUnitNames } from '@/hooks/useNames';
import { useTranslate } from '@/hooks/useTranslate';
import { type Drill, DRILL_SERIES } from '@/models/drills';
import { formatDay, formatNumber } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { NextDue } from '../shared/NextDue';
import { CardHeading } from '../shared/sections';

const KIND_ICONS = {
  fire: 'flame-outline',
  earthquake: 'pulse-outline',
  chemicalSpill: 'flask-outline',
  firstAid: 'medkit-outline',
  other: 'megaphone-outline',
} as const;

export function DrillCard({ drill, onPress }: { drill: Drill; onPress?(): void }): ReactElement {
  const t = useTranslate();
  const getUnitName = useUnitNames();
  const { kind, unitId, heldAt, participantCount, durationMinutes } = drill;
  return (
    <Card onPress={onPress}>
      <CardHeading
        icon={KIND_ICONS[kind]}
        title={drill.scenario}
        subtitle={joinParts(t(`emergency.drill.kinds.${kind}`), getUnitName(unitId), formatDay(heldAt))}
      />
      <Row isWrapping>
        {participantCount !== null && <Badge tone="info" label={t('people.count', { count: participantCount })} />}
        {durationMinutes !== null && (
          <Badge tone="info" label={`${formatNumber(durationMinutes)} ${t('emergency.drill.minutes')}`} />
        )}
        <SyncBadge state={drill.syncState} />
        <NextDue series={DRILL_SERIES} record={drill} />
      </Row>
    </Card>
  );
}
