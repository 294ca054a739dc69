import { type ReactElement, useState } from 'react';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { FilterPills } from '@/components/ui/FilterPills';
import { SearchBar } from '@/components/ui/SearchBar';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { countPostingsByStatus, listPostings, type PostingFilter } from '@/models/postings';
import type { ScreenProps } from '@/types/navigation';
import { PostingCard } from './PostingCard';

const STATUSES = ['open', 'draft', 'closed'] as const;

export function PostingListScreen({ navigation }: ScreenProps<'PostingList'>): ReactElement {
  const t = useTranslate();
  const canManage = usePermission('recruitment:manage');
  const [status, setStatus] = useState<PostingFilter['status']>('all');
  const [search, setSearch] = useState('');
  const postings = usePagedReplicaQuery(listPostings, { status, search });
  const counts = useReplicaQuery(countPostingsByStatus).data;
  const hasPostings = counts !== undefined && counts.all > 0;
  const addAction = canManage && { label: t('hr.postings.add'), onPress: () => navigation.navigate('PostingForm', {}) };

  const controls = hasPostings && (
    <>
      <SearchBar label={t('hr.postings.search')} value={search} onChange={setSearch} />
      <FilterPills
        value={status}
        onChange={setStatus}
        options={[
          { value: 'all', label: t('common.all'), count: counts.all },
          ...STATUSES.map((value) => ({ value, label: t(`hr.postings.statuses.${value}`), count: counts[value] })),
        ]}
      />
    </>
  );

  return (
    <Screen
      title={t('hr.postings.title')}
      subtitle={counts && t('hr.postings.openCount', { count: counts.open })}
      addAction={hasPostings && addAction}
    >
      <RecordList
        query={postings}
        renderItem={(posting) => <PostingCard posting={posting} />}
        controls={controls}
        isFiltered={hasPostings}
        empty={{
          icon: 'megaphone-outline',
          title: t('hr.postings.emptyTitle'),
          message: t('hr.postings.emptyMessage'),
          action: addAction && { ...addAction, icon: 'add' },
        }}
      />
    </Screen>
  );
}
