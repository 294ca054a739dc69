import { type ReactElement, useState } from 'react';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { SearchBar } from '@/components/ui/SearchBar';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { listCountedActions } from '@/models/actions';
import { findDashboard } from '@/models/dashboard';
import { ActionCard } from './ActionCard';

/** The actions of both modules behind the dashboard's count. */
export function OverdueActionListScreen(): ReactElement {
  const t = useTranslate();
  const [search, setSearch] = useState('');
  const actions = usePagedReplicaQuery(listCountedActions, search);
  const count = useReplicaQuery(findDashboard).data?.overdueActions.ids.length ?? 0;

  return (
    <Screen title={t('dashboard.counts.overdueActions')} subtitle={t('common.itemCount', { count })}>
      <RecordList
        query={actions}
        renderItem={(action) => <ActionCard action={action} />}
        controls={count > 0 && <SearchBar label={t('actions.search')} value={search} onChange={setSearch} />}
        isFiltered={count > 0}
        empty={{
          icon: 'checkmark-done-outline',
          tone: 'success',
          title: t('dashboard.nothingOverdue'),
          message: t('actions.emptyViews.overdue'),
        }}
      />
    </Screen>
  );
}
