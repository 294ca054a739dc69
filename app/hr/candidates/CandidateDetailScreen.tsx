import { type ReactElement, useState } from 'react';
import { RecordHistory } from '@/components/RecordHistory';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { useDeleteAction } from '@/components/screen/useDeleteAction';
import { SyncBadge } from '@/components/SyncBadge';
import { SyncNotice } from '@/components/SyncNotice';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useUnitNames } from '@/hooks/useNames';
import { useOperation } from '@/hooks/useOperation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useCanEdit, useMembership } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildApplicationCreation, listCandidateApplications } from '@/models/applications';
import { buildCandidateDeletion, type Candidate } from '@/models/candidates';
import { listApplicablePostings } from '@/models/postings';
import type { ScreenProps } from '@/types/navigation';
import { formatDate } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { StageBadge } from '../badges';
import { CandidateProfile } from './CandidateProfile';

function CandidateDetail({ candidate }: { candidate: Candidate }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getUnitName = useUnitNames();
  const { id, fullName, syncState } = candidate;
  const canEdit = useCanEdit('recruitment:manage', candidate);
  const deleteAction = useDeleteAction(buildCandidateDeletion(candidate));
  const applications = useReplicaQuery(listCandidateApplications, [id]).data;
  const hasUnitScope = useMembership().unitScope.length > 0;
  const postings = useReplicaQuery(listApplicablePostings, id, hasUnitScope).data ?? [];
  const saving = useOperation(useWrites().queueWrite, t('common.saved'));
  const [isPicking, setIsPicking] = useState(false);
  const hasNoApplications = applications?.length === 0;

  return (
    <Screen
      title={t('hr.records.candidate.name')}
      actions={[
        canEdit && {
          label: t('hr.candidates.edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('CandidateForm', { id }),
        },
        canEdit && hasNoApplications && deleteAction,
      ]}
      footer={
        postings.length > 0 && <Button label={t('hr.candidates.apply')} icon="add" onPress={() => setIsPicking(true)} />
      }
    >
      <ScreenContent>
        <SyncNotice state={syncState} />
        <CandidateProfile candidate={candidate} badges={<SyncBadge state={syncState} />} />
        {applications && (
          <SectionHeader
            title={t('hr.applications.title')}
            action={
              postings.length === 0 && {
                label: t('hr.postings.add'),
                icon: 'add',
                onPress: () => navigation.navigate('PostingForm', {}),
              }
            }
          />
        )}
        <RowGroup>
          {hasNoApplications && (
            <ListRow
              icon="albums-outline"
              iconTone="neutral"
              title={t('hr.candidates.noApplications')}
              subtitle={postings.length === 0 ? t('hr.candidates.noOpenPosting') : null}
            />
          )}
          {applications?.map((application) => (
            <ListRow
              key={application.id}
              title={application.posting.title}
              subtitle={joinParts(formatDate(application.createdAt), application.rejectionReason)}
              trailing={<StageBadge stage={application.stage} />}
              onPress={() => navigation.navigate('ApplicationDetail', { id: application.id })}
            />
          ))}
        </RowGroup>
        <RecordHistory type="candidate" id={id} />
      </ScreenContent>
      <PickerSheet
        isVisible={isPicking}
        title={t('hr.candidates.apply')}
        options={postings.map((posting) => ({
          value: posting.id,
          label: posting.title,
          description: getUnitName(posting.unitId),
        }))}
        selectedValues={[]}
        onSelect={(postingId) => saving.run(buildApplicationCreation({ postingId, candidateId: id }, fullName))}
        onClose={() => setIsPicking(false)}
      />
    </Screen>
  );
}

export function CandidateDetailScreen({ route }: ScreenProps<'CandidateDetail'>): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader type="candidate" id={route.params.id} title={t('hr.records.candidate.name')}>
      {(candidate) => <CandidateDetail candidate={candidate} />}
    </RecordLoader>
  );
}
