import dayjs from 'dayjs';
import sql from 'sql-template-tag';
import type { Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas, ServiceModule } from '@/types/api';
import { addToDate } from '@/utils/dates';
import { formatFieldValue } from './recordText';
import { findWorkplaceHeadCounts } from './workplaces';
import { buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export type Contract = LocalRecord<'contract'>;
type ContractTerms = Pick<
  Contract,
  'startAt' | 'endAt' | 'monthlyMinutes' | 'deliveredMinutes' | 'proratedMinutes' | 'syncState'
>;

export interface MonthMinutes {
  firstDate: string;
  deliveredMinutes: number;
  owedMinutes: number;
}

const CONTRACTS: Collection<'contract'> = { type: 'contract', path: '/contracts' };

export function getContractState({ startAt, endAt }: ContractTerms, today: string): 'upcoming' | 'active' | 'ended' {
  if (today < startAt) return 'upcoming';
  return today <= endAt ? 'active' : 'ended';
}

export function formatContractKind(kind: string): string {
  return formatFieldValue('contract', kind, {});
}

/** For the month of `date`. Null until the server has calculated the minutes of the contract's current terms. */
export function findMonthMinutes(contract: ContractTerms, date: string): MonthMinutes | null {
  if (contract.syncState !== 'synced' || !contract.proratedMinutes) return null;
  const month = dayjs(date).format('YYYY-MM');
  return {
    firstDate: `${month}-01`,
    deliveredMinutes: contract.deliveredMinutes[month] ?? 0,
    owedMinutes: contract.proratedMinutes[month] ?? contract.monthlyMinutes,
  };
}

/** The months of the term up to `today`, newest first. */
export function listContractMonths(contract: ContractTerms, today: string): MonthMinutes[] {
  const months: MonthMinutes[] = [];
  let date = today < contract.endAt ? today : contract.endAt;
  while (date >= contract.startAt) {
    const month = findMonthMinutes(contract, date);
    if (!month) return [];
    months.push(month);
    date = addToDate(month.firstDate, -1, 'day');
  }
  return months;
}

/** Running contracts first, by the nearest end, then the ended ones. */
export function listContracts(replica: Replica, module: ServiceModule, today: string): Promise<Contract[]> {
  return replica.listRecords('contract', {
    where: sql`body ->> 'module' = ${module}`,
    orderBy: sql`body ->> 'endAt' < ${today}, abs(julianday(body ->> 'endAt') - julianday(${today})), id`,
  });
}

export async function listActiveContracts(replica: Replica, module: ServiceModule, date: string): Promise<Contract[]> {
  return (await listContracts(replica, module, date)).filter(
    (contract) => getContractState(contract, date) === 'active',
  );
}

/**
 * The monthly minutes that the law requires of a specialist or physician, by the hazard class of each employee's branch.
 * Null for any other service, and while an employee has no hazard class.
 */
export async function findLegalMinutes(
  replica: Replica,
  kind: string,
  unitId: string | null,
): Promise<{ minutes: number; employeeCount: number } | null> {
  if (kind !== 'safety' && kind !== 'physician') return null;
  const total = { minutes: 0, employeeCount: 0 };
  for (const { employeeCount, rules } of (await findWorkplaceHeadCounts(replica, unitId)) ?? []) {
    total.minutes +=
      employeeCount * (kind === 'safety' ? rules.specialistMinutesPerEmployee : rules.physicianMinutesPerEmployee);
    total.employeeCount += employeeCount;
  }
  return total.employeeCount > 0 ? total : null;
}

export function buildContractSave(target: EditTarget<'contract'>, fields: Schemas['ContractFields']): WriteRequest {
  return buildSave(CONTRACTS, target, {
    fields,
    title: formatContractKind(fields.kind),
    newRecord: { module: 'safety', unitId: null, fileUrl: null, notes: null, deliveredMinutes: {}, ...fields },
  });
}

export function buildContractDeletion({ id, kind }: Contract): WriteRequest {
  return buildDeletion(CONTRACTS, id, formatContractKind(kind));
}
