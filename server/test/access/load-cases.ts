import { readdirSync } from 'node:fs';
import type { AccessCases } from './matrix.js';

const CASE_DIRECTORY = new URL('cases/', import.meta.url);

/** Pairs of file name and cases. */
export const CASE_FILES = await Promise.all(
  readdirSync(CASE_DIRECTORY).map(async (fileName): Promise<[string, AccessCases]> => {
    return [`cases/${fileName}`, (await import(new URL(fileName, CASE_DIRECTORY).href)).default];
  }),
);
