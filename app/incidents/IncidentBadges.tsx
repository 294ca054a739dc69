import type { ReactElement } from 'react';
import { SyncBadge } from '@/components/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { useTranslate } from '@/hooks/useTranslate';
import type { Incident } from '@/models/incidents';
import { INCIDENT_APPEARANCE, STATUS_TONES } from './appearance';

export function IncidentBadges({ incident: { type, status, syncState } }: { incident: Incident }): ReactElement {
  const t = useTranslate();
  return (
    <Row isWrapping>
      <Badge {...INCIDENT_APPEARANCE[type]} label={t(`incidents.types.${type}`)} />
      <Badge tone={STATUS_TONES[status]} label={t(`incidents.statuses.${status}`)} />
      <SyncBadge state={syncState} />
    </Row>
  );
}
