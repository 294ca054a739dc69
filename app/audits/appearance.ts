import { translateKey } from '@/locales/i18n';
import { countAnswers } from '@/models/auditAnswers';
import { countQuestions } from '@/models/checklists';
import type { Schemas } from '@/types/api';
import { joinParts } from '@/utils/text';

export const ANSWERS = ['pass', 'fail', 'notApplicable'] as const;

export const ANSWER_APPEARANCE = {
  pass: { icon: 'checkmark', tone: 'success' },
  fail: { icon: 'close', tone: 'danger' },
  notApplicable: { icon: 'remove', tone: 'neutral' },
} as const;

export const RESULT_APPEARANCE = {
  pass: { icon: 'checkmark-circle-outline', tone: 'success' },
  findings: { icon: 'alert-circle-outline', tone: 'warning' },
} as const;

export function getScoreTone(score: number): 'success' | 'warning' | 'danger' {
  if (score >= 80) return 'success';
  return score >= 50 ? 'warning' : 'danger';
}

/** 12 questions · Monthly */
export function describeChecklist({ sections, intervalMonths }: Schemas['ChecklistFields']): string {
  return joinParts(
    translateKey('audits.checklists.questionCount', { count: countQuestions(sections) }),
    intervalMonths ? translateKey('audits.checklists.interval', { count: intervalMonths }) : null,
  );
}

/** 7 of 12 answered */
export function describeProgress(sections: Schemas['AuditSection'][]): string {
  const { total, unanswered } = countAnswers(sections);
  return translateKey('audits.answeredCount', { answeredCount: total - unanswered, total });
}

/** Questions are numbered from 1 across all sections. */
export function getQuestionNumber(
  sections: { questions: unknown[] }[],
  sectionIndex: number,
  questionIndex: number,
): number {
  return countQuestions(sections.slice(0, sectionIndex)) + questionIndex + 1;
}

/** 9 passed · 2 failed · 1 N/A */
export function describeAnswers(sections: Schemas['AuditSection'][]): string {
  const counts = countAnswers(sections);
  return joinParts(
    ...ANSWERS.map(
      (answer) => counts[answer] > 0 && translateKey(`audits.answerCounts.${answer}`, { count: counts[answer] }),
    ),
  );
}
