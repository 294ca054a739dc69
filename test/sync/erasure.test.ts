import sql, { raw } from 'sql-template-tag';
import { storeResponse } from '@/services/database/responses';
import { TEST_PHOTO } from '../support/fakeDevice';
import { createOfflinePhone, saveIncident } from './incidentWrites';

it('holds neither the name nor the file of an erased person after a sync', async () => {
  const phone = await createOfflinePhone();
  const { database, files } = phone.workspace;
  const photoUrls = [await files.importFile(phone.server.orgId, TEST_PHOTO)];
  const id = await saveIncident(phone, { description: 'İlkay Işıkçı fell.', photoUrls });
  await phone.setOnline(true);
  await storeResponse(database, `/organizations/${phone.server.orgId}/summary`, { name: 'İlkay Işıkçı' }, new Date());
  phone.server.putRecord('incident', { id, description: '[deleted] fell.', photoUrls: [] });
  phone.server.putRecord('erasure', {});

  await phone.syncAll();

  const rows: object[] = [];
  for (const { name } of await database.listRows<{ name: string }>(
    sql`SELECT name FROM sqlite_schema WHERE type = 'table'`,
  )) {
    rows.push(...(await database.listRows<object>(sql`SELECT * FROM ${raw(name)}`)));
  }
  expect(JSON.stringify(rows)).toContain('[deleted] fell.');
  expect(JSON.stringify(rows)).not.toContain('lkay');
  expect(phone.device.storedFilePaths.size).toBe(0);
});
