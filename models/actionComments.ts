import sql from 'sql-template-tag';
import type { Overlay } from '@/services/database/overlays';
import type { Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export type ActionComment = LocalRecord<'actionComment'>;
type CommentContent = Schemas['ActionCommentContent'];

const COMMENTS: Collection<'actionComment'> = { type: 'actionComment', path: '/action-comments' };
const EMPTY_CONTENT = { text: null, photoUrls: [] };

export function listActionComments(replica: Replica, actionId: string): Promise<ActionComment[]> {
  const where = sql`body ->> 'actionId' = ${actionId}`;
  return replica.listRecords('actionComment', { where, orderBy: sql`body ->> 'createdAt'` });
}

export async function findLatestReturnReason(replica: Replica, actionId: string): Promise<string | null> {
  const comments = await listActionComments(replica, actionId);
  return comments.findLast(({ kind }) => kind === 'returnReason')?.text ?? null;
}

export function hasCommentContent({ text, photoUrls = [] }: CommentContent): boolean {
  return Boolean(text) || photoUrls.length > 0;
}

export function buildCommentSave(
  target: EditTarget<'actionComment'>,
  action: Schemas['Action'],
  content: CommentContent,
): WriteRequest {
  const fields = { ...content, actionId: action.id };
  return buildSave(COMMENTS, target, {
    fields,
    title: content.text ?? action.description,
    newRecord: { ...EMPTY_CONTENT, ...fields, kind: 'comment' },
  });
}

/** For a workflow command that stores a comment. */
export function buildCommentOverlay(
  id: string,
  fields: CommentContent & Pick<ActionComment, 'actionId' | 'kind'>,
): Overlay {
  return { type: 'actionComment', id, kind: 'create', fields: { ...EMPTY_CONTENT, ...fields } };
}

export function buildCommentDeletion(id: string, title: string): WriteRequest {
  return buildDeletion(COMMENTS, id, title);
}
