import type { Schemas } from '../../../api.js';
import { truncateText } from '../../../utils/text.js';
import type { UnitDirectory } from '../unit-directory.js';
import { IMPORTED_FIELDS, type ParsedFile, type ParsedRow } from './parse.js';
import type { ImportPlan, PlannedRow } from './plan.js';

const MAX_LISTED_ROW_COUNT = 100;
const MAX_QUOTED_LENGTH = 60;

function shortenCell(text: string): string {
  return truncateText(text.slice(0, 2 * MAX_QUOTED_LENGTH), MAX_QUOTED_LENGTH);
}

function describeChanges(
  { rowNumber, values, stored, changedValues }: PlannedRow,
  units: UnitDirectory,
): Schemas['ImportRow'] {
  const before = { ...stored, unit: units.findLabel(stored?.unitId ?? null) };
  const after = { ...changedValues, unit: changedValues.unitId && values.unit };
  const changes = IMPORTED_FIELDS.flatMap((field) => {
    const to = after[field];
    return to ? { field, from: before[field] ?? null, to } : [];
  });
  return { rowNumber, fullName: values.fullName ?? '', changes, errors: [] };
}

function describeErrors(
  { rowNumber, values, errors }: ParsedRow,
  columns: Schemas['ImportColumn'][],
): Schemas['ImportRow'] {
  function getColumnTitle(field: Schemas['ImportField']): string {
    // An extra cell has no column of its own, and a full name can come from two.
    if (field === 'ignored') return `${columns.at(-1)?.title} →`;
    const sourceFields = field === 'fullName' ? ['fullName', 'firstName'] : [field];
    return columns.find((column) => sourceFields.includes(column.field))?.title ?? '';
  }

  return {
    rowNumber,
    fullName: values.fullName ?? '',
    changes: [],
    errors: errors.map((error) => ({ ...error, column: getColumnTitle(error.field), value: shortenCell(error.value) })),
  };
}

function buildGroup<Row>(rows: Row[], describeRow: (row: Row) => Schemas['ImportRow']): Schemas['ImportRowGroup'] {
  return { count: rows.length, rows: rows.slice(0, MAX_LISTED_ROW_COUNT).map(describeRow) };
}

export function buildReport(file: ParsedFile, plan: ImportPlan): Schemas['ImportReport'] {
  const columns = file.columns.map(({ title, field, example }) => ({
    title: shortenCell(title),
    field,
    example: shortenCell(example),
  }));
  return {
    sheetName: file.sheetName,
    columns,
    missingFields: file.missingFields,
    missingUnits: plan.missingUnits.map((unit) => unit.text),
    new: buildGroup(plan.new, (row) => describeChanges(row, plan.directory)),
    changed: buildGroup(plan.changed, (row) => describeChanges(row, plan.directory)),
    faulty: buildGroup(plan.faulty, (row) => describeErrors(row, columns)),
    unchangedCount: plan.unchangedCount,
  };
}

/** The reasons to refuse the import, if any. */
export function listFieldErrors({ missingFields, faulty }: Schemas['ImportReport']): Schemas['FieldError'][] {
  const columnErrors = missingFields.map((field): Schemas['FieldError'] => ({
    field: 'columns',
    code: 'import_column_missing',
    message: `has no ${field} column`,
  }));
  const rowErrors = faulty.rows.flatMap(({ rowNumber, errors }) =>
    errors.map(({ field, column, code, otherRowNumber }) => ({
      field: `rows.${rowNumber}.${field}`,
      code,
      message: `row ${rowNumber}, column "${column}": ${otherRowNumber ? `repeats row ${otherRowNumber}` : code}`,
    })),
  );
  return [...columnErrors, ...rowErrors];
}
