import { randomUUID } from 'node:crypto';
import type { APIRequestContext } from '@playwright/test';
import type { ApiRecord, RecordTypeName, Schemas } from '@/types/api';

export interface Account {
  orgId: string;
  userId: string;
  email: string;
  name: string;
  token: string;
}

type AccountOptions = Partial<Schemas['InvitationInput']> & { orgId?: string };

/** Prepares and inspects the server's data, so that a test drives only its own subject through the screens. */
export class TestApi {
  constructor(private readonly request: APIRequestContext) {}

  /** Without options, the admin of a new organization that has not been through onboarding. */
  createAccount(options: AccountOptions = {}): Promise<Account> {
    return this.fetchJson('POST', '/test/accounts', options);
  }

  /** Resolves to the organization's admin. */
  async createOrganization(name = 'Test Kimya'): Promise<Account> {
    const admin = await this.createAccount();
    await this.send(admin, 'PUT', '', { name, hazardClass: 'veryHazardous' });
    return admin;
  }

  createMember(admin: Account, role: Schemas['Role'], options: AccountOptions = {}): Promise<Account> {
    return this.createAccount({ ...options, orgId: admin.orgId, role });
  }

  /** `path` is relative to /organizations/{orgId}. */
  send<Body>(account: Account, method: string, path: string, body?: object): Promise<Body> {
    const data = method === 'PUT' ? { updatedAt: new Date().toISOString(), ...body } : body;
    return this.fetchJson(method, `/organizations/${account.orgId}${path}`, data, account.token);
  }

  /** Resolves to the new record's id. */
  async createRecord(account: Account, collection: string, fields: object): Promise<string> {
    const id = randomUUID();
    await this.send(account, 'PUT', `/${collection}/${id}`, fields);
    return id;
  }

  async listRecords<Type extends RecordTypeName>(account: Account, type: Type): Promise<ApiRecord<Type>[]> {
    return (await this.send<Schemas['FeedPage']>(account, 'GET', `/changes?types=${type}`)).records[type] ?? [];
  }

  listMails(address: string): Promise<{ subject: string; text: string }[]> {
    return this.fetchJson('GET', `/test/mails/${address}`);
  }

  async runScheduledJob(name: string, now = new Date()): Promise<void> {
    await this.fetchJson('POST', `/test/jobs/${name}`, { now });
  }

  private async fetchJson<Body>(method: string, url: string, data?: object, token?: string): Promise<Body> {
    const response = await this.request.fetch(url, {
      method,
      data,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
    });
    const text = await response.text();
    if (!response.ok()) throw new Error(`${method} ${url} answered ${response.status()}: ${text}`);
    return JSON.parse(text || 'null');
  }
}
