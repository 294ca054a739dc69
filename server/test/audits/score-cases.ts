/** Answers and their score. The app, which scores an audit before it is synced, is tested against the same cases. */
export const SCORE_CASES: [('pass' | 'fail' | 'notApplicable')[], number | null][] = [
  [['pass', 'pass', 'pass', 'fail'], 75],
  [['pass', 'fail', 'notApplicable', 'notApplicable'], 50],
  [['pass', 'pass', 'fail'], 66],
  [['fail'], 0],
  [['notApplicable'], null],
];
