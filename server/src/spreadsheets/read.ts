import { fileTypeFromBuffer } from 'file-type';
import type { Schemas } from '../api.js';
import { readCsv } from './read-csv.js';
import { readWorkbook } from './read-workbook.js';
import { type ScoreRows, type Sheet, SpreadsheetError } from './sheet.js';

const MAX_FILE_BYTE_COUNT = 10 * 1024 * 1024;
// Signatures of two or three bytes, which text can start with too. The UTF-16 byte order mark passes for MPEG audio.
const UNRELIABLE_EXTENSIONS = ['mp1', 'mp2', 'mp3', 'aac', 'bmp', 'exe', 'mts'];

/** Reads the sheet of an .xlsx or CSV file that `scoreRows` rates highest. `encoding` applies to CSV. */
export async function readSpreadsheet(
  bytes: Buffer,
  encoding: Schemas['TextEncoding'],
  scoreRows: ScoreRows,
): Promise<Sheet> {
  if (bytes.length > MAX_FILE_BYTE_COUNT) {
    throw new SpreadsheetError('spreadsheet_too_large', `The file has ${bytes.length} bytes; the limit is 10 MB.`);
  }
  if (bytes.toString('latin1', 0, 4) === 'PK\x03\x04') {
    const [sheet] = (await readWorkbook(bytes)).toSorted(
      (first, second) => scoreRows(second.rows) - scoreRows(first.rows),
    );
    return sheet ?? { name: null, rows: [] };
  }

  // The detector throws on a truncated container.
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  if (type?.ext === 'cfb') {
    throw new SpreadsheetError('spreadsheet_legacy_format', 'The file is .xls or encrypted; expected .xlsx or CSV.');
  }
  if (type && !UNRELIABLE_EXTENSIONS.includes(type.ext)) {
    throw new SpreadsheetError('spreadsheet_unreadable', `The file is ${type.mime}; expected .xlsx or CSV.`);
  }
  return readCsv(bytes, encoding, scoreRows);
}
