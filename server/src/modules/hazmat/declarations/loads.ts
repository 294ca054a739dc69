import type { Schemas } from '../../../api.js';
import { REGULATIONS } from '../../../regulations.js';

export function listLoads(fields: Schemas['TransportDeclarationFields']): Schemas['TransportLoad'][] {
  return [fields, ...(fields.additionalLoads ?? [])];
}

/** Infinity if the load admits no exemption: its category is 0, or a value that the points need is missing. */
function calculateLoadPoints(load: Schemas['TransportLoad']): number {
  const { categoryMultipliers, reducedMultiplier, reducedMultiplierUnNumbers } = REGULATIONS.adr;
  const isReduced = load.transportCategory === 1 && reducedMultiplierUnNumbers.includes(load.unNumber);
  const multiplier = isReduced ? reducedMultiplier : categoryMultipliers[load.transportCategory ?? 0];
  const isCountedByMass = load.physicalState === 'solid' || load.physicalState === 'liquefiedGas';
  const quantity = isCountedByMass ? load.quantityKg : load.quantityLitres;
  return multiplier === undefined || !quantity ? Infinity : quantity * multiplier;
}

/** Whether ADR 1.1.3.6 exempts the vehicle. This is what is declared; the app calculates its own copy offline. */
export function isExemptByPoints(fields: Schemas['TransportDeclarationFields']): boolean {
  if (fields.transportMode !== 'packages') return false;
  const points = listLoads(fields).reduce((sum, load) => sum + calculateLoadPoints(load), 0);
  // Rounding removes the binary floating-point error of a sum that is exactly the limit.
  return Number(points.toFixed(6)) <= REGULATIONS.adr.maxExemptPoints;
}
