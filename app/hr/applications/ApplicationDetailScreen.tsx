import type { ReactElement } from 'react';
import { ApprovalSection } from '@/components/approvals/ApprovalSection';
import { RecordHistory } from '@/components/RecordHistory';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { useDeleteAction } from '@/components/screen/useDeleteAction';
import { SyncBadge } from '@/components/SyncBadge';
import { SyncNotice } from '@/components/SyncNotice';
import { Button, type ButtonAction } from '@/components/ui/Button';
import { FactRow } from '@/components/ui/FactRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useCanEdit } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import {
  type ApplicationDetails,
  buildApplicationDeletion,
  findApplication,
  isApplicationLocked,
} from '@/models/applications';
import { listApplicationRequests } from '@/models/approvals';
import type { ScreenProps } from '@/types/navigation';
import { formatDate, formatDay, formatDayAndTime } from '@/utils/format';
import { formatLira } from '@/utils/money';
import { OfferStatusBadge, StageBadge } from '../badges';
import { CandidateProfile } from '../candidates/CandidateProfile';
import { PendingRequestNotice } from '../PendingRequestNotice';
import { useApplicationActions } from './useApplicationActions';

function ApplicationDetail({ application }: { application: ApplicationDetails }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { id, candidate, posting, offers, stage, interviewAt, rejectionReason, personId, syncState } = application;
  const canChange = useCanEdit('recruitment:manage', posting) && !isApplicationLocked(application);
  const { listActions, getNextAction, sheets } = useApplicationActions();
  const deleteAction = useDeleteAction(buildApplicationDeletion(application));
  const requests = useReplicaQuery(listApplicationRequests, id).data ?? [];

  function getFooterAction(): ButtonAction | false {
    if (stage !== 'hired' || !personId) return canChange && getNextAction(application);
    return {
      label: t('hr.hire.showFile'),
      icon: 'folder-open-outline',
      onPress: () => navigation.navigate('PersonFile', { id: personId }),
    };
  }
  const footerAction = getFooterAction();

  return (
    <Screen
      title={t('hr.records.application.name')}
      subtitle={posting.title}
      actions={[
        ...(canChange ? listActions(application) : []),
        {
          label: t('hr.candidates.show'),
          icon: 'person-outline',
          onPress: () => navigation.navigate('CandidateDetail', { id: candidate.id }),
        },
        canChange && requests.length === 0 && deleteAction,
      ]}
      footer={footerAction && <Button {...footerAction} variant={stage === 'rejected' ? 'secondary' : 'primary'} />}
    >
      <ScreenContent>
        <SyncNotice state={syncState} />
        <PendingRequestNotice request={application.pendingRequest} />
        <CandidateProfile
          candidate={candidate}
          badges={
            <>
              <StageBadge stage={stage} />
              <SyncBadge state={syncState} />
            </>
          }
        />
        <RowGroup>
          <FactRow label={t('hr.applications.appliedOn')} value={formatDate(application.createdAt)} />
          {interviewAt && (
            <FactRow label={t('hr.applications.fields.interviewAt')} value={formatDayAndTime(interviewAt)} />
          )}
          {rejectionReason && <FactRow label={t('hr.applications.fields.rejectionReason')} value={rejectionReason} />}
        </RowGroup>
        {offers.length > 0 && <SectionHeader title={t('hr.offers.title')} />}
        <RowGroup>
          {offers.map((offer) => (
            <ListRow
              key={offer.id}
              icon="cash-outline"
              title={formatLira(offer.salary)}
              subtitle={t('approvals.startsOn', { day: formatDay(offer.startAt) })}
              trailing={<OfferStatusBadge status={offer.status} />}
              onPress={() => navigation.navigate('OfferDetail', { id: offer.id })}
            />
          ))}
        </RowGroup>
        <ApprovalSection requests={requests} />
        <RecordHistory type="application" id={id} />
      </ScreenContent>
      {sheets}
    </Screen>
  );
}

export function ApplicationDetailScreen({ route }: ScreenProps<'ApplicationDetail'>): ReactElement {
  const t = useTranslate();
  const query = useReplicaQuery(findApplication, route.params.id);
  return query.data ? (
    <ApplicationDetail application={query.data} />
  ) : (
    <FallbackScreen title={t('hr.records.application.name')} query={query} />
  );
}
