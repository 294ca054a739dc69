import type { ReactElement } from 'react';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { PhotoField } from '@/components/form/PhotoField';
import { TextField } from '@/components/form/TextField';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildCommentSave, hasCommentContent } from '@/models/actionComments';
import { type Action, findAction } from '@/models/actions';
import type { EditTarget } from '@/models/writes';
import { parseWithSchema } from '@/services/api/schemas';
import type { QueuedWrite } from '@/services/database/writeQueue';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

interface Props {
  title: string;
  target: EditTarget<'actionComment'>;
  action: Action;
  /** A refused return, whose reason becomes the comment. */
  refusedCommand: QueuedWrite | undefined;
}

function ActionCommentForm({ title, target, action, refusedCommand }: Props): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const form = useRecordForm<Schemas['ActionCommentContent']>({
    target,
    refusedCommand,
    schemaName: 'ActionCommentContent',
    defaultValues: { text: parseWithSchema('ActionReturn', refusedCommand?.request.body)?.reason ?? '', photoUrls: [] },
    validate: (content) => ({ text: !hasCommentContent(content) && t('actions.comments.contentRequired') }),
    onSubmit: (content) => queueWrite(buildCommentSave(target, action, content), refusedCommand),
  });

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={action.description}
      submitLabel={refusedCommand && t('actions.comments.saveAs')}
    >
      <TextField
        control={form.control}
        name="text"
        kind="multiline"
        label={t('actions.comments.kinds.comment')}
        autoFocus
      />
      <PhotoField control={form.control} name="photoUrls" label={t('common.photos.title')} />
    </FormScreen>
  );
}

export function ActionCommentFormScreen({ route }: ScreenProps<'ActionCommentForm'>): ReactElement {
  const t = useTranslate();
  const { id, actionId, refusedCommand } = route.params;
  const title = t(id ? 'actions.comments.edit' : 'actions.comments.add');
  const query = useReplicaQuery(findAction, { id: actionId, commentId: id });
  const action = query.data;
  if (!action) return <FallbackScreen title={title} leading="close" query={query} />;

  return (
    <EditTargetLoader
      type="actionComment"
      id={id}
      draftKey={refusedCommand ? undefined : `actionComment:${id ?? action.id}`}
      title={title}
    >
      {(target) => <ActionCommentForm title={title} target={target} action={action} refusedCommand={refusedCommand} />}
    </EditTargetLoader>
  );
}
