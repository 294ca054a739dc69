import { addToDate, getToday } from '@/utils/dates';

const WARNING_DAY_COUNT = 30;

export type ExpiryState = 'expired' | 'expiring' | 'valid';

/** The last date that counts as expiring. */
export function getWarningLimit(today: string): string {
  return addToDate(today, WARNING_DAY_COUNT, 'day');
}

/** An item is valid through its expiry date. Null never expires. */
export function getExpiryState(expiresAt: string | null, today = getToday()): ExpiryState {
  if (!expiresAt || expiresAt > getWarningLimit(today)) return 'valid';
  return expiresAt < today ? 'expired' : 'expiring';
}
