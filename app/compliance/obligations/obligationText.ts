import { translateKey } from '@/locales/i18n';
import type { Obligation, Workplace } from '@/models/obligations';
import type { Schemas } from '@/types/api';
import { formatDate } from '@/utils/format';
import { joinParts } from '@/utils/text';

export function getWorkplaceName({ name }: Workplace): string {
  return name ?? translateKey('shell.newOrganization');
}

export function describeWorkplace({ hazardClass, employeeCount }: Workplace): string {
  return joinParts(
    hazardClass && translateKey(`organization.hazardClasses.${hazardClass}`),
    translateKey('obligations.employeeCount', { count: employeeCount }),
  );
}

/** The rule with the figures of the workplace's hazard class. */
export function describeRule(
  { kind }: Obligation,
  { hazardClass }: Workplace,
  regulations: Schemas['Regulations'],
): string {
  const { drillIntervalMonths, committeeMinEmployeeCount, hazardClasses } = regulations;
  const figures = { drillIntervalMonths, committeeMinEmployeeCount, ...hazardClasses[hazardClass ?? 'low'] };
  return translateKey(`obligations.kinds.${kind}.rule`, figures);
}

/** Actual against required, such as "3 of 4 people". */
export function describeProgress({ kind, required, actual, status, validUntil }: Obligation): string {
  const dateKey = status === 'met' ? 'obligations.validUntil' : 'obligations.expiredOn';
  const isMonthly = kind === 'specialistMinutes' || kind === 'physicianMinutes';
  return joinParts(
    translateKey(`obligations.kinds.${kind}.progress`, { required, actual }),
    validUntil && translateKey(dateKey, { date: formatDate(validUntil) }),
    isMonthly && status === 'missing' && translateKey('obligations.previousMonthShort'),
  );
}

export function formatDisclaimer({ checkedOn }: Schemas['Regulations']): string {
  return translateKey('obligations.disclaimer', { month: formatDate(`${checkedOn}-01`, 'MMMM YYYY') });
}
