import sql, { type Sql } from 'sql-template-tag';
import { isOneOf, type Page, type Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { OnlineRequest } from '@/services/sync/writes';
import type { LocalRecord, Schemas } from '@/types/api';
import { countDaysUntil } from '@/utils/dates';
import { createId } from '@/utils/ids';
import { joinParts } from '@/utils/text';
import { buildCommand, buildDeletion, buildSave, type Collection } from './writes';

type Application = LocalRecord<'application'>;
export type Stage = Application['stage'];
export type OpenStage = Schemas['ApplicationMove']['stage'];
export type StageCounts = Record<Stage | 'all', number>;

export interface ApplicationDetails extends Application {
  candidate: LocalRecord<'candidate'>;
  posting: LocalRecord<'posting'>;
  /** Newest first. Only the first can have a status other than declined. */
  offers: LocalRecord<'offer'>[];
  /** The hire or offer request that locks the application. */
  pendingRequest: LocalRecord<'approvalRequest'> | undefined;
}

export interface HireTarget {
  application: ApplicationDetails;
  /** An earlier hire request has opened the personnel file. */
  hasCandidateFile: boolean;
}

export const OPEN_STAGES: OpenStage[] = ['applied', 'screening', 'interview', 'offer'];
export const STAGES: Stage[] = [...OPEN_STAGES, 'hired', 'rejected'];

const APPLICATIONS: Collection<'application'> = { type: 'application', path: '/applications' };

async function listApplicationDetails(
  replica: Replica,
  query: { where: Sql; orderBy: Sql; page?: Page },
): Promise<ApplicationDetails[]> {
  const applications = await replica.listRecords('application', query);
  if (applications.length === 0) return [];
  const listIds = (field: 'id' | 'candidateId' | 'postingId'): string[] =>
    applications.map((application) => application[field]);
  const isOfApplications = isOneOf(sql`body ->> 'applicationId'`, listIds('id'));

  const candidates = await replica.listRecords('candidate', {
    where: isOneOf(sql`id`, listIds('candidateId')),
    orderBy: sql`id`,
  });
  const postings = await replica.listRecords('posting', {
    where: isOneOf(sql`id`, listIds('postingId')),
    orderBy: sql`id`,
  });
  const offers = await replica.listRecords('offer', {
    where: isOfApplications,
    orderBy: sql`body ->> 'createdAt' DESC`,
  });
  const requests = await replica.listRecords('approvalRequest', {
    where: sql`body ->> 'status' = 'pending' AND ${isOfApplications}`,
  });

  return applications.flatMap((application) => {
    const candidate = candidates.find(({ id }) => id === application.candidateId);
    const posting = postings.find(({ id }) => id === application.postingId);
    // A parent can arrive in a later page of the feed.
    if (!candidate || !posting) return [];
    return {
      ...application,
      candidate,
      posting,
      offers: offers.filter((offer) => offer.applicationId === application.id),
      pendingRequest: requests.find((request) => request.applicationId === application.id),
    };
  });
}

export function listApplicationsByIds(replica: Replica, ids: string[]): Promise<ApplicationDetails[]> {
  return listApplicationDetails(replica, { where: isOneOf(sql`id`, ids), orderBy: sql`id` });
}

export async function findApplication(replica: Replica, id: string): Promise<ApplicationDetails | null> {
  return (await listApplicationsByIds(replica, [id]))[0] ?? null;
}

export async function findHireTarget(replica: Replica, applicationId: string): Promise<HireTarget | null> {
  const application = await findApplication(replica, applicationId);
  const person = await replica.findRecord('person', application?.personId);
  return application && { application, hasCandidateFile: person?.status === 'candidate' };
}

/** Interviews are in order of their time, and the other stages in order of arrival. */
export function listStageApplications(
  replica: Replica,
  { postingId, stage }: { postingId: string; stage: Stage },
  page: Page,
): Promise<ApplicationDetails[]> {
  const where = sql`body ->> 'postingId' = ${postingId} AND body ->> 'stage' = ${stage}`;
  const orderBy =
    stage === 'interview' ? sql`body ->> 'interviewAt' NULLS LAST, id` : sql`body ->> 'stageChangedAt', id`;
  return listApplicationDetails(replica, { where, orderBy, page });
}

export function listCandidateApplications(replica: Replica, candidateIds: string[]): Promise<ApplicationDetails[]> {
  const where = isOneOf(sql`body ->> 'candidateId'`, candidateIds);
  return listApplicationDetails(replica, { where, orderBy: sql`body ->> 'createdAt' DESC` });
}

function hasInterviewSince(instant: string): Sql {
  return sql`body ->> 'stage' = 'interview' AND body ->> 'interviewAt' >= ${instant}`;
}

export function listInterviewsSince(replica: Replica, instant: string, page: Page): Promise<ApplicationDetails[]> {
  return listApplicationDetails(replica, {
    where: hasInterviewSince(instant),
    orderBy: sql`body ->> 'interviewAt', id`,
    page,
  });
}

export function countInterviewsSince(replica: Replica, instant: string): Promise<number> {
  return replica.countRecords('application', { where: hasInterviewSince(instant) });
}

export async function countApplicationsByStage(replica: Replica, postingId: string): Promise<StageCounts> {
  const rows = await replica.listRows<{ stage: Stage; count: number }>(sql`
    SELECT body ->> 'stage' AS stage, count(*) AS count FROM ${replica.selectRecords('application')}
    WHERE body ->> 'postingId' = ${postingId} GROUP BY 1`);
  const counts = { all: 0, applied: 0, screening: 0, interview: 0, offer: 0, hired: 0, rejected: 0 };
  for (const { stage, count } of rows) {
    counts[stage] = count;
    counts.all += count;
  }
  return counts;
}

export function findCurrentOffer({ offers }: ApplicationDetails): LocalRecord<'offer'> | undefined {
  return offers.find((offer) => offer.status !== 'declined');
}

export function countDaysInStage({ stageChangedAt }: Application): number {
  return Math.max(0, -countDaysUntil(stageChangedAt));
}

export function isApplicationLocked({ stage, pendingRequest }: ApplicationDetails): boolean {
  return stage === 'hired' || pendingRequest !== undefined;
}

export function getApplicationTitle({ candidate, posting }: ApplicationDetails): string {
  return joinParts(candidate.fullName, posting.title);
}

/** The fields that the server changes when `application` is moved to `stage`. */
export function getStageChanges(application: Application, stage: Stage): Partial<Schemas['Application']> {
  return application.stage === stage ? {} : { stage, stageChangedAt: new Date().toISOString(), rejectionReason: null };
}

export function buildApplicationCreation(fields: Schemas['ApplicationFields'], candidateName: string): WriteRequest {
  const target = { id: createId(), existing: null };
  const stageChangedAt = new Date().toISOString();
  return buildSave(APPLICATIONS, target, {
    fields,
    title: candidateName,
    newRecord: {
      ...fields,
      stage: 'applied',
      stageChangedAt,
      interviewAt: null,
      rejectionReason: null,
      personId: null,
    },
  });
}

export function buildApplicationMove(application: ApplicationDetails, stage: OpenStage): WriteRequest {
  return buildCommand(APPLICATIONS, application.id, {
    command: 'move',
    body: { stage },
    title: getApplicationTitle(application),
    changes: getStageChanges(application, stage),
  });
}

export function buildInterviewScheduling(application: ApplicationDetails, interviewAt: string): WriteRequest {
  return buildCommand(APPLICATIONS, application.id, {
    command: 'schedule-interview',
    body: { interviewAt },
    title: getApplicationTitle(application),
    changes: { ...getStageChanges(application, 'interview'), interviewAt },
  });
}

export function buildApplicationRejection(application: ApplicationDetails, reason: string): WriteRequest {
  return buildCommand(APPLICATIONS, application.id, {
    command: 'reject',
    body: { reason },
    title: getApplicationTitle(application),
    changes: { ...getStageChanges(application, 'rejected'), rejectionReason: reason },
  });
}

export function buildApplicationDeletion(application: ApplicationDetails): WriteRequest {
  return buildDeletion(APPLICATIONS, application.id, getApplicationTitle(application));
}

export function buildHireRequest(applicationId: string, input: Schemas['HireInput']): OnlineRequest {
  return { method: 'POST', path: `${APPLICATIONS.path}/${applicationId}/request-hire`, body: input };
}
