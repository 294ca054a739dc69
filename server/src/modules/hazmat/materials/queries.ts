import sql from 'sql-template-tag';
import { isInScope, isPermitted } from '../../../access/queries.js';
import type { Schemas } from '../../../api.js';
import type { WriteContext } from '../../../sync/context.js';
import {
  EDIT_ASSIGNMENTS,
  EDIT_COLUMNS,
  listEditValues,
  listMetadataColumns,
  type RecordEdit,
} from '../../../sync/queries.js';
import type { RecordType } from '../../../sync/record-type.js';
import type { DeadlineSource } from '../../manifest.js';
import { CLASSIFICATION_COLUMNS, CLASSIFICATION_FIELDS, listClassificationValues } from '../classification-queries.js';

export const materialType: RecordType<Schemas['Material']> = {
  name: 'material',
  table: 'materials',
  readPermissions: ['material:read'],
  getTitle: (material) => `UN ${material.unNumber} ${material.shippingName}`,
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('materials')}, ${CLASSIFICATION_FIELDS}, unit_id AS "unitId", trade_name AS "tradeName",
      storage_location AS "storageLocation", stored_quantity AS "storedQuantity",
      stored_quantity_unit AS "storedQuantityUnit", safety_data_sheet_url AS "safetyDataSheetUrl",
      safety_data_sheet_review_at AS "safetyDataSheetReviewAt"
    FROM materials
    WHERE org_id = ${member.orgId} AND ${isInScope(member, sql`unit_id`)} AND ${isPermitted(member, 'material:read')}`,
};

export const safetyDataSheetDeadlineSource: DeadlineSource = {
  kind: 'safetyDataSheetReview',
  recordType: materialType,
  label: { en: 'Safety data sheet review', tr: 'Güvenlik bilgi formu kontrolü' },
  selectDeadlines: sql`
    SELECT org_id, id AS record_id, unit_id, shipping_name AS title, created_by AS recipient_id,
      safety_data_sheet_review_at AS due_date, NULL::timestamptz AS due_at
    FROM materials WHERE safety_data_sheet_review_at IS NOT NULL`,
};

export async function upsertMaterial(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['MaterialFields'],
): Promise<void> {
  const columns = sql`
    ${CLASSIFICATION_COLUMNS}, unit_id, trade_name, storage_location, stored_quantity, stored_quantity_unit,
    safety_data_sheet_url, safety_data_sheet_review_at`;
  const values = sql`
    ${listClassificationValues(fields)}, ${fields.unitId}, ${fields.tradeName}, ${fields.storageLocation},
    ${fields.storedQuantity}, ${fields.storedQuantityUnit ?? 'kg'}, ${fields.safetyDataSheetUrl},
    ${fields.safetyDataSheetReviewAt}`;
  await database.execute(sql`
    INSERT INTO materials (${EDIT_COLUMNS}, ${columns}) VALUES (${listEditValues(edit)}, ${values})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, (${columns}) = (${values})`);
}
