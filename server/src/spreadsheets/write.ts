import { PassThrough } from 'node:stream';
import { finished } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import type { Style, Worksheet } from 'exceljs';
import type { Request, Response } from 'express';
import type { Language } from '../api.js';

const DEFAULT_COLUMN_WIDTH = 20;
const ROWS_PER_EVENT_LOOP_TURN = 20;
const HEADER_STYLE: Partial<Style> = {
  font: { bold: true },
  fill: { type: 'pattern', pattern: 'solid', fgColor: { argb: 'FFE5F1FB' } },
};
const DATE_STYLE = { numFmt: 'dd.mm.yyyy' };
// Keeps a leading `=` from becoming a formula, and an ID a number, when the cell is edited.
const TEXT_STYLE = { numFmt: '@' };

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
  rows: Iterable<Row> | AsyncIterable<Row>;
}

export function getRequestedLanguage({ query }: Request, response: Response): Language {
  return query.language === 'en' || query.language === 'tr' ? query.language : response.locals.member.language;
}

/** The cell value of a `YYYY-MM-DD` date. */
export function toDateValue(date: string | null | undefined): Date | null {
  return date ? new Date(date) : null;
}

async function writeRows<Row>(worksheet: Worksheet, { columns, rows }: Workbook<Row>): Promise<void> {
  worksheet.columns = columns.map(({ title, width = DEFAULT_COLUMN_WIDTH }) => ({ header: title, width }));
  worksheet.getRow(1).eachCell((cell) => (cell.style = HEADER_STYLE));
  for await (const row of rows) {
    const sheetRow = worksheet.addRow(columns.map((column) => column.getValue(row)));
    sheetRow.eachCell((cell) => {
      if (typeof cell.value === 'string') cell.style = TEXT_STYLE;
      else if (cell.value instanceof Date) cell.style = DATE_STYLE;
    });
    sheetRow.commit();
    // Lets compression and other requests run.
    if (sheetRow.number % ROWS_PER_EVENT_LOOP_TURN === 0) await setImmediate();
  }
  worksheet.commit();
}

/** Sends a file with one sheet per entry of `sheets`. Only the compressed bytes accumulate in memory. */
export async function sendSheets<Row>(response: Response, fileName: string, sheets: Workbook<Row>[]): Promise<void> {
  // Loaded on first use, because it takes over 20 MB.
  const { default: excel } = await import('exceljs');
  const chunks: Buffer[] = [];
  const stream = new PassThrough().on('data', (chunk) => chunks.push(chunk));
  const writer = new excel.stream.xlsx.WorkbookWriter({ stream, useStyles: true });
  for (const sheet of sheets) {
    await writeRows(writer.addWorksheet(sheet.sheetName, { views: [{ state: 'frozen', ySplit: 1 }] }), sheet);
  }
  await writer.commit();
  await finished(stream);

  // Concatenating the chunks would hold a second copy of the file.
  const byteCount = chunks.reduce((count, chunk) => count + chunk.length, 0);
  response.attachment(`${fileName}.xlsx`).set('Content-Length', String(byteCount));
  for (const chunk of chunks) response.write(chunk);
  response.end();
}

export function sendWorkbook<Row>(response: Response, workbook: Workbook<Row>): Promise<void> {
  return sendSheets(response, workbook.sheetName, [workbook]);
}
