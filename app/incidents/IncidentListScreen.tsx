import { type ReactElement, useState } from 'react';
import { ListControls } from '@/components/screen/ListControls';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWorkbookExport } from '@/hooks/useWorkbookExport';
import { countIncidentsByView, type IncidentFilter, listIncidents } from '@/models/incidents';
import type { ScreenProps } from '@/types/navigation';
import { INCIDENT_TYPES } from './appearance';
import { IncidentCard } from './IncidentCard';

const VIEWS = ['all', 'unclosed', ...INCIDENT_TYPES] as const;

export function IncidentListScreen({ navigation }: ScreenProps<'IncidentList'>): ReactElement {
  const t = useTranslate();
  const canReport = usePermission('incident:write');
  const canReadAll = usePermission('incident:read');
  const canReadAccidents = usePermission('incident:readAccidents');
  const workbookExport = useWorkbookExport();
  const [filter, setFilter] = useState<IncidentFilter>({ view: 'all', search: '' });
  const incidents = usePagedReplicaQuery(listIncidents, filter);
  const counts = useReplicaQuery(countIncidentsByView).data;
  const hasIncidents = counts !== undefined && counts.all > 0;
  const reportAction = canReport && {
    label: t('incidents.report'),
    onPress: () => navigation.navigate('IncidentForm', {}),
  };

  const controls = hasIncidents && (
    <ListControls
      searchLabel={t('incidents.search')}
      views={VIEWS}
      getViewLabel={(view) => t(`incidents.views.${view}`)}
      counts={counts}
      filter={filter}
      onChange={setFilter}
    />
  );

  return (
    <Screen
      title={t('incidents.title')}
      subtitle={counts && t('common.itemCount', { count: counts[filter.view] })}
      actions={[
        hasIncidents &&
          (canReadAll || canReadAccidents) && {
            label: t('incidents.export'),
            icon: 'download-outline',
            onPress: () => workbookExport.run({ path: '/exports/incidents', name: t('incidents.register') }),
          },
      ]}
      addAction={hasIncidents && reportAction}
    >
      <RecordList
        query={incidents}
        renderItem={(incident) => <IncidentCard incident={incident} />}
        controls={controls}
        isFiltered={hasIncidents}
        empty={{
          icon: 'warning-outline',
          title: t('incidents.emptyTitle'),
          message: t('incidents.emptyMessage'),
          action: reportAction && { ...reportAction, icon: 'add' },
        }}
      />
    </Screen>
  );
}
