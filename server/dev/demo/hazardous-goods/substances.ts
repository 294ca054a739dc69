import type { Schemas } from '../../../src/api.js';

const FLAMMABLE_LIQUID = {
  adrClass: '3',
  packingGroup: 'II',
  transportCategory: 2,
  tunnelCode: 'D/E',
  physicalState: 'liquid',
} as const;
const CORROSIVE = { adrClass: '8', packingGroup: 'II', transportCategory: 2, tunnelCode: 'E' } as const;

export const SUBSTANCES = {
  petrol: { ...FLAMMABLE_LIQUID, unNumber: '1203', shippingName: 'Benzin' },
  acetone: { ...FLAMMABLE_LIQUID, unNumber: '1090', shippingName: 'Aseton' },
  methanol: { ...FLAMMABLE_LIQUID, unNumber: '1230', shippingName: 'Metanol', subsidiaryClasses: ['6.1'] },
  sulphuricAcid: { ...CORROSIVE, unNumber: '1830', shippingName: 'Sülfürik asit', physicalState: 'liquid' },
  causticSoda: { ...CORROSIVE, unNumber: '1823', shippingName: 'Sodyum hidroksit, katı', physicalState: 'solid' },
  sodiumNitrate: {
    unNumber: '1498',
    shippingName: 'Sodyum nitrat',
    adrClass: '5.1',
    packingGroup: 'III',
    transportCategory: 3,
    tunnelCode: 'E',
    physicalState: 'solid',
  },
  sulphur: {
    unNumber: '1350',
    shippingName: 'Kükürt',
    adrClass: '4.1',
    packingGroup: 'III',
    transportCategory: 3,
    tunnelCode: 'E',
    physicalState: 'solid',
  },
  nitrogen: {
    unNumber: '1066',
    shippingName: 'Azot, sıkıştırılmış',
    adrClass: '2.2',
    transportCategory: 3,
    tunnelCode: 'E',
    physicalState: 'compressedGas',
  },
} satisfies Record<string, Schemas['MaterialFields']>;
