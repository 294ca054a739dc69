import sql, { type Sql } from 'sql-template-tag';
import { isOneOf, type Replica } from '@/services/database/replica';
import type { LocalRecord } from '@/types/api';
import { addToDate, getStartInstant, getToday } from '@/utils/dates';
import { MEASUREMENT_SERIES } from './measurements';
import { isEmployed } from './people';
import { isNewestInSeries } from './series';
import { listSubtreeIds } from './units';

export const INSPECTED_TYPES = [
  'riskAnalysis',
  'person',
  'ppeIssue',
  'emergencyTeam',
  'drill',
  'measurement',
  'audit',
  'visit',
  'incident',
  'action',
] as const;

export type InspectedType = (typeof INSPECTED_TYPES)[number];

export interface InspectionScope {
  /** This branch and all units below it. Null for the member's whole unit scope. */
  branchId: string | null;
  /** How far back drills, audits, visits and incidents go. */
  periodYears: number;
}

export function getPeriodStart({ periodYears }: InspectionScope): string {
  return addToDate(getToday(), -periodYears, 'year');
}

async function buildQueries(
  replica: Replica,
  scope: InspectionScope,
): Promise<Record<InspectedType, { where: Sql; orderBy?: Sql }>> {
  const { branchId } = scope;
  const periodStart = getPeriodStart(scope);
  const isInBranch = branchId ? isOneOf(sql`body ->> 'unitId'`, await listSubtreeIds(replica, branchId)) : sql`true`;
  const isInBranchOrShared = sql`(body ->> 'unitId' IS NULL OR ${isInBranch})`;
  const isSafetyRecord = sql`${isInBranch} AND body ->> 'module' = 'safety'`;
  const isEmployee = sql`${isInBranch} AND ${isEmployed()}`;
  return {
    riskAnalysis: {
      where: sql`${isInBranchOrShared} AND body ->> 'status' = 'approved' AND NOT body ->> 'isSuperseded'`,
      orderBy: sql`body ->> 'date' DESC`,
    },
    person: { where: isEmployee },
    ppeIssue: {
      where: sql`NOT body ->> 'isSuperseded'
        AND body ->> 'personId' IN (SELECT id FROM ${replica.selectRecords('person')} WHERE ${isEmployee})`,
      orderBy: sql`(SELECT sort_key FROM ${replica.selectRecords('person')} WHERE id = record.body ->> 'personId'), sort_key`,
    },
    emergencyTeam: { where: isInBranchOrShared, orderBy: sql`body ->> 'unitId', body ->> 'createdAt'` },
    drill: { where: sql`${isInBranch} AND body ->> 'heldAt' >= ${periodStart}`, orderBy: sql`body ->> 'heldAt' DESC` },
    measurement: {
      where: sql`${isInBranch} AND ${isNewestInSeries(replica, MEASUREMENT_SERIES)}`,
      orderBy: sql`body ->> 'kind', body ->> 'measuredAt' DESC`,
    },
    audit: { where: sql`${isSafetyRecord} AND body ->> 'date' >= ${periodStart}`, orderBy: sql`body ->> 'date' DESC` },
    visit: {
      where: sql`${isSafetyRecord} AND body ->> 'date' >= ${periodStart} AND json_array_length(body, '$.recommendations') > 0`,
      orderBy: sql`body ->> 'date' DESC`,
    },
    incident: {
      where: sql`${isInBranch} AND body ->> 'occurredAt' >= ${getStartInstant(periodStart, 'day')}`,
      orderBy: sql`body ->> 'occurredAt' DESC`,
    },
    action: { where: sql`${isSafetyRecord} AND body ->> 'status' <> 'verified'`, orderBy: sql`body ->> 'dueAt'` },
  };
}

export async function listInspectedRecords<Type extends InspectedType>(
  replica: Replica,
  scope: InspectionScope,
  type: Type,
): Promise<LocalRecord<Type>[]> {
  return replica.listRecords(type, (await buildQueries(replica, scope))[type]);
}

export async function countInspectedRecords(
  replica: Replica,
  scope: InspectionScope,
): Promise<{ type: InspectedType; count: number }[]> {
  const queries = await buildQueries(replica, scope);
  return Promise.all(
    INSPECTED_TYPES.map(async (type) => ({ type, count: await replica.countRecords(type, queries[type]) })),
  );
}

export function listBranches(replica: Replica): Promise<LocalRecord<'unit'>[]> {
  return replica.listRecords('unit', { where: sql`body ->> 'type' = 'branch'` });
}

export async function getCertificateNumbers(
  replica: Replica,
  attendanceIds: string[],
): Promise<Map<string, string | null>> {
  const rows = await replica.listRows<{ id: string; certificateNo: string | null }>(sql`
    SELECT id, body ->> 'certificateNo' AS certificateNo
    FROM ${replica.selectRecords('attendance')} WHERE ${isOneOf(sql`id`, attendanceIds)}`);
  return new Map(rows.map(({ id, certificateNo }) => [id, certificateNo]));
}
