import { requirePermission } from '../../../access/permissions.js';
import type { Language, Schemas } from '../../../api.js';
import { toDateValue, type Workbook } from '../../../spreadsheets/write.js';
import type { ReadContext } from '../../../sync/context.js';
import { getCalendarDate } from '../../../utils/dates.js';
import { REGISTER_LABELS } from './labels.js';
import { listRegisterRows, type RegisterRow } from './queries.js';

export async function buildActionWorkbook(
  context: ReadContext,
  module: Schemas['ServiceModule'],
  language: Language,
): Promise<Workbook<RegisterRow>> {
  const { member } = context;
  requirePermission(member, `${module}Action:read`);
  const { sheetName, titles, values } = REGISTER_LABELS[language];
  return {
    sheetName,
    rows: await listRegisterRows(context, module),
    columns: [
      { title: titles.description, width: 60, getValue: (row) => row.description },
      { title: titles.status, getValue: (row) => values[row.status] },
      { title: titles.owner, getValue: (row) => row.ownerName },
      { title: titles.dueAt, getValue: (row) => toDateValue(row.dueAt) },
      { title: titles.priority, getValue: (row) => values[row.priority] },
      { title: titles.kind, getValue: (row) => values[row.kind] },
      { title: titles.source, getValue: (row) => row.sourceType && values[row.sourceType] },
      { title: titles.unit, getValue: (row) => row.unitName },
      { title: titles.creator, getValue: (row) => row.creatorName },
      {
        title: titles.createdAt,
        getValue: (row) => toDateValue(getCalendarDate(new Date(row.createdAt), member.timeZone)),
      },
      { title: titles.completedAt, getValue: (row) => toDateValue(row.completedAt) },
      { title: titles.closedAt, getValue: (row) => toDateValue(row.closedAt) },
    ],
  };
}
