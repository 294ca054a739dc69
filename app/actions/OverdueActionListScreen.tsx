import type { ReactElement } from 'react';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { RecordSelectionScreen } from '@/components/screen/RecordSelectionScreen';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { findDashboard } from '@/models/dashboard';
import { ActionCard } from './ActionCard';

/** The actions of both modules behind the dashboard's count. */
export function OverdueActionListScreen(): ReactElement {
  const t = useTranslate();
  const title = t('dashboard.counts.overdueActions');
  const dashboard = useReplicaQuery(findDashboard);
  if (!dashboard.data) return <FallbackScreen title={title} query={dashboard} />;

  return (
    <RecordSelectionScreen
      title={title}
      type="action"
      ids={dashboard.data.overdueActions.ids}
      dateField="dueAt"
      isOldestFirst
      renderItem={(action) => <ActionCard action={action} />}
      empty={{
        icon: 'checkmark-done-outline',
        tone: 'success',
        title: t('dashboard.nothingOverdue'),
        message: t('actions.emptyViews.overdue'),
      }}
    />
  );
}
