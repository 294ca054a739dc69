import axios, { type AxiosAdapter, AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export const FAULT_KINDS = ['lostRequest', 'lostReply', 'duplicate', 'portal', 'unauthorized', 'serverError'] as const;
export const FAULT_TARGETS = ['/incidents/', '/files/', '/changes'] as const;

export interface Fault {
  kind: (typeof FAULT_KINDS)[number];
  /** It hits the next request whose URL includes this. */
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
  /** The URLs for which the real server refused a request. */
  readonly refusedUrls = new Set<string | undefined>();

  constructor(private readonly token: string) {}

  readonly adapter: AxiosAdapter = async (config) => {
    // Answered here, because thousands of sign-ins would meet the server's rate limit.
    if (config.url === '/auth/login') return buildResponse(config, 200, { token: this.token });

    const fault = this.isOnline ? this.faults.find(({ target }) => config.url?.includes(target)) : undefined;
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
    if (fault?.kind === 'lostReply') throw new AxiosError('The reply was lost.');
    if (response.status >= 400) this.refusedUrls.add(config.url);
    return response;
  };
}
