import type { Language, Schemas } from '../../../api.js';
import type { WriteContext } from '../../../sync/context.js';
import { notifyMembers } from '../../notifications/service.js';
import { approvalRequestType } from './queries.js';

type ApprovalRequest = Schemas['ApprovalRequest'];

const KIND_TEXTS = {
  hire: { en: 'Hire request', tr: 'İşe alım talebi' },
  termination: { en: 'Termination request', tr: 'İşten çıkış talebi' },
  offer: { en: 'Offer', tr: 'İş teklifi' },
};

const STATUS_TEXTS = {
  pending: { en: 'waits for your decision', tr: 'onayınızı bekliyor' },
  approved: { en: 'approved', tr: 'onaylandı' },
  rejected: { en: 'rejected', tr: 'reddedildi' },
  withdrawn: { en: 'withdrawn', tr: 'geri çekildi' },
};

/** Tells the requester of a decision, and the current approver of their turn or of a withdrawal. */
export function notifyRequestStatus(context: WriteContext, request: ApprovalRequest): void {
  const { id, kind, status, step, approverIds, requesterId, subjectName } = request;
  const isDecided = status === 'approved' || status === 'rejected';
  // The rejection reason is left out, because it can name a salary.
  const getText = (language: Language): { title: string; body: string } => ({
    title: `${KIND_TEXTS[kind][language]} ${STATUS_TEXTS[status][language]}`,
    body: subjectName,
  });
  notifyMembers(context, {
    recipients: { userIds: isDecided ? [requesterId] : approverIds.slice(step, step + 1) },
    category: 'approval',
    link: { type: approvalRequestType, id },
    text: { en: getText('en'), tr: getText('tr') },
  });
}
