import sql, { join, type Sql } from 'sql-template-tag';
import type { Overlay } from '@/services/database/overlays';
import type { Page, Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { OnlineRequest } from '@/services/sync/writes';
import type { LocalRecord, Schemas } from '@/types/api';
import { splitSearchTerms } from '@/utils/text';
import {
  type ApplicationDetails,
  findApplication,
  getApplicationTitle,
  getStageChanges,
  listApplicationsByIds,
} from './applications';
import { selectMatchingRecords } from './recordSearch';
import { buildCommand, buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export type OfferDetails = LocalRecord<'offer'> & { application: ApplicationDetails };
export type OfferStatus = OfferDetails['status'];
export type OfferCommand = keyof typeof STATUS_AFTER_COMMAND;

export interface OfferFilter {
  status: OfferStatus | 'all';
  search: string;
}

const OFFERS: Collection<'offer'> = { type: 'offer', path: '/offers' };
const STATUS_AFTER_COMMAND = { accept: 'accepted', decline: 'declined', revise: 'draft' } as const;
const STATUS_CONDITIONS = {
  all: sql`true`,
  draft: sql`body ->> 'status' = 'draft'`,
  pendingApproval: sql`body ->> 'status' = 'pendingApproval'`,
  sent: sql`body ->> 'status' = 'sent'`,
  accepted: sql`body ->> 'status' = 'accepted'`,
  declined: sql`body ->> 'status' = 'declined'`,
};

/** An offer has no text of its own, so `term` is searched in its candidate and its posting. */
function matchesTerm(replica: Replica, term: string): Sql {
  return sql`body ->> 'applicationId' IN (
    SELECT id FROM ${replica.selectRecords('application')}
    WHERE body ->> 'candidateId' IN (SELECT id FROM ${selectMatchingRecords(replica, 'candidate', term)})
      OR body ->> 'postingId' IN (SELECT id FROM ${selectMatchingRecords(replica, 'posting', term)}))`;
}

export async function listOffers(
  replica: Replica,
  { status, search }: OfferFilter,
  page: Page,
): Promise<OfferDetails[]> {
  const termConditions = splitSearchTerms(search).map((term) => matchesTerm(replica, term));
  const where = join([STATUS_CONDITIONS[status], ...termConditions], ' AND ');
  const offers = await replica.listRecords('offer', { where, orderBy: sql`body ->> 'createdAt' DESC`, page });
  const applications = await listApplicationsByIds(
    replica,
    offers.map((offer) => offer.applicationId),
  );
  return offers.flatMap((offer) => {
    const application = applications.find(({ id }) => id === offer.applicationId);
    return application ? { ...offer, application } : [];
  });
}

export async function findOffer(replica: Replica, id: string): Promise<OfferDetails | null> {
  const offer = await replica.findRecord('offer', id);
  const application = offer && (await findApplication(replica, offer.applicationId));
  return application && { ...offer, application };
}

export function countOffersByStatus(replica: Replica): Promise<Record<OfferFilter['status'], number>> {
  return replica.countByCondition('offer', STATUS_CONDITIONS);
}

export function buildOfferSave(
  target: EditTarget<'offer'>,
  application: ApplicationDetails,
  fields: Schemas['OfferFields'],
): WriteRequest {
  const request = buildSave(OFFERS, target, {
    fields,
    title: getApplicationTitle(application),
    newRecord: { salaryBasis: 'gross', terms: null, ...fields, status: 'draft' },
  });
  const move: Overlay = {
    type: 'application',
    id: application.id,
    kind: 'update',
    fields: getStageChanges(application, 'offer'),
  };
  return { ...request, overlays: [...request.overlays, move] };
}

export function buildOfferSubmission({ id }: OfferDetails): OnlineRequest {
  return { method: 'POST', path: `${OFFERS.path}/${id}/submit` };
}

export function buildOfferCommand({ id, application }: OfferDetails, command: OfferCommand): WriteRequest {
  const changes = { status: STATUS_AFTER_COMMAND[command] };
  return buildCommand(OFFERS, id, { command, title: getApplicationTitle(application), changes });
}

export function buildOfferDeletion({ id, application }: OfferDetails): WriteRequest {
  return buildDeletion(OFFERS, id, getApplicationTitle(application));
}
