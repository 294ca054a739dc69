import sql from 'sql-template-tag';
import { expect, it, onTestFinished } from 'vitest';
import { getRuntime } from '../support/test-server.js';
import { spawnProductionServer, waitForExit, waitForServerUrl } from './production-process.js';

it('refuses to start, naming every missing or invalid setting', async () => {
  const child = await spawnProductionServer({ MAIL_FROM: undefined, FILE_STORAGE_DIRECTORY: '', SECRET_KEY: 'short' });

  expect(await waitForExit(child)).toEqual({
    exitCode: 1,
    errorOutput: expect.stringMatching(/(?=.*MAIL_FROM)(?=.*FILE_STORAGE_DIRECTORY)(?=.*SECRET_KEY)/s),
  });
});

it('refuses to start with a pending migration', async () => {
  const { database } = getRuntime();
  await database.execute(sql`UPDATE migrations SET name = 'hidden' WHERE name = '0004_files'`);
  onTestFinished(
    async () => void (await database.execute(sql`UPDATE migrations SET name = '0004_files' WHERE name = 'hidden'`)),
  );

  expect(await waitForExit(await spawnProductionServer())).toEqual({
    exitCode: 1,
    errorOutput: expect.stringContaining('0004_files'),
  });
});

it('exits with code 0 on SIGTERM', async () => {
  const child = await spawnProductionServer();
  await waitForServerUrl(child);

  child.kill('SIGTERM');

  expect((await waitForExit(child)).exitCode).toBe(0);
});
