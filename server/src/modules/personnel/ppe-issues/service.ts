import { requirePermission } from '../../../access/permissions.js';
import type { Schemas } from '../../../api.js';
import { addAuditEvent, calculateFieldChanges } from '../../../sync/audit.js';
import type { WriteContext } from '../../../sync/context.js';
import { findRecord } from '../../../sync/queries.js';
import { createRecordEdit, deleteRecord, type Saved, saveRecord } from '../../../sync/records.js';
import { requireDateOrder } from '../../date-order.js';
import { requireEditablePeople } from '../people/service.js';
import { insertPpeIssues, ppeIssueType, updateSupersededPpeIssues, upsertPpeIssue } from './queries.js';

export async function savePpeIssue(
  context: WriteContext,
  id: string,
  input: Schemas['PpeIssueInput'],
): Promise<Saved<Schemas['PpeIssue']>> {
  requirePermission(context.member, 'ppeIssue:write');
  requireDateOrder('replaceBy', input.issuedAt, input.replaceBy, 'replacement_before_issue');
  return saveRecord(context, ppeIssueType, id, input, async (edit, existing) => {
    const personIds = existing ? [existing.personId, input.personId] : [input.personId];
    await requireEditablePeople(context, personIds);
    await upsertPpeIssue(context, edit, input);
    await updateSupersededPpeIssues(context, personIds);
  });
}

export async function distributePpe(context: WriteContext, input: Schemas['PpeDistributionInput']): Promise<void> {
  requirePermission(context.member, 'ppeIssue:write');
  requireDateOrder('replaceBy', input.issuedAt, input.replaceBy, 'replacement_before_issue');
  const personIds = input.issues.map((issue) => issue.personId);
  await requireEditablePeople(context, personIds);

  const issues = input.issues.map(({ id, personId }) => ({ edit: createRecordEdit(context, id), personId }));
  for (const issue of await insertPpeIssues(context, issues, input)) {
    addAuditEvent(context, ppeIssueType, issue, 'create', calculateFieldChanges(undefined, issue));
  }
  await updateSupersededPpeIssues(context, personIds);
}

export async function deletePpeIssue(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'ppeIssue:write');
  const issue = await findRecord(context, ppeIssueType, id);
  await deleteRecord(context, ppeIssueType, id, ({ personId }) => requireEditablePeople(context, [personId]));
  if (issue) await updateSupersededPpeIssues(context, [issue.personId]);
}
