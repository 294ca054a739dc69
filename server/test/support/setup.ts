import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { clock, getTestServer, logLines, mailer, startTestServer } from './test-server.js';

const PINO_ERROR_LEVEL = 50;

function resetFakes(): void {
  clock.reset();
  mailer.reset();
  logLines.length = 0;
}

beforeAll(async () => {
  // The files of one worker share the fakes, and a file's own beforeAll hooks run before any beforeEach.
  resetFakes();
  await startTestServer(inject('templateDatabaseUrl'));
});
afterAll(() => getTestServer().close());

beforeEach(({ onTestFailed }) => {
  resetFakes();
  onTestFailed(() => {
    for (const entry of logLines.map((line) => JSON.parse(line))) {
      if (entry.level >= PINO_ERROR_LEVEL) console.error(entry.error?.stack ?? entry.msg);
    }
  });
});
