import { connectRealtime } from '@/services/api/realtime';
import { Replica } from '@/services/database/replica';
import type { DeviceServices, SqliteConnection } from '@/services/device/types';
import { SessionManager } from '@/services/session/sessionManager';
import type { Workspace } from '@/services/session/workspace';
import { createFakeDevice } from '../support/fakeDevice';
import { openMemorySqlite } from '../support/sqlite';
import { FaultyNetwork } from './faultyNetwork';
import type { Account } from './serverApi';

export class ProcessKilledError extends Error {}

/** One run of the app. Once its statements are used up, it can touch neither storage nor the network. */
interface AppProcess {
  remainingStatementCount: number;
  sessionManager: SessionManager;
}

/** The app's real session and sync code, on storage that outlives a killed process. */
export class SimulatedPhone {
  readonly network: FaultyNetwork;
  clockOffsetMs = 0;
  private readonly device: DeviceServices;
  private readonly sqlite = openMemorySqlite();
  private process: AppProcess | undefined;

  constructor(
    readonly account: Account,
    serverUrl: string,
    /** The bytes of each photo, by file name. */
    photos: Map<string, Uint8Array<ArrayBuffer>>,
  ) {
    this.network = new FaultyNetwork(account.token);
    this.device = createFakeDevice({
      serverUrl,
      connectRealtime,
      getDeviceTime: () => new Date(Date.now() + this.clockOffsetMs),
    });
    this.device.fileStore.createFormData = async ({ name }) => {
      const formData = new FormData();
      formData.append('file', new Blob([photos.get(name)!]), name);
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

  killAfter(statementCount: number): void {
    if (this.process && this.process.remainingStatementCount > 0) this.process.remainingStatementCount = statementCount;
  }

  async close(): Promise<void> {
    await this.endProcess();
    (await this.sqlite).close();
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
        httpAdapter: (config) => runIfAlive(() => this.network.adapter(config)),
      }),
    };
    this.process = appProcess;
    await appProcess.sessionManager.restoreSession();
  }
}
