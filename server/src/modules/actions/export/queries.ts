import sql from 'sql-template-tag';
import type { Schemas } from '../../../api.js';
import type { ReadContext } from '../../../sync/context.js';
import { actionType } from '../queries.js';

export type RegisterRow = Schemas['Action'] & {
  unitName: string | null;
  ownerName: string;
  creatorName: string | null;
};

export function listRegisterRows(
  { database, member }: ReadContext,
  module: Schemas['ServiceModule'],
): Promise<RegisterRow[]> {
  return database.listRows(sql`
    SELECT action.*, units.name AS "unitName", owner.name AS "ownerName", creator.name AS "creatorName"
    FROM (${actionType.selectVisible(member)}) AS action
    JOIN memberships AS owner ON owner.org_id = action."orgId" AND owner.id = action."ownerUserId"
    LEFT JOIN memberships AS creator ON creator.org_id = action."orgId" AND creator.id = action."createdBy"
    LEFT JOIN units ON units.org_id = action."orgId" AND units.id = action."unitId"
    WHERE action.module = ${module}
    ORDER BY action."createdAt", action.id`);
}
