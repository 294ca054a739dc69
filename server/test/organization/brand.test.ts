import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { JPEG_BYTES } from '../support/client.js';
import { createAdminClient } from '../support/organization.js';
import { createTrademark } from './factories.js';

const accentColor = '#0f766e';

it('returns 404 for a brand id other than orgId', async () => {
  const admin = await createAdminClient();

  expect((await admin.put(`/brands/${randomUUID()}`, { accentColor })).status).toBe(404);
});

it('returns 422 for an accent colour that is not a hex code', async () => {
  const admin = await createAdminClient();

  const response = await admin.put(`/brands/${admin.orgId}`, { accentColor: 'teal' });

  expect(response.body.errors).toMatchObject([{ field: 'accentColor' }]);
});

it.each([
  ['a PDF', Buffer.from('%PDF-1.4\n%%EOF')],
  ['an image over 2 MB', Buffer.concat([JPEG_BYTES, Buffer.alloc(2 * 1024 * 1024)])],
])('returns 422 for %s as the logo', async (_name, bytes) => {
  const admin = await createAdminClient();

  const response = await admin.put(`/brands/${admin.orgId}`, { accentColor, logoUrl: await admin.uploadFile(bytes) });

  expect(response.body.errors).toMatchObject([{ field: 'logoUrl', code: 'logo_invalid' }]);
});

it("publishes a trademark's renewal as a deadline", async () => {
  const admin = await createAdminClient();

  const trademark = await createTrademark(admin);

  expect(await admin.listRecords('deadline')).toMatchObject([
    { kind: 'trademarkRenewal', dueDate: trademark.renewalAt },
  ]);
});
