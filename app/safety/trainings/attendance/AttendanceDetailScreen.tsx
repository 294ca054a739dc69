import type { ReactElement } from 'react';
import { PersonRow } from '@/components/PersonRow';
import { RecordHistory } from '@/components/RecordHistory';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { useDeleteAction } from '@/components/screen/useDeleteAction';
import { SyncBadge } from '@/components/SyncBadge';
import { SyncNotice } from '@/components/SyncNotice';
import { FactRow } from '@/components/ui/FactRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecord } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { type Attendee, buildAttendanceDeletion } from '@/models/attendances';
import type { ScreenProps } from '@/types/navigation';
import { formatDate, formatDayAndTime } from '@/utils/format';
import { FileSection } from '../../shared/sections';
import { getCertificateFileName } from '../certificates/certificateReport';
import { MarkBadge } from './AttendeeCard';

function AttendanceDetail({ attendee }: { attendee: Attendee }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canWrite = usePermission('training:write');
  const { id, person, present, validUntil, certificateNo, certifiedAt, syncState } = attendee;
  // The training can belong to a unit outside the member's scope.
  const training = useRecord('training', attendee.trainingId).data;
  const removeAction = {
    ...useDeleteAction(buildAttendanceDeletion(attendee)),
    label: t('trainings.attendance.remove'),
    confirmation: {
      title: t('trainings.attendance.remove'),
      message: t(certificateNo ? 'trainings.attendance.revokeMessage' : 'trainings.attendance.removeMessage', {
        name: person.fullName,
      }),
    },
  };

  return (
    <Screen title={t('trainings.attendance.detailTitle')} actions={[canWrite && removeAction]}>
      <ScreenContent>
        <SyncNotice state={syncState} />
        <RowGroup>
          <PersonRow
            person={person}
            badges={
              <>
                <MarkBadge attendee={attendee} />
                <SyncBadge state={syncState} />
              </>
            }
          />
          <ListRow
            icon="school-outline"
            title={attendee.topic}
            subtitle={formatDayAndTime(attendee.plannedAt)}
            onPress={training ? () => navigation.navigate('TrainingDetail', { id: training.id }) : undefined}
          />
        </RowGroup>
        {present && (
          <RowGroup>
            <FactRow
              label={t('trainings.validUntil')}
              value={validUntil ? formatDate(validUntil) : t('trainings.noExpiry')}
            />
            <FactRow label={t('trainings.certificate.fields.certificateNo')} value={certificateNo} />
            <FactRow
              label={t('trainings.certificate.fields.certifiedAt')}
              value={certifiedAt && formatDate(certifiedAt)}
            />
          </RowGroup>
        )}
        <FileSection title={getCertificateFileName(attendee)} url={attendee.certificateUrl} />
        <RecordHistory type="attendance" id={id} />
      </ScreenContent>
    </Screen>
  );
}

export function AttendanceDetailScreen({ route }: ScreenProps<'AttendanceDetail'>): ReactElement {
  const t = useTranslate();
  const title = t('trainings.attendance.detailTitle');
  return (
    <RecordLoader type="attendance" id={route.params.id} title={title}>
      {(attendance) => (
        <RecordLoader type="person" id={attendance.personId} title={title}>
          {(person) => <AttendanceDetail attendee={{ ...attendance, person }} />}
        </RecordLoader>
      )}
    </RecordLoader>
  );
}
