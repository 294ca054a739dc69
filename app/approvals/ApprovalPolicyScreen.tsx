import { type ReactElement, useState } from 'react';
import { OfflineNotice } from '@/components/OfflineNotice';
import { QueryFallback } from '@/components/screen/QueryFallback';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { useMemberNames } from '@/hooks/useNames';
import { useOperation } from '@/hooks/useOperation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useMembership, usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import {
  type ApprovalKind,
  buildApprovalPolicySave,
  findApprovalPolicy,
  findEligibleApprovers,
} from '@/models/approvals';
import { ApproverPickerSheet } from './ApproverPickerSheet';

function ApproverList({ kind }: { kind: ApprovalKind }): ReactElement {
  const t = useTranslate();
  const getMemberName = useMemberNames();
  const { sendOnline } = useWrites();
  const canEdit = usePermission('approvalPolicy:write');
  const [isPicking, setIsPicking] = useState(false);
  const policy = useReplicaQuery(findApprovalPolicy, kind);
  const members = useReplicaQuery(findEligibleApprovers, kind, null);
  const approverIds = policy.data?.approverIds ?? [];
  const saving = useOperation((ids: string[]) => {
    // The server refuses a list that names an approver who has left.
    const eligibleIds = ids.filter((id) => members.data?.some((member) => member.id === id));
    return sendOnline(buildApprovalPolicySave(policy.data ?? null, { kind, approverIds: eligibleIds }));
  }, t('common.saved'));

  if (policy.data === undefined) return <QueryFallback query={policy} cardCount={1} />;
  if (!members.data) return <QueryFallback query={{ ...members, data: undefined }} cardCount={1} />;

  function renderApprover(id: string, index: number): ReactElement {
    const name = getMemberName(id);
    const role = members.data?.find((member) => member.id === id)?.role;
    const otherIds = approverIds.filter((otherId) => otherId !== id);
    const moveToIndex = (newIndex: number): void =>
      saving.run([...otherIds.slice(0, newIndex), id, ...otherIds.slice(newIndex)]);
    const menu = (
      <ActionMenu
        title={name}
        actions={[
          index > 0 && { label: t('approvals.policy.moveUp'), icon: 'arrow-up', onPress: () => moveToIndex(index - 1) },
          index < otherIds.length && {
            label: t('approvals.policy.moveDown'),
            icon: 'arrow-down',
            onPress: () => moveToIndex(index + 1),
          },
          { label: t('common.remove'), icon: 'trash-outline', tone: 'danger', onPress: () => saving.run(otherIds) },
        ]}
      />
    );
    return (
      <ListRow
        key={id}
        leading={<Avatar name={name} tone={role ? 'info' : 'warning'} />}
        title={`${index + 1}. ${name}`}
        subtitle={t(role ? `common.roles.${role}` : 'approvals.policy.absent')}
        subtitleTone={role ? 'neutral' : 'warning'}
        control={canEdit && menu}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={t(`approvals.kinds.${kind}`)}
        action={canEdit && { label: t('approvals.policy.add'), icon: 'add', onPress: () => setIsPicking(true) }}
      />
      <RowGroup>
        {approverIds.map(renderApprover)}
        {approverIds.length === 0 && (
          <ListRow
            icon="person-outline"
            iconTone="neutral"
            title={t('approvals.policy.defaultTitle')}
            subtitle={t('approvals.policy.defaultMessage')}
          />
        )}
      </RowGroup>
      <ApproverPickerSheet
        isVisible={isPicking}
        members={members.data.filter((member) => !approverIds.includes(member.id))}
        onSelect={(id) => saving.run([...approverIds, id])}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}

export function ApprovalPolicyScreen(): ReactElement {
  const t = useTranslate();
  const kinds: ApprovalKind[] = useMembership().modules.includes('hr')
    ? ['offer', 'hire', 'termination']
    : ['termination'];
  return (
    <Screen title={t('approvals.policy.title')} subtitle={t('approvals.policy.description')}>
      <ScreenContent>
        <OfflineNotice behavior="onlineOnly" />
        {kinds.map((kind) => (
          <ApproverList key={kind} kind={kind} />
        ))}
        <Typography variant="caption" tone="neutral">
          {t('approvals.policy.explanation')}
        </Typography>
      </ScreenContent>
    </Screen>
  );
}
