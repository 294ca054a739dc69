// The server of the end-to-end tests: the real API on a scratch database, the exported preview on the same origin,
// and routes under /test through which a test creates accounts, reads mail and runs a scheduled job.
import { hash } from '@node-rs/argon2';
import express, { Router } from 'express';
import { seedDemoData } from '../dev/demo/index.js';
import { DEMO_PASSWORD } from '../dev/logins.js';
import { updatePasswordHash } from '../src/modules/accounts/account/queries.js';
import { serveUntilSignal } from '../src/server.js';
import { createTestAccount } from './support/accounts.js';
import { FakeMailer } from './support/fakes.js';
import { createScratchServer } from './support/scratch-server.js';
import { runScheduledJob } from './support/test-server.js';

const mailer = new FakeMailer();
const passwordHash = await hash(DEMO_PASSWORD);
const testRouter = Router();

testRouter.post('/test/accounts', express.json(), async (request, response) => {
  const { runtime } = response.locals;
  const account = await createTestAccount(runtime, request.body);
  await updatePasswordHash(runtime.database, account.userId, passwordHash);
  response.json(account);
});

testRouter.get('/test/mails/:address', (request, response) => {
  response.json(mailer.listMailsTo(request.params.address));
});

testRouter.post('/test/jobs/:name', express.json(), async (request, response) => {
  const clock = { getNow: () => new Date(request.body.now) };
  await runScheduledJob(request.params.name, { ...response.locals.runtime, clock });
  response.json({});
});

const server = await createScratchServer({ mailer }, Number(process.env.PORT), [
  testRouter,
  express.static('../dev/dist'),
]);
await seedDemoData(server.runtime);
await serveUntilSignal(server);
