import type { ReactElement } from 'react';
import type { Tone } from '@/constants/palette';
import { useTranslate } from '@/hooks/useTranslate';
import { translateKey } from '@/locales/i18n';
import { type ExpiryState, getExpiryState } from '@/models/expiry';
import { countDaysUntil } from '@/utils/dates';
import { formatDate } from '@/utils/format';
import { Badge } from './ui/Badge';

export const EXPIRY_TONES: Record<ExpiryState, Tone> = { expired: 'danger', expiring: 'warning', valid: 'info' };

export function formatExpiry(expiresAt: string | null): string {
  return expiresAt
    ? translateKey('documents.expiry.until', { date: formatDate(expiresAt) })
    : translateKey('documents.expiry.none');
}

/** Expired, or the days left. Nothing while the date is distant. */
export function ExpiryBadge({ expiresAt }: { expiresAt: string | null }): ReactElement | null {
  const t = useTranslate();
  const state = getExpiryState(expiresAt);
  if (!expiresAt || state === 'valid') return null;
  if (state === 'expired') return <Badge tone="danger" label={t('documents.expiry.expired')} />;
  const count = countDaysUntil(expiresAt);
  return (
    <Badge tone="warning" label={count === 0 ? t('documents.expiry.lastDay') : t('documents.expiry.days', { count })} />
  );
}
