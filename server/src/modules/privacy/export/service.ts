import { requirePermission } from '../../../access/permissions.js';
import { runTransaction } from '../../../database/queries.js';
import type { Runtime } from '../../../runtime.js';
import type { Workbook, WorkbookColumn } from '../../../spreadsheets/write.js';
import { addAuditEvent } from '../../../sync/audit.js';
import type { ReadContext } from '../../../sync/context.js';
import { getRecord } from '../../../sync/records.js';
import { executeWrite } from '../../../sync/write-path.js';
import { organizationType } from '../../organization/profile/queries.js';
import { type ExportRow, listExportRows } from './queries.js';

// Excel's limit is 32,767 UTF-16 code units, and a code point takes up to two.
const MAX_CELL_CODE_POINTS = 16_000;
const CELL_TEXT_PATTERN = new RegExp(`.{1,${MAX_CELL_CODE_POINTS}}`, 'gsu');

function splitIntoCells(value: unknown): (string | number)[] {
  if (value === null) return [];
  if (typeof value === 'number') return [value];
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return text.length <= MAX_CELL_CODE_POINTS ? [text] : (text.match(CELL_TEXT_PATTERN) ?? []);
}

/** One column, and continuation columns if a value of `field` is too long for one cell. */
function buildFieldColumns(field: string, rows: ExportRow[]): WorkbookColumn<ExportRow>[] {
  const columnCount = rows.reduce((count, row) => Math.max(count, splitIntoCells(row[field]).length), 1);
  return Array.from({ length: columnCount }, (_column, index) => ({
    title: index === 0 ? field : `${field} (${index + 1})`,
    getValue: (row) => splitIntoCells(row[field])[index] ?? null,
  }));
}

async function buildSheets(context: ReadContext): Promise<Workbook<ExportRow>[]> {
  const sheets: Workbook<ExportRow>[] = [];
  for (const type of context.registry.recordTypes.values()) {
    const rows = await listExportRows(context, type);
    if (!rows[0]) continue;
    const fields = Object.keys(rows[0]).filter((field) => field !== 'orgId');
    sheets.push({ sheetName: type.name, columns: fields.flatMap((field) => buildFieldColumns(field, rows)), rows });
  }
  return sheets.sort((first, second) => first.sheetName.localeCompare(second.sheetName, 'en'));
}

/** Reads one consistent snapshot, and audits the export. */
export async function exportOrganization(runtime: Runtime, context: ReadContext): Promise<Workbook<ExportRow>[]> {
  const { member } = context;
  requirePermission(member, 'organization:export');
  await executeWrite(runtime, member, async (writeContext) =>
    addAuditEvent(
      writeContext,
      organizationType,
      await getRecord(writeContext, organizationType, member.orgId),
      'export',
    ),
  );
  return runTransaction(runtime.pool, 'snapshot', (database) => buildSheets({ ...context, database }));
}
