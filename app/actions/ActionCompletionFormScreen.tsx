import { type ReactElement, useState } from 'react';
import { EditTargetLoader } from '@/components/form/EditTargetLoader';
import { FormScreen } from '@/components/form/FormScreen';
import { PhotoField } from '@/components/form/PhotoField';
import { TextField } from '@/components/form/TextField';
import { FallbackScreen } from '@/components/screen/FallbackScreen';
import { Banner } from '@/components/ui/Banner';
import { useRecordForm } from '@/hooks/form/useRecordForm';
import { useRecord, useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { useWrites } from '@/hooks/useWrites';
import { buildCommentSave, findLatestReturnReason, hasCommentContent } from '@/models/actionComments';
import { type Action, buildActionCompletion } from '@/models/actions';
import type { EditTarget } from '@/models/writes';
import type { QueuedWrite } from '@/services/database/writeQueue';
import type { Schemas } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

interface Props {
  /** The comment that will hold the evidence. */
  target: EditTarget<'actionComment'>;
  action: Action;
  refusedCommand: QueuedWrite | undefined;
}

function ActionCompletionForm({ target, action, refusedCommand }: Props): ReactElement {
  const t = useTranslate();
  const { queueWrite } = useWrites();
  const { getNow } = useSession().workspace;
  const returnReason = useReplicaQuery(findLatestReturnReason, action.id).data;
  // Another member can complete the action first. The evidence is then kept as a comment.
  const [isAlreadyDone] = useState(action.completedAt !== null);
  const form = useRecordForm<Schemas['ActionCommentContent']>({
    target,
    refusedCommand,
    schemaName: 'ActionCommentContent',
    defaultValues: { text: '', photoUrls: [] },
    validate: (evidence) => ({
      text: isAlreadyDone && !hasCommentContent(evidence) && t('actions.comments.contentRequired'),
    }),
    onSubmit: (evidence) =>
      queueWrite(
        isAlreadyDone
          ? buildCommentSave(target, action, evidence)
          : buildActionCompletion(action, target.id, evidence, getNow()),
        refusedCommand,
      ),
  });
  const title = t('actions.steps.complete');

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={action.description}
      submitLabel={isAlreadyDone ? t('actions.comments.saveAs') : title}
    >
      {returnReason && !isAlreadyDone ? (
        <Banner
          tone="warning"
          icon="arrow-undo-outline"
          title={t('actions.steps.returnReason')}
          message={returnReason}
        />
      ) : null}
      <PhotoField
        control={form.control}
        name="photoUrls"
        label={t('actions.steps.evidencePhotos')}
        hint={t('actions.steps.evidenceHint')}
      />
      <TextField control={form.control} name="text" kind="multiline" label={t('actions.fields.text')} />
    </FormScreen>
  );
}

export function ActionCompletionFormScreen({ route }: ScreenProps<'ActionCompletionForm'>): ReactElement {
  const title = useTranslate()('actions.steps.complete');
  const query = useRecord('action', route.params.actionId);
  const action = query.data;
  if (!action) return <FallbackScreen title={title} leading="close" query={query} />;

  return (
    <EditTargetLoader
      type="actionComment"
      id={undefined}
      draftKey={route.params.refusedCommand ? undefined : `actionCompletion:${action.id}`}
      title={title}
    >
      {(target) => (
        <ActionCompletionForm target={target} action={action} refusedCommand={route.params.refusedCommand} />
      )}
    </EditTargetLoader>
  );
}
