import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { Schemas } from '@/types/api';

export interface Account {
  orgId: string;
  userId: string;
  email: string;
  token: string;
}

export interface ServerHistory {
  auditEvents: {
    actorId: string;
    action: string;
    recordType: string;
    recordId: string;
    fieldChanges: Partial<Record<'description' | 'hazard', { from: string | null; to: string }>>;
  }[];
  notifications: Pick<Schemas['Notification'], 'userId' | 'category' | 'linkId'>[];
}

/** The real server on a scratch database, reached without faults. */
export async function startServer() {
  const child = fork('test/e2e-server.ts', ['--no-demo-data'], {
    cwd: 'server',
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, PORT: '0' },
  });
  const [port] = await once(child, 'message');
  const url = `http://127.0.0.1:${port}`;

  async function fetchResponse(method: string, path: string, body?: object, token?: string): Promise<Response> {
    const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };
    const response = await fetch(url + path, { method, headers, body: body && JSON.stringify(body) });
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
    return response;
  }

  return {
    url,
    createAccount: async (options: object): Promise<Account> =>
      (await fetchResponse('POST', '/test/accounts', options)).json(),
    fetchHistory: async (orgId: string): Promise<ServerHistory> =>
      (await fetchResponse('GET', `/test/history/${orgId}`)).json(),
    /** A first download, which one page holds. */
    async fetchRecords({ orgId, token }: Account): Promise<Schemas['FeedPage']['records']> {
      const path = `/organizations/${orgId}/changes?limit=2000`;
      return (await (await fetchResponse('GET', path, undefined, token)).json()).records;
    },
    send: ({ orgId, token }: Account, method: string, path: string, body?: object) =>
      fetchResponse(method, `/organizations/${orgId}${path}`, body, token),
    async stop() {
      child.disconnect();
      child.kill();
      await once(child, 'exit');
    },
  };
}

export type ServerApi = Awaited<ReturnType<typeof startServer>>;
