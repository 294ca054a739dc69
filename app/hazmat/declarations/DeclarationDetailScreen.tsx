import type { ReactElement } from 'react';
import { RecordHistory } from '@/components/RecordHistory';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { SyncBadge } from '@/components/SyncBadge';
import { SyncNotice } from '@/components/SyncNotice';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOperation } from '@/hooks/useOperation';
import { useReports } from '@/hooks/useReports';
import { useCanEdit, usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildDeclarationSend, type Declaration } from '@/models/transportDeclarations';
import type { ScreenProps } from '@/types/navigation';
import { GoodsHeading } from '../adr/GoodsHeading';
import { DeclarationFacts } from './DeclarationFacts';
import { DeclarationNotice } from './DeclarationNotice';
import { DeclarationStatusBadge } from './DeclarationStatusBadge';
import { buildTransportDocument } from './transportDocument';
import { useCancellationAction } from './useCancellationAction';
import { useWithdrawalActions } from './useWithdrawalActions';

function DeclarationDetail({ declaration }: { declaration: Declaration }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { queueWrite } = useWrites();
  const { sharePdf } = useReports();
  const { id, status, syncState, isDeclaredByCarrier, isCancelled, failureReason } = declaration;
  const canCreate = usePermission('transportDeclaration:write');
  const canWrite = useCanEdit('transportDeclaration:write', declaration);
  const canEdit = canWrite && (status === 'draft' || status === 'rejected');
  const sending = useOperation(() => queueWrite(buildDeclarationSend(id, declaration)));
  const sharing = useOperation(() => sharePdf(({ replica }) => buildTransportDocument(replica, declaration)));
  const withdrawalActions = useWithdrawalActions(declaration);
  const cancellationAction = useCancellationAction(declaration);
  const documentAction: SheetAction = {
    label: t('declarations.shareDocument'),
    icon: 'document-text-outline',
    onPress: sharing.run,
  };
  const copyAction: SheetAction = {
    label: t('declarations.copy'),
    icon: 'copy-outline',
    onPress: () => navigation.navigate('DeclarationForm', { sourceId: id }),
  };

  function renderNextStep(): ReactElement | false {
    if (isCancelled) return canCreate && <Button {...copyAction} variant="secondary" />;
    if (!canEdit || isDeclaredByCarrier)
      return <Button {...documentAction} variant="secondary" isBusy={sharing.isRunning} />;
    // The other failure reasons concern the set-up, which no edit of the declaration resolves.
    if (status === 'rejected' && (!failureReason || failureReason === 'detailsMissing')) {
      return (
        <Button
          label={t('declarations.correct')}
          onPress={() => navigation.navigate('DeclarationForm', { id, shouldSend: true })}
        />
      );
    }
    return (
      <Button
        label={t('declarations.send')}
        icon="paper-plane-outline"
        isBusy={sending.isRunning}
        onPress={sending.run}
      />
    );
  }

  return (
    <Screen
      title={t('declarations.detailTitle')}
      footer={renderNextStep()}
      actions={[
        canEdit && {
          label: t('common.edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('DeclarationForm', { id }),
        },
        !isCancelled && documentAction,
        canCreate && copyAction,
        canWrite && status === 'sent' && cancellationAction,
        ...(canEdit ? withdrawalActions : []),
      ]}
    >
      <ScreenContent>
        <SyncNotice state={syncState} />
        <Card>
          <GoodsHeading
            goods={declaration}
            badge={
              <>
                <DeclarationStatusBadge declaration={declaration} />
                <SyncBadge state={syncState} />
              </>
            }
          />
        </Card>
        <DeclarationNotice declaration={declaration} />
        <DeclarationFacts declaration={declaration} />
        <RecordHistory type="transportDeclaration" id={id} />
      </ScreenContent>
    </Screen>
  );
}

export function DeclarationDetailScreen({ route }: ScreenProps<'DeclarationDetail'>): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader type="transportDeclaration" id={route.params.id} title={t('declarations.detailTitle')}>
      {(declaration) => <DeclarationDetail declaration={declaration} />}
    </RecordLoader>
  );
}
