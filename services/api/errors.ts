import type { Schemas } from '@/types/api';

/** The server answered with a problem document. */
export class ProblemError extends Error {
  constructor(
    readonly problem: Schemas['Problem'],
    readonly retryAfterMs = 0,
  ) {
    super(`${problem.status} ${problem.code}: ${problem.detail}`);
  }
}

/** No answer came from the server. The request may or may not have taken effect. */
export class ConnectionError extends Error {
  constructor(readonly reason: 'timeout' | 'unreachable') {
    super(`The request got no response from the server: ${reason}.`);
  }
}

export function hasErrorCode(error: unknown, code: Schemas['ErrorCode']): boolean {
  return error instanceof ProblemError && error.problem.code === code;
}

/** Whether repeating the same request, as the same user, would be refused again. */
export function isRefusal(error: unknown): error is ProblemError {
  return error instanceof ProblemError && error.problem.status < 500 && ![401, 408, 429].includes(error.problem.status);
}
