import sql, { join } from 'sql-template-tag';
import { buildViewerTable, type ViewerContext } from '../../access/viewer-queries.js';
import type { ComplianceCounter } from '../manifest.js';

export interface CounterResult extends Pick<ComplianceCounter, 'name' | 'readPermission'> {
  orgId: string;
  ids: string[];
}

/** One row per organization and counter of an enabled module. */
export function listCounterResults(context: ViewerContext): Promise<CounterResult[]> {
  const selections = context.registry.complianceCounters.map(
    ({ name, module, readPermission, selectIds }) => sql`
      SELECT ${name}::text AS name, ${readPermission}::text AS "readPermission", ARRAY(${selectIds}) AS ids
      WHERE ${module} = ANY (viewer.modules)`,
  );
  return context.database.listRows(sql`
    SELECT viewer.org_id AS "orgId", results.*
    FROM ${buildViewerTable(context)}, LATERAL (${join(selections, ' UNION ALL ')}) AS results`);
}
