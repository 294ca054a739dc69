import { expect, it, onTestFinished, vi } from 'vitest';
import { createServer } from '../../src/server.js';
import { createIncident } from '../incidents/factories.js';
import { sendRequest } from '../support/client.js';
import { createAdminClient } from '../support/organization.js';
import { openSocket, waitForEvent } from '../support/sockets.js';
import { getRuntime } from '../support/test-server.js';

it("announces the writes of the member's own organization only", async () => {
  const [admin, otherAdmin] = [await createAdminClient(), await createAdminClient()];
  const socket = openSocket(admin.token);
  await waitForEvent(socket, 'connect');
  const firstEvent = waitForEvent(socket, 'changesAvailable');

  await createIncident(otherAdmin);
  await createIncident(admin);

  expect(await firstEvent).toEqual({ orgId: admin.orgId });
});

it('announces a write to a socket on another instance', async () => {
  const admin = await createAdminClient();
  const otherInstance = createServer(getRuntime());
  onTestFinished(() => otherInstance.close());
  const socket = openSocket(admin.token, `http://127.0.0.1:${await otherInstance.listen()}`);
  const listener = vi.fn();
  socket.on('changesAvailable', listener);

  // Repeated because the new instance starts listening to PostgreSQL in the background.
  await vi.waitUntil(async () => (await createIncident(admin)) && listener.mock.calls.length > 0, {
    timeout: 20_000,
    interval: 200,
  });

  expect(listener).toHaveBeenCalledWith({ orgId: admin.orgId });
});

it('refuses an unknown token', async () => {
  expect(await waitForEvent(openSocket('unknown'), 'connect_error')).toMatchObject({ message: 'unauthenticated' });
});

it('disconnects the socket of a revoked token', async () => {
  const { token } = await createAdminClient();
  const socket = openSocket(token);
  await waitForEvent(socket, 'connect');
  const reason = waitForEvent(socket, 'disconnect');

  await sendRequest('post', '/auth/logout', token);

  expect(await reason).toBe('io server disconnect');
});
