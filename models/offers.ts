import sql from 'sql-template-tag';
import type { Overlay } from '@/services/database/overlays';
import type { Page, Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { OnlineRequest } from '@/services/sync/writes';
import type { LocalRecord, Schemas } from '@/types/api';
import {
  type ApplicationDetails,
  findApplication,
  getApplicationTitle,
  getStageChanges,
  listApplicationsByIds,
} from './applications';
import { buildCommand, buildDeletion, buildSave, type Collection, type EditTarget } from './writes';

export type OfferDetails = LocalRecord<'offer'> & { application: ApplicationDetails };
export type OfferStatus = OfferDetails['status'];
export type OfferCommand = keyof typeof STATUS_AFTER_COMMAND;

const OFFERS: Collection<'offer'> = { type: 'offer', path: '/offers' };
const STATUS_AFTER_COMMAND = { accept: 'accepted', decline: 'declined', revise: 'draft' } as const;

export async function listOffers(replica: Replica, status: OfferStatus | 'all', page: Page): Promise<OfferDetails[]> {
  const where = status === 'all' ? undefined : sql`body ->> 'status' = ${status}`;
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

/** A status with no offers is absent. */
export async function countOffersByStatus(replica: Replica): Promise<Partial<Record<OfferStatus, number>>> {
  const rows = await replica.listRows<{ status: OfferStatus; count: number }>(sql`
    SELECT body ->> 'status' AS status, count(*) AS count FROM ${replica.selectRecords('offer')} GROUP BY 1`);
  return Object.fromEntries(rows.map(({ status, count }) => [status, count]));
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
