import dayjs from 'dayjs';
import { findOrganization } from '@/models/organization';
import type { DeclarationFields } from '@/models/transportDeclarations';
import { pickSchemaFields } from '@/services/api/schemas';
import type { Replica } from '@/services/database/replica';
import { findProvinceCode } from './provinces';

export interface DeclarationOrigin {
  /** The declaration to copy. */
  sourceId?: string;
  /** The material of the first load. */
  materialId?: string;
}

/** The values that a new declaration starts with, apart from its times. */
export async function getInitialFields(
  replica: Replica,
  { sourceId, materialId }: DeclarationOrigin,
): Promise<Partial<DeclarationFields>> {
  const source = await replica.findRecord('transportDeclaration', sourceId);
  if (source) return pickSchemaFields('TransportDeclarationFields', source);

  const organization = await findOrganization(replica);
  const material = await replica.findRecord('material', materialId);
  return {
    unNumber: '',
    vehiclePlate: '',
    transportMode: 'packages',
    additionalLoads: [],
    unitId: material?.unitId,
    consignorName: organization?.name,
    consignorTaxNo: organization?.taxNo,
    originAddress: organization?.address,
    originDistrict: organization?.district,
    originProvinceCode: findProvinceCode(organization?.province ?? ''),
    ...(material && pickSchemaFields('AdrClassification', material)),
  };
}

/** Departs at the next full hour. A copy keeps the duration of its source. */
export function getInitialTimes(
  { departAt, arriveAt }: Partial<DeclarationFields>,
  now: Date,
): Pick<DeclarationFields, 'departAt' | 'arriveAt'> {
  const departure = dayjs(now).add(1, 'hour').startOf('hour');
  return {
    departAt: departure.toISOString(),
    arriveAt: arriveAt ? departure.add(dayjs(arriveAt).diff(departAt), 'millisecond').toISOString() : null,
  };
}
