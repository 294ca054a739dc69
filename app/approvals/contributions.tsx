import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { MenuTile } from '@/components/ui/MenuTile';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import {
  type ApprovalFilter,
  type ApprovalGroup,
  countRequestsByGroup,
  listApprovalRequests,
} from '@/models/approvals';
import { formatDay } from '@/utils/format';
import { ApprovalCard } from './ApprovalCard';

const WAITING: ApprovalFilter = { group: 'waiting', search: '' };
const INBOX_PAGE = { limit: 3, offset: 0 };
const GROUPS_BY_URGENCY: ApprovalGroup[] = ['waiting', 'pending', 'decided'];

/** `openList` opens the most urgent group that has requests. */
function useApprovalSummary(): { counts: Record<ApprovalGroup, number> | undefined; openList(): void } {
  const navigation = useAppNavigation();
  const counts = useReplicaQuery(countRequestsByGroup).data;
  const group = GROUPS_BY_URGENCY.find((candidate) => counts?.[candidate]) ?? 'waiting';
  return { counts, openList: () => navigation.navigate('ApprovalList', { group }) };
}

export function ApprovalsTile(): ReactElement {
  const t = useTranslate();
  const { counts, openList } = useApprovalSummary();
  const waitingCount = counts?.waiting ?? 0;
  return (
    <MenuTile
      icon="create-outline"
      title={t('approvals.title')}
      subtitle={t('approvals.description')}
      badge={waitingCount > 0 && { label: t('approvals.waitingBadge', { count: waitingCount }), tone: 'warning' }}
      onPress={openList}
    />
  );
}

export function ApproversTile(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <MenuTile
      icon="list-outline"
      title={t('approvals.policy.title')}
      subtitle={t('approvals.policy.description')}
      onPress={() => navigation.navigate('ApprovalPolicy')}
    />
  );
}

export function ApprovalsDashboardCard(): ReactElement | null {
  const t = useTranslate();
  const { counts, openList } = useApprovalSummary();
  const oldest = useReplicaQuery(listApprovalRequests, WAITING, INBOX_PAGE).data?.[0];
  if (!counts?.pending) return null;

  return (
    <>
      <SectionHeader title={t('approvals.title')} />
      <RowGroup>
        <ListRow
          icon="create-outline"
          iconTone={oldest ? 'warning' : 'neutral'}
          title={
            oldest
              ? t('approvals.waitingCount', { count: counts.waiting })
              : t('approvals.pendingCount', { count: counts.pending })
          }
          subtitle={oldest ? t('approvals.oldest', { day: formatDay(oldest.createdAt) }) : t('approvals.empty.waiting')}
          onPress={openList}
        />
      </RowGroup>
    </>
  );
}

export function ApprovalsInboxSection(): ReactElement | null {
  const t = useTranslate();
  const { counts, openList } = useApprovalSummary();
  const requests = useReplicaQuery(listApprovalRequests, WAITING, INBOX_PAGE).data;
  if (!counts || counts.pending + counts.decided === 0) return null;

  return (
    <>
      <SectionHeader title={t('approvals.title')} action={{ label: t('approvals.seeAll'), onPress: openList }} />
      {requests?.map((request) => (
        <ApprovalCard key={request.id} request={request} />
      ))}
      {counts.waiting === 0 && (
        <RowGroup>
          <ListRow
            icon="checkmark-done-outline"
            iconTone="success"
            title={t('approvals.empty.waiting')}
            subtitle={counts.pending > 0 ? t('approvals.pendingCount', { count: counts.pending }) : null}
          />
        </RowGroup>
      )}
    </>
  );
}
