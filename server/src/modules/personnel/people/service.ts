import { requirePermission } from '../../../access/permissions.js';
import { requireWritableUnit } from '../../../access/scope.js';
import type { Schemas } from '../../../api.js';
import { NotFoundError, ValidationError } from '../../../http/errors.js';
import { addAuditEvent, type AuditEvent, calculateFieldChanges } from '../../../sync/audit.js';
import type { ReadContext, WriteContext } from '../../../sync/context.js';
import { findRecord, markChildRecordsChanged } from '../../../sync/queries.js';
import {
  applyCommand,
  createRecordEdit,
  deleteRecord,
  getEditableRecord,
  getRecord,
  type Saved,
  saveRecord,
} from '../../../sync/records.js';
import { normalizeEmail } from '../../../utils/text.js';
import { requireNoPendingRequest } from '../../approvals/requests/lock.js';
import { endPastHoldings } from '../holdings/service.js';
import { splitPersonEvent } from './audit.js';
import {
  type Employment,
  findPersonIdByNationalId,
  listVisiblePeople,
  personType,
  personWithIdentityType,
  unlinkHireRecords,
  updateEmployment,
  upsertPerson,
} from './queries.js';
import { hasSameGivenName, isCandidateFile, isHireMovedPastTermination } from './rules.js';

function createNationalIdTakenError(): ValidationError {
  return new ValidationError({ field: 'nationalId', code: 'national_id_taken', message: 'belongs to another person' });
}

/** Keeps a mistyped national ID from giving `holder`'s file, with its health records, to another person. */
export function requireSameGivenName(holder: Schemas['Person'], fullName: string): void {
  if (hasSameGivenName(holder.fullName, fullName)) return;
  throw new ValidationError({
    field: 'nationalId',
    code: 'national_id_name_mismatch',
    message: `belongs to person ${holder.id}, who has another given name`,
  });
}

function normalizePersonFields(fields: Schemas['PersonFields']): Schemas['PersonFields'] {
  return {
    ...fields,
    fullName: fields.fullName.trim(),
    jobTitle: fields.jobTitle?.trim() || null,
    phone: fields.phone?.trim(),
    email: fields.email && normalizeEmail(fields.email),
  };
}

/** Applies `input` under the later-write-wins rule. The caller checks the permission and the unit. */
export async function storePerson(
  context: WriteContext,
  id: string,
  input: Schemas['PersonInput'],
): Promise<Saved<Schemas['PersonWithIdentity']>> {
  const auditEvents: AuditEvent[] = [];
  const saved = await saveRecord(
    { ...context, auditEvents },
    personWithIdentityType,
    id,
    input,
    async (edit, existing) => {
      if (existing) await requireNoPendingRequest(context, id);
      const holderId = await findPersonIdByNationalId(context, input.nationalId);
      if (holderId && holderId !== id) throw createNationalIdTakenError();
      if (existing && isHireMovedPastTermination(existing, input.hireDate)) {
        throw new ValidationError({
          field: 'hireDate',
          code: 'hire_after_termination',
          message: `must not follow terminationDate ${existing.terminationDate}`,
        });
      }
      await upsertPerson(context, edit, normalizePersonFields(input), 'active');
      // The unit decides who reads the person's records, and the name is part of their deadlines.
      if (existing && (existing.unitId !== (input.unitId ?? null) || existing.fullName !== input.fullName)) {
        await markChildRecordsChanged(context, 'person', [id]);
      }
    },
  );
  context.auditEvents.push(...auditEvents.flatMap(splitPersonEvent));
  return saved;
}

/** Saved as an edit of the current version, so that an older edit that is still queued on a phone loses to it. */
export async function editPerson(
  context: WriteContext,
  id: string,
  changes: Partial<Schemas['PersonFields']>,
): Promise<void> {
  const person = await getRecord(context, personWithIdentityType, id);
  const nationalId = changes.nationalId ?? person.nationalId;
  if (!nationalId) throw new Error(`Person ${id} has no nationalId.`);
  const metadata = { baseVersion: person.version, updatedAt: context.now.toISOString() };
  await storePerson(context, id, { ...person, ...changes, nationalId, ...metadata });
}

export async function savePerson(
  context: WriteContext,
  id: string,
  input: Schemas['PersonInput'],
): Promise<Saved<Schemas['PersonWithIdentity']>> {
  requirePermission(context.member, 'person:write');
  await requireWritableUnit(context, input.unitId);
  return storePerson(context, id, input);
}

/**
 * For a file opened by mistake: foreign keys refuse it once any record refers to the person, except those of a
 * rejected or withdrawn hire.
 */
export async function deletePerson(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'person:write');
  await deleteRecord(context, personType, id, async (person) => {
    if (!isCandidateFile(person)) return;
    await requireNoPendingRequest(context, id);
    await unlinkHireRecords(context, id);
  });
}

/** Throws 404 unless the member may read every person of `ids`. */
export async function getPeople(context: ReadContext, ids: string[]): Promise<Schemas['Person'][]> {
  const people = await listVisiblePeople(context, ids);
  const foundIds = new Set(people.map((person) => person.id));
  const missingId = ids.find((id) => !foundIds.has(id));
  if (missingId) throw new NotFoundError('person', missingId);
  return people;
}

/** Requires that the member may write records that follow the unit of each person of `ids`. */
export async function requireEditablePeople(context: ReadContext, ids: string[]): Promise<void> {
  const people = await getPeople(context, ids);
  const personWithoutUnit = people.find((person) => person.unitId === null);
  if (personWithoutUnit) await getEditableRecord(context, personType, personWithoutUnit.id);
}

/**
 * Opens a file with status `candidate`. If a former employee or candidate in the member's scope has
 * `fields.nationalId`, it resolves to that file, unchanged.
 */
export async function findOrCreateCandidatePerson(
  context: WriteContext,
  fields: Schemas['PersonFields'],
): Promise<Schemas['Person']> {
  const holderId = await findPersonIdByNationalId(context, fields.nationalId);
  if (holderId) {
    const holder = await findRecord(context, personType, holderId);
    if (holder?.status !== 'terminated' && holder?.status !== 'candidate') throw createNationalIdTakenError();
    requireSameGivenName(holder, fields.fullName);
    return holder;
  }

  const edit = createRecordEdit(context);
  await upsertPerson(context, edit, normalizePersonFields(fields), 'candidate');
  const person = await getRecord(context, personType, edit.id);
  addAuditEvent(context, personType, person, 'create', calculateFieldChanges(undefined, person));
  return person;
}

/** A step of a hire or termination. The caller checks the permission. Fields absent from `changes` keep their values. */
export async function changeEmployment(
  context: WriteContext,
  id: string,
  changes: Partial<Employment>,
): Promise<Schemas['Person']> {
  const person = await getRecord(context, personType, id);
  const updated = await applyCommand(context, personType, person, 'changeEmployment', async () => {
    await updateEmployment(context, id, { ...person, ...changes });
    await markChildRecordsChanged(context, 'person', [id]);
  });
  await endPastHoldings(context, person, updated);
  return updated;
}
