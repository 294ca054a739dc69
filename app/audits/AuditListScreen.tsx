import { type ReactElement, useState } from 'react';
import { ListControls, type ListFilter } from '@/components/screen/ListControls';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { Banner } from '@/components/ui/Banner';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { type AuditFilter, countAuditsByView, listAuditDrafts, listAudits } from '@/models/audits';
import type { ScreenProps } from '@/types/navigation';
import { AuditCard } from './AuditCard';

const VIEWS = ['all', 'overdue', 'findings', 'pass'] as const;

export function AuditListScreen({ navigation, route }: ScreenProps<'AuditList'>): ReactElement {
  const t = useTranslate();
  const { module } = route.params;
  const [filter, setFilter] = useState<ListFilter<AuditFilter['view']>>({ view: 'all', search: '' });
  const audits = usePagedReplicaQuery(listAudits, { module, ...filter });
  const counts = useReplicaQuery(countAuditsByView, module).data;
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
      {hasAudits && (
        <ListControls
          searchLabel={t('audits.search')}
          views={VIEWS}
          getViewLabel={(view) => t(`audits.views.${view}`)}
          counts={counts}
          filter={filter}
          onChange={setFilter}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t(`audits.titles.${module}`)}
      subtitle={counts && t('common.itemCount', { count: counts[filter.view] })}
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
