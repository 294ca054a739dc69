import type { ErrorCode } from '../api.js';
import { ApiError } from '../http/errors.js';

export const MAX_DATA_ROW_COUNT = 50_000;
/** Leaves room for title, header and total rows. */
export const MAX_ROW_COUNT = MAX_DATA_ROW_COUNT + 1000;
/** Further columns are dropped. */
export const MAX_COLUMN_COUNT = 200;

export interface SheetRow {
  /** From 1, counting blank rows, as a spreadsheet program shows it. */
  rowNumber: number;
  /** A date cell is `YYYY-MM-DD`. */
  cells: string[];
}

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  /** Without the blank rows. */
  rows: SheetRow[];
}

/** How well the first rows of a sheet fit the caller's columns. It selects a workbook's sheet and a CSV's delimiter. */
export type ScoreRows = (rows: SheetRow[]) => number;

/** The file as a whole is refused. */
export class SpreadsheetError extends ApiError {
  constructor(code: ErrorCode, message: string) {
    super(code === 'spreadsheet_too_large' ? 413 : 422, code, message);
  }
}

export function createRowLimitError(): SpreadsheetError {
  return new SpreadsheetError('spreadsheet_too_many_rows', `The file exceeds the limit of ${MAX_DATA_ROW_COUNT} rows.`);
}
