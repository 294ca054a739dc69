import sql from 'sql-template-tag';
import { isInScope, isPermitted } from '../../../access/queries.js';
import { isInViewerScope } from '../../../access/viewer-queries.js';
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
import { isNewestInSeries, selectNewestInSeries, type Series } from '../series/queries.js';

const STANDARD_KIND_LABELS = {
  noise: { en: 'Noise measurement', tr: 'Gürültü ölçümü' },
  dust: { en: 'Dust measurement', tr: 'Toz ölçümü' },
  lighting: { en: 'Lighting measurement', tr: 'Aydınlatma ölçümü' },
  temperature: { en: 'Temperature measurement', tr: 'Sıcaklık ölçümü' },
  vibration: { en: 'Vibration measurement', tr: 'Titreşim ölçümü' },
  gas: { en: 'Gas measurement', tr: 'Gaz ölçümü' },
};

export const measurementType: RecordType<Schemas['Measurement']> = {
  name: 'measurement',
  table: 'measurements',
  readPermissions: ['measurement:read'],
  getTitle: (measurement) => `${measurement.value} ${measurement.unit}`,
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('measurements')}, unit_id AS "unitId", kind, value, unit, limit_value AS "limit",
      limit_type AS "limitType", measured_at AS "measuredAt", next_due_at AS "nextDueAt", notes, report_url AS "reportUrl"
    FROM measurements
    WHERE org_id = ${member.orgId} AND ${isInScope(member, sql`unit_id`)} AND ${isPermitted(member, 'measurement:read')}`,
};

export const measurementSeries: Series = { type: measurementType, keyColumns: ['kind'], dateColumn: 'measured_at' };

const SELECT_DEADLINES = sql`
  SELECT measurements.org_id, measurements.id AS record_id, unit_id, measurements.created_by AS recipient_id,
    concat_ws(' · ', CASE WHEN kind <> ALL (${Object.keys(STANDARD_KIND_LABELS)}) THEN kind END,
      coalesce(units.name, organizations.name)) AS title,
    next_due_at AS due_date, NULL::timestamptz AS due_at
  FROM measurements
  JOIN organizations ON organizations.id = measurements.org_id
  LEFT JOIN units ON units.org_id = measurements.org_id AND units.id = unit_id
  WHERE ${isNewestInSeries(measurementSeries)}`;

// A deadline's label is translated and its title is not, so each standard kind is a source of its own.
export const measurementDeadlineSources: DeadlineSource[] = [
  ...Object.entries(STANDARD_KIND_LABELS).map(([kind, label]) => ({
    kind: `${kind}MeasurementDue`,
    recordType: measurementType,
    label,
    selectDeadlines: sql`${SELECT_DEADLINES} AND kind = ${kind}`,
  })),
  {
    kind: 'measurementDue',
    recordType: measurementType,
    label: { en: 'Measurement', tr: 'Ortam ölçümü' },
    selectDeadlines: sql`${SELECT_DEADLINES} AND kind <> ALL (${Object.keys(STANDARD_KIND_LABELS)})`,
  },
];

export const SELECT_OVERDUE_MEASUREMENT_IDS = sql`
  SELECT id FROM (${selectNewestInSeries(measurementSeries, sql`viewer.org_id`)}) AS newest
  WHERE ${isInViewerScope(sql`unit_id`)} AND next_due_at < viewer.today`;

export async function upsertMeasurement(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['MeasurementFields'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO measurements (${EDIT_COLUMNS}, unit_id, kind, value, unit, limit_value, limit_type, measured_at,
      next_due_at, notes, report_url)
    VALUES (${listEditValues(edit)}, ${fields.unitId}, ${fields.kind.trim()}, ${fields.value}, ${fields.unit.trim()},
      ${fields.limit}, ${fields.limitType}, ${fields.measuredAt}, ${fields.nextDueAt}, ${fields.notes}, ${fields.reportUrl})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, unit_id = excluded.unit_id, kind = excluded.kind,
      value = excluded.value, unit = excluded.unit, limit_value = excluded.limit_value, limit_type = excluded.limit_type,
      measured_at = excluded.measured_at, next_due_at = excluded.next_due_at, notes = excluded.notes,
      report_url = excluded.report_url`);
}
