import type { Schemas } from '../../../src/api.js';
import { sendDeclarationJob } from '../../../src/modules/hazmat/declarations/send-job.js';
import {
  markCarrierDeclared,
  queueDeclaration,
  saveDeclaration,
} from '../../../src/modules/hazmat/declarations/service.js';
import { createAs, type Demo, getRelativeInstant, writeAs } from '../demo.js';
import { SUBSTANCES } from './substances.js';

type Shipment = Omit<Schemas['TransportDeclarationFields'], 'departAt'> & { dayOffset: number };

const FROM_GEBZE = {
  consignorName: 'Marmara Kimya A.Ş.',
  consignorTaxNo: '1234567890',
  originAddress: 'Organize Sanayi Bölgesi, 1600. Sokak No: 12',
  originDistrict: 'Gebze',
  originProvinceCode: 41,
};
const TO_BURSA = {
  vehiclePlate: '41 MK 286',
  driverName: 'Kemal Uçar',
  driverNationalId: '10000000146',
  consigneeName: 'Uludağ Boya San. Ltd. Şti.',
  destinationAddress: 'Sanayi Caddesi No: 48',
  destinationDistrict: 'Nilüfer',
  destinationProvinceCode: 16,
};
const TO_TEKIRDAG = {
  vehiclePlate: '34 TNK 417',
  trailerPlate: '34 DR 9052',
  driverName: 'İsmail Güneş',
  consigneeName: 'Trakya Tekstil Terbiye A.Ş.',
  destinationAddress: 'Fabrikalar Yolu No: 7',
  destinationDistrict: 'Çorlu',
  destinationProvinceCode: 59,
};

const CARRIER_SHIPMENTS: Shipment[] = [
  {
    ...SUBSTANCES.methanol,
    ...TO_TEKIRDAG,
    dayOffset: -3,
    transportMode: 'tank',
    quantityKg: 11_880,
    quantityLitres: 15_000,
  },
  { ...SUBSTANCES.sulphur, ...TO_TEKIRDAG, dayOffset: -5, transportMode: 'bulk', quantityKg: 6500 },
  { ...SUBSTANCES.sodiumNitrate, ...TO_BURSA, dayOffset: -7, quantityKg: 2000, packageCount: 80, packageType: 'torba' },
  {
    ...SUBSTANCES.sulphuricAcid,
    ...TO_TEKIRDAG,
    dayOffset: -32,
    transportMode: 'tank',
    quantityKg: 22_080,
    quantityLitres: 12_000,
  },
  {
    ...SUBSTANCES.acetone,
    ...TO_TEKIRDAG,
    dayOffset: -74,
    transportMode: 'tank',
    quantityKg: 15_800,
    quantityLitres: 20_000,
  },
];

const OWN_SHIPMENTS: Shipment[] = [
  {
    ...SUBSTANCES.causticSoda,
    ...TO_BURSA,
    dayOffset: -1,
    quantityKg: 3000,
    packageCount: 120,
    packageType: 'torba',
    additionalLoads: [
      { ...SUBSTANCES.acetone, quantityKg: 1580, quantityLitres: 2000, packageCount: 2, packageType: 'IBC' },
    ],
  },
  // The fake gateway refuses this plate, because no province has the code 91.
  {
    ...SUBSTANCES.petrol,
    ...TO_BURSA,
    vehiclePlate: '91 ABC 123',
    dayOffset: 3,
    quantityKg: 300,
    quantityLitres: 400,
    packageCount: 2,
    packageType: 'çelik varil',
  },
];

const DRAFT_SHIPMENT: Shipment = {
  ...SUBSTANCES.acetone,
  ...TO_BURSA,
  dayOffset: 2,
  quantityKg: 158,
  quantityLitres: 200,
  packageCount: 8,
  packageType: 'bidon',
};

function createShipment(demo: Demo, { dayOffset, ...fields }: Shipment): Promise<string> {
  return createAs(demo, 'hazmat', saveDeclaration, {
    ...FROM_GEBZE,
    ...fields,
    unitId: demo.unitIds.warehouse,
    departAt: getRelativeInstant(dayOffset, '07:30'),
    arriveAt: getRelativeInstant(dayOffset, '11:00'),
  });
}

export async function seedShipments(demo: Demo): Promise<void> {
  for (const shipment of CARRIER_SHIPMENTS) {
    const id = await createShipment(demo, shipment);
    await writeAs(demo, 'hazmat', (context) => markCarrierDeclared(context, id));
  }
  for (const shipment of OWN_SHIPMENTS) {
    const id = await createShipment(demo, shipment);
    await writeAs(demo, 'hazmat', (context) => queueDeclaration(context, id));
    await sendDeclarationJob.run(demo.runtime, { orgId: demo.orgId, recordId: id });
  }
  await createShipment(demo, DRAFT_SHIPMENT);
}
