import { type ReactElement, type ReactNode, useState } from 'react';
import { ListControls, type ListFilter } from '@/components/screen/ListControls';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { listDrills } from '@/models/drills';
import { countEmergencyRecords, listEmergencyPlans } from '@/models/emergencyPlans';
import { listEmergencyTeams } from '@/models/emergencyTeams';
import type { ScreenProps } from '@/types/navigation';
import { DrillCard } from './DrillCard';
import { PlanCard } from './PlanCard';
import { TeamCard } from './TeamCard';

interface ListProps {
  search: string;
  controls: ReactNode;
  isFiltered: boolean;
  empty: EmptyStateProps;
}

function TeamList({ search, ...listProps }: ListProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <RecordList
      {...listProps}
      query={usePagedReplicaQuery(listEmergencyTeams, search)}
      renderItem={(team) => (
        <TeamCard team={team} onPress={() => navigation.navigate('EmergencyTeamDetail', { id: team.id })} />
      )}
    />
  );
}

function PlanList({ search, ...listProps }: ListProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <RecordList
      {...listProps}
      query={usePagedReplicaQuery(listEmergencyPlans, search)}
      renderItem={(plan) => (
        <PlanCard plan={plan} onPress={() => navigation.navigate('EmergencyPlanDetail', { id: plan.id })} />
      )}
    />
  );
}

function DrillList({ search, ...listProps }: ListProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <RecordList
      {...listProps}
      query={usePagedReplicaQuery(listDrills, search)}
      renderItem={(drill) => (
        <DrillCard drill={drill} onPress={() => navigation.navigate('DrillDetail', { id: drill.id })} />
      )}
    />
  );
}

const VIEWS = {
  teams: { List: TeamList, textKey: 'team', icon: 'people-outline', formRoute: 'EmergencyTeamForm' },
  plans: { List: PlanList, textKey: 'plan', icon: 'map-outline', formRoute: 'EmergencyPlanForm' },
  drills: { List: DrillList, textKey: 'drill', icon: 'megaphone-outline', formRoute: 'DrillForm' },
} as const;

type EmergencyView = keyof typeof VIEWS;

export function EmergencyScreen({ navigation }: ScreenProps<'Emergency'>): ReactElement {
  const t = useTranslate();
  const [filter, setFilter] = useState<ListFilter<EmergencyView>>({ view: 'teams', search: '' });
  const views: EmergencyView[] = usePermission('drill:read') ? ['teams', 'plans', 'drills'] : ['teams', 'plans'];
  const counts = useReplicaQuery(countEmergencyRecords).data;
  const hasRecords = Boolean(counts?.[filter.view]);
  const { List, textKey, icon, formRoute } = VIEWS[filter.view];
  const addAction = usePermission(filter.view === 'drills' ? 'drill:write' : 'emergency:write') && {
    label: t(`emergency.${textKey}.add`),
    onPress: () => navigation.navigate(formRoute, {}),
  };

  return (
    <Screen
      title={t('emergency.title')}
      subtitle={counts && t(`emergency.${textKey}.count`, { count: counts[filter.view] })}
      addAction={hasRecords && addAction}
    >
      <List
        search={filter.search}
        controls={
          <ListControls
            searchLabel={t('common.search')}
            views={views}
            getViewLabel={(view) => t(`emergency.views.${view}`)}
            counts={counts}
            filter={filter}
            onChange={setFilter}
          />
        }
        isFiltered={hasRecords}
        empty={{
          icon,
          title: t(`emergency.${textKey}.emptyTitle`),
          message: t(`emergency.${textKey}.emptyMessage`),
          action: addAction && { ...addAction, icon: 'add' },
        }}
      />
    </Screen>
  );
}
