import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { createIncident, INCIDENT_FIELDS } from '../incidents/factories.js';
import { JPEG_BYTES, sendRequest, type TestClient } from '../support/client.js';
import { createAdminClient, createMemberClient } from '../support/organization.js';
import { getRuntime } from '../support/test-server.js';

function putFile(client: TestClient, bytes: Buffer, name = 'photo.jpg') {
  return client.send('put', `/files/${randomUUID()}`).attach('file', bytes, name);
}

describe('uploading', () => {
  it('keeps a Turkish file name', async () => {
    const response = await putFile(await createAdminClient(), JPEG_BYTES, 'İş kazası ğüşöç.jpg');

    expect(response.body.name).toBe('İş kazası ğüşöç.jpg');
  });

  it.each([
    ['%C4%B0%C5%9F%20kazas%C4%B1.jpg', 'İş kazası.jpg'],
    ['100%.jpg', '100%.jpg'],
    ['a%00b.jpg', 'ab.jpg'],
  ])('decodes the file name %s to %s', async (name, expectedName) => {
    const response = await putFile(await createAdminClient(), JPEG_BYTES, name);

    expect(response.body.name).toBe(expectedName);
  });

  it.each([
    ['HTML', '<html></html>'],
    ['an empty file', ''],
  ])('refuses %s named photo.jpg', async (_name, content) => {
    const response = await putFile(await createAdminClient(), Buffer.from(content));

    expect(response.body).toMatchObject({ status: 422, errors: [{ code: 'file_type_unsupported' }] });
  });

  it('returns 413 naming the limit for more than 25 MB', async () => {
    const response = await putFile(
      await createAdminClient(),
      Buffer.concat([JPEG_BYTES, Buffer.alloc(25 * 1024 * 1024)]),
    );

    expect(response.body).toMatchObject({ status: 413, detail: expect.stringContaining('25 MB') });
  });

  it('accepts the same bytes again', async () => {
    const admin = await createAdminClient();
    const url = await admin.uploadFile();

    expect((await sendRequest('put', url, admin.token).attach('file', JPEG_BYTES, 'photo.jpg')).status).toBe(200);
  });

  it('keeps the stored bytes when others are sent to the same id', async () => {
    const admin = await createAdminClient();
    const url = await admin.uploadFile();

    await sendRequest('put', url, admin.token).attach('file', Buffer.from('%PDF-1.4 other'), 'other.pdf').expect(409);

    expect((await admin.downloadFile(url)).body).toEqual(JPEG_BYTES);
  });

  it('returns 507 when the disk is full', async () => {
    vi.spyOn(getRuntime().fileStorage, 'writeFile').mockRejectedValueOnce(
      Object.assign(new Error('No space left'), { code: 'ENOSPC' }),
    );

    expect((await putFile(await createAdminClient(), JPEG_BYTES)).body).toMatchObject({
      status: 507,
      code: 'storage_full',
    });
  });
});

describe('attaching', () => {
  it('returns file_missing for a file that was never uploaded', async () => {
    const admin = await createAdminClient();
    const photoUrls = [`/organizations/${admin.orgId}/files/${randomUUID()}`];

    const response = await admin.put(`/incidents/${randomUUID()}`, { ...INCIDENT_FIELDS, photoUrls });

    expect(response.body).toMatchObject({ status: 409, code: 'file_missing' });
  });

  it('refuses the file of a record that the member may not read', async () => {
    const admin = await createAdminClient();
    const field = await createMemberClient(admin, 'field');
    const { photoUrls } = await createIncident(admin, { photoUrls: [await admin.uploadFile()] });

    const response = await field.put(`/incidents/${randomUUID()}`, { ...INCIDENT_FIELDS, photoUrls });

    expect(response.body.code).toBe('file_missing');
  });

  it('accepts a file that a concurrent edit removed from the same record', async () => {
    const admin = await createAdminClient();
    const safety = await createMemberClient(admin, 'safety');
    const { id, photoUrls } = await createIncident(admin, { photoUrls: [await admin.uploadFile()] });
    await admin.put(`/incidents/${id}`, INCIDENT_FIELDS);

    const response = await safety.put(`/incidents/${id}`, { ...INCIDENT_FIELDS, photoUrls, baseVersion: 1 });

    expect(response.body.photoUrls).toEqual(photoUrls);
  });
});

it('hides an unattached file from all but its uploader', async () => {
  const admin = await createAdminClient();
  const url = await (await createMemberClient(admin, 'physician')).uploadFile();

  expect((await admin.downloadFile(url)).status).toBe(404);
});
