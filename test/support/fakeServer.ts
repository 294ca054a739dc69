import { randomUUID } from 'node:crypto';
import { type AxiosAdapter, AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import specification from '@/server/openapi.json';
import { REGULATIONS } from '@/server/src/regulations';
import type { ApiRecord, RecordTypeName, Schemas } from '@/types/api';

type Reply = Pick<AxiosResponse, 'status' | 'data'>;
type StoredRecord = Schemas['RecordMetadata'];

/** `lostReply` applies the request first. `portal` answers 200 with an HTML page. */
export type Failure =
  'unreachable' | 'timeout' | 'lostReply' | 'portal' | Pick<Schemas['Problem'], 'status' | 'code' | 'errors'>;

interface ReceivedWrite {
  method: string;
  path: string;
  body: Record<string, unknown> | undefined;
  userId: string;
}

const pathItems: Record<string, object> = specification.paths;

/** By convention the PUT operation of record type `riskItem` is named `saveRiskItem`. */
function getRecordType(collection: string): string {
  const pathItem: { put?: { operationId: string } } = pathItems[`/organizations/{orgId}/${collection}/{id}`] ?? {};
  return pathItem.put?.operationId.replace(/^save(.)/, (_match, letter: string) => letter.toLowerCase()) ?? collection;
}

/** An in-memory API with one organization. It stores records and returns scripted failures, and has no business rules. */
export class FakeServer {
  readonly orgId = randomUUID();
  readonly membership: Omit<Schemas['Membership'], 'userId'>;
  /** Every applied write, in order. Replays and uploads are left out. */
  readonly writes: ReceivedWrite[] = [];
  readonly fileUrls = new Set<string>();
  /** Bodies for GET requests, by path relative to the organization. */
  readonly responses = new Map<string, unknown>();
  isReachable = true;
  /** The maximum change count of a feed page. */
  pageSize = Infinity;
  /** Called before each request is answered. */
  onRequest: ((config: InternalAxiosRequestConfig) => unknown) | undefined;

  private readonly changes: { type: string; id: string; record: StoredRecord | null }[] = [];
  private readonly idempotencyKeys = new Set<unknown>();
  private readonly userIds = new Map<string, string>();
  private failures: { pattern: RegExp; failure: Failure }[] = [];
  private epoch = 0;

  constructor(membership: Partial<Schemas['Membership']> = {}) {
    const modules: Schemas['ModuleName'][] = ['safety', 'hazmat', 'hr', 'approvals', 'brand', 'health'];
    this.membership = {
      orgId: this.orgId,
      orgName: 'Test Kimya',
      role: 'admin',
      unitScope: [],
      firmId: null,
      firmName: null,
      modules,
      permissions: [],
      ...membership,
    };
    this.putRecord('organization', {
      id: this.orgId,
      name: 'Test Kimya',
      timeZone: 'Europe/Istanbul',
      modules,
      signatureModules: [],
    });
    const none = { count: 0, ids: [] };
    this.responses.set('/dashboard', {
      score: 100,
      complianceLevel: 'green',
      calculatedAt: new Date().toISOString(),
      overdueActions: none,
      expiredTrainings: none,
      overdueAudits: none,
      overdueMeasurements: none,
    });
  }

  readonly adapter: AxiosAdapter = async (config) => {
    await this.onRequest?.(config);
    const failure = this.isReachable ? this.takeFailure(config) : 'unreachable';
    if (failure === 'portal')
      return { config, status: 200, statusText: '', headers: {}, data: '<html>Wi-Fi sign-in</html>' };
    if (failure === 'lostReply') this.handleRequest(config);
    if (typeof failure === 'string') throw new AxiosError(failure, failure === 'timeout' ? 'ETIMEDOUT' : 'ERR_NETWORK');
    const reply = failure ? { status: failure.status, data: failure } : this.handleRequest(config);
    return { ...reply, config, statusText: '', headers: { 'baret-server-time': new Date().toISOString() } };
  };

  /** Fails the next request whose "METHOD /path" matches `pattern`. */
  failOnce(pattern: RegExp, failure: Failure): void {
    this.failures.push({ pattern, failure });
  }

  getUserId(email: string): string {
    if (!this.userIds.has(email)) this.userIds.set(email, randomUUID());
    return this.userIds.get(email)!;
  }

  /** Creates a record, or merges `fields` into the one with their id. */
  putRecord<Type extends RecordTypeName>(type: Type, fields: Partial<ApiRecord<Type>>): ApiRecord<Type> {
    return this.storeRecord(type, fields) as ApiRecord<Type>;
  }

  removeRecord(type: string, id: string): void {
    this.changes.push({ type, id, record: null });
  }

  /** Forgets a record without a removal in the feed, and invalidates every cursor, as a narrowed scope does. */
  resetFeedWithout(id: string): void {
    this.changes.splice(0, Infinity, ...this.changes.filter((change) => change.id !== id));
    this.epoch += 1;
  }

  private storeRecord(type: string, fields: Partial<StoredRecord>): StoredRecord {
    const { id = randomUUID() } = fields;
    const now = new Date().toISOString();
    const existing = this.changes.findLast((change) => change.type === type && change.id === id)?.record;
    const metadata = {
      id,
      orgId: this.orgId,
      createdAt: now,
      updatedAt: now,
      createdBy: this.getUserId('author@example.com'),
    };
    const record = { ...metadata, ...existing, ...fields, version: (existing?.version ?? 0) + 1 };
    this.changes.push({ type, id, record });
    return record;
  }

  private takeFailure({ method, url }: InternalAxiosRequestConfig): Failure | undefined {
    const match = this.failures.find(({ pattern }) => pattern.test(`${method?.toUpperCase()} ${url}`));
    this.failures = this.failures.filter((candidate) => candidate !== match);
    return match?.failure;
  }

  private handleRequest({ method = 'get', url = '', data, params, headers }: InternalAxiosRequestConfig): Reply {
    const body = typeof data === 'string' ? JSON.parse(data) : undefined;
    // The token is the user's e-mail address.
    if (url.startsWith('/auth/')) return { status: 200, data: { token: body?.email } };
    const email = String(headers.get('Authorization')).replace('Bearer ', '');
    const userId = this.getUserId(email);
    const path = url.replace(`/organizations/${this.orgId}`, '');

    if (method === 'get') {
      const user = { id: userId, email, name: 'Test user', language: 'en', hasPassword: true };
      if (path === '/me')
        return { status: 200, data: { user, memberships: [{ ...this.membership, userId }], regulations: REGULATIONS } };
      if (path === '/changes') return { status: 200, data: this.getFeedPage(params?.cursor) };
      const response = this.responses.get(path);
      return response ? { status: 200, data: response } : { status: 404, data: { status: 404, code: 'not_found' } };
    }

    const idempotencyKey = headers.get('Idempotency-Key') ?? randomUUID();
    if (path.startsWith('/files/')) this.fileUrls.add(url);
    else if (!this.idempotencyKeys.has(idempotencyKey))
      this.applyWrite({ method: method.toUpperCase(), path, body, userId });
    this.idempotencyKeys.add(idempotencyKey);
    return { status: 204, data: '' };
  }

  private applyWrite(write: ReceivedWrite): void {
    this.writes.push(write);
    const [, collection, id, command] = write.path.split('/');
    if (!collection) this.storeRecord('organization', { ...write.body, id: this.orgId });
    if (!collection || !id || command || collection === 'me') return;
    if (write.method === 'DELETE') this.removeRecord(getRecordType(collection), id);
    if (write.method === 'PUT')
      this.storeRecord(getRecordType(collection), { createdBy: write.userId, ...write.body, id });
  }

  private getFeedPage(cursor: string | undefined): Schemas['FeedPage'] {
    const [epoch = this.epoch, sequence = 0] = cursor?.split('.').map(Number) ?? [];
    const isReset = epoch !== this.epoch;
    const start = isReset ? 0 : sequence;
    const end = Math.min(start + this.pageSize, this.changes.length);
    const latestChanges = new Map(this.changes.slice(start, end).map((change) => [change.type + change.id, change]));
    const records: Record<string, object[]> = {};
    const removedIds: Record<string, string[]> = {};
    for (const { type, id, record } of latestChanges.values()) {
      if (record) (records[type] ??= []).push(record);
      else (removedIds[type] ??= []).push(id);
    }
    return { records, removedIds, cursor: `${this.epoch}.${end}`, hasNextPage: end < this.changes.length, isReset };
  }
}
