import sql from 'sql-template-tag';
import type { Schemas } from '../../../api.js';
import type { ReadContext, WriteContext } from '../../../sync/context.js';
import {
  EDIT_ASSIGNMENTS,
  EDIT_COLUMNS,
  listEditValues,
  listMetadataColumns,
  type RecordEdit,
} from '../../../sync/queries.js';
import type { RecordType } from '../../../sync/record-type.js';
import { actionType } from '../queries.js';

export type CommentFields = Schemas['ActionCommentContent'] & Pick<Schemas['ActionComment'], 'actionId' | 'kind'>;

export const actionCommentType: RecordType<Schemas['ActionComment']> = {
  name: 'actionComment',
  table: 'action_comments',
  parents: [{ type: 'action', column: 'action_id' }],
  getTitle: (comment) => comment.text ?? '',
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('action_comments')}, action_id AS "actionId", action_comments.kind, text,
      photo_urls AS "photoUrls"
    FROM action_comments
    JOIN (${actionType.selectVisible(member)}) AS action ON action.id = action_id
    WHERE org_id = ${member.orgId}`,
};

/** Ignores visibility. */
export async function findCommentActionId({ database, member }: ReadContext, id: string): Promise<string | undefined> {
  const row = await database.findRow<{ actionId: string }>(sql`
    SELECT action_id AS "actionId" FROM action_comments WHERE org_id = ${member.orgId} AND id = ${id}`);
  return row?.actionId;
}

export async function upsertComment(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: CommentFields,
): Promise<void> {
  await database.execute(sql`
    INSERT INTO action_comments (${EDIT_COLUMNS}, action_id, kind, text, photo_urls)
    VALUES (${listEditValues(edit)}, ${fields.actionId}, ${fields.kind}, ${fields.text}, ${fields.photoUrls ?? []})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, text = excluded.text, photo_urls = excluded.photo_urls`);
}

export async function deleteCommentsOfAction({ database, member }: WriteContext, actionId: string): Promise<void> {
  await database.execute(sql`
    WITH deleted AS (DELETE FROM action_comments WHERE org_id = ${member.orgId} AND action_id = ${actionId} RETURNING id)
    DELETE FROM file_attachments
    WHERE org_id = ${member.orgId} AND record_type = 'actionComment' AND record_id IN (SELECT id FROM deleted)`);
}
