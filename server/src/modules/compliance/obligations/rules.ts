import type { Schemas } from '../../../api.js';
import { REGULATIONS } from '../../../regulations.js';
import { addToCalendarDate } from '../../../utils/dates.js';
import type { PeriodicRecord, TotalName, UnitTotal } from './queries.js';

type Obligation = Schemas['Obligation'];
type CountedKind = Extract<TotalName, Obligation['kind']>;

interface WorkplaceFacts {
  hazardClass: Schemas['Workplace']['hazardClass'];
  totals: UnitTotal[];
  records: PeriodicRecord[];
  today: string;
}

const MONTHS_PER_YEAR = 12;
const PREVIOUS_MONTH_TOTALS = {
  specialistMinutes: 'previousSpecialistMinutes',
  physicianMinutes: 'previousPhysicianMinutes',
} as const;

export function sumTotals(totals: UnitTotal[], name: TotalName): number {
  return totals.reduce((sum, total) => (total.name === name ? sum + total.value : sum), 0);
}

function buildObligation(kind: Obligation['kind'], required: number, actual: number): Obligation {
  return { kind, required, actual, status: actual >= required ? 'met' : 'missing' };
}

function evaluateCount({ totals }: WorkplaceFacts, kind: CountedKind, required: number): Obligation {
  return buildObligation(kind, required, sumTotals(totals, kind));
}

/** Earliest expiry first. A renewal date that the user entered can shorten the legal period, and cannot extend it. */
function listExpiries(
  { records }: WorkplaceFacts,
  kind: PeriodicRecord['kind'],
  periodMonths: number,
): { recordId: string; validUntil: string }[] {
  return records
    .filter((record) => record.kind === kind)
    .map(({ id, date, renewAt }) => {
      const legalLimit = addToCalendarDate(date, periodMonths, 'month');
      return { recordId: id, validUntil: renewAt && renewAt < legalLimit ? renewAt : legalLimit };
    })
    .sort((first, second) => first.validUntil.localeCompare(second.validUntil));
}

/** A workplace needs one document, and each unit that has its own must keep it current. */
function evaluateDocuments(facts: WorkplaceFacts, kind: 'riskAnalysis' | 'emergencyPlan'): Obligation {
  // The lowest class has the longest period, which no workplace may exceed.
  const { riskReviewYears } = REGULATIONS.hazardClasses[facts.hazardClass ?? 'low'];
  const expiries = listExpiries(facts, kind, riskReviewYears * MONTHS_PER_YEAR);
  const currentCount = expiries.filter(({ validUntil }) => validUntil >= facts.today).length;
  return { ...buildObligation(kind, Math.max(1, expiries.length), currentCount), ...expiries[0] };
}

function evaluateDrill(facts: WorkplaceFacts): Obligation {
  const newest = listExpiries(facts, 'drill', REGULATIONS.drillIntervalMonths).at(-1);
  return { ...buildObligation('drill', 1, newest && newest.validUntil >= facts.today ? 1 : 0), ...newest };
}

function evaluateMinutes(
  facts: WorkplaceFacts,
  kind: keyof typeof PREVIOUS_MONTH_TOTALS,
  minutesPerEmployee: number,
): Obligation {
  const { totals } = facts;
  const obligation = evaluateCount(facts, kind, sumTotals(totals, 'employees') * minutesPerEmployee);
  const isPreviousMonthMet =
    sumTotals(totals, PREVIOUS_MONTH_TOTALS[kind]) >= sumTotals(totals, 'previousEmployees') * minutesPerEmployee;
  return obligation.status === 'missing' && isPreviousMonthMet ? { ...obligation, status: 'pending' } : obligation;
}

function listHazardClassObligations(facts: WorkplaceFacts, employeeCount: number): Obligation[] {
  if (!facts.hazardClass) return [];
  const rules = REGULATIONS.hazardClasses[facts.hazardClass];
  const teamSize = Math.ceil(employeeCount / rules.employeesPerTeamMember);
  return [
    evaluateCount(facts, 'firefightingTeam', teamSize),
    evaluateCount(facts, 'rescueTeam', teamSize),
    evaluateCount(facts, 'protectionTeam', teamSize),
    evaluateCount(facts, 'firstAidTeam', Math.ceil(employeeCount / rules.employeesPerFirstAider)),
    evaluateMinutes(facts, 'specialistMinutes', rules.specialistMinutesPerEmployee),
    evaluateMinutes(facts, 'physicianMinutes', rules.physicianMinutesPerEmployee),
  ];
}

/** Omits an obligation that requires nothing at the workplace's head count. */
export function calculateObligations(facts: WorkplaceFacts): Obligation[] {
  const employeeCount = sumTotals(facts.totals, 'employees');
  const identifiedEmployeeCount = sumTotals(facts.totals, 'identifiedEmployees');
  const band = REGULATIONS.representativeBands.findLast(({ minEmployeeCount }) => employeeCount >= minEmployeeCount);
  return [
    evaluateDocuments(facts, 'riskAnalysis'),
    evaluateDocuments(facts, 'emergencyPlan'),
    evaluateDrill(facts),
    evaluateCount(facts, 'basicTraining', identifiedEmployeeCount),
    evaluateCount(facts, 'examination', identifiedEmployeeCount),
    evaluateCount(facts, 'employeeRepresentative', band?.representativeCount ?? 0),
    evaluateCount(facts, 'safetyCommitteeMember', employeeCount >= REGULATIONS.committeeMinEmployeeCount ? 1 : 0),
    ...listHazardClassObligations(facts, employeeCount),
  ].filter(({ required }) => required > 0);
}
