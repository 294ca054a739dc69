import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Fill, Row } from '@/components/ui/Row';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNeedsApproval } from '@/hooks/useNeedsApproval';
import { useOperation } from '@/hooks/useOperation';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildOfferSubmission, type OfferCommand, type OfferDetails } from '@/models/offers';

interface Props {
  offer: OfferDetails;
  onCommand(command: OfferCommand): void;
}

function SubmitButton({ offer }: Pick<Props, 'offer'>): ReactElement {
  const t = useTranslate();
  const { sendOnline } = useWrites();
  const needsApproval = useNeedsApproval();
  const submission = useOperation(
    () => sendOnline(buildOfferSubmission(offer)),
    t(needsApproval ? 'approvals.submitted' : 'common.saved'),
  );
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

function ReplyButtons({ onCommand }: Pick<Props, 'onCommand'>): ReactElement {
  const t = useTranslate();
  const [isDeclining, setIsDeclining] = useState(false);
  return (
    <>
      <Row gap="md">
        <Fill>
          <Button label={t('hr.offers.decline')} variant="danger" onPress={() => setIsDeclining(true)} />
        </Fill>
        <Fill>
          <Button label={t('hr.offers.accept')} onPress={() => onCommand('accept')} />
        </Fill>
      </Row>
      <ConfirmSheet
        isVisible={isDeclining}
        tone="danger"
        title={t('hr.offers.declineTitle')}
        message={t('hr.offers.declineMessage')}
        confirm={{ label: t('hr.offers.markDeclined'), onPress: () => onCommand('decline') }}
        onClose={() => setIsDeclining(false)}
      />
    </>
  );
}

/** For an offer that is its application's newest and not under approval. */
export function OfferNextStep({ offer, onCommand }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  if (offer.status === 'draft') return <SubmitButton offer={offer} />;
  if (offer.status === 'sent') return <ReplyButtons onCommand={onCommand} />;
  if (offer.status === 'declined') {
    return (
      <Button
        label={t('hr.offers.add')}
        icon="cash-outline"
        variant="secondary"
        onPress={() => navigation.replace('OfferForm', { applicationId: offer.applicationId })}
      />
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
