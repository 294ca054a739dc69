import { type ReactElement, useState } from 'react';
import { useAuditEvents } from '@/hooks/useAuditEvents';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useMemberNames } from '@/hooks/useNames';
import { useRecord } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { type AuditEvent, getEventLabel, listChangeLines } from '@/models/auditEvents';
import type { LocalRecord, RecordTypeName } from '@/types/api';
import { formatDayAndTime } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { getEventAppearance } from './eventAppearance';
import { Banner } from './ui/Banner';
import { SectionHeader } from './ui/SectionHeader';
import { TextButton } from './ui/TextButton';
import { Timeline } from './ui/Timeline';
import { Typography } from './ui/Typography';

const COLLAPSED_EVENT_COUNT = 4;

interface Props {
  type: RecordTypeName;
  record: LocalRecord<RecordTypeName>;
}

/** The one event that the record itself tells, shown until the server's events arrive. */
function buildCreationEvent({ type, record }: Props): AuditEvent {
  return {
    id: record.id,
    action: 'create',
    actorId: record.createdBy,
    createdAt: record.createdAt,
    recordType: type,
    recordId: record.id,
    recordTitle: null,
    changes: [],
    namesById: {},
  };
}

function History({ type, record }: Props): ReactElement {
  const t = useTranslate();
  const getMemberName = useMemberNames();
  const { isOnline } = useConnectivity();
  const [isExpanded, setIsExpanded] = useState(false);
  // A command changes a record without changing its version, so the whole record is the revision.
  const query = useAuditEvents({ recordType: type, recordId: record.id }, record);
  const events = query.data?.length ? query.data : [buildCreationEvent({ type, record })];
  const shownEvents = isExpanded ? events : events.slice(0, COLLAPSED_EVENT_COUNT);
  const entries = shownEvents.map((event) => ({
    ...getEventAppearance(event.action),
    key: event.id,
    title: getEventLabel(event),
    subtitle: [
      joinParts(getMemberName(event.actorId), formatDayAndTime(event.createdAt)),
      ...listChangeLines(event),
    ].join('\n'),
  }));

  return (
    <>
      <SectionHeader title={t('auditLog.history.title')} />
      <Timeline entries={entries} />
      {(shownEvents.length < events.length || query.hasNextPage) && (
        <TextButton
          label={t('auditLog.history.showEarlier')}
          icon="chevron-down"
          onPress={isExpanded ? query.loadMore : () => setIsExpanded(true)}
        />
      )}
      {!query.data && !isOnline && (
        <Typography variant="caption" tone="neutral">
          {t('auditLog.history.offline')}
        </Typography>
      )}
      {Boolean(query.error) && isOnline && record.syncState === 'synced' && (
        <Banner
          tone="warning"
          message={t('auditLog.history.loadFailed')}
          action={{ label: t('common.retry'), onPress: query.retry }}
        />
      )}
    </>
  );
}

/** The History section of a detail screen: who did what to the record, newest first. */
export function RecordHistory({ type, id }: { type: RecordTypeName; id: string }): ReactElement | null {
  const record = useRecord(type, id).data;
  return record ? <History key={id} type={type} record={record} /> : null;
}
