import { requirePermission } from '../../../access/permissions.js';
import type { Schemas } from '../../../api.js';
import type { ReadContext } from '../../../sync/context.js';
import { countDeclarations, listClassTonnages } from './queries.js';

export async function getTransportSummary(context: ReadContext, year: number): Promise<Schemas['TransportSummary']> {
  requirePermission(context.member, 'transportDeclaration:read');
  return { ...(await countDeclarations(context, year)), classes: await listClassTonnages(context, year) };
}
