import type { inspection } from '@/locales/en/inspection';
import { translateKey } from '@/locales/i18n';
import type { Content, Markup } from '@/services/reports/html';
import { renderTable } from '@/services/reports/layout';
import { formatDate } from '@/utils/format';

export function renderColumns(
  columns: (keyof typeof inspection.columns)[],
  rows: Content[][],
  widthPercents?: number[],
): Markup {
  const headers = columns.map((column) => translateKey(`inspection.columns.${column}`));
  return renderTable(headers, rows, widthPercents);
}

export function renderDate(dateOrInstant: string | null | undefined): Content {
  return dateOrInstant && formatDate(dateOrInstant);
}
