import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DueBadge } from '@/components/DueBadge';
import { SyncBadge } from '@/components/SyncBadge';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMemberNames, useUnitNames } from '@/hooks/useNames';
import { useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import type { Task } from '@/models/tasks';
import { formatTime } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { useTaskCompletion } from './useTaskCompletion';

export const MARK_SIZE = 26;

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
    <View>
      <ListRow
        title={task.title}
        subtitle={joinParts(
          isInAgenda && formatTime(task.dueAt),
          task.assigneeId !== userId && getMemberName(task.assigneeId),
          getUnitName(task.unitId),
        )}
        leading={<View style={styles.markSpace} />}
        badges={task.syncState !== 'synced' && <SyncBadge state={task.syncState} />}
        trailing={!isDone && !isInAgenda && <DueBadge dueAt={task.dueAt} />}
        onPress={() => navigation.navigate('TaskDetail', { id: task.id })}
      />
      {/* A sibling of the row, because a screen reader cannot reach a control inside a button. */}
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        aria-label={t('tasks.checkbox', { title: task.title })}
        disabled={!completion.isAllowed}
        onPress={completion.run}
        style={[styles.checkbox, !completion.isAllowed && styles.disabled]}
      >
        <Icon
          name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
          tone={isDone ? 'success' : 'neutral'}
          size={MARK_SIZE}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  markSpace: { width: MARK_SIZE },
  checkbox: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  disabled: { opacity: 0.4 },
});
