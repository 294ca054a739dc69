import { randomUUID } from 'node:crypto';
import { listMembers } from '../access/members.js';
import type { ApiRecord, Schemas } from '../api.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../http/errors.js';
import { capInstant } from '../utils/dates.js';
import { addAuditEvent, buildAuditEvent, calculateFieldChanges } from './audit.js';
import type { ReadContext, WriteContext } from './context.js';
import { invertFieldChanges, notifyOverwrittenEditor } from './overwritten-edits.js';
import {
  deleteRecordRow,
  type EditState,
  filterReaders,
  findEditState,
  findRecord,
  type RecordEdit,
} from './queries.js';
import type { RecordType } from './record-type.js';

/** A saved record, or undefined if the write moved it out of the writer's view. */
export type Saved<Entity> = Entity | undefined;

/** Throws 404 if the record does not exist or the member may not read it. */
export async function getRecord<Entity extends ApiRecord>(
  context: ReadContext,
  type: RecordType<Entity>,
  id: string,
): Promise<Entity> {
  const record = await findRecord(context, type, id);
  if (!record) throw new NotFoundError(type.name, id);
  return record;
}

/** Like `getRecord`, and throws 403 if the record is organization-wide and the member has a unit scope. */
export async function getEditableRecord<Entity extends ApiRecord>(
  context: ReadContext,
  type: RecordType<Entity>,
  id: string,
): Promise<Entity> {
  const record = await getRecord(context, type, id);
  if ('unitId' in record && record.unitId === null && context.member.unitIds !== null) {
    throw new ForbiddenError('forbidden', `${type.name} ${id} is organization-wide; the member has a unit scope.`);
  }
  return record;
}

/** The metadata of a record that the server creates as part of another write. */
export function createRecordEdit({ member, deviceId, now }: WriteContext, id: string = randomUUID()): RecordEdit {
  return { orgId: member.orgId, id, version: 1, userId: member.userId, deviceId, receivedAt: now, updatedAt: now };
}

function isConcurrentEdit(
  context: WriteContext,
  state: EditState,
  existing: ApiRecord,
  baseVersion: number | undefined,
): boolean {
  const isSameDevice =
    context.deviceId !== null && state.deviceId === context.deviceId && state.updatedBy === context.member.userId;
  return baseVersion !== existing.version && !isSameDevice;
}

/**
 * Applies a PUT under the later-write-wins rule, and audits it. `write` stores the row; it is skipped when a later
 * edit is already stored. Resolves to the winning record.
 */
export async function saveRecord<Entity extends ApiRecord>(
  context: WriteContext,
  type: RecordType<Entity>,
  id: string,
  input: Schemas['EditMetadata'],
  write: (edit: RecordEdit, existing: Entity | undefined) => Promise<void>,
): Promise<Saved<Entity>> {
  const state = await findEditState(context, type, id);
  if (state?.isDeleted) throw new ConflictError('record_deleted', `${type.name} ${id} was deleted.`);
  const existing = state && (await getEditableRecord(context, type, id));
  if (state?.isAnonymized) throw new ConflictError('record_anonymized', `${type.name} ${id} was anonymized.`);
  // Refused, not discarded: a discarded edit would store the redacted text in its audit event.
  if (state?.redactedVersion && (input.baseVersion ?? 0) < state.redactedVersion) {
    throw new ConflictError(
      'record_redacted',
      `${type.name} ${id} was redacted after baseVersion ${input.baseVersion}.`,
    );
  }

  const updatedAt = capInstant(input.updatedAt, context.now);
  const isConflict = state && existing && isConcurrentEdit(context, state, existing, input.baseVersion);
  if (isConflict && updatedAt < new Date(existing.updatedAt)) {
    const discardedChanges = calculateFieldChanges(existing, input);
    addAuditEvent(context, type, existing, 'discardEdit', discardedChanges);
    notifyOverwrittenEditor(context, type, existing, context.member.userId, invertFieldChanges(discardedChanges));
    return existing;
  }

  await write({ ...createRecordEdit(context, id), version: (existing?.version ?? 0) + 1, updatedAt }, existing);

  if (!existing) {
    const created = await getRecord(context, type, id);
    addAuditEvent(context, type, created, 'create', calculateFieldChanges(undefined, created));
    return created;
  }
  const updated = await findRecord(context, type, id);
  const fieldChanges = calculateFieldChanges(existing, updated ?? input);
  addAuditEvent(context, type, updated ?? existing, 'update', fieldChanges);
  if (isConflict && state.updatedBy) notifyOverwrittenEditor(context, type, existing, state.updatedBy, fieldChanges);
  return updated;
}

/** Runs a workflow step and audits it as `action`. `update` leaves version, updated_at and updated_by unchanged. */
export async function applyCommand<Entity extends ApiRecord>(
  context: WriteContext,
  type: RecordType<Entity>,
  record: Entity,
  action: string,
  update: () => Promise<void>,
): Promise<Entity> {
  await update();
  const updated = await getRecord(context, type, record.id);
  addAuditEvent(context, type, updated, action, calculateFieldChanges(record, updated));
  return updated;
}

/** Deletes and audits a record. Deleting a deleted record succeeds. `checkDeletion` throws to refuse. */
export async function deleteRecord<Entity extends ApiRecord>(
  context: WriteContext,
  type: RecordType<Entity>,
  id: string,
  checkDeletion?: (record: Entity) => Promise<void> | void,
): Promise<void> {
  if ((await findEditState(context, type, id))?.isDeleted) return;
  const record = await getEditableRecord(context, type, id);
  await checkDeletion?.(record);
  const admins = await listMembers(context, { roles: ['admin'] });
  const wasVisibleToAdmins = (await filterReaders(context, admins, type, id)).length === admins.length;
  await deleteRecordRow(context, type, id);
  context.auditEvents.push({ ...buildAuditEvent(type, record, 'delete'), wasVisibleToAdmins });
}
