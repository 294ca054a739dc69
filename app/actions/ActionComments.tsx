import type { ReactElement } from 'react';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { QueryFallback } from '@/components/screen/QueryFallback';
import { useRowDeleteAction } from '@/components/screen/useDeleteAction';
import { SyncBadge } from '@/components/SyncBadge';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Fill, Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { useActionAccess } from '@/hooks/useActionAccess';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMemberNames } from '@/hooks/useNames';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useSession } from '@/hooks/useSession';
import { useTranslate } from '@/hooks/useTranslate';
import { type ActionComment, buildCommentDeletion, listActionComments } from '@/models/actionComments';
import type { Action } from '@/models/actions';
import { formatDayAndTime } from '@/utils/format';

const KIND_APPEARANCE = {
  evidence: { tone: 'success', icon: 'checkmark' },
  returnReason: { tone: 'warning', icon: 'arrow-undo-outline' },
} as const;

function CommentCard({ comment, isLocked }: { comment: ActionComment; isLocked: boolean }): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { id, kind, text, photoUrls, syncState } = comment;
  const authorName = useMemberNames()(comment.createdBy);
  const isAuthor = useSession().workspace.userId === comment.createdBy;
  const kindLabel = t(`actions.comments.kinds.${kind}`);
  const deleteAction = useRowDeleteAction(buildCommentDeletion(id, text ?? kindLabel));
  const editComment = (): void => navigation.navigate('ActionCommentForm', { id });

  return (
    <Card>
      <Row>
        <Avatar name={authorName} size={36} />
        <Fill>
          <Typography variant="bodyStrong">{authorName}</Typography>
          <Typography variant="caption" tone="neutral">
            {formatDayAndTime(comment.createdAt)}
          </Typography>
        </Fill>
        {isAuthor && !isLocked && (
          <ActionMenu
            title={kindLabel}
            actions={[{ label: t('common.edit'), icon: 'create-outline', onPress: editComment }, deleteAction]}
          />
        )}
      </Row>
      {(kind !== 'comment' || syncState !== 'synced') && (
        <Row isWrapping>
          {kind !== 'comment' && <Badge {...KIND_APPEARANCE[kind]} label={kindLabel} />}
          <SyncBadge state={syncState} />
        </Row>
      )}
      {text ? <Typography selectable>{text}</Typography> : null}
      {photoUrls.length > 0 && <PhotoGrid urls={photoUrls} />}
    </Card>
  );
}

export function ActionComments({ action }: { action: Action }): ReactElement | null {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { canComment } = useActionAccess(action);
  const query = useReplicaQuery(listActionComments, action.id);
  const addComment = (): void => navigation.navigate('ActionCommentForm', { actionId: action.id });
  if (query.data?.length === 0 && !canComment) return null;

  return (
    <>
      <SectionHeader
        title={t('actions.comments.title')}
        action={canComment && { label: t('actions.comments.add'), icon: 'chatbubble-outline', onPress: addComment }}
      />
      {!query.data && <QueryFallback query={query} cardCount={1} />}
      {query.data?.length === 0 && (
        <Card>
          <Typography tone="neutral">{t('actions.comments.empty')}</Typography>
        </Card>
      )}
      {query.data?.map((comment) => (
        <CommentCard key={comment.id} comment={comment} isLocked={action.status === 'verified'} />
      ))}
    </>
  );
}
