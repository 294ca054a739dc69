import { translateKey } from '@/locales/i18n';
import type { Page, Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { addToDate } from '@/utils/dates';
import { matchesSearch } from './recordSearch';
import { findRegulations } from './regulations';
import { getSeriesOrder, type Series } from './series';
import { buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export type Drill = LocalRecord<'drill'>;

export const DRILL_KINDS = ['fire', 'earthquake', 'chemicalSpill', 'firstAid', 'other'] as const;
export const DRILL_SERIES: Series<'drill'> = { type: 'drill', keyFields: ['kind', 'unitId'], dateField: 'heldAt' };

const DRILLS: Collection<'drill'> = { type: 'drill', path: '/drills' };

export function listDrills(replica: Replica, search: string, page: Page): Promise<Drill[]> {
  const where = matchesSearch(replica, search, DRILL_KINDS, (kind) => translateKey(`emergency.drill.kinds.${kind}`));
  return replica.listRecords('drill', { where, orderBy: getSeriesOrder(DRILL_SERIES), page });
}

export async function findNextDrillDate(replica: Replica, heldAt: string): Promise<string | null> {
  const regulations = await findRegulations(replica);
  return regulations && addToDate(heldAt, regulations.drillIntervalMonths, 'month');
}

export function buildDrillSave(target: EditTarget<'drill'>, fields: Required<Schemas['DrillFields']>): WriteRequest {
  return buildSave(DRILLS, target, { fields, title: fields.scenario, newRecord: fields });
}

export function buildDrillDeletion(drill: Drill): WriteRequest {
  return buildDeletion(DRILLS, drill.id, drill.scenario);
}
