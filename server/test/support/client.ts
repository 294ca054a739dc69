import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import supertest, { type Test } from 'supertest';
import type { RecordTypeName, Schemas } from '../../src/api.js';
import { validateResponse } from './response-validation.js';
import { clock, getTestServer } from './test-server.js';

export type HttpMethod = 'get' | 'put' | 'post' | 'delete';

export const JPEG_BYTES = readFileSync(new URL('../../dev/demo/files/warehouse.jpg', import.meta.url));

/** Sends a request to the test server, and validates the response against the OpenAPI file. */
export function sendRequest(method: HttpMethod, path: string, token?: string): Test {
  const agent = supertest(getTestServer().url);
  const request = agent[method](path).expect((response) => validateResponse(method.toUpperCase(), path, response));
  return token ? request.auth(token, { type: 'bearer' }) : request;
}

/** One member's device. Paths are relative to /organizations/{orgId}. */
export class TestClient {
  readonly deviceId = randomUUID();

  constructor(
    readonly orgId: string,
    readonly userId: string,
    readonly email: string,
    readonly token: string,
  ) {}

  send(method: HttpMethod, path: string): Test {
    return sendRequest(method, `/organizations/${this.orgId}${path}`, this.token).set('Device-Id', this.deviceId);
  }

  get(path: string): Test {
    return this.send('get', path);
  }

  /** `updatedAt` defaults to the test clock's time. */
  put(path: string, body: object): Test {
    return this.send('put', path).send({ updatedAt: clock.getNow().toISOString(), ...body });
  }

  post(path: string, body?: object): Test {
    return this.send('post', path).send(body);
  }

  delete(path: string): Test {
    return this.send('delete', path);
  }

  /** PUTs `fields` under a new id, and throws unless the server stores them. */
  async createRecord<Entity>(collection: string, fields: object): Promise<Entity> {
    const response = await this.put(`/${collection}/${randomUUID()}`, fields);
    if (response.status !== 200) throw new Error(`PUT /${collection} answered ${response.status}: ${response.text}`);
    return response.body;
  }

  /** Resolves to the file's URL. */
  async uploadFile(bytes: Buffer = JPEG_BYTES, name = 'photo.jpg'): Promise<string> {
    return (await this.send('put', `/files/${randomUUID()}`).attach('file', bytes, name).expect(200)).body.url;
  }

  downloadFile(url: string): Test {
    return sendRequest('get', url, this.token);
  }

  async pullChanges(cursor?: string): Promise<Schemas['FeedPage']> {
    return (await this.get('/changes').query({ cursor, limit: 5000 }).expect(200)).body;
  }

  /** The records of `type` in a first download of this member's feed. */
  async listRecords<Type extends RecordTypeName>(type: Type): Promise<NonNullable<Schemas['FeedRecords'][Type]>> {
    return (await this.get('/changes').query({ types: type, limit: 5000 }).expect(200)).body.records[type] ?? [];
  }
}
