import { type ReactElement, useState } from 'react';
import { ListControls, type ListFilter } from '@/components/screen/ListControls';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { type ApprovalGroup, countRequestsByGroup, listApprovalRequests } from '@/models/approvals';
import type { ScreenProps } from '@/types/navigation';
import { ApprovalCard } from './ApprovalCard';

const GROUPS: ApprovalGroup[] = ['waiting', 'own', 'pending', 'decided'];

export function ApprovalListScreen({ navigation, route }: ScreenProps<'ApprovalList'>): ReactElement {
  const t = useTranslate();
  const canSetApprovers = usePermission('approvalPolicy:write');
  const [filter, setFilter] = useState<ListFilter<ApprovalGroup>>({ view: route.params.group, search: '' });
  const requests = usePagedReplicaQuery(listApprovalRequests, { group: filter.view, search: filter.search });
  const counts = useReplicaQuery(countRequestsByGroup).data;

  const controls = counts && counts.pending + counts.decided > 0 && (
    <ListControls
      searchLabel={t('approvals.search')}
      views={GROUPS}
      getViewLabel={(group) => t(`approvals.groups.${group}`)}
      counts={counts}
      filter={filter}
      onChange={setFilter}
    />
  );

  return (
    <Screen
      title={t('approvals.title')}
      subtitle={counts && t('approvals.pendingCount', { count: counts.pending })}
      actions={[
        canSetApprovers && {
          label: t('approvals.policy.title'),
          icon: 'list-outline',
          onPress: () => navigation.navigate('ApprovalPolicy'),
        },
      ]}
    >
      <RecordList
        query={requests}
        renderItem={(request) => <ApprovalCard request={request} />}
        controls={controls}
        isFiltered={filter.search !== ''}
        empty={{
          icon: 'checkmark-done-outline',
          title: t(`approvals.empty.${filter.view}`),
          message: t('approvals.empty.message'),
        }}
      />
    </Screen>
  );
}
