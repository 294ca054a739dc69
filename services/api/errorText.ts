import { findFeatureText, translate } from '@/locales/i18n';
import type { Schemas } from '@/types/api';
import { ConnectionError, ProblemError } from './errors';

export function describeErrorCode(code: Schemas['ErrorCode']): string {
  return findFeatureText(`errors.${code}`) ?? translate('common.unexpectedError');
}

export function describeProblem(problem: Schemas['Problem']): string {
  return describeErrorCode(problem.errors?.[0]?.code ?? problem.code);
}

/** Any failure in the user's words. */
export function describeError(error: unknown): string {
  if (error instanceof ProblemError) return describeProblem(error.problem);
  if (error instanceof ConnectionError) return translate(`common.connection.${error.reason}`);
  return translate('common.unexpectedError');
}
