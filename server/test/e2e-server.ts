// The server of the end-to-end tests: the real API on a scratch database, the exported preview on the same origin,
// and routes under /test through which a test creates accounts, reads mail and history, and runs a scheduled job.
import { hash } from '@node-rs/argon2';
import express, { Router } from 'express';
import sql from 'sql-template-tag';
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

testRouter.get('/test/history/:orgId', async (request, response) => {
  const { database } = response.locals.runtime;
  const { orgId } = request.params;
  response.json({
    auditEvents: await database.listRows(sql`
      SELECT actor_id AS "actorId", action, record_type AS "recordType", record_id AS "recordId", field_changes AS "fieldChanges"
      FROM audit_events WHERE org_id = ${orgId} ORDER BY id`),
    notifications: await database.listRows(sql`
      SELECT user_id AS "userId", category, link_id AS "linkId" FROM notifications WHERE org_id = ${orgId}`),
  });
});

testRouter.post('/test/jobs/:name', express.json(), async (request, response) => {
  const clock = { getNow: () => new Date(request.body.now) };
  await runScheduledJob(request.params.name, { ...response.locals.runtime, clock });
  response.json({});
});

const server = await createScratchServer(
  { mailer },
  { port: Number(process.env.PORT), middleware: [testRouter, express.static('../dev/dist')] },
);
if (!process.argv.includes('--no-demo-data')) await seedDemoData(server.runtime);
// A parent process that passed port 0 learns the bound one.
await serveUntilSignal(server, (port) => process.send?.(port));
