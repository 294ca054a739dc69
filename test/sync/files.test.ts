import { randomUUID } from 'node:crypto';
import { buildDeletion } from '@/models/writes';
import { TEST_PHOTO } from '../support/fakeDevice';
import type { TestPhone } from '../support/testPhone';
import { createOfflinePhone, saveIncident } from './incidentWrites';

async function queueIncidentWithPhoto(): Promise<{ phone: TestPhone; id: string; url: string }> {
  const phone = await createOfflinePhone();
  const url = await phone.workspace.files.importFile(phone.server.orgId, TEST_PHOTO);
  return { phone, url, id: await saveIncident(phone, { photoUrls: [url] }) };
}

it('holds a record back until its photo is uploaded', async () => {
  const { phone } = await queueIncidentWithPhoto();
  phone.server.failOnce(/^PUT .*files/, 'timeout');

  await phone.setOnline(true);

  expect(phone.server.writes).toEqual([]);
});

it('uploads a photo again when the server reports it missing', async () => {
  const { phone, url } = await queueIncidentWithPhoto();
  phone.server.failOnce(/^PUT .*incidents/, 'timeout');
  await phone.setOnline(true);
  phone.server.fileUrls.clear();
  phone.server.failOnce(/^PUT .*incidents/, { status: 409, code: 'file_missing' });

  await phone.syncAll();

  expect([...phone.server.fileUrls]).toEqual([url]);
  expect(await phone.listUnsentWrites()).toEqual([]);
});

it('keeps a photo while its record is in the replica', async () => {
  const { phone } = await queueIncidentWithPhoto();
  await phone.setOnline(true);

  await phone.restartApp();
  await phone.syncAll();

  expect(phone.device.storedFilePaths.size).toBe(1);
});

it('deletes a photo with its record', async () => {
  const { phone, id } = await queueIncidentWithPhoto();
  await phone.setOnline(true);
  phone.server.removeRecord('incident', id);

  await phone.syncAll();

  expect(phone.device.storedFilePaths.size).toBe(0);
});

it('deletes a photo with a record that this phone deleted', async () => {
  const { phone, id } = await queueIncidentWithPhoto();
  await phone.setOnline(true);

  await phone.queueWrite(buildDeletion({ type: 'incident', path: '/incidents' }, id, 'Incident'));
  await phone.syncAll();

  expect(phone.device.storedFilePaths.size).toBe(0);
});

it('does not scan for unreferenced files when the feed removes a record that the phone never had', async () => {
  const { phone } = await queueIncidentWithPhoto();
  await phone.setOnline(true);
  const deleteUnreferencedFiles = jest.spyOn(phone.workspace.files, 'deleteUnreferencedFiles');
  phone.server.removeRecord('notification', randomUUID());

  await phone.syncAll();

  expect(deleteUnreferencedFiles).not.toHaveBeenCalled();
});
