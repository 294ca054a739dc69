import { type ReactElement, useState } from 'react';
import { ActionStatusBadge } from '@/components/actions/ActionStatusBadge';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { ReasonSheet } from '@/components/ReasonSheet';
import { RecordHistory } from '@/components/RecordHistory';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { useDeleteAction } from '@/components/screen/useDeleteAction';
import { SyncBadge } from '@/components/SyncBadge';
import { SyncNotice } from '@/components/SyncNotice';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Fill, Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';
import { useActionAccess } from '@/hooks/useActionAccess';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMemberNames, useUnitNames } from '@/hooks/useNames';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { type Action, buildActionDeletion, buildActionReturn, findAction } from '@/models/actions';
import type { ScreenProps } from '@/types/navigation';
import { formatDate } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { ActionComments } from './ActionComments';
import { ActionDueText } from './ActionDueText';
import { ActionNextStep } from './ActionNextStep';
import { ActionSourceRow } from './ActionSourceRow';

function ActionDetail({ action }: { action: Action }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { queueWrite } = useWrites();
  const getUnitName = useUnitNames();
  const getMemberName = useMemberNames();
  const { canEdit, canComplete, canVerify } = useActionAccess(action);
  const deleteAction = useDeleteAction(buildActionDeletion(action));
  const [isReturning, setIsReturning] = useState(false);
  const { id, status, sourceType, sourceId, photoUrls, syncState } = action;

  return (
    <Screen
      title={t('actions.detailTitle')}
      subtitle={joinParts(t(`actions.kinds.${action.kind}`), t(`actions.modules.${action.module}`))}
      actions={[
        canEdit && {
          label: t('actions.edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('ActionForm', { id }),
        },
        canEdit && deleteAction,
      ]}
      footer={(canComplete || canVerify) && <ActionNextStep action={action} onReturn={() => setIsReturning(true)} />}
    >
      <ScreenContent>
        <SyncNotice state={syncState} />
        <Card>
          <Row isWrapping>
            <ActionStatusBadge status={status} />
            <SyncBadge state={syncState} />
            <Fill />
            <ActionDueText action={action} />
          </Row>
          <Typography selectable variant="subheading">
            {action.description}
          </Typography>
          {photoUrls.length > 0 && <PhotoGrid urls={photoUrls} />}
        </Card>
        {status === 'done' && !canVerify && <Banner tone="info" message={t('actions.steps.awaitingVerification')} />}
        <RowGroup>
          <FactRow label={t('actions.fields.ownerUserId')} value={getMemberName(action.ownerUserId)} />
          <FactRow label={t('actions.fields.dueAt')} value={formatDate(action.dueAt)} />
          <FactRow label={t('actions.fields.priority')} value={t(`actions.priorities.${action.priority}`)} />
          <FactRow label={t('common.unit')} value={getUnitName(action.unitId)} />
        </RowGroup>
        {sourceType && sourceId && <ActionSourceRow sourceType={sourceType} sourceId={sourceId} />}
        <ActionComments action={action} />
        <RecordHistory type="action" id={id} />
      </ScreenContent>
      {/* Outside the footer, which can unmount as soon as the return is queued. */}
      <ReasonSheet
        isVisible={isReturning}
        title={t('actions.steps.returnTitle')}
        label={t('actions.fields.reason')}
        submitLabel={t('actions.steps.return')}
        onSubmit={(reason) => queueWrite(buildActionReturn(action, reason))}
        onClose={() => setIsReturning(false)}
      />
    </Screen>
  );
}

export function ActionDetailScreen({ route }: ScreenProps<'ActionDetail'>): ReactElement {
  const t = useTranslate();
  const query = useReplicaQuery(findAction, route.params);
  return query.data ? (
    <ActionDetail action={query.data} />
  ) : (
    <FallbackScreen title={t('actions.detailTitle')} query={query} />
  );
}
