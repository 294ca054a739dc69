import type { ReactElement } from 'react';
import { ApprovalSection } from '@/components/approvals/ApprovalSection';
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
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOperation } from '@/hooks/useOperation';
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
import { OfferNextStep } from './OfferNextStep';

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
      label: t('hr.offers.markDeclined'),
      icon: 'close-circle-outline',
      tone: 'danger',
      confirmation: { title: t('hr.offers.declineTitle'), message: t('hr.offers.declineMessage') },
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
        id === application.offers[0]?.id &&
        status !== 'pendingApproval' && <OfferNextStep offer={offer} onCommand={command.run} />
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
        <ApprovalSection requests={requests} />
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
