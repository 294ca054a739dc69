import sql, { type Sql } from 'sql-template-tag';
import { isInScope, isPermitted } from '../../access/queries.js';
import type { Schemas } from '../../api.js';
import type { ReadContext, WriteContext } from '../../sync/context.js';
import {
  EDIT_ASSIGNMENTS,
  EDIT_COLUMNS,
  listEditValues,
  listMetadataColumns,
  type RecordEdit,
} from '../../sync/queries.js';
import type { RecordType } from '../../sync/record-type.js';

/** The fields of a visit that decide its contract. */
export type VisitTerms = Pick<Schemas['VisitFields'], 'module' | 'firmId' | 'unitId' | 'date' | 'visitorUserId'>;

export interface CoveringContract {
  id: string;
  kind: string;
  visitorRole: Schemas['Role'];
}

export const visitType: RecordType<Schemas['Visit']> = {
  name: 'visit',
  table: 'visits',
  readPermissions: ['safetyVisit:read', 'safetyVisit:readOwn', 'hazmatVisit:read'],
  hasIndependentSaves: true,
  // A physician's notes can hold a health detail.
  getTitle: () => '',
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('visits')}, module, unit_id AS "unitId", visitor_user_id AS "visitorUserId",
      firm_id AS "firmId", contract_id AS "contractId", date, minutes, notes, recommendations, action_ids AS "actionIds",
      lat, lng, photo_urls AS "photoUrls"
    FROM visits
    WHERE org_id = ${member.orgId} AND ${isInScope(member, sql`unit_id`)} AND (
      (module = 'safety' AND ${isPermitted(member, 'safetyVisit:read')})
      OR (module = 'safety' AND ${isPermitted(member, 'safetyVisit:readOwn')} AND ${member.userId} IN (created_by, visitor_user_id))
      OR (module = 'hazmat' AND ${isPermitted(member, 'hazmatVisit:read')}))`,
};

/** SQL condition: the row of `contracts` has the visit's firm and module, and its term and unit include the visit. */
function isCoveringContract(visit: VisitTerms | Record<'module' | 'firmId' | 'unitId' | 'date', Sql>): Sql {
  return sql`(
    contracts.firm_id = ${visit.firmId} AND contracts.module = ${visit.module}
    AND ${visit.date}::date BETWEEN start_at AND end_at
    AND (contracts.unit_id IS NULL OR EXISTS (
      SELECT FROM units
      WHERE units.org_id = contracts.org_id AND units.id = ${visit.unitId} AND contracts.unit_id = ANY (path_ids))))`;
}

export function listCoveringContracts(
  { database, member }: ReadContext,
  visit: VisitTerms,
): Promise<CoveringContract[]> {
  return database.listRows(sql`
    SELECT contracts.id, contracts.kind, visitor.role AS "visitorRole"
    FROM contracts
    JOIN memberships AS visitor ON visitor.org_id = contracts.org_id AND visitor.id = ${visit.visitorUserId}
    WHERE contracts.org_id = ${member.orgId} AND ${isCoveringContract(visit)}`);
}

const COVERS_VISIT_ROW = isCoveringContract({
  module: sql`visits.module`,
  firmId: sql`visits.firm_id`,
  unitId: sql`visits.unit_id`,
  date: sql`visits.date`,
});

/** Unlinks the contract's visits that it does not cover, and those whose visitor has one of `visitorRoles`. */
export async function releaseVisits(
  { database, member }: WriteContext,
  contractId: string,
  visitorRoles: string[],
): Promise<void> {
  await database.execute(sql`
    UPDATE visits SET contract_id = NULL
    FROM contracts, memberships AS visitor
    WHERE visits.org_id = ${member.orgId} AND contract_id = ${contractId}
      AND contracts.org_id = visits.org_id AND contracts.id = contract_id
      AND visitor.org_id = visits.org_id AND visitor.id = visitor_user_id
      AND (NOT ${COVERS_VISIT_ROW} OR visitor.role = ANY (${visitorRoles}))`);
}

/** The firms' visits that have no contract although one covers them. Ignores visibility. */
export function listUnmatchedVisits(
  { database, member }: ReadContext,
  firmIds: string[],
): Promise<(VisitTerms & { id: string })[]> {
  return database.listRows(sql`
    SELECT id, module, firm_id AS "firmId", unit_id AS "unitId", date, visitor_user_id AS "visitorUserId"
    FROM visits
    WHERE org_id = ${member.orgId} AND firm_id = ANY (${firmIds}) AND contract_id IS NULL
      AND EXISTS (SELECT FROM contracts WHERE contracts.org_id = visits.org_id AND ${COVERS_VISIT_ROW})`);
}

export async function updateVisitContract(
  { database, member }: WriteContext,
  visitId: string,
  contractId: string,
): Promise<void> {
  await database.execute(sql`
    UPDATE visits SET contract_id = ${contractId} WHERE org_id = ${member.orgId} AND id = ${visitId}`);
}

export async function upsertVisit(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['VisitFields'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO visits (${EDIT_COLUMNS}, module, unit_id, visitor_user_id, firm_id, contract_id, date, minutes, notes,
      recommendations, lat, lng, photo_urls)
    VALUES (${listEditValues(edit)}, ${fields.module}, ${fields.unitId}, ${fields.visitorUserId}, ${fields.firmId},
      ${fields.contractId}, ${fields.date}, ${fields.minutes ?? 0}, ${fields.notes},
      ${JSON.stringify(fields.recommendations ?? [])}, ${fields.lat}, ${fields.lng}, ${fields.photoUrls ?? []})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, unit_id = excluded.unit_id,
      visitor_user_id = excluded.visitor_user_id, firm_id = excluded.firm_id, contract_id = excluded.contract_id,
      date = excluded.date, minutes = excluded.minutes, notes = excluded.notes, recommendations = excluded.recommendations,
      lat = excluded.lat, lng = excluded.lng, photo_urls = excluded.photo_urls`);
}

export async function linkRecommendationAction(
  { database, member }: WriteContext,
  visitId: string,
  recommendationId: string,
  actionId: string,
): Promise<void> {
  await database.execute(sql`
    UPDATE visits SET action_ids = action_ids || ${JSON.stringify({ [recommendationId]: actionId })}::jsonb
    WHERE org_id = ${member.orgId} AND id = ${visitId}`);
}
