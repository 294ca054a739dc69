import type { ReactElement } from 'react';
import { QueryFallback } from '@/components/screen/QueryFallback';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { getUpcomingTasks } from '@/models/tasks';
import { getToday } from '@/utils/dates';
import { TaskRow } from './TaskRow';

const MAX_ROW_COUNT = 3;

export function UpcomingTasksCard(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const query = useReplicaQuery(getUpcomingTasks, getToday(), MAX_ROW_COUNT);
  if (!query.data) return <QueryFallback query={query} cardCount={1} />;
  const { count, tasks } = query.data;

  return (
    <>
      <SectionHeader
        title={t('tasks.dashboard.title')}
        action={
          count > 0 && {
            label: t('tasks.dashboard.seeAll', { count }),
            onPress: () => navigation.navigate('OpenTasks'),
          }
        }
      />
      <RowGroup>
        {tasks.map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
        {count === 0 && (
          <ListRow
            icon="checkbox-outline"
            title={t('tasks.dashboard.emptyTitle')}
            subtitle={t('tasks.dashboard.emptyMessage')}
            onPress={() => navigation.navigate('TaskForm', {})}
          />
        )}
      </RowGroup>
    </>
  );
}
