import sql from 'sql-template-tag';
import { isInScope, isPermitted } from '../../../access/queries.js';
import type { Schemas } from '../../../api.js';
import type { ReadContext, WriteContext } from '../../../sync/context.js';
import {
  EDIT_ASSIGNMENTS,
  EDIT_COLUMNS,
  listEditValues,
  listMetadataColumns,
  type RecordEdit,
} from '../../../sync/queries.js';
import type { RecordType } from '../../../sync/record-type.js';
import type { DeadlineSource } from '../../manifest.js';

const APPLICATIONS_WITH_PARENTS = sql`
  applications
  JOIN postings ON postings.org_id = applications.org_id AND postings.id = applications.posting_id
  JOIN candidates ON candidates.org_id = applications.org_id AND candidates.id = applications.candidate_id`;

export const applicationType: RecordType<Schemas['Application']> = {
  name: 'application',
  table: 'applications',
  readPermissions: ['recruitment:manage'],
  parents: [
    { type: 'posting', column: 'posting_id' },
    { type: 'candidate', column: 'candidate_id' },
  ],
  getTitle: () => '',
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('applications')}, posting_id AS "postingId", candidate_id AS "candidateId", stage,
      format_instant(stage_changed_at) AS "stageChangedAt", format_instant(interview_at) AS "interviewAt",
      rejection_reason AS "rejectionReason", person_id AS "personId"
    FROM ${APPLICATIONS_WITH_PARENTS}
    WHERE applications.org_id = ${member.orgId} AND ${isPermitted(member, 'recruitment:manage')}
      AND ${isInScope(member, sql`postings.unit_id`)} AND ${isInScope(member, sql`candidates.unit_id`)}`,
};

export const interviewDeadlineSource: DeadlineSource = {
  kind: 'interview',
  recordType: applicationType,
  label: { en: 'Interview', tr: 'Mülakat' },
  selectDeadlines: sql`
    SELECT applications.org_id, applications.id AS record_id, postings.unit_id,
      candidates.full_name || ' · ' || postings.title AS title, interview_scheduled_by AS recipient_id,
      NULL::date AS due_date, interview_at AS due_at
    FROM ${APPLICATIONS_WITH_PARENTS}
    WHERE stage = 'interview' AND interview_at IS NOT NULL`,
};

export async function hasApplication(
  { database, member }: ReadContext,
  { postingId, candidateId }: Schemas['ApplicationFields'],
): Promise<boolean> {
  const rowCount = await database.execute(sql`
    SELECT 1 FROM applications WHERE org_id = ${member.orgId} AND posting_id = ${postingId} AND candidate_id = ${candidateId}`);
  return rowCount > 0;
}

export async function upsertApplication(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['ApplicationFields'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO applications (${EDIT_COLUMNS}, posting_id, candidate_id, stage_changed_at)
    VALUES (${listEditValues(edit)}, ${fields.postingId}, ${fields.candidateId}, ${edit.receivedAt})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}`);
}

export async function updateApplicationStage(
  { database, member, now }: WriteContext,
  id: string,
  stage: Schemas['Application']['stage'],
  rejectionReason: string | null = null,
): Promise<void> {
  await database.execute(sql`
    UPDATE applications
    SET stage = ${stage}, rejection_reason = ${rejectionReason},
      stage_changed_at = CASE WHEN stage = ${stage} THEN stage_changed_at ELSE ${now} END
    WHERE org_id = ${member.orgId} AND id = ${id}`);
}

export async function updateInterviewTime(
  { database, member }: WriteContext,
  id: string,
  interviewAt: string,
): Promise<void> {
  await database.execute(sql`
    UPDATE applications SET interview_at = ${interviewAt}, interview_scheduled_by = ${member.userId}
    WHERE org_id = ${member.orgId} AND id = ${id}`);
}

export async function updateApplicationPerson(
  { database, member }: WriteContext,
  id: string,
  personId: string,
): Promise<void> {
  await database.execute(
    sql`UPDATE applications SET person_id = ${personId} WHERE org_id = ${member.orgId} AND id = ${id}`,
  );
}
