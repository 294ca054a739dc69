import type { Schemas } from '../../src/api.js';

type Fields = Schemas['TransportDeclarationFields'];

const SOLID: Fields = {
  unNumber: '1350',
  quantityKg: 600,
  physicalState: 'solid',
  transportCategory: 3,
  transportMode: 'packages',
  vehiclePlate: '41 ABC 123',
  departAt: '2027-01-12T04:30:00.000Z',
};
const PETROL: Fields = { ...SOLID, unNumber: '1203', quantityKg: 300, physicalState: 'liquid', transportCategory: 2 };

function buildSolidLoads(quantityKg: number, ...otherQuantitiesKg: number[]): Fields {
  return {
    ...SOLID,
    quantityKg,
    additionalLoads: otherQuantitiesKg.map((otherKg) => ({ ...SOLID, quantityKg: otherKg })),
  };
}

/** Run against both the server's and the app's calculation, so that the two agree. */
export const EXEMPTION_CASES: [name: string, fields: Fields, isExempt: boolean, points: number | null][] = [
  ['exactly 1,000 points', buildSolidLoads(1000), true, 1000],
  ['just above 1,000 points', buildSolidLoads(1000.001), false, 1000.001],
  ['fractions that sum to 1,000 points', buildSolidLoads(999.7, 0.1, 0.2), true, 1000],
  ['two loads of 600 points', buildSolidLoads(600, 600), false, 1200],
  ['300 kg of petrol as 400 litres', { ...PETROL, quantityLitres: 400 }, false, 1200],
  ['a liquid without litres', PETROL, false, null],
  ['a liquefied gas', { ...PETROL, physicalState: 'liquefiedGas', quantityLitres: 600 }, true, 900],
  ['category 0', { ...SOLID, quantityKg: 1, transportCategory: 0 }, false, null],
  ['category 1', { ...SOLID, quantityKg: 50, transportCategory: 1 }, false, 2500],
  ['category 1 with UN 0081', { ...SOLID, unNumber: '0081', quantityKg: 50, transportCategory: 1 }, true, 1000],
  ['category 4', { ...SOLID, quantityKg: 20_000, transportCategory: 4 }, true, 0],
  ['a missing category', { ...SOLID, transportCategory: null }, false, null],
  ['a missing physical state', { ...SOLID, physicalState: null }, false, null],
  ['an incomplete additional load', { ...SOLID, additionalLoads: [{ unNumber: '1090', quantityKg: 1 }] }, false, null],
  ['a tank', { ...SOLID, transportMode: 'tank' }, false, null],
];
