import { type ReactElement, useState } from 'react';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { Banner } from '@/components/ui/Banner';
import { FilterPills } from '@/components/ui/FilterPills';
import { SearchBar } from '@/components/ui/SearchBar';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { type AuditFilter, countAuditsByStatus, listAuditDrafts, listAudits, listCountedAudits } from '@/models/audits';
import type { ScreenProps } from '@/types/navigation';
import { AuditCard } from './AuditCard';

export function AuditListScreen({ navigation, route }: ScreenProps<'AuditList'>): ReactElement {
  const t = useTranslate();
  const { module } = route.params;
  const [status, setStatus] = useState<AuditFilter['status']>('all');
  const [search, setSearch] = useState('');
  const audits = usePagedReplicaQuery(listAudits, { module, status, search });
  const counts = useReplicaQuery(countAuditsByStatus, module).data;
  const drafts = useReplicaQuery(listAuditDrafts).data?.filter((draft) => draft.module === module) ?? [];
  const [newestDraft] = drafts;
  const hasAudits = counts !== undefined && counts.all > 0;
  const startAction = usePermission(`${module}Audit:write`) && {
    label: t('audits.start'),
    onPress: () => navigation.navigate('AuditStart', { module }),
  };

  const controls = (
    <>
      {newestDraft && (
        <Banner
          tone="info"
          icon="create-outline"
          message={t('audits.draftCount', { count: drafts.length })}
          action={{
            label: t('audits.resume'),
            onPress: () => navigation.navigate('AuditForm', { draftKey: newestDraft.draftKey }),
          }}
        />
      )}
      {hasAudits && <SearchBar label={t('audits.search')} value={search} onChange={setSearch} />}
      {hasAudits && (
        <FilterPills
          value={status}
          onChange={setStatus}
          options={[
            { value: 'all', label: t('common.all'), count: counts.all },
            { value: 'overdue', label: t('audits.overdue'), count: counts.overdue },
            { value: 'findings', label: t('audits.results.findings'), count: counts.findings },
            { value: 'pass', label: t('audits.results.pass'), count: counts.pass },
          ]}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t(`audits.titles.${module}`)}
      subtitle={counts && t('common.itemCount', { count: counts.all })}
      actions={[
        {
          label: t('audits.checklists.title'),
          icon: 'list-outline',
          onPress: () => navigation.navigate('ChecklistList', { module }),
        },
      ]}
      addAction={hasAudits && startAction}
    >
      <RecordList
        query={audits}
        renderItem={(audit) => <AuditCard audit={audit} />}
        controls={(hasAudits || newestDraft) && controls}
        isFiltered={hasAudits}
        empty={{
          icon: 'clipboard-outline',
          title: t('audits.emptyTitle'),
          message: t('audits.emptyMessage'),
          action: startAction && { ...startAction, icon: 'add' },
        }}
      />
    </Screen>
  );
}

export function OverdueAuditListScreen(): ReactElement {
  const t = useTranslate();
  const audits = useReplicaQuery(listCountedAudits);
  return (
    <Screen
      title={t('dashboard.counts.overdueAudits')}
      subtitle={audits.data && t('common.itemCount', { count: audits.data.length })}
    >
      <RecordList
        query={audits}
        renderItem={(audit) => <AuditCard audit={audit} />}
        empty={{
          icon: 'checkmark-circle-outline',
          tone: 'success',
          title: t('audits.noOverdueTitle'),
          message: t('audits.noOverdueMessage'),
        }}
      />
    </Screen>
  );
}
