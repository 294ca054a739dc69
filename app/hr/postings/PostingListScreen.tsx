import { type ReactElement, useState } from 'react';
import { ListControls, type ListFilter } from '@/components/screen/ListControls';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { usePermission } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { countPostingsByStatus, listPostings, type PostingFilter } from '@/models/postings';
import type { ScreenProps } from '@/types/navigation';
import { PostingCard } from './PostingCard';

const VIEWS = ['all', 'open', 'draft', 'closed'] as const;

export function PostingListScreen({ navigation }: ScreenProps<'PostingList'>): ReactElement {
  const t = useTranslate();
  const canManage = usePermission('recruitment:manage');
  const [filter, setFilter] = useState<ListFilter<PostingFilter['status']>>({ view: 'all', search: '' });
  const postings = usePagedReplicaQuery(listPostings, { status: filter.view, search: filter.search });
  const counts = useReplicaQuery(countPostingsByStatus).data;
  const hasPostings = counts !== undefined && counts.all > 0;
  const addAction = canManage && { label: t('hr.postings.add'), onPress: () => navigation.navigate('PostingForm', {}) };

  const controls = hasPostings && (
    <ListControls
      searchLabel={t('hr.postings.search')}
      views={VIEWS}
      getViewLabel={(view) => t(view === 'all' ? 'common.all' : `hr.postings.statuses.${view}`)}
      counts={counts}
      filter={filter}
      onChange={setFilter}
    />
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
