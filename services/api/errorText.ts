import { findFeatureText, translateKey } from '@/locales/i18n';
import type { Schemas } from '@/types/api';
import { ConnectionError, ProblemError } from './errors';

export function describeErrorCode(code: Schemas['ErrorCode']): string {
  return findFeatureText(`errors.${code}`) ?? translateKey('common.unexpectedError');
}

export function describeProblem(problem: Schemas['Problem']): string {
  return describeErrorCode(problem.errors?.[0]?.code ?? problem.code);
}

/** Any failure in the user's words. */
export function describeError(error: unknown): string {
  if (error instanceof ProblemError) return describeProblem(error.problem);
  if (error instanceof ConnectionError) return translateKey(`common.connection.${error.reason}`);
  return translateKey('common.unexpectedError');
}
