import type { ReactElement } from 'react';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { RecordSelectionScreen } from '@/components/screen/RecordSelectionScreen';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { findDashboard } from '@/models/dashboard';
import { AuditCard } from './AuditCard';

/** The audits of both modules behind the dashboard's count. */
export function OverdueAuditListScreen(): ReactElement {
  const t = useTranslate();
  const title = t('dashboard.counts.overdueAudits');
  const dashboard = useReplicaQuery(findDashboard);
  if (!dashboard.data) return <FallbackScreen title={title} query={dashboard} />;

  return (
    <RecordSelectionScreen
      title={title}
      type="audit"
      ids={dashboard.data.overdueAudits.ids}
      dateField="nextDueAt"
      isOldestFirst
      renderItem={(audit) => <AuditCard audit={audit} />}
      empty={{
        icon: 'checkmark-done-outline',
        tone: 'success',
        title: t('audits.noOverdueTitle'),
        message: t('audits.noOverdueMessage'),
      }}
    />
  );
}
