import type { ReactElement } from 'react';
import { getEventAppearance } from '@/components/eventAppearance';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Fill, Row } from '@/components/ui/Row';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecordLinks } from '@/hooks/useContributions';
import { useMemberNames } from '@/hooks/useNames';
import { useTranslate } from '@/hooks/useTranslate';
import { type AuditEvent, getEventLabel, listChangeLines } from '@/models/auditEvents';
import { formatFieldValue, getRecordTypeLabel } from '@/models/recordText';
import { formatDayAndTime } from '@/utils/format';
import { joinParts } from '@/utils/text';

export function AuditEventCard({ event }: { event: AuditEvent }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { recordType, recordId, recordTitle } = event;
  const link = useRecordLinks()(recordType);
  const actorName = useMemberNames()(event.actorId);
  // A record about a person, such as an examination, may have no title of its own.
  const personId = event.changes.find(({ field }) => field === 'personId')?.to;
  const title = formatFieldValue(recordType, recordTitle || personId, event.namesById);
  const changeLines = listChangeLines(event);

  return (
    <Card onPress={link && recordId ? () => link.open(navigation, recordId) : undefined}>
      <Row isWrapping>
        <Badge {...getEventAppearance(event.action)} label={getEventLabel(event)} />
        <Typography variant="label" tone="neutral">
          {joinParts(getRecordTypeLabel(recordType), recordTitle === null && t('auditLog.hiddenRecord'))}
        </Typography>
      </Row>
      {title !== '' && <Typography variant="bodyStrong">{title}</Typography>}
      {changeLines.length > 0 && <Typography variant="caption">{changeLines.join('\n')}</Typography>}
      <Row>
        <Avatar name={actorName} size={24} />
        <Fill>
          <Typography variant="caption" tone="neutral">
            {joinParts(actorName, formatDayAndTime(event.createdAt))}
          </Typography>
        </Fill>
      </Row>
    </Card>
  );
}
