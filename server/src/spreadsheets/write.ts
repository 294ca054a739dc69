import type { Request, Response } from 'express';
import writeExcelFile, { type Cell } from 'write-excel-file/node';
import type { Language } from '../api.js';

const DEFAULT_COLUMN_WIDTH = 20;

type CellValue = string | number | Date | null;

export interface WorkbookColumn<Row> {
  title: string;
  /** In characters. */
  width?: number;
  /** A Date is written as its UTC calendar date. */
  getValue(row: Row): CellValue;
}

export interface Workbook<Row> {
  sheetName: string;
  columns: WorkbookColumn<Row>[];
  rows: Row[];
}

export function getRequestedLanguage({ query }: Request, response: Response): Language {
  return query.language === 'en' || query.language === 'tr' ? query.language : response.locals.member.language;
}

/** The cell value of a `YYYY-MM-DD` date. */
export function toDateValue(date: string | null | undefined): Date | null {
  return date ? new Date(date) : null;
}

function createCell(value: CellValue): Cell {
  if (value instanceof Date) return { value, type: Date, format: 'dd.mm.yyyy' };
  // The text format keeps a leading `=` from becoming a formula, and an ID a number, when the cell is edited.
  return typeof value === 'string' ? { value, type: String, format: '@' } : value;
}

/** Sends a file with one sheet per entry of `sheets`, each with a frozen header row. */
export async function sendSheets<Row>(response: Response, fileName: string, sheets: Workbook<Row>[]): Promise<void> {
  const bytes = await writeExcelFile(
    sheets.map(({ sheetName, columns, rows }) => ({
      sheet: sheetName,
      stickyRowsCount: 1,
      columns: columns.map(({ width = DEFAULT_COLUMN_WIDTH }) => ({ width })),
      data: [
        columns.map(({ title }): Cell => ({ value: title, fontWeight: 'bold', backgroundColor: '#e5f1fb' })),
        ...rows.map((row) => columns.map((column) => createCell(column.getValue(row)))),
      ],
    })),
  ).toBuffer();
  response.attachment(`${fileName}.xlsx`).send(bytes);
}

export function sendWorkbook<Row>(response: Response, workbook: Workbook<Row>): Promise<void> {
  return sendSheets(response, workbook.sheetName, [workbook]);
}
