import { requirePermission } from '../../../access/permissions.js';
import { requireWritableUnit } from '../../../access/scope.js';
import type { Schemas } from '../../../api.js';
import type { WriteContext } from '../../../sync/context.js';
import { markChildRecordsChanged } from '../../../sync/queries.js';
import { applyCommand, deleteRecord, getEditableRecord, type Saved, saveRecord } from '../../../sync/records.js';
import { postingType, updatePostingStatus, upsertPosting } from './queries.js';

type Posting = Schemas['Posting'];

export async function savePosting(
  context: WriteContext,
  id: string,
  input: Schemas['PostingInput'],
): Promise<Saved<Posting>> {
  requirePermission(context.member, 'recruitment:manage');
  await requireWritableUnit(context, input.unitId);
  return saveRecord(context, postingType, id, input, async (edit, existing) => {
    await upsertPosting(context, edit, input);
    // The unit decides who reads the applications, and the title is part of their interview deadlines.
    if (existing && (existing.unitId !== (input.unitId ?? null) || existing.title !== input.title)) {
      await markChildRecordsChanged(context, 'posting', [id]);
    }
  });
}

/** Two phones can make the same change offline, so reaching the current status again succeeds. */
async function changePostingStatus(
  context: WriteContext,
  id: string,
  status: Posting['status'],
  action: string,
): Promise<Posting> {
  requirePermission(context.member, 'recruitment:manage');
  const posting = await getEditableRecord(context, postingType, id);
  if (posting.status === status) return posting;
  return applyCommand(context, postingType, posting, action, () => updatePostingStatus(context, id, status));
}

export function openPosting(context: WriteContext, id: string): Promise<Posting> {
  return changePostingStatus(context, id, 'open', 'open');
}

export function closePosting(context: WriteContext, id: string): Promise<Posting> {
  return changePostingStatus(context, id, 'closed', 'close');
}

export async function deletePosting(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'recruitment:manage');
  await deleteRecord(context, postingType, id);
}
