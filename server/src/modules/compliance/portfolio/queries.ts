import sql from 'sql-template-tag';
import { buildViewerTable, isInViewerScope, VIEWER_MONTH, type ViewerContext } from '../../../access/viewer-queries.js';
import type { Schemas } from '../../../api.js';
import { selectOwedMinutes } from '../../visits/contracts/queries.js';

export type ContractShortfall = Schemas['OwedMinutes'] & { orgId: string; module: Schemas['ServiceModule'] };

/** This month's undelivered minutes of the running contracts. */
export function listContractShortfalls(context: ViewerContext): Promise<ContractShortfall[]> {
  return context.database.listRows(sql`
    SELECT viewer.org_id AS "orgId", module, kind, sum(greatest(0, owed_minutes - delivered_minutes)) AS minutes
    FROM ${buildViewerTable(context)}, ${VIEWER_MONTH}, LATERAL (
      SELECT module, kind, ${selectOwedMinutes(sql`viewer.today`)} AS owed_minutes,
        (
          SELECT coalesce(sum(minutes), 0) FROM visits
          WHERE org_id = contracts.org_id AND contract_id = contracts.id AND date BETWEEN first_date AND last_date
        ) AS delivered_minutes
      FROM contracts
      WHERE org_id = viewer.org_id AND viewer.today BETWEEN start_at AND end_at AND ${isInViewerScope(sql`unit_id`)}
    ) AS running_contracts
    GROUP BY viewer.org_id, module, kind`);
}
