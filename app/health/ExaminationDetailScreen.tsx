import type { ReactElement } from 'react';
import { PersonRow } from '@/components/PersonRow';
import { DetailLayout } from '@/components/screen/DetailLayout';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FactRow } from '@/components/ui/FactRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMemberNames } from '@/hooks/useNames';
import { useOperation } from '@/hooks/useOperation';
import { useRecord, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useReports } from '@/hooks/useReports';
import { useCanEdit } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { buildExaminationDeletion, type Examination, listExaminations } from '@/models/examinations';
import type { ScreenProps } from '@/types/navigation';
import { formatDate } from '@/utils/format';
import { buildFitnessReport } from './fitnessReport';
import { MedicalNotesSection } from './notes/MedicalNotesSection';
import { RestrictionsRow } from './RestrictionsRow';
import { ResultBadge } from './ResultBadge';

function ExaminationDetail({ examination }: { examination: Examination }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getMemberName = useMemberNames();
  const { id, personId, restrictions } = examination;
  const person = useRecord('person', personId).data;
  const newest = useReplicaQuery(listExaminations, [personId]).data?.[0];
  const canEdit = useCanEdit('examination:write', person);
  const { sharePdf } = useReports();
  const sharing = useOperation(() => sharePdf(({ replica }) => buildFitnessReport(replica, examination)));

  return (
    <DetailLayout
      title={t(`health.kinds.${examination.kind}`)}
      type="examination"
      record={examination}
      canEdit={canEdit}
      onEdit={() => navigation.navigate('ExaminationForm', { id })}
      deletion={buildExaminationDeletion(examination)}
      footer={
        <Button
          label={t('health.report.share')}
          icon="share-outline"
          isBusy={sharing.isRunning}
          onPress={sharing.run}
        />
      }
    >
      {newest && newest.id !== id && (
        <Banner
          tone="info"
          message={t('health.superseded', { date: formatDate(newest.examinedAt) })}
          action={{
            label: t('health.openNewest'),
            onPress: () => navigation.replace('ExaminationDetail', { id: newest.id }),
          }}
        />
      )}
      <RowGroup>
        {person && <PersonRow person={person} />}
        <FactRow label={t('health.fields.result')} value={<ResultBadge result={examination.result} />} />
        {restrictions ? <RestrictionsRow text={restrictions} /> : null}
        <FactRow label={t('health.fields.examinedAt')} value={formatDate(examination.examinedAt)} />
        <FactRow label={t('health.fields.nextDueAt')} value={formatDate(examination.nextDueAt)} />
        <FactRow label={t('common.roles.physician')} value={getMemberName(examination.createdBy)} />
      </RowGroup>
      <MedicalNotesSection personId={personId} />
    </DetailLayout>
  );
}

export function ExaminationDetailScreen({ route }: ScreenProps<'ExaminationDetail'>): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader type="examination" id={route.params.id} title={t('health.records.examination.name')}>
      {(examination) => <ExaminationDetail examination={examination} />}
    </RecordLoader>
  );
}
