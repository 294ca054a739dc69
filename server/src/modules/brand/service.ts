import { requirePermission } from '../../access/permissions.js';
import type { Schemas } from '../../api.js';
import { NotFoundError, ValidationError } from '../../http/errors.js';
import type { WriteContext } from '../../sync/context.js';
import { deleteRecord, type Saved, saveRecord } from '../../sync/records.js';
import { attachFiles, getFileId, getReadableFile } from '../files/service.js';
import { brandType, trademarkType, upsertBrand, upsertTrademark } from './queries.js';

// Every phone downloads the logo and embeds it in each PDF.
const MAX_LOGO_BYTE_COUNT = 2 * 1024 * 1024;

async function requirePrintableLogo(context: WriteContext, logoUrl: string): Promise<void> {
  const { contentType, byteCount } = await getReadableFile(context, getFileId(logoUrl));
  if (contentType.startsWith('image/') && byteCount <= MAX_LOGO_BYTE_COUNT) return;
  throw new ValidationError({
    field: 'logoUrl',
    code: 'logo_invalid',
    message: 'must be a JPEG or PNG of at most 2 MB',
  });
}

export async function saveBrand(
  context: WriteContext,
  id: string,
  input: Schemas['BrandInput'],
): Promise<Saved<Schemas['Brand']>> {
  requirePermission(context.member, 'brand:write');
  if (id !== context.member.orgId) throw new NotFoundError('brand', id);
  return saveRecord(context, brandType, id, input, async (edit) => {
    await upsertBrand(context, edit, input);
    await attachFiles(context, brandType, id, [input.logoUrl]);
    if (input.logoUrl) await requirePrintableLogo(context, input.logoUrl);
  });
}

export async function saveTrademark(
  context: WriteContext,
  id: string,
  input: Schemas['TrademarkInput'],
): Promise<Saved<Schemas['Trademark']>> {
  requirePermission(context.member, 'trademark:write');
  return saveRecord(context, trademarkType, id, input, (edit) => upsertTrademark(context, edit, input));
}

export async function deleteTrademark(context: WriteContext, id: string): Promise<void> {
  requirePermission(context.member, 'trademark:write');
  await deleteRecord(context, trademarkType, id);
}
