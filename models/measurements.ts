import sql, { type Sql } from 'sql-template-tag';
import { getLanguage, translateKey } from '@/locales/i18n';
import { isOneOf, type Page, type Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { formatNumber } from '@/utils/format';
import { findDashboard } from './dashboard';
import { matchesSearch } from './recordSearch';
import { getSeriesOrder, isNewestInSeries, type Series } from './series';
import { buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export const MEASUREMENT_KINDS = ['noise', 'dust', 'lighting', 'temperature', 'vibration', 'gas'] as const;
export const MEASUREMENT_VIEWS = ['latest', 'breaches', 'overdue', 'all'] as const;

export type Measurement = LocalRecord<'measurement'>;
export type MeasurementView = (typeof MEASUREMENT_VIEWS)[number];
export type Reading = Pick<Measurement, 'value' | 'unit' | 'limit' | 'limitType'>;
type StandardKind = (typeof MEASUREMENT_KINDS)[number];

export const MEASUREMENT_SERIES: Series<'measurement'> = {
  type: 'measurement',
  keyFields: ['kind', 'unitId'],
  dateField: 'measuredAt',
};

const MEASUREMENTS: Collection<'measurement'> = { type: 'measurement', path: '/measurements' };
const STANDARD_UNITS = {
  noise: 'dB(A)',
  dust: 'mg/m³',
  lighting: 'lx',
  temperature: '°C',
  vibration: 'm/s²',
  gas: 'ppm',
};

export function findStandardKind(kind: string): StandardKind | undefined {
  return MEASUREMENT_KINDS.find((standardKind) => standardKind === kind);
}

export function getMeasurementKindLabel(kind: string): string {
  const standardKind = findStandardKind(kind);
  return standardKind ? translateKey(`measurements.kinds.${standardKind}`) : kind;
}

/** A value equal to the limit is within it. */
export function isBreach({ value, limit, limitType }: Reading): boolean {
  if (limit === null) return false;
  return limitType === 'minimum' ? value < limit : value > limit;
}

export function formatReading({ value, unit }: Pick<Reading, 'value' | 'unit'>): string {
  return unit === '%' && getLanguage() === 'tr' ? `%${formatNumber(value)}` : `${formatNumber(value)} ${unit}`;
}

async function getViewConditions(replica: Replica): Promise<Record<MeasurementView, Sql>> {
  const isNewest = isNewestInSeries(replica, MEASUREMENT_SERIES);
  return {
    latest: isNewest,
    breaches: sql`${isNewest} AND iif(
      body ->> 'limitType' = 'minimum', body ->> 'value' < body ->> 'limit', body ->> 'value' > body ->> 'limit')`,
    overdue: isOneOf(sql`id`, (await findDashboard(replica))?.overdueMeasurements.ids ?? []),
    all: sql`true`,
  };
}

export async function listMeasurements(
  replica: Replica,
  { view, search }: { view: MeasurementView; search: string },
  page: Page,
): Promise<Measurement[]> {
  const isMatch = matchesSearch(replica, search, MEASUREMENT_KINDS, getMeasurementKindLabel);
  const where = sql`${(await getViewConditions(replica))[view]} AND ${isMatch}`;
  return replica.listRecords('measurement', { where, orderBy: getSeriesOrder(MEASUREMENT_SERIES), page });
}

export async function countMeasurements(replica: Replica): Promise<Record<MeasurementView, number>> {
  return replica.countByCondition('measurement', await getViewConditions(replica));
}

/** The newest measurement of each kind, in any unit. */
export function listNewestByKind(replica: Replica): Promise<Measurement[]> {
  const where = isNewestInSeries(replica, { ...MEASUREMENT_SERIES, keyFields: ['kind'] });
  return replica.listRecords('measurement', { where });
}

/** For the first measurement of `kind`. */
export function getKindDefaults(kind: string): Omit<Reading, 'value'> {
  const standardKind = findStandardKind(kind);
  const unit = standardKind ? STANDARD_UNITS[standardKind] : '';
  return { unit, limit: null, limitType: kind === 'lighting' ? 'minimum' : 'maximum' };
}

function getMeasurementTitle(measurement: Schemas['MeasurementFields']): string {
  return `${getMeasurementKindLabel(measurement.kind)}: ${formatReading(measurement)}`;
}

export function buildMeasurementSave(
  target: EditTarget<'measurement'>,
  fields: Required<Schemas['MeasurementFields']>,
): WriteRequest {
  return buildSave(MEASUREMENTS, target, { fields, title: getMeasurementTitle(fields), newRecord: fields });
}

export function buildMeasurementDeletion(measurement: Measurement): WriteRequest {
  return buildDeletion(MEASUREMENTS, measurement.id, getMeasurementTitle(measurement));
}
