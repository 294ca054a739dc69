import { requirePermission } from '../../../access/permissions.js';
import { requireWritableUnit } from '../../../access/scope.js';
import type { Schemas } from '../../../api.js';
import { ValidationError } from '../../../http/errors.js';
import type { WriteContext } from '../../../sync/context.js';
import { findEditState, findRecord } from '../../../sync/queries.js';
import { deleteRecord, getRecord, type Saved, saveRecord } from '../../../sync/records.js';
import { createLinkedAction } from '../../actions/service.js';
import { attachFiles } from '../../files/service.js';
import { requireRecordPermission, requireSameModule } from '../../service-modules/rules.js';
import { checklistType } from '../checklists/queries.js';
import { auditType, updateLatestAudit, upsertAudit } from './queries.js';

const MAX_PHOTO_COUNT = 20;

/** Rounded down, so that only an audit without a failed answer scores 100. */
function calculateScore(questions: Schemas['AuditQuestion'][]): number | null {
  const scoredCount = questions.filter(({ answer }) => answer !== 'notApplicable').length;
  const passCount = questions.filter(({ answer }) => answer === 'pass').length;
  return scoredCount === 0 ? null : Math.floor((100 * passCount) / scoredCount);
}

function requirePhotoCount(photoCount: number): void {
  if (photoCount <= MAX_PHOTO_COUNT) return;
  const message = `the audit and its questions hold ${photoCount} photos; the limit is ${MAX_PHOTO_COUNT}`;
  throw new ValidationError({ field: 'photoUrls', code: 'too_many_audit_photos', message });
}

/** Resolves to null if the checklist was deleted while the audit, which has its own questions, was offline. */
async function resolveChecklistId(
  context: WriteContext,
  { module, checklistId }: Schemas['AuditFields'],
  existing: Schemas['Audit'] | undefined,
): Promise<string | null> {
  if (!checklistId) return null;
  if (checklistId === existing?.checklistId) return checklistId;
  if ((await findEditState(context, checklistType, checklistId))?.isDeleted) return null;
  requireSameModule(module, await getRecord(context, checklistType, checklistId), 'checklistId');
  return checklistId;
}

export async function saveAudit(
  context: WriteContext,
  id: string,
  { actions = [], ...input }: Schemas['AuditInput'],
): Promise<Saved<Schemas['Audit']>> {
  const { module, unitId = null } = input;
  requirePermission(context.member, `${module}Audit:write`);
  await requireWritableUnit(context, unitId);
  const questions = (input.sections ?? []).flatMap((section) => section.questions);
  const photoUrls = [input, ...questions].flatMap((owner) => owner.photoUrls ?? []);
  requirePhotoCount(photoUrls.length);
  const result = questions.some(({ answer }) => answer === 'fail') ? 'findings' : input.result;

  const audit = await saveRecord(context, auditType, id, input, async (edit, existing) => {
    requireSameModule(module, existing);
    const checklistId = await resolveChecklistId(context, input, existing);
    await upsertAudit(context, edit, { ...input, checklistId, result, score: calculateScore(questions) });
    await attachFiles(context, auditType, id, photoUrls);
    await updateLatestAudit(context, { module, unitId, checklistId });
    if (existing) await updateLatestAudit(context, existing);
  });
  // Outside saveRecord, so that an edit which loses to a later one still raises its actions.
  for (const [index, action] of actions.entries()) {
    await createLinkedAction(
      context,
      { module, unitId, sourceType: 'audit', sourceId: id },
      action,
      `actions.${index}`,
    );
  }
  return audit;
}

export async function deleteAudit(context: WriteContext, id: string): Promise<void> {
  await requireRecordPermission(context, auditType, id, 'Audit:write');
  const audit = await findRecord(context, auditType, id);
  await deleteRecord(context, auditType, id);
  if (audit) await updateLatestAudit(context, audit);
}
