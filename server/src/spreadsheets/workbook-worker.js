// JavaScript with checked JSDoc types: Node 20 starts a worker thread without the TypeScript loader of dev and tests.
/** @import { SheetRow } from './sheet.js' */
/** @import { WorkerInput, WorkerResult } from './read-workbook.js' */
import { Buffer } from 'node:buffer';
import { parentPort, workerData } from 'node:worker_threads';
import { unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';

/**
 * Reads only the archive's directory.
 * @param {Uint8Array} bytes
 */
function countUnpackedBytes(bytes) {
  let byteCount = 0;
  unzipSync(bytes, {
    filter: ({ size, originalSize }) => {
      byteCount += Math.max(size, originalSize);
      return false;
    },
  });
  return byteCount;
}

/** @param {unknown} value */
function formatCell(value) {
  return value instanceof Date ? (value.toJSON() ?? '').slice(0, 10) : String(value ?? '');
}

/**
 * @param {unknown[][]} data
 * @param {number} maxColumnCount
 * @returns {SheetRow[]}
 */
function listRows(data, maxColumnCount) {
  return data.flatMap((values, index) => {
    const cells = values.slice(0, maxColumnCount).map(formatCell);
    return cells.some(Boolean) ? { rowNumber: index + 1, cells } : [];
  });
}

/**
 * @param {WorkerInput} input
 * @returns {Promise<WorkerResult>}
 */
async function readSheets({ bytes, maxUnpackedByteCount, maxRowCount, maxColumnCount }) {
  if (countUnpackedBytes(bytes) > maxUnpackedByteCount) return 'tooLarge';
  // fflate cuts each entry at its declared size, so the repacked archive keeps the limit even if the directory is false.
  const archive = zipSync(unzipSync(bytes), { level: 0 });
  const sheets = (await readExcelFile(Buffer.from(archive)))
    .map(({ sheet, data }) => ({ name: sheet, rows: listRows(data, maxColumnCount) }))
    .filter(({ rows }) => rows.length > 0);
  return sheets.some(({ rows }) => rows.length > maxRowCount) ? 'tooManyRows' : sheets;
}

// The libraries report a malformed archive or XML part with assorted error types.
parentPort?.postMessage(await readSheets(workerData).catch(() => 'unreadable'));
