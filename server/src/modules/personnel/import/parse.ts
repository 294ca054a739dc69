import { setImmediate } from 'node:timers/promises';
import type { ErrorCode, Schemas } from '../../../api.js';
import { readSpreadsheet } from '../../../spreadsheets/read.js';
import {
  createRowLimitError,
  MAX_DATA_ROW_COUNT,
  type SheetRow,
  SpreadsheetError,
} from '../../../spreadsheets/sheet.js';
import { foldText } from '../../../utils/text.js';
import { STATUS_LABELS } from '../columns.js';
import { cleanCell, parseCell } from './cells.js';
import { findHeaderIndex, matchColumns, scoreHeader } from './headers.js';

type ImportField = Schemas['ImportField'];

export interface ParseOptions {
  encoding?: Schemas['TextEncoding'];
  columns?: ImportField[];
}

export interface RowError {
  field: ImportField;
  code: ErrorCode;
  value: string;
  otherRowNumber?: number;
}

export interface ParsedRow {
  rowNumber: number;
  /** Without the empty and the invalid cells. */
  values: Partial<Record<ImportField, string>>;
  errors: RowError[];
  /** A column that is not imported marks the person as a candidate, as an export's status column does. */
  isCandidate: boolean;
}

export interface ParsedFile extends Pick<Schemas['ImportReport'], 'sheetName' | 'columns' | 'missingFields'> {
  rows: ParsedRow[];
}

export const IMPORTED_FIELDS = [
  'fullName',
  'nationalId',
  'jobTitle',
  'unit',
  'hireDate',
  'birthDate',
  'phone',
  'email',
] as const;

const REQUIRED_FIELDS: ImportField[] = ['fullName', 'nationalId'];
const ROWS_PER_TICK = 500;
const EXAMPLE_ROW_COUNT = 20;
const CANDIDATE_LABELS = Object.values(STATUS_LABELS).map((labels) => foldText(labels.candidate));
const TOTAL_LABEL_PATTERN = /^((genel|ara|grand|sub) ?)?(toplam|totals?)\b/i;

/** A, B, ..., Z, AA, ... */
function getColumnLetters(index: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26 ? letter : getColumnLetters(Math.floor(index / 26) - 1) + letter;
}

function describeColumns(titles: string[], rows: SheetRow[], fields: ImportField[]): Schemas['ImportColumn'][] {
  const exampleRows = rows.slice(0, EXAMPLE_ROW_COUNT);
  const columns = titles.map((title, index) => ({
    title,
    field: fields[index] ?? 'ignored',
    example: exampleRows.map(({ cells }) => cleanCell(cells[index] ?? '')).find(Boolean) ?? '',
  }));
  return columns
    .slice(0, columns.findLastIndex(({ title, example }) => title || example) + 1)
    .map((column, index) => ({ ...column, title: column.title || getColumnLetters(index) }));
}

function listMissingFields(fields: ImportField[]): ImportField[] {
  const hasNameParts = fields.includes('firstName') && fields.includes('lastName');
  return REQUIRED_FIELDS.filter((field) => !fields.includes(field) && !(field === 'fullName' && hasNameParts));
}

/** False for a header repeated on each page, a total, and a row with nothing in the imported columns. */
function isPersonRow(cells: string[], titles: string[], fields: ImportField[]): boolean {
  if (/\d{3}\D?\d{3}/.test(cells[fields.indexOf('nationalId')] ?? '')) return true;
  const hasValue = fields.some((field, index) => field !== 'ignored' && cells[index] && cells[index] !== titles[index]);
  return hasValue && !cells.some((cell) => TOTAL_LABEL_PATTERN.test(cell));
}

function parseRow({ rowNumber, cells }: SheetRow, fields: ImportField[], currentYear: number): ParsedRow {
  const getText = (field: ImportField): string => cells[fields.indexOf(field)] ?? '';
  const fullName = getText('fullName') || `${getText('firstName')} ${getText('lastName')}`.trim();
  const isCandidate = cells.some(
    (cell, index) => fields[index] === 'ignored' && CANDIDATE_LABELS.includes(foldText(cell)),
  );
  const row: ParsedRow = { rowNumber, values: {}, errors: [], isCandidate };

  for (const field of IMPORTED_FIELDS) {
    const text = field === 'fullName' ? fullName : getText(field);
    if (!text && !REQUIRED_FIELDS.includes(field)) continue;
    const result = text ? parseCell(field, text, currentYear) : { code: 'import_value_missing' as const };
    if ('code' in result) row.errors.push({ field, code: result.code, value: text });
    else row.values[field] = result.value;
  }
  // An unquoted delimiter inside a cell shifts the following cells into the wrong columns.
  const extraCell = cells.slice(fields.length).find(Boolean);
  if (extraCell) row.errors.unshift({ field: 'ignored', code: 'import_extra_cells', value: extraCell });
  return row;
}

function markRepeatedIds(rows: ParsedRow[]): void {
  const rowNumbersById = new Map<string, number>();
  for (const { rowNumber, values, errors } of rows) {
    if (!values.nationalId) continue;
    const otherRowNumber = rowNumbersById.get(values.nationalId);
    if (otherRowNumber) {
      errors.push({
        field: 'nationalId',
        code: 'import_national_id_repeated',
        value: values.nationalId,
        otherRowNumber,
      });
    } else {
      rowNumbersById.set(values.nationalId, rowNumber);
    }
  }
}

async function parseRows(
  sheetRows: SheetRow[],
  titles: string[],
  fields: ImportField[],
  now: Date,
): Promise<ParsedRow[]> {
  const rows: ParsedRow[] = [];
  for (const [index, sheetRow] of sheetRows.entries()) {
    if (index % ROWS_PER_TICK === 0) await setImmediate();
    const cells = sheetRow.cells.map(cleanCell);
    if (isPersonRow(cells, titles, fields)) rows.push(parseRow({ ...sheetRow, cells }, fields, now.getUTCFullYear()));
  }
  if (rows.length > MAX_DATA_ROW_COUNT) throw createRowLimitError();
  markRepeatedIds(rows);
  return rows;
}

/** Everything that needs no database, so that it happens outside the organization's lock. */
export async function parsePeopleFile(bytes: Buffer, options: ParseOptions, now: Date): Promise<ParsedFile> {
  const sheet = await readSpreadsheet(bytes, options.encoding ?? 'utf-8', scoreHeader);
  if (sheet.rows.length > 0 && sheet.rows.every(({ cells }) => cells.length < 2)) {
    throw new SpreadsheetError('spreadsheet_unreadable', 'The file has one column; expected an .xlsx or CSV table.');
  }
  const headerIndex = findHeaderIndex(sheet.rows);
  const dataRows = sheet.rows.slice(headerIndex + 1);
  if (!dataRows[0]) throw new SpreadsheetError('spreadsheet_empty', 'The file has no data rows.');

  const titles = sheet.rows[headerIndex]?.cells.map(cleanCell) ?? dataRows[0].cells.map(() => '');
  const chosenFields = options.columns ?? matchColumns(titles);
  const fields = titles.map((_title, index) => chosenFields[index] ?? 'ignored');
  const missingFields = listMissingFields(fields);
  return {
    sheetName: sheet.name,
    columns: describeColumns(titles, dataRows, fields),
    missingFields,
    rows: missingFields.length > 0 ? [] : await parseRows(dataRows, titles, fields, now),
  };
}
