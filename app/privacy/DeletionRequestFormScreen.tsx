import type { ReactElement } from 'react';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FormScreen } from '@/components/form/FormScreen';
import type { FieldMessages } from '@/hooks/form/schemaResolver';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useReplicaFactory } from '@/hooks/useReplicaQuery';
import { usePermission, useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildDeletionRequestSave, type RequestFields } from '@/models/deletionRequests';
import type { EditTarget } from '@/models/writes';
import type { ScreenProps } from '@/types/navigation';
import { getToday } from '@/utils/dates';
import { LoggedRequestFields } from './LoggedRequestFields';
import { OwnRequestFields } from './OwnRequestFields';

interface Props {
  title: string;
  target: EditTarget<'deletionRequest'>;
  isOwn: boolean;
}

function DeletionRequestForm({ title, target, isOwn }: Props): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const createReplica = useReplicaFactory();
  const userId = useSession().account.user.id;

  function validateSubject(values: RequestFields): FieldMessages {
    const field = values.subjectType === 'other' ? 'subjectName' : 'subjectId';
    return values[field] ? {} : { [field]: t('common.errors.required') };
  }

  const form = useRecordForm<RequestFields>({
    target,
    schemaName: 'DeletionRequestFields',
    defaultValues: isOwn
      ? { subjectType: 'member', subjectId: userId }
      : { subjectType: 'person', subjectId: null, receivedAt: getToday() },
    validate: validateSubject,
    onSubmit: async (values) => queueWrite(await buildDeletionRequestSave(createReplica(), target, values)),
  });

  return (
    <FormScreen form={form} title={title} submitLabel={isOwn && !target.existing ? t('privacy.own.submit') : undefined}>
      {isOwn ? <OwnRequestFields control={form.control} /> : <LoggedRequestFields form={form} />}
    </FormScreen>
  );
}

export function DeletionRequestFormScreen({ route: { params } }: ScreenProps<'DeletionRequestForm'>): ReactElement {
  const t = useTranslate();
  const isOwn = !usePermission('deletionRequest:manage') || params.isOwn === true;
  const newTitle = t(isOwn ? 'privacy.own.formTitle' : 'privacy.list.add');
  const title = params.id ? t('privacy.form.edit') : newTitle;
  return (
    <EditTargetLoader type="deletionRequest" id={params.id} title={title}>
      {(target) => <DeletionRequestForm title={title} target={target} isOwn={isOwn} />}
    </EditTargetLoader>
  );
}
