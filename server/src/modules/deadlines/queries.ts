import sql, { type Sql } from 'sql-template-tag';
import type { Member } from '../../access/members.js';
import type { Schemas } from '../../api.js';
import type { Database } from '../../database/database.js';
import type { WriteContext } from '../../sync/context.js';
import { canReadLink } from '../../sync/link-queries.js';
import { listMetadataColumns } from '../../sync/queries.js';
import type { RecordType } from '../../sync/record-type.js';
import type { DeadlineSource } from '../manifest.js';

const MAX_TITLE_LENGTH = 200;

export interface DueReminder extends Pick<
  Schemas['Deadline'],
  'kind' | 'title' | 'linkType' | 'linkId' | 'dueDate' | 'dueAt'
> {
  id: string;
  recipientId: string;
  remainingDayCount: number;
}

/**
 * The only definition of a deadline's reminders, for a query over `deadlines` and `organizations`: 7 days and 1 day
 * before at 08:00, or at once if the deadline was scheduled on that day. A day before it was scheduled has none.
 */
const SELECT_REMINDERS = sql`
  SELECT md5(concat_ws(':', deadlines.id, deadlines.recipient_id, deadlines.due_date, day_offset))::uuid AS id, day_offset,
    CASE WHEN deadlines.due_date - day_offset = scheduled_on THEN deadlines.scheduled_at
      ELSE (deadlines.due_date - day_offset + time '08:00') AT TIME ZONE organizations.time_zone END AS remind_at
  FROM unnest(ARRAY[7, 1]) AS day_offset, date(deadlines.scheduled_at AT TIME ZONE organizations.time_zone) AS scheduled_on
  WHERE deadlines.recipient_id IS NOT NULL AND deadlines.due_date - day_offset >= scheduled_on`;

export function createDeadlineType(sources: DeadlineSource[]): RecordType<Schemas['Deadline']> {
  const linkedTypes = [...new Set(sources.map((source) => source.recordType))];
  const labelsByKind = JSON.stringify(Object.fromEntries(sources.map(({ kind, label }) => [kind, label])));
  return {
    name: 'deadline',
    table: 'deadlines',
    getTitle: (deadline) => deadline.title,
    narrowToLinks: (names) => createDeadlineType(sources.filter((source) => names.includes(source.recordType.name))),
    selectVisible: (member) => sql`
      SELECT ${listMetadataColumns('deadlines')}, kind, ${labelsByKind}::jsonb -> kind AS label, title,
        link_type AS "linkType", link_id AS "linkId", unit_id AS "unitId", due_date AS "dueDate",
        format_instant(due_at) AS "dueAt",
        ARRAY(
          SELECT json_build_object('id', reminder.id, 'dayOffset', day_offset, 'remindAt', format_instant(remind_at))
          FROM (${SELECT_REMINDERS}) AS reminder WHERE deadlines.recipient_id = ${member.userId}
        ) AS reminders
      FROM deadlines
      JOIN organizations ON organizations.id = deadlines.org_id
      WHERE deadlines.org_id = ${member.orgId} AND ${canReadLink(member, 'deadlines', linkedTypes)}`,
  };
}

/**
 * Recomputes the deadlines of `source` for the records with `recordIds`.
 * Resolves to whether one of them has a reminder that is due at once.
 */
export async function replaceDeadlines(
  { database, member, now }: WriteContext,
  source: DeadlineSource,
  recordIds: string[],
): Promise<boolean> {
  const isSameSchedule = sql`
    (deadlines.due_date, deadlines.recipient_id) IS NOT DISTINCT FROM (excluded.due_date, excluded.recipient_id)`;
  const { hasDueReminder } = await database.getRow<{ hasDueReminder: boolean }>(sql`
    WITH computed AS (
      SELECT md5(${source.kind} || ':' || changed.record_id)::uuid AS id, changed.record_id, source.unit_id, source.title,
        source.recipient_id, source.due_at,
        coalesce(source.due_date, date(source.due_at AT TIME ZONE ${member.timeZone})) AS due_date
      FROM unnest(${recordIds}::uuid[]) AS changed (record_id)
      LEFT JOIN LATERAL (
        SELECT unit_id::uuid, title, recipient_id, due_date::date, due_at::timestamptz
        FROM (${source.selectDeadlines}) AS deadline
        WHERE deadline.org_id = ${member.orgId} AND deadline.record_id = changed.record_id LIMIT 1
      ) AS source ON true
    ), deleted AS (
      -- A join would be quadratic where the table statistics lack the organization.
      DELETE FROM deadlines
      WHERE org_id = ${member.orgId} AND id = ANY (ARRAY(SELECT id FROM computed WHERE due_date IS NULL))
    ), stored AS (
      INSERT INTO deadlines (org_id, id, created_at, created_by, updated_at, updated_by, kind, link_type, link_id,
        unit_id, title, recipient_id, due_date, due_at, scheduled_at)
      SELECT ${member.orgId}, id, ${now}, ${member.userId}, ${now}, ${member.userId}, ${source.kind},
        ${source.recordType.name}, record_id, unit_id, left(coalesce(title, ''), ${MAX_TITLE_LENGTH}), recipient_id,
        due_date, due_at, ${now}
      FROM computed WHERE due_date IS NOT NULL
      ON CONFLICT (org_id, id) DO UPDATE SET updated_at = excluded.updated_at, updated_by = excluded.updated_by,
        unit_id = excluded.unit_id, title = excluded.title, recipient_id = excluded.recipient_id,
        due_date = excluded.due_date, due_at = excluded.due_at,
        scheduled_at = CASE WHEN ${isSameSchedule} THEN deadlines.scheduled_at ELSE excluded.scheduled_at END,
        reminded_at = CASE WHEN ${isSameSchedule} THEN deadlines.reminded_at END
      RETURNING *
    )
    SELECT EXISTS (
      SELECT FROM stored AS deadlines
      JOIN organizations ON organizations.id = deadlines.org_id, LATERAL (${SELECT_REMINDERS}) AS reminder
      WHERE deadlines.reminded_at IS NULL AND reminder.remind_at <= ${now}
    ) AS "hasDueReminder"`);
  return hasDueReminder;
}

/** For each deadline that is still ahead, its latest reminder that is due and not handled, over all organizations. */
function selectDueReminders(now: Date): Sql {
  const today = sql`date(${now}::timestamptz AT TIME ZONE organizations.time_zone)`;
  return sql`
    SELECT deadlines.org_id, deadlines.id AS deadline_id, reminder.id, due_date - ${today} AS remaining_day_count
    FROM deadlines
    JOIN organizations ON organizations.id = deadlines.org_id
    CROSS JOIN LATERAL (
      SELECT id FROM (${SELECT_REMINDERS}) AS candidate
      WHERE remind_at <= ${now} AND remind_at > coalesce(deadlines.reminded_at, '-infinity')
      ORDER BY day_offset LIMIT 1
    ) AS reminder
    WHERE coalesce(due_at > ${now}, due_date >= ${today})
      -- Lets the index narrow the scan to the coming week, in any time zone.
      AND due_date BETWEEN date(${now}::timestamptz) - 1 AND date(${now}::timestamptz) + 8`;
}

export async function listOrgIdsWithDueReminders(database: Database, now: Date): Promise<string[]> {
  const rows = await database.listRows<{ orgId: string }>(sql`
    SELECT DISTINCT org_id AS "orgId" FROM (${selectDueReminders(now)}) AS due`);
  return rows.map((row) => row.orgId);
}

/** Marks up to `limit` due reminders as handled. The organization's lock keeps a second instance from claiming them. */
export function claimDueReminders({ database, member, now }: WriteContext, limit: number): Promise<DueReminder[]> {
  return database.listRows(sql`
    WITH due AS MATERIALIZED (SELECT * FROM (${selectDueReminders(now)}) AS due WHERE org_id = ${member.orgId} LIMIT ${limit})
    UPDATE deadlines SET reminded_at = ${now}
    FROM due
    WHERE deadlines.org_id = due.org_id AND deadlines.id = due.deadline_id
    RETURNING due.id, recipient_id AS "recipientId", kind, title, link_type AS "linkType", link_id AS "linkId",
      due_date AS "dueDate", due_at AS "dueAt", remaining_day_count AS "remainingDayCount"`);
}

/** Those of `reminders`, which all link to records of `type`, whose record `member` may read. */
export async function filterReadableReminders(
  database: Database,
  member: Member,
  type: RecordType,
  reminders: DueReminder[],
): Promise<DueReminder[]> {
  if (reminders.length === 0) return [];
  const rows = await database.listRows<{ id: string }>(sql`
    SELECT id FROM (${type.selectVisible(member)}) AS record WHERE id = ANY (${reminders.map(({ linkId }) => linkId)})`);
  return reminders.filter(({ linkId }) => rows.some((row) => row.id === linkId));
}
