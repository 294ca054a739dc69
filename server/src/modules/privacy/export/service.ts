import { requirePermission } from '../../../access/permissions.js';
import { runTransaction } from '../../../database/queries.js';
import type { Runtime } from '../../../runtime.js';
import type { Workbook, WorkbookColumn } from '../../../spreadsheets/write.js';
import { addAuditEvent } from '../../../sync/audit.js';
import type { ReadContext } from '../../../sync/context.js';
import { getRecord } from '../../../sync/records.js';
import { executeWrite } from '../../../sync/write-path.js';
import { organizationType } from '../../organization/profile/queries.js';
import { type ExportRow, readExportRows } from './queries.js';

// Excel's limit is 32,767 UTF-16 code units, and a code point takes up to two.
const MAX_CELL_CODE_POINTS = 16_000;
const CELL_TEXT_PATTERN = new RegExp(`.{1,${MAX_CELL_CODE_POINTS}}`, 'gsu');

function splitIntoCells(value: unknown): (string | number)[] {
  if (value === null) return [];
  if (typeof value === 'number') return [value];
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return text.length <= MAX_CELL_CODE_POINTS ? [text] : (text.match(CELL_TEXT_PATTERN) ?? []);
}

/** One column per field, and continuation columns where a value is too long for one cell. */
async function buildColumns(rows: AsyncIterable<ExportRow>): Promise<WorkbookColumn<ExportRow>[]> {
  const cellCounts = new Map<string, number>();
  for await (const row of rows) {
    for (const [field, value] of Object.entries(row)) {
      cellCounts.set(field, Math.max(cellCounts.get(field) ?? 1, splitIntoCells(value).length));
    }
  }
  cellCounts.delete('orgId');
  return [...cellCounts].flatMap(([field, length]) =>
    Array.from({ length }, (_column, index) => ({
      title: index === 0 ? field : `${field} (${index + 1})`,
      getValue: (row: ExportRow) => splitIntoCells(row[field])[index] ?? null,
    })),
  );
}

async function buildSheets(context: ReadContext): Promise<Workbook<ExportRow>[]> {
  const sheets: Workbook<ExportRow>[] = [];
  for (const type of context.registry.recordTypes.values()) {
    const columns = await buildColumns(readExportRows(context, type));
    if (columns.length > 0) sheets.push({ sheetName: type.name, columns, rows: readExportRows(context, type) });
  }
  return sheets.sort((first, second) => first.sheetName.localeCompare(second.sheetName, 'en'));
}

/** Audits the export, and calls `writeSheets` while the snapshot that the sheets' rows come from is open. */
export async function exportOrganization(
  runtime: Runtime,
  context: ReadContext,
  writeSheets: (sheets: Workbook<ExportRow>[]) => Promise<void>,
): Promise<void> {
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
  await runTransaction(runtime.pool, 'snapshot', async (database) =>
    writeSheets(await buildSheets({ ...context, database })),
  );
}
