import type { Schemas } from '@/types/api';

export type Answer = Schemas['AuditQuestion']['answer'];
export type AnswerCounts = Record<Answer | 'unanswered' | 'total', number>;

/** In a half-done audit some questions have no answer yet. */
export function countAnswers(sections: { questions: { answer?: Answer }[] }[]): AnswerCounts {
  const questions = sections.flatMap((section) => section.questions);
  const counts = { pass: 0, fail: 0, notApplicable: 0, unanswered: 0, total: questions.length };
  for (const { answer } of questions) counts[answer ?? 'unanswered'] += 1;
  return counts;
}

/** The score that the server will store, for the screens and the PDF of an audit that has not reached it. */
export function calculateAuditScore({ pass, fail }: AnswerCounts): number | null {
  return pass + fail === 0 ? null : Math.floor((100 * pass) / (pass + fail));
}
