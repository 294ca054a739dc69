import sql from 'sql-template-tag';
import { isPermitted } from '../../access/queries.js';
import type { Schemas } from '../../api.js';
import type { WriteContext } from '../../sync/context.js';
import {
  EDIT_ASSIGNMENTS,
  EDIT_COLUMNS,
  listEditValues,
  listMetadataColumns,
  type RecordEdit,
} from '../../sync/queries.js';
import type { RecordType } from '../../sync/record-type.js';
import type { DeadlineSource } from '../manifest.js';

export const brandType: RecordType<Schemas['Brand']> = {
  name: 'brand',
  table: 'brands',
  readPermissions: ['brand:read'],
  getTitle: (brand) => brand.displayName ?? '',
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('brands')}, logo_url AS "logoUrl", accent_color AS "accentColor",
      display_name AS "displayName", header_text AS "headerText", footer_text AS "footerText"
    FROM brands
    WHERE org_id = ${member.orgId} AND ${isPermitted(member, 'brand:read')}`,
};

export const trademarkType: RecordType<Schemas['Trademark']> = {
  name: 'trademark',
  table: 'trademarks',
  readPermissions: ['trademark:write'],
  getTitle: (trademark) => trademark.name,
  selectVisible: (member) => sql`
    SELECT ${listMetadataColumns('trademarks')}, name, registration_no AS "registrationNo", classes,
      filed_at AS "filedAt", renewal_at AS "renewalAt", notes
    FROM trademarks
    WHERE org_id = ${member.orgId} AND ${isPermitted(member, 'trademark:write')}`,
};

export const trademarkDeadlineSource: DeadlineSource = {
  kind: 'trademarkRenewal',
  recordType: trademarkType,
  label: { en: 'Trademark renewal', tr: 'Marka yenileme' },
  selectDeadlines: sql`
    SELECT org_id, id AS record_id, NULL::uuid AS unit_id, name AS title, created_by AS recipient_id,
      renewal_at AS due_date, NULL::timestamptz AS due_at
    FROM trademarks`,
};

export async function upsertBrand(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['BrandFields'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO brands (${EDIT_COLUMNS}, logo_url, accent_color, display_name, header_text, footer_text)
    VALUES (${listEditValues(edit)}, ${fields.logoUrl}, lower(${fields.accentColor}), ${fields.displayName},
      ${fields.headerText}, ${fields.footerText})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, logo_url = excluded.logo_url,
      accent_color = excluded.accent_color, display_name = excluded.display_name, header_text = excluded.header_text,
      footer_text = excluded.footer_text`);
}

export async function upsertTrademark(
  { database }: WriteContext,
  edit: RecordEdit,
  fields: Schemas['TrademarkFields'],
): Promise<void> {
  await database.execute(sql`
    INSERT INTO trademarks (${EDIT_COLUMNS}, name, registration_no, classes, filed_at, renewal_at, notes)
    VALUES (${listEditValues(edit)}, ${fields.name}, ${fields.registrationNo}, ${fields.classes}, ${fields.filedAt},
      ${fields.renewalAt}, ${fields.notes})
    ON CONFLICT (org_id, id) DO UPDATE SET ${EDIT_ASSIGNMENTS}, name = excluded.name,
      registration_no = excluded.registration_no, classes = excluded.classes, filed_at = excluded.filed_at,
      renewal_at = excluded.renewal_at, notes = excluded.notes`);
}
