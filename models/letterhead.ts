import sql from 'sql-template-tag';
import { PALETTE } from '@/constants/palette';
import type { Replica } from '@/services/database/replica';
import type { WriteRequest } from '@/services/database/writeQueue';
import type { Letterhead } from '@/services/reports/layout';
import type { Schemas } from '@/types/api';
import { joinParts } from '@/utils/text';
import { findOrganization, type Organization } from './organization';
import { buildSave, type EditTarget } from './writes';

export const DEFAULT_ACCENT_COLOR = PALETTE.light.primary;

/** The company profile fills in whatever `brand` leaves empty. */
export function buildLetterhead(
  organization: Organization | null | undefined,
  brand: Partial<Schemas['BrandFields']> | null,
): Letterhead {
  const profileLines = [
    joinParts(organization?.address, organization?.district, organization?.province),
    joinParts(organization?.phone, organization?.email),
  ];
  return {
    name: brand?.displayName || (organization?.name ?? ''),
    lines: (brand?.headerText ? brand.headerText.split('\n') : profileLines).filter(Boolean),
    accentColor: brand?.accentColor ?? DEFAULT_ACCENT_COLOR,
    logoUrl: brand?.logoUrl ?? null,
    footer: brand?.footerText ?? null,
  };
}

export async function getLetterhead(replica: Replica): Promise<Letterhead> {
  return buildLetterhead(await findOrganization(replica), await replica.findRecord('brand', replica.orgId));
}

/** Over all of the user's organizations. */
export async function listLogoUrls(replica: Replica): Promise<string[]> {
  const rows = await replica.readTable('feed_states').listRows<{ url: string }>(sql`
    SELECT body ->> 'logoUrl' AS url FROM records
    WHERE org_id IN (SELECT org_id FROM feed_states) AND type = 'brand' AND url IS NOT NULL`);
  return rows.map((row) => row.url);
}

export function buildBrandSave(target: EditTarget<'brand'>, fields: Schemas['BrandFields']): WriteRequest {
  return buildSave({ type: 'brand', path: '/brands' }, target, {
    fields,
    title: fields.displayName ?? '',
    newRecord: { logoUrl: null, displayName: null, headerText: null, footerText: null, ...fields },
  });
}
