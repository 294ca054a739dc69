import type { Member } from '../../../access/members.js';
import { hasPermission, requirePermission } from '../../../access/permissions.js';
import type { Language, Schemas } from '../../../api.js';
import { ValidationError } from '../../../http/errors.js';
import type { Workbook } from '../../../spreadsheets/write.js';
import { type AuditEvent, calculateFieldChanges } from '../../../sync/audit.js';
import type { ReadContext, WriteContext } from '../../../sync/context.js';
import { markChildRecordsChanged } from '../../../sync/queries.js';
import { saveUnit } from '../../organization/units/service.js';
import { COLUMN_TITLES, SHEET_NAMES } from '../columns.js';
import { splitPersonEvent } from '../people/audit.js';
import { changeEmployment } from '../people/service.js';
import { type ParsedFile, type ParseOptions, parsePeopleFile } from './parse.js';
import { planImport, type PlannedRow } from './plan.js';
import { upsertPeople } from './queries.js';
import { buildReport, listFieldErrors } from './report.js';
import type { MissingUnit, MissingUnitPolicy } from './unit-resolver.js';

export interface ImportOptions extends ParseOptions {
  dryRun?: boolean;
  omitMissingUnits?: boolean;
}

function getMissingUnitPolicy(member: Member, options: ImportOptions): MissingUnitPolicy {
  if (options.omitMissingUnits) return 'omit';
  return hasPermission(member, 'unit:write') ? 'create' : 'refuse';
}

function listAuditEvents({ personId, values, stored, changedValues }: PlannedRow): AuditEvent[] {
  const event: AuditEvent = {
    action: 'import',
    recordType: 'person',
    recordId: personId,
    recordTitle: values.fullName ?? '',
    fieldChanges: {},
  };
  return stored ? splitPersonEvent({ ...event, fieldChanges: calculateFieldChanges(stored, changedValues) }) : [event];
}

async function createUnits(context: WriteContext, units: MissingUnit[]): Promise<void> {
  const updatedAt = context.now.toISOString();
  for (const { id, name, parentId } of units) {
    await saveUnit(context, id, { name, parentId, type: 'department', updatedAt });
  }
}

async function storePeople(context: WriteContext, rows: PlannedRow[]): Promise<void> {
  const people = rows.map(({ personId, stored, changedValues }) => ({ ...stored, ...changedValues, id: personId }));
  await upsertPeople(context, people);
  for (const row of rows) context.auditEvents.push(...listAuditEvents(row));

  const movedOrRenamedIds = rows
    .filter(({ stored, changedValues }) => stored && (changedValues.unitId || changedValues.fullName))
    .map((row) => row.personId);
  await markChildRecordsChanged(context, 'person', movedOrRenamedIds);

  for (const { personId, isActivation } of rows) {
    if (isActivation) await changeEmployment(context, personId, { status: 'active' });
  }
}

export function readImportFile(context: ReadContext, bytes: Buffer, options: ImportOptions): Promise<ParsedFile> {
  requirePermission(context.member, 'person:write');
  return parsePeopleFile(bytes, options, context.now);
}

export async function previewImport(
  context: ReadContext,
  file: ParsedFile,
  options: ImportOptions,
): Promise<Schemas['ImportReport']> {
  requirePermission(context.member, 'person:write');
  return buildReport(file, await planImport(context, file.rows, getMissingUnitPolicy(context.member, options)));
}

/** Plans again under the lock, because people and units can have changed since the preview. */
export async function applyImport(
  context: WriteContext,
  file: ParsedFile,
  options: ImportOptions,
): Promise<Schemas['ImportReport']> {
  requirePermission(context.member, 'person:write');
  const policy = getMissingUnitPolicy(context.member, options);
  const plan = await planImport(context, file.rows, policy);
  const report = buildReport(file, plan);
  const fieldErrors = listFieldErrors(report);
  if (fieldErrors.length > 0) throw new ValidationError(...fieldErrors);

  if (policy === 'create') await createUnits(context, plan.missingUnits);
  await storePeople(context, [...plan.new, ...plan.changed]);
  return report;
}

export function buildImportTemplate({ member }: ReadContext, language: Language): Workbook<never> {
  requirePermission(member, 'person:write');
  const columns = Object.values(COLUMN_TITLES).map((titles) => ({ title: titles[language], getValue: () => null }));
  return { sheetName: SHEET_NAMES[language], columns, rows: [] };
}
