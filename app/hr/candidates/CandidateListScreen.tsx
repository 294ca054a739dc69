import { type ReactElement, useState } from 'react';
import { ListControls, type ListFilter } from '@/components/screen/ListControls';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { SyncBadge } from '@/components/SyncBadge';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import {
  type CandidateFilter,
  type CandidateSummary,
  countCandidatesByGroup,
  listCandidates,
} from '@/models/candidates';
import type { ScreenProps } from '@/types/navigation';
import { CvBadge, StageBadge } from '../badges';

const VIEWS = ['all', 'inProcess'] as const;

function CandidateCard({ candidate }: { candidate: CandidateSummary }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { id, fullName, cvUrl, latestApplication, syncState } = candidate;
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={fullName} />}
        title={fullName}
        subtitle={latestApplication?.posting.title ?? t('hr.candidates.noApplications')}
        badges={
          <>
            {latestApplication && <StageBadge stage={latestApplication.stage} />}
            {cvUrl && <CvBadge />}
            <SyncBadge state={syncState} />
          </>
        }
        onPress={() => navigation.navigate('CandidateDetail', { id })}
      />
    </RowGroup>
  );
}

export function CandidateListScreen({ navigation }: ScreenProps<'CandidateList'>): ReactElement {
  const t = useTranslate();
  const [filter, setFilter] = useState<ListFilter<CandidateFilter['group']>>({ view: 'all', search: '' });
  const candidates = usePagedReplicaQuery(listCandidates, { group: filter.view, search: filter.search });
  const counts = useReplicaQuery(countCandidatesByGroup).data;
  const hasCandidates = counts !== undefined && counts.all > 0;
  const addAction = { label: t('hr.candidates.add'), onPress: () => navigation.navigate('CandidateForm', {}) };

  const controls = hasCandidates && (
    <ListControls
      searchLabel={t('hr.candidates.search')}
      views={VIEWS}
      getViewLabel={(view) => t(view === 'all' ? 'common.all' : 'hr.candidates.inProcess')}
      counts={counts}
      filter={filter}
      onChange={setFilter}
    />
  );

  return (
    <Screen
      title={t('hr.candidates.title')}
      subtitle={counts && t('hr.candidates.count', { count: counts.all })}
      addAction={hasCandidates && addAction}
    >
      <RecordList
        query={candidates}
        renderItem={(candidate) => <CandidateCard candidate={candidate} />}
        controls={controls}
        isFiltered={hasCandidates}
        empty={{
          icon: 'people-outline',
          title: t('hr.candidates.emptyTitle'),
          message: t('hr.candidates.emptyMessage'),
          action: { ...addAction, icon: 'add' },
        }}
      />
    </Screen>
  );
}
