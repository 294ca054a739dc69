import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { DatePickerField } from '@/components/form/DatePickerField';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { MemberField } from '@/components/form/MemberField';
import { TextField } from '@/components/form/TextField';
import { UnitField } from '@/components/form/UnitField';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useDefaultUnitId, useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildTaskSave } from '@/models/tasks';
import type { EditTarget } from '@/models/writes';
import type { Schemas } from '@/types/api';
import type { RouteList, ScreenProps } from '@/types/navigation';
import { addToDate, getToday } from '@/utils/dates';
import { LinkField } from './LinkField';

const DEFAULT_DUE_HOUR = 17;

interface Props {
  title: string;
  target: EditTarget<'task'>;
  initial: RouteList['TaskForm'];
}

function TaskForm({ title, target, initial }: Props): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const { userId } = useSession().workspace;
  const defaultUnitId = useDefaultUnitId();
  const dueDate = initial.dueDate ?? addToDate(getToday(), 1, 'day');
  const form = useRecordForm<Schemas['TaskFields']>({
    target,
    schemaName: 'TaskFields',
    defaultValues: {
      title: initial.title ?? '',
      assigneeId: userId,
      dueAt: dayjs(dueDate).hour(DEFAULT_DUE_HOUR).toISOString(),
      unitId: initial.unitId ?? defaultUnitId,
      notes: null,
      linkType: initial.link?.type ?? null,
      linkId: initial.link?.id ?? null,
    },
    onSubmit: (fields) => queueWrite(buildTaskSave(target, fields)),
  });
  const { control } = form;
  const unitId = useWatch({ control, name: 'unitId' });

  return (
    <FormScreen form={form} title={title} submitLabel={t('tasks.save')}>
      <TextField control={control} name="title" label={t('tasks.fields.title')} autoFocus={!target.existing} />
      <DatePickerField control={control} name="dueAt" mode="datetime" label={t('tasks.fields.dueAt')} />
      <UnitField control={control} name="unitId" />
      <MemberField control={control} name="assigneeId" unitId={unitId} label={t('tasks.fields.assigneeId')} />
      <LinkField control={control} />
      <TextField control={control} name="notes" kind="multiline" label={t('tasks.fields.notes')} />
    </FormScreen>
  );
}

export function TaskFormScreen({ route }: ScreenProps<'TaskForm'>): ReactElement {
  const t = useTranslate();
  const title = t(route.params.id ? 'tasks.edit' : 'tasks.add');
  return (
    <EditTargetLoader type="task" id={route.params.id} title={title}>
      {(target) => <TaskForm title={title} target={target} initial={route.params} />}
    </EditTargetLoader>
  );
}
