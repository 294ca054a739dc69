import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ApprovalRow } from '@/components/approvals/ApprovalRow';
import { OfflineNotice } from '@/components/OfflineNotice';
import { RecordHistory } from '@/components/RecordHistory';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { useDeleteAction } from '@/components/screen/useDeleteAction';
import { SyncBadge } from '@/components/SyncBadge';
import { SyncNotice } from '@/components/SyncNotice';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNeedsApproval } from '@/hooks/useNeedsApproval';
import { type Operation, useOperation } from '@/hooks/useOperation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useReports } from '@/hooks/useReports';
import { useCanEdit } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { isApplicationLocked } from '@/models/applications';
import { listOfferRequests } from '@/models/approvals';
import {
  buildOfferCommand,
  buildOfferDeletion,
  buildOfferSubmission,
  findOffer,
  type OfferCommand,
  type OfferDetails,
} from '@/models/offers';
import type { ScreenProps } from '@/types/navigation';
import { formatDate } from '@/utils/format';
import { formatLira } from '@/utils/money';
import { OfferStatusBadge } from '../badges';
import { PendingRequestNotice } from '../PendingRequestNotice';
import { buildOfferLetter } from './offerLetter';

function NextStep({ offer, command }: { offer: OfferDetails; command: Operation<OfferCommand> }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { sendOnline } = useWrites();
  const needsApproval = useNeedsApproval();
  const submission = useOperation(
    () => sendOnline(buildOfferSubmission(offer)),
    t(needsApproval ? 'approvals.submitted' : 'common.saved'),
  );

  if (offer.status === 'draft') {
    return (
      <Button
        label={t(needsApproval ? 'approvals.submit' : 'hr.offers.markSent')}
        icon="paper-plane-outline"
        // The server submits its own copy, which lacks an edit that is still queued.
        isDisabled={offer.syncState !== 'synced'}
        isBusy={submission.isRunning}
        onPress={submission.run}
      />
    );
  }
  if (offer.status === 'sent') {
    return (
      <Row gap="md">
        <Button
          label={t('hr.offers.decline')}
          variant="danger"
          onPress={() => command.run('decline')}
          style={styles.button}
        />
        <Button label={t('hr.offers.accept')} onPress={() => command.run('accept')} style={styles.button} />
      </Row>
    );
  }
  return (
    <Button
      label={t('hr.hire.start')}
      icon="person-add-outline"
      onPress={() => navigation.navigate('HireForm', { applicationId: offer.applicationId })}
    />
  );
}

function OfferDetail({ offer }: { offer: OfferDetails }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { queueWrite } = useWrites();
  const { sharePdf } = useReports();
  const { id, status, application, syncState } = offer;
  const { candidate, posting } = application;
  const canChange =
    useCanEdit('recruitment:manage', posting) && !isApplicationLocked(application) && application.stage !== 'rejected';
  const deleteAction = useDeleteAction(buildOfferDeletion(offer));
  const command = useOperation((name: OfferCommand) => queueWrite(buildOfferCommand(offer, name)), t('common.saved'));
  const sharing = useOperation(() => sharePdf((context) => buildOfferLetter(context, offer)));
  const requests = useReplicaQuery(listOfferRequests, id).data ?? [];
  const isApproved = status === 'sent' || status === 'accepted';

  const actions: (SheetAction | false)[] = [
    status === 'draft' && {
      label: t('hr.offers.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('OfferForm', { id }),
    },
    status === 'draft' && deleteAction,
    isApproved && {
      label: t('hr.offers.revise'),
      icon: 'create-outline',
      confirmation: { title: t('hr.offers.reviseTitle'), message: t('hr.offers.reviseMessage') },
      onPress: () => command.run('revise'),
    },
    status === 'accepted' && {
      label: t('hr.offers.decline'),
      icon: 'close-circle-outline',
      tone: 'danger',
      onPress: () => command.run('decline'),
    },
  ];

  return (
    <Screen
      title={t('hr.records.offer.name')}
      subtitle={candidate.fullName}
      actions={canChange ? actions : []}
      footer={
        canChange &&
        status !== 'declined' &&
        status !== 'pendingApproval' && <NextStep offer={offer} command={command} />
      }
    >
      <ScreenContent>
        <SyncNotice state={syncState} />
        {canChange && status === 'draft' && <OfflineNotice behavior="onlineOnly" />}
        <PendingRequestNotice request={application.pendingRequest} />
        <Card>
          <Row isWrapping>
            <OfferStatusBadge status={status} />
            <SyncBadge state={syncState} />
          </Row>
          <Typography selectable variant="display">
            {formatLira(offer.salary)}
          </Typography>
          <Typography tone="neutral">{t(`hr.offers.salaryLabels.${offer.salaryBasis}`)}</Typography>
        </Card>
        <RowGroup>
          <ListRow
            leading={<Avatar name={candidate.fullName} />}
            title={candidate.fullName}
            subtitle={posting.title}
            onPress={() => navigation.navigate('ApplicationDetail', { id: application.id })}
          />
          <FactRow label={t('hr.offers.fields.startAt')} value={formatDate(offer.startAt)} />
          {offer.terms && <FactRow label={t('hr.offers.fields.terms')} value={offer.terms} />}
        </RowGroup>
        {isApproved && (
          <Button
            label={t('hr.offers.shareLetter')}
            icon="share-outline"
            variant="secondary"
            isBusy={sharing.isRunning}
            onPress={sharing.run}
          />
        )}
        {requests.length > 0 && <SectionHeader title={t('approvals.title')} />}
        <RowGroup>
          {requests.map((request) => (
            <ApprovalRow key={request.id} request={request} />
          ))}
        </RowGroup>
        <RecordHistory type="offer" id={id} />
      </ScreenContent>
    </Screen>
  );
}

export function OfferDetailScreen({ route }: ScreenProps<'OfferDetail'>): ReactElement {
  const t = useTranslate();
  const query = useReplicaQuery(findOffer, route.params.id);
  return query.data ? (
    <OfferDetail offer={query.data} />
  ) : (
    <FallbackScreen title={t('hr.records.offer.name')} query={query} />
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
