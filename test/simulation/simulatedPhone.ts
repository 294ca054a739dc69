import { randomBytes, randomUUID } from 'node:crypto';
import { connectRealtime } from '@/services/api/realtime';
import { Replica } from '@/services/database/replica';
import { listUnsentWrites, type WriteRequest } from '@/services/database/writeQueue';
import type { SqliteConnection } from '@/services/device/types';
import { SessionManager } from '@/services/session/sessionManager';
import type { Workspace } from '@/services/session/workspace';
import { createFakeDevice, type FakeDevice } from '../support/fakeDevice';
import { openMemorySqlite } from '../support/sqlite';
import { FaultyNetwork } from './faultyNetwork';
import type { Account } from './serverApi';
import type { Interference } from './steps';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff, 0xe0];

export class ProcessKilledError extends Error {}

/** One attempt to save. */
export interface Entry {
  request: WriteRequest;
  /** By the server's clock. */
  attemptedAt: Date;
  /** The app said "Saved". */
  isSaved: boolean;
}

interface Photo {
  url: string;
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** A request that was sent while `earlierRequest` was still ahead of it in the queue. */
interface Reordering {
  request: WriteRequest;
  earlierRequest: WriteRequest;
}

/** One run of the app. Once its statements are used up, it can touch neither storage nor the network. */
interface AppProcess {
  remainingStatementCount: number;
  sessionManager: SessionManager;
}

/** The app's real session and sync code, on storage that outlives a killed process. */
export class SimulatedPhone {
  readonly network: FaultyNetwork;
  readonly device: FakeDevice;
  readonly entries: Entry[] = [];
  readonly discardedRequests: WriteRequest[] = [];
  readonly reorderings: Reordering[] = [];
  readonly photos: Photo[] = [];
  clockOffsetMs = 0;
  private readonly sqlite = openMemorySqlite();
  private process: AppProcess | undefined;

  constructor(
    readonly account: Account,
    serverUrl: string,
  ) {
    this.network = new FaultyNetwork(account.token);
    this.device = createFakeDevice({
      serverUrl,
      connectRealtime,
      getDeviceTime: () => new Date(Date.now() + this.clockOffsetMs),
    });
    this.device.fileStore.createFormData = async ({ name }) => {
      const formData = new FormData();
      formData.append('file', new Blob([this.photos.find((photo) => photo.name === name)!.bytes]), name);
      return formData;
    };
  }

  /** Starts the app if it is not running, and signs in after a 401. Undefined if that needs the missing connection. */
  async openApp(): Promise<{ workspace: Workspace; replica: Replica } | undefined> {
    if (!this.process || this.process.remainingStatementCount <= 0) await this.startProcess();
    const { sessionManager } = this.process!;
    if (sessionManager.store.getState().status === 'signedOut' && this.network.isOnline) {
      await sessionManager.signInWithPassword(this.account.email, 'password');
    }
    const workspace = sessionManager.findSession()?.workspace;
    return (
      workspace && { workspace, replica: new Replica(workspace.database, this.account.orgId, this.account.userId) }
    );
  }

  /** Resolves to the photo's URL. */
  async takePhoto({ files }: Workspace): Promise<string> {
    const name = randomUUID();
    const url = await files.importFile(this.account.orgId, { uri: '', name, contentType: 'image/jpeg' });
    this.photos.push({ url, name, bytes: new Uint8Array([...JPEG_SIGNATURE, ...randomBytes(64)]) });
    return url;
  }

  injectInterference({ fault, killAfterStatementCount }: Interference): void {
    if (fault) this.network.faults.push(fault);
    if (killAfterStatementCount) this.killAfter(killAfterStatementCount);
  }

  killAfter(statementCount: number): void {
    if (this.process && this.process.remainingStatementCount > 0) this.process.remainingStatementCount = statementCount;
  }

  async close(): Promise<void> {
    await this.endProcess();
    (await this.sqlite).close();
  }

  private async recordReorderings(idempotencyKey: unknown): Promise<void> {
    if (!idempotencyKey) return;
    const sqlite = await this.sqlite;
    // Read outside the app's connection, so that it does not count toward `killAfter`.
    const writes = await listUnsentWrites({ listRows: (statement) => sqlite.getAllAsync(statement.sql, []) });
    const sentWrite = writes.find((write) => write.idempotencyKey === idempotencyKey);
    if (!sentWrite) return;
    for (const earlier of writes.filter(({ position }) => position < sentWrite.position)) {
      this.reorderings.push({ request: sentWrite.request, earlierRequest: earlier.request });
    }
  }

  private async endProcess(): Promise<void> {
    this.killAfter(0);
    await this.process?.sessionManager.findSession()?.workspace.close();
    // SQLite rolls back the open transaction of a killed process. Without one, ROLLBACK fails.
    await (await this.sqlite).execAsync('ROLLBACK').catch(() => {});
  }

  private async startProcess(): Promise<void> {
    await this.endProcess();
    const sqlite = await this.sqlite;

    async function runIfAlive<Result>(operation: () => Promise<Result>): Promise<Result> {
      if (appProcess.remainingStatementCount <= 0) throw new ProcessKilledError('The app process was killed.');
      appProcess.remainingStatementCount -= 1;
      return operation();
    }
    const connection: SqliteConnection = {
      execAsync: (source) => runIfAlive(() => sqlite.execAsync(source)),
      runAsync: (source, parameters) => runIfAlive(() => sqlite.runAsync(source, parameters)),
      getAllAsync: (source, parameters) => runIfAlive(() => sqlite.getAllAsync(source, parameters)),
    };
    const appProcess: AppProcess = {
      remainingStatementCount: Infinity,
      sessionManager: new SessionManager({
        ...this.device,
        openSqlite: async () => connection,
        httpAdapter: (config) =>
          runIfAlive(async () => {
            await this.recordReorderings(config.headers.get('Idempotency-Key'));
            return this.network.adapter(config);
          }),
      }),
    };
    this.process = appProcess;
    await appProcess.sessionManager.restoreSession();
  }
}
