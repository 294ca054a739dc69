import { PALETTE } from '@/constants/palette';
import type { Replica } from '@/services/database/replica';
import type { Letterhead } from '@/services/reports/layout';
import { joinParts } from '@/utils/text';
import { findOrganization } from './organization';

export async function getLetterhead(replica: Replica): Promise<Letterhead> {
  const organization = await findOrganization(replica);
  return {
    name: organization?.name ?? '',
    lines: [
      joinParts(organization?.address, organization?.district, organization?.province),
      joinParts(organization?.phone, organization?.email),
    ].filter(Boolean),
    accentColor: PALETTE.light.primary,
    logoUrl: null,
    footer: null,
  };
}
