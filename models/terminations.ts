import type { OnlineRequest } from '@/services/sync/writes';
import type { Schemas } from '@/types/api';
import { addToDate } from '@/utils/dates';

export function calculateNoticeEnd(noticeDate: string, noticeWeeks: number): string {
  return addToDate(noticeDate, noticeWeeks * 7, 'day');
}

export function getTerminationSummaryPath(orgId: string, personId: string): string {
  return `/organizations/${orgId}/people/${personId}/termination-summary`;
}

export function buildTerminationRequest(personId: string, input: Schemas['TerminationInput']): OnlineRequest {
  return { method: 'POST', path: `/people/${personId}/request-termination`, body: input };
}

export function buildTerminationCancellation(personId: string): OnlineRequest {
  return { method: 'POST', path: `/people/${personId}/cancel-termination` };
}
