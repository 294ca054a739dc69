import type { FieldMessages } from '@/hooks/form/schemaResolver';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useCanEdit, useMembership } from '@/hooks/useSession';
import { translateKey } from '@/locales/i18n';
import { findPersonByNationalId, hasSameGivenName, isCandidateFile, type Person } from '@/models/people';
import type { Schemas } from '@/types/api';
import { formatDate } from '@/utils/format';

/** Another person who has the entered national ID. */
export interface NationalIdHolder {
  nationalId: string;
  person: Person;
  /** What saving the form amounts to. */
  outcome: 'activation' | 'hireRequestRequired' | 'duplicate';
}

interface HolderOptions {
  excludedId: string;
  isNewEmployee: boolean;
  /** The person of the refused activation that the form corrects, who can have become active since. */
  activatedId: string | undefined;
}

export function useNationalIdHolder(
  nationalId: string,
  { excludedId, isNewEmployee, activatedId }: HolderOptions,
): NationalIdHolder | undefined {
  const person = useReplicaQuery(findPersonByNationalId, nationalId, excludedId).data;
  const canEdit = useCanEdit('person:write', person);
  const isHrEnabled = useMembership().modules.includes('hr');
  if (!person) return undefined;
  const holder = { nationalId, person };
  if (!isNewEmployee || !canEdit) return { ...holder, outcome: 'duplicate' };
  if (person.status === 'terminated') return { ...holder, outcome: isHrEnabled ? 'hireRequestRequired' : 'activation' };
  return { ...holder, outcome: isCandidateFile(person) || person.id === activatedId ? 'activation' : 'duplicate' };
}

export function describeHolder({ person, outcome }: NationalIdHolder): string {
  const name = person.fullName;
  if (outcome === 'duplicate') return translateKey('people.nationalIdHolder', { name });
  if (outcome === 'hireRequestRequired') return translateKey('people.formerEmployeeNeedsHire', { name });
  if (person.status === 'terminated') return translateKey('people.formerEmployeeHolder', { name });
  return translateKey(isCandidateFile(person) ? 'people.candidateFileHolder' : 'people.activatedFileHolder', { name });
}

/** Repeats the server's name and date checks, so that a mistyped ID attaches no offline record to another's file. */
export function validateAgainstHolder(
  holder: NationalIdHolder | undefined,
  { fullName, nationalId, hireDate }: Schemas['PersonFields'],
): FieldMessages {
  // A field is validated again on change, before `holder` is read for its new value.
  if (!holder || holder.nationalId !== nationalId) return {};
  if (holder.outcome === 'hireRequestRequired') return { nationalId: describeHolder(holder) };
  if (holder.outcome !== 'activation') return {};
  if (fullName && !hasSameGivenName(holder.person.fullName, fullName)) {
    return { nationalId: translateKey('people.errors.national_id_name_mismatch') };
  }
  const { status, terminationDate } = holder.person;
  if (status !== 'terminated' || !terminationDate || (hireDate && hireDate > terminationDate)) return {};
  return { hireDate: translateKey('people.rehireTooEarly', { date: formatDate(terminationDate) }) };
}
