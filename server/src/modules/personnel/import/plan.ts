import { randomUUID } from 'node:crypto';
import type { Member } from '../../../access/members.js';
import type { ErrorCode, Schemas } from '../../../api.js';
import type { ReadContext } from '../../../sync/context.js';
import { listVisibleUnits } from '../people/queries.js';
import { hasSameGivenName, isCandidateFile, isHireMovedPastTermination } from '../people/rules.js';
import { UnitDirectory } from '../unit-directory.js';
import { IMPORTED_FIELDS, type ParsedRow } from './parse.js';
import { listPeopleByNationalIds, type PersonValues, type StoredPerson } from './queries.js';
import { type MissingUnit, type MissingUnitPolicy, UnitResolver } from './unit-resolver.js';

export interface PlannedRow extends ParsedRow {
  personId: string;
  stored: StoredPerson | undefined;
  /** `stored` is the file of a rejected or withdrawn hire, and becomes active. */
  isActivation: boolean;
  /** The values that differ from `stored`, or all values of an activation. */
  changedValues: Partial<PersonValues>;
}

export interface ImportPlan {
  new: PlannedRow[];
  changed: PlannedRow[];
  faulty: ParsedRow[];
  unchangedCount: number;
  missingUnits: MissingUnit[];
  directory: UnitDirectory;
}

function findEditRefusal({ unitIds }: Member, { unitId, hasPendingRequest }: StoredPerson): ErrorCode | undefined {
  if (unitIds !== null && unitId === null) return 'import_person_out_of_scope';
  return hasPendingRequest ? 'import_person_locked' : undefined;
}

function planRow(member: Member, units: UnitResolver, row: ParsedRow, stored: StoredPerson | undefined): PlannedRow {
  const { values } = row;
  const changedValues: Partial<PersonValues> = {};
  const isActivation = stored !== undefined && isCandidateFile(stored) && !stored.hasPendingRequest && !row.isCandidate;
  const personId = stored?.id ?? randomUUID();
  const planned = { ...row, errors: [...row.errors], personId, stored, isActivation, changedValues };
  const addError = (field: Schemas['ImportField'], code: ErrorCode | undefined): void => {
    if (code) planned.errors.push({ field, code, value: values[field] ?? '' });
  };

  // Before any comparison: "unchanged" would confirm the values of a person whom the member may not read.
  if (stored?.unitId && member.unitIds?.includes(stored.unitId) === false) {
    addError('nationalId', 'import_person_out_of_scope');
    return planned;
  }

  const unit = values.unit ? units.resolveUnit(values.unit, stored?.unitId) : {};
  const lacksRequiredUnit = !stored && !unit.unitId && member.unitIds !== null;
  addError('unit', unit.code ?? (lacksRequiredUnit ? 'unit_required' : undefined));

  if (isActivation && values.fullName && !hasSameGivenName(stored.fullName, values.fullName)) {
    addError('nationalId', 'national_id_name_mismatch');
  }
  if (stored && isHireMovedPastTermination(stored, values.hireDate)) addError('hireDate', 'hire_after_termination');

  const previous = isActivation ? undefined : stored;
  if (unit.unitId && unit.unitId !== previous?.unitId) changedValues.unitId = unit.unitId;
  for (const field of IMPORTED_FIELDS) {
    if (field !== 'unit' && values[field] && values[field] !== previous?.[field]) changedValues[field] = values[field];
  }
  if (stored && Object.keys(changedValues).length > 0) addError('nationalId', findEditRefusal(member, stored));
  return planned;
}

/** Compares the rows with the stored people and units, in two queries. */
export async function planImport(
  context: ReadContext,
  rows: ParsedRow[],
  policy: MissingUnitPolicy,
): Promise<ImportPlan> {
  const directory = new UnitDirectory(await listVisibleUnits(context));
  const units = new UnitResolver(directory, policy);
  const nationalIds = rows.flatMap((row) => row.values.nationalId ?? []);
  const storedPeople = await listPeopleByNationalIds(context, nationalIds);
  const storedByNationalId = new Map(storedPeople.map((person) => [person.nationalId, person]));

  const plan: ImportPlan = { new: [], changed: [], faulty: [], unchangedCount: 0, missingUnits: [], directory };
  for (const row of rows) {
    const planned = planRow(context.member, units, row, storedByNationalId.get(row.values.nationalId ?? ''));
    if (planned.errors.length > 0) plan.faulty.push(planned);
    else if (!planned.stored || planned.isActivation) plan.new.push(planned);
    else if (Object.keys(planned.changedValues).length > 0) plan.changed.push(planned);
    else plan.unchangedCount++;
  }
  return { ...plan, missingUnits: units.listMissingUnits() };
}
