import { foldText } from '../../../utils/text.js';
import type { Employment } from './queries.js';

function splitName(fullName: string): string[] {
  return foldText(fullName).match(/[^\s,.]+/g) ?? [];
}

/** Whether the first word of either name occurs in the other. A surname can change, and relatives share it. */
export function hasSameGivenName(firstFullName: string, secondFullName: string): boolean {
  const firstWords = splitName(firstFullName);
  const secondWords = splitName(secondFullName);
  return secondWords.includes(firstWords[0] ?? '') || firstWords.includes(secondWords[0] ?? '');
}

/** Whether a hire request opened the file, and its person has never been employed. */
export function isCandidateFile({ status, terminationDate }: Pick<Employment, 'status' | 'terminationDate'>): boolean {
  return status === 'candidate' && terminationDate === null;
}

/** False for an unchanged `hireDate`, so that a file with such stored dates stays editable. */
export function isHireMovedPastTermination(
  stored: Pick<Employment, 'hireDate' | 'terminationDate'>,
  hireDate: string | null | undefined,
): boolean {
  if (!hireDate || !stored.terminationDate) return false;
  return hireDate !== stored.hireDate && hireDate > stored.terminationDate;
}
