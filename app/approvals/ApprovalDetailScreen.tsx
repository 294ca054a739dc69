import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { OfflineNotice } from '@/components/OfflineNotice';
import { ReasonSheet } from '@/components/ReasonSheet';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { SignatureCard } from '@/components/SignatureCard';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useSignature } from '@/components/useSignature';
import { useOperation } from '@/hooks/useOperation';
import { useRecord } from '@/hooks/useReplicaQuery';
import { useSession } from '@/hooks/useSession';
import { showToast } from '@/hooks/useToast';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { type ApprovalRequest, buildApprovalCommand, isCurrentApprover } from '@/models/approvals';
import type { ScreenProps } from '@/types/navigation';
import { AbsentApproverNotice } from './AbsentApproverNotice';
import { ApprovalFacts } from './ApprovalFacts';
import { ApprovalSteps } from './ApprovalSteps';
import { HoldingsSection } from './Holdings';

function ApprovalDetail({ request }: { request: ApprovalRequest }): ReactElement {
  const t = useTranslate();
  const { userId } = useSession().workspace;
  const { sendOnline } = useWrites();
  const { kind, status, step, approverIds } = request;
  const signature = useSignature(kind === 'offer' ? 'hr' : 'approvals');
  const [isRejecting, setIsRejecting] = useState(false);
  const isPending = status === 'pending';
  const canDecide = isCurrentApprover(request, userId);
  const storedSignatures = request.approvedSteps.flatMap((approvedStep) => approvedStep.signature ?? []);

  const approval = useOperation(async () => {
    await sendOnline(buildApprovalCommand(request, 'approve', { signatureUrl: await signature.uploadSignature() }));
  }, t('approvals.statuses.approved'));
  const withdrawal = useOperation(
    () => sendOnline(buildApprovalCommand(request, 'withdraw')),
    t('approvals.statuses.withdrawn'),
  );

  async function rejectRequest(reason: string): Promise<void> {
    await sendOnline(buildApprovalCommand(request, 'reject', { reason }));
    showToast(t('approvals.statuses.rejected'));
  }

  const withdrawAction: SheetAction = {
    label: t('approvals.withdraw'),
    icon: 'arrow-undo-outline',
    tone: 'danger',
    confirmation: {
      title: t('approvals.withdrawTitle'),
      message: t('approvals.withdrawMessage', { name: request.subjectName }),
    },
    onPress: withdrawal.run,
  };
  const decisionButtons = (
    <Row gap="md">
      <Button
        label={t('approvals.reject')}
        variant="danger"
        isDisabled={approval.isRunning}
        onPress={() => setIsRejecting(true)}
        style={styles.button}
      />
      <Button
        label={t('approvals.approve')}
        isDisabled={signature.isMissing}
        isBusy={approval.isRunning}
        onPress={approval.run}
        style={styles.button}
      />
    </Row>
  );

  return (
    <Screen
      title={t(`approvals.requestTitles.${kind}`)}
      subtitle={
        isPending && approverIds.length > 1
          ? t('approvals.stepOf', { step: step + 1, total: approverIds.length })
          : undefined
      }
      actions={isPending && request.requesterId === userId ? [withdrawAction] : undefined}
      footer={canDecide && decisionButtons}
    >
      <ScreenContent>
        {canDecide && <OfflineNotice behavior="onlineOnly" />}
        {isPending && <AbsentApproverNotice request={request} />}
        <ApprovalFacts request={request} />
        <ApprovalSteps request={request} isSignatureRequired={signature.isRequired} />
        {canDecide && signature.pad}
        {kind === 'termination' && (isPending || status === 'approved') && (
          <HoldingsSection personId={request.subjectId} />
        )}
        {storedSignatures.length > 0 && <SectionHeader title={t('approvals.signatures')} />}
        {storedSignatures.map((stored) => (
          <SignatureCard key={stored.url} signature={stored} />
        ))}
      </ScreenContent>
      <ReasonSheet
        isVisible={isRejecting}
        tone="danger"
        title={t('approvals.rejectTitle')}
        label={t('approvals.fields.reason')}
        submitLabel={t('approvals.reject')}
        onSubmit={rejectRequest}
        onClose={() => setIsRejecting(false)}
      />
    </Screen>
  );
}

export function ApprovalDetailScreen({ route }: ScreenProps<'ApprovalDetail'>): ReactElement {
  const t = useTranslate();
  const query = useRecord('approvalRequest', route.params.id);
  // The key discards a drawn signature when a notification opens another request on this screen.
  return query.data ? (
    <ApprovalDetail key={query.data.id} request={query.data} />
  ) : (
    <FallbackScreen title={t('approvals.title')} query={query} />
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
