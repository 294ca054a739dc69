import type { ReactElement } from 'react';
import { DueBadge } from '@/components/DueBadge';
import { RecordHistory } from '@/components/RecordHistory';
import { RecordLoader } from '@/components/screen/RecordLoader';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { useDeleteAction } from '@/components/screen/useDeleteAction';
import { SyncBadge } from '@/components/SyncBadge';
import { SyncNotice } from '@/components/SyncNotice';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRecordLinks } from '@/hooks/useContributions';
import { useMemberNames, useUnitNames } from '@/hooks/useNames';
import { useCanEdit } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { getRecordTypeLabel } from '@/models/recordText';
import { buildTaskDeletion, type Task } from '@/models/tasks';
import type { ScreenProps } from '@/types/navigation';
import { formatDayAndTime } from '@/utils/format';
import { joinParts } from '@/utils/text';
import { useLinkedRecordName } from './useLinkedRecordName';
import { useTaskCompletion } from './useTaskCompletion';

function LinkedRecord({ type, id }: { type: string; id: string }): ReactElement | null {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const link = useRecordLinks()(type);
  const name = useLinkedRecordName(type, id);
  if (name === undefined) return null;
  return (
    <>
      <SectionHeader title={t('tasks.fields.linkId')} />
      <RowGroup>
        <ListRow
          icon={link?.icon ?? 'link-outline'}
          iconTone={name ? 'info' : 'neutral'}
          title={name ?? t('tasks.link.unavailable')}
          subtitle={getRecordTypeLabel(type)}
          onPress={name && link ? () => link.open(navigation, id) : undefined}
        />
      </RowGroup>
    </>
  );
}

function TaskDetail({ task }: { task: Task }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getUnitName = useUnitNames();
  const getMemberName = useMemberNames();
  const canEdit = useCanEdit('task:write', task);
  const completion = useTaskCompletion(task);
  const deleteAction = useDeleteAction(buildTaskDeletion(task));
  const { id, dueAt, completedAt, linkType, linkId, syncState } = task;
  const isDone = task.status === 'done';
  const editAction: SheetAction = {
    label: t('tasks.edit'),
    icon: 'create-outline',
    onPress: () => navigation.navigate('TaskForm', { id }),
  };
  const completionButton = isDone ? (
    <Button
      label={t('tasks.reopen')}
      icon="refresh"
      variant="secondary"
      isBusy={completion.isRunning}
      onPress={completion.run}
    />
  ) : (
    <Button label={t('tasks.complete')} icon="checkmark" isBusy={completion.isRunning} onPress={completion.run} />
  );

  return (
    <Screen
      title={t('tasks.detailTitle')}
      actions={canEdit ? [editAction, deleteAction] : []}
      footer={completion.isAllowed && completionButton}
    >
      <ScreenContent>
        <SyncNotice state={syncState} />
        <Card>
          <Row isWrapping>
            {isDone ? (
              <Badge tone="success" icon="checkmark-circle" label={t('tasks.statuses.done')} />
            ) : (
              <DueBadge dueAt={dueAt} />
            )}
            <SyncBadge state={syncState} />
          </Row>
          <Typography selectable variant="subheading">
            {task.title}
          </Typography>
          {task.notes ? <Typography selectable>{task.notes}</Typography> : null}
        </Card>
        <RowGroup>
          <FactRow label={t('tasks.fields.dueAt')} value={formatDayAndTime(dueAt)} />
          <FactRow label={t('tasks.fields.assigneeId')} value={getMemberName(task.assigneeId)} />
          <FactRow label={t('common.unit')} value={getUnitName(task.unitId)} />
          {completedAt && (
            <FactRow
              label={t('tasks.fields.completedBy')}
              value={joinParts(getMemberName(task.completedBy), formatDayAndTime(completedAt))}
            />
          )}
        </RowGroup>
        {linkType && linkId && <LinkedRecord type={linkType} id={linkId} />}
        <RecordHistory type="task" id={id} />
      </ScreenContent>
    </Screen>
  );
}

export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>): ReactElement {
  const t = useTranslate();
  return (
    <RecordLoader type="task" id={route.params.id} title={t('tasks.detailTitle')}>
      {(task) => <TaskDetail task={task} />}
    </RecordLoader>
  );
}
