import { createStore } from 'zustand/vanilla';
import { getLanguage } from '@/locales/i18n';
import { createApiClient } from '@/services/api/client';
import { type Database, openDatabase } from '@/services/database/database';
import { findResponse, storeResponse } from '@/services/database/responses';
import type { DeviceServices } from '@/services/device/types';
import { clearServerData } from '@/services/sync/cleanup';
import type { Schemas } from '@/types/api';
import { createWorkspace, type Workspace } from './workspace';

const CREDENTIALS_KEY = 'credentials';

interface Credentials {
  userId: string;
  token: string;
}

export interface Session {
  status: 'signedIn';
  workspace: Workspace;
  account: Schemas['Account'];
  /** The user's last choice, which may since have left `account.memberships`. */
  chosenOrgId: string | null;
  /** True after a sign-in by code, until the user sets a password or skips. */
  shouldOfferPassword: boolean;
}

export type SessionState =
  | Session
  | { status: 'restoring' }
  | { status: 'restoreFailed' }
  /** `expiredEmail` is set when the server ended the session. */
  | { status: 'signedOut'; expiredEmail?: string };

/** The open organization: the chosen one, or the user's only one. */
export function findActiveMembership({ account, chosenOrgId }: Session): Schemas['Membership'] | undefined {
  const { memberships } = account;
  return memberships.length === 1 ? memberships[0] : memberships.find(({ orgId }) => orgId === chosenOrgId);
}

export class SessionManager {
  readonly store = createStore<SessionState>(() => ({ status: 'restoring' }));
  // A connection stays open after sign-out, because unmounting screens may still be reading from it.
  private readonly databases = new Map<string, Database>();
  private token: string | undefined;
  private cleanup: Promise<void> = Promise.resolve();

  constructor(private readonly services: DeviceServices) {}

  /** Opens the stored session without the network. A failure deletes nothing, and the call can be repeated. */
  async restoreSession(): Promise<void> {
    this.store.setState({ status: 'restoring' }, true);
    await this.deleteTemporaryFiles();
    try {
      const credentials: Credentials | null = JSON.parse(
        (await this.services.secureStore.getItem(CREDENTIALS_KEY)) ?? 'null',
      );
      // The iOS keychain outlives the app, so credentials can exist without a stored account.
      const account =
        credentials && (await findResponse<Schemas['Account']>(await this.getDatabase(credentials.userId), '/me'));
      if (account) await this.openSession(credentials, account.body, { shouldOfferPassword: false });
      else this.store.setState({ status: 'signedOut' }, true);
    } catch (error) {
      console.warn('Restoring the session failed.', error);
      this.store.setState({ status: 'restoreFailed' }, true);
    }
  }

  async requestCode(email: string): Promise<void> {
    await createApiClient(this.services).request({
      method: 'POST',
      url: '/auth/code/request',
      data: { email, language: getLanguage() },
    });
  }

  signInWithPassword(email: string, password: string): Promise<void> {
    return this.signIn('/auth/login', { email, password });
  }

  signInWithCode(email: string, code: string): Promise<void> {
    return this.signIn('/auth/code/verify', { email, code });
  }

  async signOut(): Promise<void> {
    // Offline the token cannot be revoked. The phone forgets it, and it expires on the server.
    createApiClient(this.services, { headers: { Authorization: `Bearer ${this.token}` } })
      .request({ method: 'POST', url: '/auth/logout' })
      .catch(() => {});
    await this.closeSession();
  }

  async chooseOrganization(orgId: string): Promise<void> {
    const session = this.updateSession({ chosenOrgId: orgId });
    if (session) await this.services.settingsStore.setItem(`organization:${session.account.user.id}`, orgId);
  }

  dismissPasswordOffer(): void {
    this.updateSession({ shouldOfferPassword: false });
  }

  findSession(): Session | undefined {
    const state = this.store.getState();
    return state.status === 'signedIn' ? state : undefined;
  }

  private updateSession(changes: Partial<Session>): Session | undefined {
    const current = this.findSession();
    if (!current) return undefined;
    const session = { ...current, ...changes };
    // Remembers a single organization as chosen, so that a second invitation does not close the open screen.
    session.chosenOrgId = findActiveMembership(session)?.orgId ?? null;
    session.workspace.sync.priorityOrgId = session.chosenOrgId;
    this.store.setState(session, true);
    return session;
  }

  /** A report, export or import file can hold the personal data of records that are gone. */
  private deleteTemporaryFiles(): Promise<void> {
    return this.services.documents
      .deleteTemporaryFiles()
      .catch((error: unknown) => console.warn('Deleting the temporary files failed.', error));
  }

  private async getDatabase(userId: string): Promise<Database> {
    const database = this.databases.get(userId) ?? (await openDatabase(await this.services.openSqlite(`${userId}.db`)));
    this.databases.set(userId, database);
    return database;
  }

  private async signIn(url: string, input: Schemas['PasswordSignInInput'] | Schemas['CodeSignInInput']): Promise<void> {
    const { services } = this;
    const data = { ...input, deviceName: services.deviceName, language: getLanguage() };
    const { token } = await createApiClient(services).request<Schemas['Token']>({ method: 'POST', url, data });
    const api = createApiClient(services, { headers: { Authorization: `Bearer ${token}` } });
    const account = await api.request<Schemas['Account']>({ url: '/me' });

    await this.cleanup;
    const credentials = { userId: account.user.id, token };
    await storeResponse(await this.getDatabase(credentials.userId), '/me', account, services.getDeviceTime());
    await services.secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
    await this.openSession(credentials, account, { shouldOfferPassword: 'code' in input });
  }

  private async openSession(
    credentials: Credentials,
    account: Schemas['Account'],
    options: Pick<Session, 'shouldOfferPassword'>,
  ): Promise<void> {
    const chosenOrgId = await this.services.settingsStore.getItem(`organization:${credentials.userId}`);
    const workspace = await createWorkspace(this.services, {
      ...credentials,
      database: await this.getDatabase(credentials.userId),
      onAccount: (refreshed) => {
        // An unchanged account must not re-render every screen.
        if (JSON.stringify(refreshed) !== JSON.stringify(this.findSession()?.account))
          this.updateSession({ account: refreshed });
      },
      onUnauthorized: () => void this.closeSession(account.user.email),
    });
    this.token = credentials.token;
    this.store.setState({ status: 'signedIn', workspace, account, chosenOrgId, ...options }, true);
    this.updateSession({});
    workspace.startSync();
  }

  private closeSession(expiredEmail?: string): Promise<void> {
    const session = this.findSession();
    if (!session) return this.cleanup;
    this.store.setState({ status: 'signedOut', expiredEmail }, true);
    this.cleanup = Promise.all([
      this.services.secureStore.removeItem(CREDENTIALS_KEY),
      session.workspace.close(),
      this.deleteTemporaryFiles(),
    ])
      .then(() => clearServerData(session.workspace))
      .catch((error: unknown) => console.warn('Clearing the session failed.', error));
    return this.cleanup;
  }
}
