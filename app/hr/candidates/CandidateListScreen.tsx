import { type ReactElement, useState } from 'react';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { SyncBadge } from '@/components/SyncBadge';
import { Avatar } from '@/components/ui/Avatar';
import { FilterPills } from '@/components/ui/FilterPills';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchBar } from '@/components/ui/SearchBar';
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
  const [group, setGroup] = useState<CandidateFilter['group']>('all');
  const [search, setSearch] = useState('');
  const candidates = usePagedReplicaQuery(listCandidates, { group, search });
  const counts = useReplicaQuery(countCandidatesByGroup).data;
  const hasCandidates = counts !== undefined && counts.all > 0;
  const addAction = { label: t('hr.candidates.add'), onPress: () => navigation.navigate('CandidateForm', {}) };

  const controls = hasCandidates && (
    <>
      <SearchBar label={t('hr.candidates.search')} value={search} onChange={setSearch} />
      <FilterPills
        value={group}
        onChange={setGroup}
        options={[
          { value: 'all', label: t('common.all'), count: counts.all },
          { value: 'inProcess', label: t('hr.candidates.inProcess'), count: counts.inProcess },
        ]}
      />
    </>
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
