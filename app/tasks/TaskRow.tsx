import type { ReactElement } from 'react';
import { DueBadge } from '@/components/DueBadge';
import { SyncBadge } from '@/components/SyncBadge';
import { CompletionRow } from '@/components/ui/CompletionRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMemberNames, useUnitNames } from '@/hooks/useNames';
import { useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import type { Task } from '@/models/tasks';
import { formatTime } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { useTaskCompletion } from './useTaskCompletion';

interface Props {
  task: Task;
  /** In a day's agenda, the row shows the time instead of the due badge. */
  isInAgenda?: boolean;
}

export function TaskRow({ task, isInAgenda }: Props): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getUnitName = useUnitNames();
  const getMemberName = useMemberNames();
  const { userId } = useSession().workspace;
  const completion = useTaskCompletion(task);
  const isDone = task.status === 'done';

  return (
    <CompletionRow
      title={task.title}
      subtitle={joinParts(
        isInAgenda && formatTime(task.dueAt),
        task.assigneeId !== userId && getMemberName(task.assigneeId),
        getUnitName(task.unitId),
      )}
      badges={task.syncState !== 'synced' && <SyncBadge state={task.syncState} />}
      trailing={!isDone && !isInAgenda && <DueBadge dueAt={task.dueAt} />}
      isDone={isDone}
      checkboxLabel={t('tasks.checkbox', { title: task.title })}
      canToggle={completion.isAllowed}
      onToggle={completion.run}
      onPress={() => navigation.navigate('TaskDetail', { id: task.id })}
    />
  );
}
