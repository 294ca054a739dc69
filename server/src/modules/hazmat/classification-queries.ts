import sql, { join, type Sql } from 'sql-template-tag';
import type { Schemas } from '../../api.js';

/** For INSERT into materials or transport_loads: the columns that `listClassificationValues` fills. */
export const CLASSIFICATION_COLUMNS = sql`
  un_number, shipping_name, adr_class, subsidiary_classes, packing_group, transport_category, tunnel_code,
  physical_state, uetds_un_id`;

/** For SELECT: the AdrClassification fields. */
export const CLASSIFICATION_FIELDS = sql`
  un_number AS "unNumber", shipping_name AS "shippingName", adr_class AS "adrClass",
  subsidiary_classes AS "subsidiaryClasses", packing_group AS "packingGroup", transport_category AS "transportCategory",
  tunnel_code AS "tunnelCode", physical_state AS "physicalState", uetds_un_id AS "uetdsUnId"`;

export function listClassificationValues(fields: Schemas['AdrClassification']): Sql {
  return join([
    fields.unNumber,
    fields.shippingName,
    fields.adrClass,
    fields.subsidiaryClasses ?? [],
    fields.packingGroup,
    fields.transportCategory,
    fields.tunnelCode,
    fields.physicalState,
    fields.uetdsUnId,
  ]);
}
