import { translateKey as t } from '@/locales/i18n';
import type { Schemas } from '@/types/api';
import { formatLabels } from '@/utils/adr';
import { formatNumber } from '@/utils/format';
import { joinParts } from '@/utils/text';

const CLASS_NAME_KEYS = {
  '1': 'explosives',
  '2.1': 'flammableGases',
  '2.2': 'inertGases',
  '2.3': 'toxicGases',
  '3': 'flammableLiquids',
  '4.1': 'flammableSolids',
  '4.2': 'selfHeating',
  '4.3': 'waterReactive',
  '5.1': 'oxidizers',
  '5.2': 'organicPeroxides',
  '6.1': 'toxic',
  '6.2': 'infectious',
  '7': 'radioactive',
  '8': 'corrosive',
  '9': 'miscellaneous',
} as const;

export function getClassName(adrClass: Schemas['AdrClass']): string {
  return t(`hazmat.classNames.${CLASS_NAME_KEYS[adrClass]}`);
}

export function getGoodsName({ shippingName, unNumber }: Schemas['AdrClassification']): string {
  return shippingName || `UN ${unNumber}`;
}

/** 3 · PG II · (D/E) */
export function formatClassification(goods: Schemas['AdrClassification']): string {
  const { adrClass, packingGroup, tunnelCode } = goods;
  // A bare number would not read as a class.
  if (adrClass && !packingGroup && !tunnelCode) return t('hazmat.classNumber', { adrClass: formatLabels(goods) });
  return joinParts(formatLabels(goods), packingGroup && `PG ${packingGroup}`, tunnelCode && `(${tunnelCode})`);
}

/** 400 L · 300 kg */
export function formatQuantity({ quantityKg, quantityLitres }: Schemas['TransportLoad']): string {
  return joinParts(quantityLitres ? `${formatNumber(quantityLitres)} L` : null, `${formatNumber(quantityKg)} kg`);
}

export function formatStoredQuantity({ storedQuantity, storedQuantityUnit }: Schemas['MaterialFields']): string | null {
  return typeof storedQuantity === 'number' ? `${formatNumber(storedQuantity)} ${storedQuantityUnit}` : null;
}

/** 2 × steel drum */
export function formatPackages({ packageCount, packageType }: Schemas['TransportLoad']): string {
  return [packageCount, packageType].filter(Boolean).join(' × ');
}
