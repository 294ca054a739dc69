import type http from 'node:http';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';

const ANNOUNCEMENT_INTERVAL_MS = 100;

export interface SocketIdentity {
  userId: string;
  orgIds: string[];
}

/** Socket events carry no data. They only tell a client to pull, so a lost event delays a sync and loses nothing. */
export interface Realtime {
  attach(httpServer: http.Server, authenticate: (token: string) => Promise<SocketIdentity | undefined>): void;
  /** Announces at once, and merges the calls of the next ANNOUNCEMENT_INTERVAL_MS into one further event. */
  announceChanges(orgId: string): void;
  /** Disconnects the users' sockets on every instance. Clients reconnect, and are authenticated afresh. */
  reauthorizeUsers(userIds: string[]): void;
  closeLocalSockets(): void;
  close(): Promise<void>;
}

export function createRealtime(pool: Pool, logger: Logger): Realtime {
  // WebSocket only: long polling would need sticky sessions between instances.
  const io = new Server({ transports: ['websocket'], serveClient: false, maxHttpBufferSize: 4096 });
  // The organizations announced within the interval, and whether each has changed again since.
  const recentAnnouncements = new Map<string, { timer: NodeJS.Timeout; hasNewChanges: boolean }>();

  function emitChanges(orgId: string): void {
    io.to(`organization:${orgId}`).emit('changesAvailable', { orgId });
  }

  function announceChanges(orgId: string): void {
    const recent = recentAnnouncements.get(orgId);
    if (recent) {
      recent.hasNewChanges = true;
      return;
    }
    emitChanges(orgId);
    const timer = setTimeout(() => {
      const hasNewChanges = recentAnnouncements.get(orgId)?.hasNewChanges;
      recentAnnouncements.delete(orgId);
      if (hasNewChanges) announceChanges(orgId);
    }, ANNOUNCEMENT_INTERVAL_MS);
    recentAnnouncements.set(orgId, { timer, hasNewChanges: false });
  }

  return {
    attach(httpServer, authenticate) {
      io.adapter(createAdapter(pool, { errorHandler: (error) => logger.warn({ error }, 'Socket fan-out failed') }));
      io.use(async (socket, next) => {
        try {
          const identity = await authenticate(String(socket.handshake.auth.token));
          if (!identity) return next(new Error('unauthenticated'));
          await socket.join([`user:${identity.userId}`, ...identity.orgIds.map((orgId) => `organization:${orgId}`)]);
          next();
        } catch (error) {
          logger.error({ error }, 'Socket authentication failed');
          next(new Error('server_busy'));
        }
      });
      io.attach(httpServer);
    },
    announceChanges,
    reauthorizeUsers(userIds) {
      // An empty room list would address every socket.
      if (userIds.length > 0) io.in(userIds.map((userId) => `user:${userId}`)).disconnectSockets(true);
    },
    closeLocalSockets() {
      io.engine.close();
    },
    async close() {
      for (const [orgId, { timer, hasNewChanges }] of recentAnnouncements) {
        clearTimeout(timer);
        if (hasNewChanges) emitChanges(orgId);
      }
      await io.of('/').adapter.close();
    },
  };
}
