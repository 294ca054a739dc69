import type { ReactElement } from 'react';
import { QueryFallback } from '@/components/screen/QueryFallback';
import { SyncBadge } from '@/components/SyncBadge';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecord, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { type Attendee, getMark, listPersonAttendances } from '@/models/attendances';
import { listMatrixCells, type MatrixCell } from '@/models/trainingMatrix';
import { listTrainingTopics } from '@/models/trainingTopics';
import { formatDate } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { STATE_APPEARANCE } from './appearance';
import { CertificateShareButton } from './certificates/CertificateShareButton';

/** `cell` is set for the person's latest attended training of its topic. */
function AttendanceRow({ attendee, cell }: { attendee: Attendee; cell: MatrixCell | undefined }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const validity = cell?.validUntil && t('trainings.person.until', { date: formatDate(cell.validUntil) });
  const badge = cell
    ? { ...STATE_APPEARANCE[cell.state], label: t(`trainings.matrix.views.${cell.state}`) }
    : { label: t(`trainings.person.marks.${getMark(attendee)}`) };
  return (
    <ListRow
      icon={attendee.certificateNo ? 'ribbon-outline' : 'school-outline'}
      iconTone={cell ? 'info' : 'neutral'}
      title={attendee.topic}
      subtitle={joinParts(formatDate(attendee.plannedAt), validity)}
      badges={
        <>
          <Badge {...badge} />
          <SyncBadge state={attendee.syncState} />
        </>
      }
      control={attendee.certificateUrl && <CertificateShareButton attendee={attendee} />}
      onPress={() => navigation.navigate('AttendanceDetail', { id: attendee.id })}
    />
  );
}

export function PersonTrainings({ personId }: { personId: string }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canWrite = usePermission('training:write');
  const person = useRecord('person', personId).data;
  const topics = useReplicaQuery(listTrainingTopics).data ?? [];
  const cells = useReplicaQuery(listMatrixCells, [personId]).data;
  const query = useReplicaQuery(listPersonAttendances, personId);
  const attendances = query.data;
  if (!attendances || !cells || !person) return <QueryFallback query={{ ...query, data: undefined }} cardCount={2} />;

  const missingTopics = topics.filter(
    (topic) =>
      person.status !== 'terminated' && topic.isRequiredForAll && !cells.some((cell) => cell.topicId === topic.id),
  );
  const formParameters = { personIds: [personId], unitId: person.unitId };
  const recordAction = canWrite && {
    label: t('trainings.recordPast'),
    onPress: () => navigation.navigate('TrainingForm', { ...formParameters, isPast: true }),
  };

  return (
    <>
      {missingTopics.length > 0 && <SectionHeader title={t('trainings.person.missing')} />}
      <RowGroup>
        {missingTopics.map(({ id, name }) => (
          <ListRow
            key={id}
            icon="alert-circle-outline"
            iconTone="warning"
            title={name}
            subtitle={t('trainings.topics.fields.isRequiredForAll')}
            onPress={
              canWrite ? () => navigation.navigate('TrainingForm', { ...formParameters, topicId: id }) : undefined
            }
          />
        ))}
      </RowGroup>
      {attendances.length > 0 ? (
        <SectionHeader title={t('trainings.title')} action={recordAction} />
      ) : (
        <EmptyState
          icon="school-outline"
          title={t('trainings.emptyTitle')}
          message={t('trainings.person.emptyMessage')}
          action={recordAction}
        />
      )}
      <RowGroup>
        {attendances.map((attendance) => (
          <AttendanceRow
            key={attendance.id}
            attendee={{ ...attendance, person }}
            cell={cells.find((cell) => cell.attendanceId === attendance.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
