import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { useTranslate } from '@/hooks/useTranslate';
import type { Stage } from '@/models/applications';
import type { OfferStatus } from '@/models/offers';
import type { Posting } from '@/models/postings';

const POSTING_TONES = { draft: 'warning', open: 'success', closed: 'neutral' } as const;
const STAGE_TONES = {
  applied: 'neutral',
  screening: 'info',
  interview: 'info',
  offer: 'warning',
  hired: 'success',
  rejected: 'danger',
} as const;
const OFFER_TONES = {
  draft: 'neutral',
  pendingApproval: 'warning',
  sent: 'info',
  accepted: 'success',
  declined: 'danger',
} as const;

export function PostingStatusBadge({ status }: Pick<Posting, 'status'>): ReactElement {
  const t = useTranslate();
  return <Badge label={t(`hr.postings.statuses.${status}`)} tone={POSTING_TONES[status]} />;
}

export function StageBadge({ stage }: { stage: Stage }): ReactElement {
  const t = useTranslate();
  return <Badge label={t(`hr.applications.stages.${stage}`)} tone={STAGE_TONES[stage]} />;
}

export function OfferStatusBadge({ status }: { status: OfferStatus }): ReactElement {
  const t = useTranslate();
  return <Badge label={t(`hr.offers.statuses.${status}`)} tone={OFFER_TONES[status]} />;
}

export function CvBadge(): ReactElement {
  const t = useTranslate();
  return <Badge label={t('hr.candidates.cvBadge')} icon="document-text-outline" />;
}
