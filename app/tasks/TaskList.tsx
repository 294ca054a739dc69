import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListControls } from '@/components/screen/ListControls';
import { RecordList } from '@/components/screen/RecordList';
import type { ButtonAction } from '@/components/ui/Button';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/constants/layout';
import { usePagedReplicaQuery, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import {
  countTasksByView,
  getTaskGroup,
  hasTasks,
  listTasks,
  type Task,
  type TaskFilter,
  type TaskView,
} from '@/models/tasks';
import { TaskRow } from './TaskRow';

const VIEWS = ['mine', 'all', 'done'] as const;

interface Props {
  initialView: TaskView;
  addAction: ButtonAction;
  /** Shown above the search bar. */
  header?: ReactNode;
}

function markGroupStarts(tasks: Task[]): (Task & { isGroupStart: boolean })[] {
  const groups = tasks.map(getTaskGroup);
  return tasks.map((task, index) => ({ ...task, isGroupStart: groups[index] !== groups[index - 1] }));
}

export function TaskList({ initialView, addAction, header }: Props): ReactElement {
  const t = useTranslate();
  const [filter, setFilter] = useState<TaskFilter>({ view: initialView, search: '' });
  const tasks = usePagedReplicaQuery(listTasks, filter);
  const counts = useReplicaQuery(countTasksByView).data;
  const empty: EmptyStateProps = hasTasks(counts)
    ? {
        icon: 'checkmark-done-outline',
        tone: 'neutral',
        title: t('tasks.emptyViewTitle'),
        message: t(`tasks.emptyViews.${filter.view}`),
      }
    : {
        icon: 'checkbox-outline',
        title: t('tasks.emptyTitle'),
        message: t('tasks.emptyMessage'),
        action: { ...addAction, icon: 'add' },
      };

  const controls = (
    <>
      {header}
      {hasTasks(counts) && (
        <ListControls
          searchLabel={t('tasks.search')}
          views={VIEWS}
          getViewLabel={(view) => t(`tasks.views.${view}`)}
          counts={counts}
          filter={filter}
          onChange={setFilter}
        />
      )}
    </>
  );

  return (
    <RecordList
      query={{ ...tasks, data: tasks.data && markGroupStarts(tasks.data) }}
      renderItem={(task) => (
        <View style={styles.item}>
          {task.isGroupStart && <SectionHeader title={t(`tasks.groups.${getTaskGroup(task)}`)} />}
          <RowGroup>
            <TaskRow task={task} />
          </RowGroup>
        </View>
      )}
      controls={controls}
      isFiltered={filter.search !== ''}
      empty={empty}
    />
  );
}

const styles = StyleSheet.create({ item: { gap: SPACING.sm } });
