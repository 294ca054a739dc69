import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { CsvError, type Info, type Options, parse } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import type { Schemas } from '../api.js';
import {
  createRowLimitError,
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
  type ScoreRows,
  type Sheet,
  type SheetRow,
  SpreadsheetError,
} from './sheet.js';

const DELIMITERS = [';', '\t', ',', '|'];
const CHUNK_LENGTH = 32_768;
const SAMPLE_ROW_COUNT = 50;
const PARSER_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  ltrim: true,
};

// A decoder accepts these, but no correctly decoded list of people holds them.
const GARBLED_TEXT_PATTERNS = [
  // UTF-16 read as an 8-bit encoding, and letters that an earlier conversion lost.
  /[\0\u0080-\u009f\ufffd]/,
  // UTF-8 read as Windows-1254: ı becomes Ä±, and ş becomes ÅŸ.
  /[ÃÄÅÑØÙ][¡-¿ŒœŠšŸ‡–]|^ï»¿/,
  // An 8-bit encoding read as UTF-16 has no ASCII character left.
  /^\P{ASCII}{20}/u,
];

function decodeText(bytes: Buffer, encoding: Schemas['TextEncoding']): string {
  const encodingError = new SpreadsheetError(
    'wrong_encoding',
    `The file is not ${encoding} text. Set the encoding parameter to utf-8, windows-1254 or utf-16.`,
  );
  let text: string;
  try {
    text = new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw encodingError;
  }
  if (GARBLED_TEXT_PATTERNS.some((pattern) => pattern.test(text))) throw encodingError;
  return text;
}

/** The delimiter with the best score, and then the one that splits the most rows. */
function chooseDelimiter(text: string, scoreRows: ScoreRows): string | undefined {
  const candidates = DELIMITERS.map((delimiter) => {
    // The sample can end inside a quoted cell.
    const options = { ...PARSER_OPTIONS, delimiter, to: SAMPLE_ROW_COUNT, skip_records_with_error: true };
    const rows = parseSync(text.slice(0, CHUNK_LENGTH), options).map((cells, index) => ({
      rowNumber: index + 1,
      cells,
    }));
    return { delimiter, score: scoreRows(rows), splitRowCount: rows.filter((row) => row.cells.length > 1).length };
  });
  candidates.sort((first, second) => second.score - first.score || second.splitRowCount - first.splitRowCount);
  return candidates[0]?.delimiter;
}

/** Yields to the event loop between chunks, so that other requests are answered while a large file is parsed. */
async function* splitIntoChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += CHUNK_LENGTH) {
    yield bytes.subarray(start, start + CHUNK_LENGTH);
    await setImmediate();
  }
}

async function collectRows(records: AsyncIterable<{ record: string[]; info: Info }>): Promise<SheetRow[]> {
  const rows: SheetRow[] = [];
  for await (const { record, info } of records) {
    rows.push({ rowNumber: info.records + info.empty_lines, cells: record.slice(0, MAX_COLUMN_COUNT) });
  }
  return rows;
}

export async function readCsv(bytes: Buffer, encoding: Schemas['TextEncoding'], scoreRows: ScoreRows): Promise<Sheet> {
  const text = decodeText(bytes, encoding);
  const parser = parse({
    ...PARSER_OPTIONS,
    delimiter: chooseDelimiter(text, scoreRows),
    info: true,
    on_record(record, { records: recordCount }) {
      if (recordCount > MAX_ROW_COUNT) throw createRowLimitError();
      return record;
    },
  });
  try {
    const rows = await pipeline(splitIntoChunks(Buffer.from(text)), parser, collectRows);
    return { name: null, rows: rows.filter(({ cells }) => cells.some((cell) => cell.trim() !== '')) };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const rowNumber = parser.info.records + parser.info.empty_lines + 1;
    throw new SpreadsheetError('spreadsheet_unclosed_quote', `Row ${rowNumber} is malformed CSV: ${error.code}.`);
  }
}
