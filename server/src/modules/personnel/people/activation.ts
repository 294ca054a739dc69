import { requirePermission } from '../../../access/permissions.js';
import { requireWritableUnit } from '../../../access/scope.js';
import type { Schemas } from '../../../api.js';
import { ConflictError, ValidationError } from '../../../http/errors.js';
import type { WriteContext } from '../../../sync/context.js';
import { getEditableRecord, getRecord } from '../../../sync/records.js';
import { requireNoPendingRequest } from '../../approvals/requests/lock.js';
import { personWithIdentityType } from './queries.js';
import { changeEmployment, editPerson, requireSameGivenName, storePerson } from './service.js';

type PersonnelFile = Schemas['PersonWithIdentity'];
type PersonInput = Schemas['PersonInput'];

const OPTIONAL_FIELDS = ['unitId', 'jobTitle', 'hireDate', 'birthDate', 'phone', 'email'] as const;

function requireSamePerson(file: PersonnelFile, { nationalId, fullName }: PersonInput): void {
  if (file.isAnonymized) throw new ConflictError('record_anonymized', `person ${file.id} was anonymized.`);
  if (nationalId !== file.nationalId) {
    throw new ValidationError({
      field: 'nationalId',
      code: 'invalid',
      message: `must equal the nationalId of person ${file.id}`,
    });
  }
  requireSameGivenName(file, fullName);
}

function requireValidRehire({ member }: WriteContext, file: PersonnelFile, { hireDate }: PersonInput): void {
  if (member.modules.includes('hr')) {
    throw new ConflictError('hire_request_required', `Person ${file.id} is terminated, and module hr is enabled.`);
  }
  if (!hireDate)
    throw new ValidationError({ field: 'hireDate', code: 'required', message: 'is required for a rehire' });
  if (file.terminationDate && hireDate <= file.terminationDate) {
    throw new ValidationError({
      field: 'hireDate',
      code: 'rehire_too_early',
      message: `must follow terminationDate ${file.terminationDate}`,
    });
  }
}

/** An empty identity field of `input` keeps the stored value. */
async function startEmployment(context: WriteContext, file: PersonnelFile, input: PersonInput): Promise<void> {
  // First, because storePerson refuses a hireDate that follows the stored terminationDate.
  await changeEmployment(context, file.id, { status: 'active', terminationDate: null });
  await storePerson(context, file.id, {
    ...file,
    ...input,
    birthDate: input.birthDate ?? file.birthDate,
    phone: input.phone ?? file.phone,
    email: input.email ?? file.email,
    baseVersion: file.version,
  });
}

/** A field that only `file` or only `input` has keeps that value. Where both have one, the later write wins. */
async function mergeRepeatedActivation(context: WriteContext, file: PersonnelFile, input: PersonInput): Promise<void> {
  const edit = { ...input };
  const additions: Partial<Schemas['PersonFields']> = {};
  for (const field of OPTIONAL_FIELDS) {
    if (!file[field] || !input[field]) edit[field] = file[field];
    if (!file[field] && input[field]) additions[field] = input[field];
  }
  await storePerson(context, file.id, edit);
  if (Object.keys(additions).length > 0) await editPerson(context, file.id, additions);
}

/**
 * Employs the person of a candidate file, or a former employee while module `hr` is disabled. It also succeeds if the
 * person is employed, because two phones can have queued it.
 */
export async function activatePerson(context: WriteContext, id: string, input: PersonInput): Promise<PersonnelFile> {
  requirePermission(context.member, 'person:write');
  const file = await getEditableRecord(context, personWithIdentityType, id);
  await requireWritableUnit(context, input.unitId);
  requireSamePerson(file, input);
  await requireNoPendingRequest(context, id);
  if (file.status === 'terminated') requireValidRehire(context, file, input);

  if (file.status === 'candidate' || file.status === 'terminated') await startEmployment(context, file, input);
  else await mergeRepeatedActivation(context, file, input);
  return getRecord(context, personWithIdentityType, id);
}
