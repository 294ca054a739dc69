import { getLanguage } from '@/locales/i18n';

/** ₺52,500.00, with the separators of the current language. */
export function formatLira(amount: number): string {
  return `₺${amount.toLocaleString(getLanguage(), { minimumFractionDigits: 2, maximumFractionDigits: 2 })}`;
}

export function hasAtMostTwoDecimals(amount: number): boolean {
  return Math.round(amount * 100) / 100 === amount;
}
