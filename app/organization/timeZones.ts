import { getCalendars } from 'expo-localization';
import { findFeatureText } from '@/locales/i18n';

// Hermes has no Intl.supportedValuesOf.
const COMMON_TIME_ZONES = [
  'Europe/Istanbul',
  'Europe/London',
  'Europe/Berlin',
  'Europe/Bucharest',
  'Europe/Moscow',
  'Africa/Algiers',
  'Africa/Cairo',
  'Asia/Nicosia',
  'Asia/Riyadh',
  'Asia/Baku',
  'Asia/Dubai',
  'Asia/Tashkent',
  'America/New_York',
];

/** The common zones, the phone's own and `storedTimeZone`. */
export function listTimeZones(storedTimeZone: string | undefined): string[] {
  const timeZones = [...COMMON_TIME_ZONES, getCalendars()[0]?.timeZone, storedTimeZone];
  return [...new Set(timeZones.filter((timeZone) => typeof timeZone === 'string'))];
}

/** The zone's city. */
export function formatTimeZone(timeZone: string): string {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1);
  return findFeatureText(`timeZoneCities.${city}`) ?? city.replaceAll('_', ' ');
}
