import { Replica } from '@/services/database/replica';
import { listUnsentWrites, type QueuedWrite, type WriteRequest } from '@/services/database/writeQueue';
import type { DeviceServices } from '@/services/device/types';
import { SessionManager } from '@/services/session/sessionManager';
import type { Workspace } from '@/services/session/workspace';
import { submitWrite } from '@/services/sync/writes';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { FakeServer } from './fakeServer';

export const USER_EMAIL = 'user@example.com';

const openPhones: TestPhone[] = [];
afterEach(() =>
  Promise.all(openPhones.splice(0).map((phone) => phone.sessionManager.findSession()?.workspace.close())),
);

/** The app's services, without screens, on a fake device and server. */
export class TestPhone {
  readonly device: FakeDevice;
  sessionManager: SessionManager;

  constructor(
    readonly server = new FakeServer(),
    deviceOverrides: Partial<DeviceServices> = {},
  ) {
    this.device = createFakeDevice({ httpAdapter: server.adapter, ...deviceOverrides });
    this.sessionManager = new SessionManager(this.device);
    openPhones.push(this);
  }

  get workspace(): Workspace {
    return this.sessionManager.findSession()!.workspace;
  }

  get replica(): Replica {
    return new Replica(this.workspace.database, this.server.orgId, this.workspace.userId);
  }

  async signIn(email = USER_EMAIL): Promise<this> {
    await this.sessionManager.signInWithPassword(email, 'password');
    await this.syncAll();
    return this;
  }

  async restartApp(): Promise<void> {
    await this.sessionManager.findSession()?.workspace.close();
    this.sessionManager = new SessionManager(this.device);
    await this.sessionManager.restoreSession();
  }

  async syncAll(): Promise<void> {
    await this.workspace.sync.syncAll();
  }

  async setOnline(isOnline: boolean): Promise<void> {
    // Lets running attempts end first, so that none of them consumes a scripted failure.
    await this.syncAll();
    this.server.isReachable = isOnline;
    await this.syncAll();
  }

  queueWrite(request: WriteRequest): Promise<void> {
    return submitWrite(this.workspace, this.server.orgId, request);
  }

  listUnsentWrites(): Promise<QueuedWrite[]> {
    return listUnsentWrites(this.workspace.database);
  }
}
