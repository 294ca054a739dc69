import sql, { join } from 'sql-template-tag';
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
import { CLASSIFICATION_COLUMNS, CLASSIFICATION_FIELDS, listClassificationValues } from '../classification-queries.js';

const SELECT_LOADS = sql`
  SELECT ${CLASSIFICATION_FIELDS}, quantity_kg AS "quantityKg", quantity_litres AS "quantityLitres",
    package_count AS "packageCount", package_type AS "packageType"
  FROM transport_loads
  WHERE transport_loads.org_id = declaration.org_id AND declaration_id = declaration.id`;

export const declarationType: RecordType<Schemas['TransportDeclaration']> = {
  name: 'transportDeclaration',
  table: 'transport_declarations',
  readPermissions: ['transportDeclaration:read'],
  getTitle: (declaration) => `UN ${declaration.unNumber} · ${declaration.vehiclePlate}`,
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('declaration')}, first_load.*,
      (SELECT coalesce(json_agg(other_load), '[]')
        FROM (${SELECT_LOADS} AND load_index > 0 ORDER BY load_index) AS other_load) AS "additionalLoads",
      unit_id AS "unitId", vehicle_plate AS "vehiclePlate", trailer_plate AS "trailerPlate",
      transport_mode AS "transportMode", format_instant(depart_at) AS "departAt", format_instant(arrive_at) AS "arriveAt",
      driver_name AS "driverName",
      CASE WHEN ${isPermitted(member, 'transportDeclaration:write')} THEN driver_national_id END AS "driverNationalId",
      consignor_name AS "consignorName", consignor_tax_no AS "consignorTaxNo", origin_address AS "originAddress",
      origin_district AS "originDistrict", origin_province_code AS "originProvinceCode",
      consignee_name AS "consigneeName", consignee_tax_no AS "consigneeTaxNo", destination_address AS "destinationAddress",
      destination_district AS "destinationDistrict", destination_province_code AS "destinationProvinceCode",
      status, is_declared_by_carrier AS "isDeclaredByCarrier", is_cancelled AS "isCancelled", remote_ref AS "remoteRef",
      trip_checkpoint ->> 'tripId' AS "remoteTripId", error, failure_reason AS "failureReason",
      missing_fields AS "missingFields", format_instant(last_attempt_at) AS "lastAttemptAt"
    FROM transport_declarations AS declaration
    CROSS JOIN LATERAL (${SELECT_LOADS} AND load_index = 0) AS first_load
    WHERE org_id = ${member.orgId} AND ${isInScope(member, sql`unit_id`)}
      AND ${isPermitted(member, 'transportDeclaration:read')}`,
};

export async function upsertDeclaration(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['TransportDeclarationFields'],
): Promise<void> {
  const columns = sql`
    unit_id, vehicle_plate, trailer_plate, transport_mode, depart_at, arrive_at, driver_name, driver_national_id,
    consignor_name, consignor_tax_no, origin_address, origin_district, origin_province_code,
    consignee_name, consignee_tax_no, destination_address, destination_district, destination_province_code`;
  const values = sql`
    ${fields.unitId}, ${fields.vehiclePlate}, ${fields.trailerPlate}, ${fields.transportMode ?? 'packages'},
    ${fields.departAt}, ${fields.arriveAt}, ${fields.driverName}, ${fields.driverNationalId},
    ${fields.consignorName}, ${fields.consignorTaxNo}, ${fields.originAddress}, ${fields.originDistrict},
    ${fields.originProvinceCode}, ${fields.consigneeName}, ${fields.consigneeTaxNo}, ${fields.destinationAddress},
    ${fields.destinationDistrict}, ${fields.destinationProvinceCode}`;
  await database.execute(sql`
    INSERT INTO transport_declarations (${EDIT_COLUMNS}, ${columns}) VALUES (${listEditValues(edit)}, ${values})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, (${columns}) = (${values})`);
}

export async function replaceLoads(
  { database, member }: WriteContext,
  declarationId: string,
  loads: Schemas['TransportLoad'][],
): Promise<void> {
  const rows = loads.map(
    (load, index) => sql`(
      ${member.orgId}, ${declarationId}, ${index}, ${listClassificationValues(load)}, ${load.quantityKg},
      ${load.quantityLitres}, ${load.packageCount}, ${load.packageType})`,
  );
  await database.execute(
    sql`DELETE FROM transport_loads WHERE org_id = ${member.orgId} AND declaration_id = ${declarationId}`,
  );
  await database.execute(sql`
    INSERT INTO transport_loads (org_id, declaration_id, load_index, ${CLASSIFICATION_COLUMNS}, quantity_kg,
      quantity_litres, package_count, package_type)
    VALUES ${join(rows)}`);
}
