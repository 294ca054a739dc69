import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { createRowLimitError, MAX_COLUMN_COUNT, MAX_ROW_COUNT, type Sheet, SpreadsheetError } from './sheet.js';

const WORKER_URL = new URL('./workbook-worker.js', import.meta.url);
const MAX_UNPACKED_BYTE_COUNT = 100 * 1024 * 1024;
const MAX_WORKER_HEAP_MB = 1024;
const WORKER_TIMEOUT_MS = 60_000;

export interface WorkerInput {
  bytes: Uint8Array;
  maxUnpackedByteCount: number;
  maxRowCount: number;
  maxColumnCount: number;
}

export type WorkerResult = Sheet[] | 'tooLarge' | 'tooManyRows' | 'unreadable';

async function runWorker(workerData: WorkerInput): Promise<WorkerResult> {
  const worker = new Worker(WORKER_URL, { workerData, resourceLimits: { maxOldGenerationSizeMb: MAX_WORKER_HEAP_MB } });
  try {
    const [result] = await once(worker, 'message', { signal: AbortSignal.timeout(WORKER_TIMEOUT_MS) });
    return result;
  } catch (error) {
    const code = error instanceof Error && 'code' in error ? error.code : undefined;
    if (code === 'ERR_WORKER_OUT_OF_MEMORY' || code === 'ABORT_ERR') return 'tooLarge';
    throw error;
  } finally {
    await worker.terminate();
  }
}

/** Resolves to the sheets that have rows. The XML parser is synchronous, so it runs in a worker thread. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  const result = await runWorker({
    bytes,
    maxUnpackedByteCount: MAX_UNPACKED_BYTE_COUNT,
    maxRowCount: MAX_ROW_COUNT,
    maxColumnCount: MAX_COLUMN_COUNT,
  });
  switch (result) {
    case 'tooLarge':
      throw new SpreadsheetError('spreadsheet_too_large', 'The workbook exceeds the limit of 100 MB unpacked.');
    case 'tooManyRows':
      throw createRowLimitError();
    case 'unreadable':
      throw new SpreadsheetError(
        'spreadsheet_unreadable',
        'The file is a ZIP archive, but not a valid .xlsx workbook.',
      );
    default:
      return result;
  }
}
