import type { ReactElement } from 'react';
import { DetailLayout } from '@/components/screen/DetailLayout';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FactRow } from '@/components/ui/FactRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDueTrainingForm } from '@/hooks/useDuePeople';
import { useMemberNames } from '@/hooks/useNames';
import { useOperation } from '@/hooks/useOperation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useReports } from '@/hooks/useReports';
import { useCanEdit, usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { type AttendanceCounts, countAttendances } from '@/models/attendances';
import { buildTrainingDeletion, listExpiredTrainingIds, type Training } from '@/models/trainings';
import type { ScreenProps } from '@/types/navigation';
import { formatDate } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { buildAttendanceSheet } from './attendance/attendanceSheet';
import { CertificateBatch } from './certificates/CertificateBatch';
import { useCertificateBatch } from './certificates/useCertificateBatch';
import { formatDuration } from './formatDuration';
import { TrainingCard } from './TrainingCard';

interface Props {
  training: Training;
  counts: AttendanceCounts;
}

function AttendanceLinks({ training, counts }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { sharePdf } = useReports();
  const sheetShare = useOperation(() => sharePdf(({ replica }) => buildAttendanceSheet(replica, training)));
  const summaryParts = (['present', 'absent', 'unmarked'] as const).map(
    (view) => counts[view] > 0 && t(`trainings.attendance.counts.${view}`, { count: counts[view] }),
  );
  return (
    <RowGroup>
      <ListRow
        icon={counts.numbered > 0 ? 'ribbon-outline' : 'people-outline'}
        title={t(counts.numbered > 0 ? 'trainings.attendeesAndCertificates' : 'trainings.fields.personIds')}
        subtitle={joinParts(...summaryParts) || t('trainings.attendance.emptyTitle')}
        onPress={() => navigation.navigate('TrainingAttendance', { id: training.id })}
      />
      <ListRow
        icon="document-text-outline"
        title={t('trainings.sheet.title')}
        subtitle={t(sheetShare.isRunning ? 'common.loading' : 'trainings.sheet.hint')}
        onPress={sheetShare.isRunning ? undefined : sheetShare.run}
      />
    </RowGroup>
  );
}

function TrainingDetail({ training, counts }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getMemberName = useMemberNames();
  const canWrite = usePermission('training:write');
  const canEdit = useCanEdit('training:write', training);
  const { id, topicId, unitId, validUntil } = training;
  const isExpired = useReplicaQuery(listExpiredTrainingIds).data?.includes(id);
  const renewal = useDueTrainingForm();
  const batch = useCertificateBatch(training);

  function renderNextStep(): ReactElement | null {
    if (counts.printed < counts.present) return <CertificateBatch training={training} counts={counts} batch={batch} />;
    if (counts.present > 0) return null;
    return (
      <Button
        label={t('trainings.attendance.take')}
        icon="checkbox-outline"
        onPress={() => navigation.navigate('TrainingAttendance', { id })}
      />
    );
  }

  return (
    <DetailLayout
      title={t('trainings.detailTitle')}
      type="training"
      record={training}
      canEdit={canEdit && !batch.isRunning}
      onEdit={() => navigation.navigate('TrainingForm', { id })}
      deletion={buildTrainingDeletion(training)}
      deletionMessage={counts.numbered > 0 && t('trainings.certifiedDeleteMessage', { name: training.topic })}
      footer={canWrite && renderNextStep()}
    >
      <TrainingCard training={training} />
      {isExpired && (
        <Banner
          tone="danger"
          message={t('trainings.expiredNotice')}
          action={canWrite && { label: t('trainings.planRenewal'), onPress: () => renewal.run({ topicId, unitId }) }}
        />
      )}
      <AttendanceLinks training={training} counts={counts} />
      <RowGroup>
        <FactRow label={t('trainings.fields.durationHours')} value={formatDuration(training)} />
        {training.location && <FactRow label={t('trainings.fields.location')} value={training.location} />}
        <FactRow label={t('trainings.fields.trainer')} value={training.trainer} />
        {training.provider && <FactRow label={t('trainings.fields.provider')} value={training.provider} />}
        <FactRow label={t('trainings.fields.assigneeId')} value={getMemberName(training.assigneeId)} />
        <FactRow
          label={t('trainings.validUntil')}
          value={validUntil ? formatDate(validUntil) : t('trainings.noExpiry')}
        />
      </RowGroup>
    </DetailLayout>
  );
}

export function TrainingDetailScreen({ route }: ScreenProps<'TrainingDetail'>): ReactElement {
  const t = useTranslate();
  const countsQuery = useReplicaQuery(countAttendances, route.params.id);
  const counts = countsQuery.data;
  if (!counts) return <FallbackScreen title={t('trainings.detailTitle')} query={countsQuery} />;
  return (
    <RecordLoader type="training" id={route.params.id} title={t('trainings.detailTitle')}>
      {(training) => <TrainingDetail training={training} counts={counts} />}
    </RecordLoader>
  );
}
