import type { ReactElement } from 'react';
import { RecordList } from '@/components/screen/RecordList';
import { Screen } from '@/components/screen/Screen';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { countInterviewsSince, listInterviewsSince } from '@/models/applications';
import type { ScreenProps } from '@/types/navigation';
import { getStartInstant, getToday } from '@/utils/dates';
import { ApplicationCard } from './ApplicationCard';
import { useApplicationActions } from './useApplicationActions';

export function InterviewListScreen({ navigation }: ScreenProps<'InterviewList'>): ReactElement {
  const t = useTranslate();
  const { listActions, sheets } = useApplicationActions();
  const startOfToday = getStartInstant(getToday(), 'day');
  const applications = usePagedReplicaQuery(listInterviewsSince, startOfToday);
  const count = useReplicaQuery(countInterviewsSince, startOfToday).data;

  return (
    <Screen
      title={t('hr.interviews.title')}
      subtitle={count === undefined ? undefined : t('hr.interviews.count', { count })}
    >
      <RecordList
        query={applications}
        renderItem={(application) => (
          <ApplicationCard
            application={application}
            subtitle={application.posting.title}
            actions={listActions(application)}
          />
        )}
        empty={{
          icon: 'chatbubbles-outline',
          title: t('hr.interviews.emptyTitle'),
          message: t('hr.interviews.emptyMessage'),
          action: { label: t('hr.postings.show'), onPress: () => navigation.navigate('PostingList') },
        }}
      />
      {sheets}
    </Screen>
  );
}
