import type { Schemas } from '@/types/api';

type Load = Schemas['TransportLoad'];
type Shipment = Schemas['TransportDeclarationFields'];

export type Exemption =
  | { outcome: 'exempt' | 'overLimit'; points: number }
  | { outcome: 'notPackaged' | 'categoryZero' | 'incomplete'; points: null };

export const TRANSPORT_MODES = ['packages', 'tank', 'bulk'] as const;

export function listLoads(shipment: Shipment): Load[] {
  return [shipment, ...(shipment.additionalLoads ?? [])];
}

export function isCountedByMass({ physicalState }: Pick<Load, 'physicalState'>): boolean {
  return physicalState === 'solid' || physicalState === 'liquefiedGas';
}

/** NaN if the category, or the quantity in the unit that counts, is missing. */
export function calculateLoadPoints(load: Load, rules: Schemas['AdrRules']): number {
  const quantity = isCountedByMass(load) ? load.quantityKg : load.quantityLitres;
  if (!quantity || quantity < 0 || !load.transportCategory) return NaN;
  const isReduced = load.transportCategory === 1 && rules.reducedMultiplierUnNumbers.includes(load.unNumber);
  return quantity * (isReduced ? rules.reducedMultiplier : (rules.categoryMultipliers[load.transportCategory] ?? NaN));
}

/** Applies ADR 1.1.3.6 to everything on the vehicle. */
export function calculateExemption(shipment: Shipment, rules: Schemas['AdrRules']): Exemption {
  if (shipment.transportMode !== 'packages') return { outcome: 'notPackaged', points: null };
  const loads = listLoads(shipment);
  if (loads.some((load) => load.transportCategory === 0)) return { outcome: 'categoryZero', points: null };
  const sum = loads.reduce((total, load) => total + calculateLoadPoints(load, rules), 0);
  if (Number.isNaN(sum)) return { outcome: 'incomplete', points: null };
  // Rounding removes the binary floating-point error of a sum that is exactly the limit.
  const points = Number(sum.toFixed(6));
  return { outcome: points <= rules.maxExemptPoints ? 'exempt' : 'overLimit', points };
}

/** 6.1 (3) */
export function formatLabels({ adrClass, subsidiaryClasses = [] }: Schemas['AdrClassification']): string {
  if (!adrClass) return '';
  return subsidiaryClasses.length > 0 ? `${adrClass} (${subsidiaryClasses.join(', ')})` : adrClass;
}

/** UN 1098 ALLYL ALCOHOL, 6.1 (3), I, (C/D). The name keeps its case, because upper-casing `i` depends on its language. */
export function formatDocumentLine(goods: Schemas['AdrClassification']): string {
  const { unNumber, shippingName, packingGroup, tunnelCode } = goods;
  const name = `UN ${unNumber} ${shippingName ?? ''}`.trim();
  return [name, formatLabels(goods), packingGroup, tunnelCode && `(${tunnelCode})`].filter(Boolean).join(', ');
}
