import sql, { type Sql } from 'sql-template-tag';
import { buildDeletion, buildSave, type Collection, type EditTarget } from '@/models/writes';
import type { Page, Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { LocalRecord, Schemas } from '@/types/api';
import { getToday } from '@/utils/dates';

export type Material = LocalRecord<'material'>;

export interface MaterialFilter {
  /** `sheetDue` selects the materials whose safety data sheet is missing or past its review date. */
  group: 'all' | 'sheetDue' | Schemas['AdrClass'];
  search: string;
}

interface MaterialCounts {
  all: number;
  sheetDue: number;
  classes: { adrClass: Schemas['AdrClass']; count: number }[];
}

const MATERIALS: Collection<'material'> = { type: 'material', path: '/materials' };

function isInGroup(group: MaterialFilter['group']): Sql {
  if (group === 'all') return sql`true`;
  if (group !== 'sheetDue') return sql`body ->> 'adrClass' = ${group}`;
  return sql`body ->> 'safetyDataSheetUrl' IS NULL OR body ->> 'safetyDataSheetReviewAt' < ${getToday()}`;
}

export function listMaterials(replica: Replica, { group, search }: MaterialFilter, page?: Page): Promise<Material[]> {
  return replica.listRecords('material', { where: isInGroup(group), search, page });
}

export async function countMaterials(replica: Replica): Promise<MaterialCounts> {
  return {
    ...(await replica.countByCondition('material', { all: isInGroup('all'), sheetDue: isInGroup('sheetDue') })),
    classes: await replica.listRows(sql`
      SELECT body ->> 'adrClass' AS adrClass, count(*) AS count FROM ${replica.selectRecords('material')}
      GROUP BY adrClass ORDER BY adrClass`),
  };
}

export async function listSafetyDataSheetUrls(replica: Replica): Promise<string[]> {
  const rows = await replica.listRows<{ url: string }>(sql`
    SELECT body ->> 'safetyDataSheetUrl' AS url FROM ${replica.selectRecords('material')} WHERE url IS NOT NULL`);
  return rows.map((row) => row.url);
}

export function buildMaterialSave(target: EditTarget<'material'>, fields: Schemas['MaterialFields']): WriteRequest {
  return buildSave(MATERIALS, target, { fields, title: fields.shippingName, newRecord: { unitId: null, ...fields } });
}

export function buildMaterialDeletion({ id, shippingName }: Material): WriteRequest {
  return buildDeletion(MATERIALS, id, shippingName);
}
