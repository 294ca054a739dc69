import { type Operation, useOperation } from '@/hooks/useOperation';
import { useCanEdit, useSession } from '@/hooks/useSession';
import { showToast } from '@/hooks/useToast';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildTaskCompletion, buildTaskReopening, type Task } from '@/models/tasks';

/** Completes an open task, and reopens a done one. */
export function useTaskCompletion(task: Task): Operation<void> & { isAllowed: boolean } {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const { userId, getNow } = useSession().workspace;
  const canEdit = useCanEdit('task:write', task);
  const operation = useOperation(async () => {
    const isOpen = task.status === 'open';
    await queueWrite(isOpen ? buildTaskCompletion(task, userId, getNow()) : buildTaskReopening(task));
    showToast(t(isOpen ? 'tasks.completed' : 'tasks.reopened'));
  });
  return { ...operation, isAllowed: canEdit || task.assigneeId === userId };
}
