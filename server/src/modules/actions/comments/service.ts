import { hasPermission } from '../../../access/permissions.js';
import type { Schemas } from '../../../api.js';
import { ForbiddenError, ValidationError } from '../../../http/errors.js';
import type { WriteContext } from '../../../sync/context.js';
import type { RecordEdit } from '../../../sync/queries.js';
import { createRecordEdit, deleteRecord, type Saved, saveRecord } from '../../../sync/records.js';
import { attachFiles } from '../../files/service.js';
import { getAction, getOwnedOrEditableAction, requireUnverified } from '../access.js';
import { notifyActionEvent } from '../notifications.js';
import { actionCommentType, type CommentFields, findCommentActionId, upsertComment } from './queries.js';

function hasContent({ text, photoUrls = [] }: Schemas['ActionCommentContent']): boolean {
  return Boolean(text?.trim()) || photoUrls.length > 0;
}

function requireAuthor({ member }: WriteContext, comment: Schemas['ActionComment']): void {
  if (comment.createdBy === member.userId) return;
  throw new ForbiddenError('forbidden', `Comment ${comment.id} was written by another member.`);
}

async function storeComment(context: WriteContext, edit: RecordEdit, fields: CommentFields): Promise<void> {
  await upsertComment(context, edit, fields);
  await attachFiles(context, actionCommentType, edit.id, fields.photoUrls ?? []);
}

/** Stores the evidence or reason of a workflow command, unless it is empty. */
export async function createWorkflowComment(context: WriteContext, fields: CommentFields, id?: string): Promise<void> {
  if (!hasContent(fields)) return;
  if (id && (await findCommentActionId(context, id))) {
    throw new ValidationError({ field: 'commentId', code: 'duplicate', message: `comment ${id} exists` });
  }
  await storeComment(context, createRecordEdit(context, id), fields);
}

export async function saveActionComment(
  context: WriteContext,
  id: string,
  input: Schemas['ActionCommentInput'],
): Promise<Saved<Schemas['ActionComment']>> {
  const action = hasPermission(context.member, 'action:verify')
    ? await getAction(context, input.actionId)
    : await getOwnedOrEditableAction(context, input.actionId);
  if (!hasContent(input)) {
    throw new ValidationError({ field: 'text', code: 'required', message: 'is required without photoUrls' });
  }

  return saveRecord(context, actionCommentType, id, input, async (edit, existing) => {
    if (existing) {
      requireAuthor(context, existing);
      requireUnverified(await getAction(context, existing.actionId));
    } else {
      notifyActionEvent(context, 'commented', action, { userIds: [action.ownerUserId, action.createdBy] });
    }
    await storeComment(context, edit, { ...input, kind: 'comment' });
  });
}

export async function deleteActionComment(context: WriteContext, id: string): Promise<void> {
  const actionId = await findCommentActionId(context, id);
  if (actionId) requireUnverified(await getAction(context, actionId));
  await deleteRecord(context, actionCommentType, id, (comment) => requireAuthor(context, comment));
}
