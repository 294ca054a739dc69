import { translateKey as t } from '@/locales/i18n';
import type { Schemas } from '@/types/api';
import { formatDate } from '@/utils/format';
import { findProvinceName } from './provinces';

/** Gebze to Nilüfer. Null unless both ends are known. */
export function formatRoute(trip: Schemas['TransportTrip']): string | null {
  const origin = trip.originDistrict || findProvinceName(trip.originProvinceCode);
  const destination = trip.destinationDistrict || findProvinceName(trip.destinationProvinceCode);
  return origin && destination ? t('declarations.routeText', { origin, destination }) : null;
}

export function formatRouteAddress(trip: Schemas['TransportTrip'], end: 'origin' | 'destination'): string {
  return [trip[`${end}Address`], trip[`${end}District`], findProvinceName(trip[`${end}ProvinceCode`])]
    .filter(Boolean)
    .join(', ');
}

export function formatTripTime(instant: string): string {
  return formatDate(instant, 'D MMM YYYY, HH:mm');
}
