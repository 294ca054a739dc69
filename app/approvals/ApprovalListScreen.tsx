import { type ReactElement, useState } from 'react';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { FilterPills } from '@/components/ui/FilterPills';
import { SearchBar } from '@/components/ui/SearchBar';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import {
  type ApprovalFilter,
  type ApprovalGroup,
  countRequestsByGroup,
  listApprovalRequests,
} from '@/models/approvals';
import type { ScreenProps } from '@/types/navigation';
import { ApprovalCard } from './ApprovalCard';

const GROUPS: ApprovalGroup[] = ['waiting', 'own', 'pending', 'decided'];

export function ApprovalListScreen({ navigation, route }: ScreenProps<'ApprovalList'>): ReactElement {
  const t = useTranslate();
  const canSetApprovers = usePermission('approvalPolicy:write');
  const [filter, setFilter] = useState<ApprovalFilter>({ group: route.params.group, search: '' });
  const requests = usePagedReplicaQuery(listApprovalRequests, filter);
  const counts = useReplicaQuery(countRequestsByGroup).data;

  const controls = counts && counts.pending + counts.decided > 0 && (
    <>
      <SearchBar
        label={t('approvals.search')}
        value={filter.search}
        onChange={(search) => setFilter({ ...filter, search })}
      />
      <FilterPills
        value={filter.group}
        onChange={(group) => setFilter({ ...filter, group })}
        options={GROUPS.map((group) => ({ value: group, label: t(`approvals.groups.${group}`), count: counts[group] }))}
      />
    </>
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
          title: t(`approvals.empty.${filter.group}`),
          message: t('approvals.empty.message'),
        }}
      />
    </Screen>
  );
}
