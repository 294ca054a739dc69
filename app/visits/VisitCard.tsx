import type { ReactElement } from 'react';
import { SyncBadge } from '@/components/SyncBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Fill, Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { useMemberNames, useUnitNames } from '@/hooks/useNames';
import { useTranslate } from '@/hooks/useTranslate';
import type { Visit } from '@/models/visits';
import { formatDay } from '@/utils/format';
import { joinParts } from '@/utils/text';

/** With `onPress` it is a list item, and shortens the notes. */
export function VisitCard({ visit, onPress }: { visit: Visit; onPress?(): void }): ReactElement {
  const t = useTranslate();
  const getUnitName = useUnitNames();
  const visitorName = useMemberNames()(visit.visitorUserId);
  const count = visit.recommendations.length;

  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Avatar name={visitorName} />
        <Fill>
          <Typography variant="bodyStrong">{visitorName}</Typography>
          <Typography variant="caption" tone="neutral">
            {joinParts(formatDay(visit.date), getUnitName(visit.unitId))}
          </Typography>
        </Fill>
        <Badge tone="info" icon="time-outline" label={t('visits.minuteCount', { minutes: visit.minutes })} />
      </Row>
      {visit.notes ? (
        <Typography selectable={!onPress} numberOfLines={onPress && 2}>
          {visit.notes}
        </Typography>
      ) : null}
      {(count > 0 || visit.syncState !== 'synced') && (
        <Row isWrapping>
          {count > 0 && <Badge icon="bulb-outline" label={t('visits.recommendationCount', { count })} />}
          <SyncBadge state={visit.syncState} />
        </Row>
      )}
    </Card>
  );
}
