import axios, { type AxiosAdapter, AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export const FAULT_KINDS = ['lostRequest', 'lostReply', 'duplicate', 'portal', 'unauthorized', 'serverError'] as const;
export const FAULT_TARGETS = ['write', 'file', 'feed'] as const;

const URL_PATTERNS: Record<Fault['target'], RegExp> = {
  write: /\/(incidents|actions|risk-items|trainings|attendances)\//,
  file: /\/files\//,
  feed: /\/changes$/,
};

export interface Fault {
  kind: (typeof FAULT_KINDS)[number];
  /** It hits the next request of this kind. */
  target: (typeof FAULT_TARGETS)[number];
}

const sendOverHttp = axios.getAdapter('http');

function buildResponse(config: InternalAxiosRequestConfig, status: number, data: object): AxiosResponse {
  return { config, status, statusText: '', data, headers: { 'baret-server-time': new Date().toISOString() } };
}

/** One phone's link to the server. */
export class FaultyNetwork {
  isOnline = true;
  faults: Fault[] = [];
  /** Replaces the app's feed page size, which a history's few records would never fill. */
  pageSize: number | undefined;
  /** Every response of the real server, including those that the phone did not receive. */
  private readonly responses: AxiosResponse[] = [];

  constructor(private readonly token: string) {}

  wasPutRefused(path: string): boolean {
    return this.responses.some(
      ({ config, status }) => status >= 400 && config.method === 'put' && config.url?.endsWith(path),
    );
  }

  /** The JSON bodies of the requests that the server accepted. */
  listAcceptedBodies(): string[] {
    return this.responses.flatMap(({ config, status }) =>
      status < 300 && typeof config.data === 'string' ? config.data : [],
    );
  }

  readonly adapter: AxiosAdapter = async (config) => {
    // Answered here, because thousands of sign-ins would meet the server's rate limit.
    if (config.url === '/auth/login') return buildResponse(config, 200, { token: this.token });

    const fault = this.isOnline
      ? this.faults.find(({ target }) => URL_PATTERNS[target].test(config.url ?? ''))
      : undefined;
    this.faults = this.faults.filter((candidate) => candidate !== fault);
    if (!this.isOnline || fault?.kind === 'lostRequest') throw new AxiosError('The request was lost.');
    if (fault?.kind === 'portal') return { config, status: 200, statusText: '', headers: {}, data: '<html></html>' };
    if (fault?.kind === 'unauthorized') return buildResponse(config, 401, { status: 401, code: 'unauthenticated' });
    if (fault?.kind === 'serverError') return buildResponse(config, 500, { status: 500, code: 'internal_error' });

    if (this.pageSize && config.url?.endsWith('/changes')) config.params = { ...config.params, limit: this.pageSize };
    const [response] = await Promise.all([
      sendOverHttp(config),
      fault?.kind === 'duplicate' && sendOverHttp({ ...config, headers: config.headers.concat() }),
    ]);
    this.responses.push(response);
    if (fault?.kind === 'lostReply') throw new AxiosError('The reply was lost.');
    return response;
  };
}
