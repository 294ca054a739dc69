import { createApiClient } from '@/services/api/client';
import type { Database } from '@/services/database/database';
import type { DeviceServices } from '@/services/device/types';
import type { SyncContext } from '@/services/sync/context';
import { FileService } from '@/services/sync/fileService';
import { SyncEngine } from '@/services/sync/syncEngine';
import type { Schemas } from '@/types/api';
import { getDeviceId, loadServerClock } from './deviceSettings';

const SYNC_INTERVAL_MS = 120_000;

/** Everything that belongs to one signed-in user. */
export interface Workspace extends SyncContext {
  sync: SyncEngine;
  /** Syncs now, and then on socket events, connectivity changes and a timer. */
  startSync(): void;
  /** Aborts running requests, and resolves once nothing more will be stored. */
  close(): Promise<void>;
}

interface WorkspaceOptions {
  userId: string;
  token: string;
  database: Database;
  onAccount(account: Schemas['Account']): void;
  onUnauthorized(): void;
}

export async function createWorkspace(services: DeviceServices, options: WorkspaceOptions): Promise<Workspace> {
  const { userId, token, database } = options;
  const clock = await loadServerClock(services);
  const abortController = new AbortController();
  const api = createApiClient(services, {
    headers: { Authorization: `Bearer ${token}`, 'Device-Id': await getDeviceId(services) },
    signal: abortController.signal,
    onServerTime(serverTime) {
      clock.setServerTime(serverTime);
      sync.status.setState({ isOnline: true });
    },
    onConnectionError: () => sync.status.setState({ isOnline: false }),
    onUnauthorized: options.onUnauthorized,
  });
  const files = new FileService(userId, database, api, services.fileStore);
  const context = { userId, database, api, files, getNow: clock.getNow };
  const sync: SyncEngine = new SyncEngine(context, options.onAccount);
  const teardowns: (() => void)[] = [];

  return {
    ...context,
    sync,
    startSync() {
      const syncAll = (): void => void sync.syncAll();
      const timer = setInterval(syncAll, SYNC_INTERVAL_MS);
      teardowns.push(
        () => clearInterval(timer),
        services.watchConnectivity(syncAll),
        services.connectRealtime({
          serverUrl: services.serverUrl,
          token,
          onChanges: (orgId) => void sync.requestPull(orgId),
          onConnectionChange: syncAll,
        }),
      );
      syncAll();
    },
    close() {
      teardowns.forEach((teardown) => teardown());
      abortController.abort();
      return sync.stop();
    },
  };
}
