import { afterAll, beforeAll, beforeEach } from 'vitest';
import { clock, getTestServer, logLines, mailer, startTestServer } from './test-server.js';

const PINO_ERROR_LEVEL = 50;

beforeAll(startTestServer);
afterAll(() => getTestServer().close());

beforeEach(({ onTestFailed }) => {
  clock.reset();
  mailer.reset();
  logLines.length = 0;
  onTestFailed(() => {
    for (const entry of logLines.map((line) => JSON.parse(line))) {
      if (entry.level >= PINO_ERROR_LEVEL) console.error(entry.error?.stack ?? entry.msg);
    }
  });
});
