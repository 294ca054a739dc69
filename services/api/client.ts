import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { DeviceServices } from '@/services/device/types';
import { ConnectionError, ProblemError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;
export const TRANSFER_TIMEOUT_MS = 300_000;

export interface ApiClient {
  /** Resolves to the response body. Throws ProblemError or ConnectionError. */
  request<Body>(config: AxiosRequestConfig): Promise<Body>;
}

interface ApiClientOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
  onServerTime?(serverTime: Date): void;
  onConnectionError?(): void;
  onUnauthorized?(): void;
}

function parseProblem({ data, headers }: AxiosResponse): ProblemError | ConnectionError {
  const problem = data?.byteLength === undefined ? data : JSON.parse(new TextDecoder().decode(data));
  if (typeof problem?.code !== 'string') return new ConnectionError('unreachable');
  return new ProblemError(problem, Number(headers['retry-after'] ?? 0) * 1000);
}

export function createApiClient(
  services: Pick<DeviceServices, 'serverUrl' | 'httpAdapter'>,
  options: ApiClientOptions = {},
): ApiClient {
  const http = axios.create({
    baseURL: services.serverUrl,
    adapter: services.httpAdapter,
    headers: options.headers,
    signal: options.signal,
    timeout: REQUEST_TIMEOUT_MS,
    allowAbsoluteUrls: false,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });

  async function fetchResponse(config: AxiosRequestConfig): Promise<AxiosResponse> {
    const response = await http.request(config).catch((error: unknown) => {
      throw new ConnectionError(axios.isAxiosError(error) && error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
    });
    if (response.headers['baret-server-time']) return response;
    // Without that header the response is a reverse proxy's or a Wi-Fi portal's, whatever its status.
    if (response.status !== 413) throw new ConnectionError('unreachable');
    throw new ProblemError({
      status: 413,
      code: 'too_large',
      title: 'Content Too Large',
      detail: 'A proxy refused the body size.',
    });
  }

  return {
    async request(config) {
      const response = await fetchResponse(config).catch((error: unknown) => {
        if (error instanceof ConnectionError) options.onConnectionError?.();
        throw error;
      });
      options.onServerTime?.(new Date(response.headers['baret-server-time']));
      if (response.status === 401) options.onUnauthorized?.();
      if (response.status >= 300) throw parseProblem(response);
      // axios returns a truncated JSON body as a string.
      if (response.status !== 204 && typeof response.data !== 'object') throw new ConnectionError('unreachable');
      return response.data;
    },
  };
}
