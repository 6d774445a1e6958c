import { onlineManager } from '@tanstack/react-query';
import { create, isAxiosError, isCancel, type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import { ApiError, type Problem } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

interface Credentials {
  token: string;
  onUnauthorized: () => void;
}

const http = create({ timeout: REQUEST_TIMEOUT_MS, paramsSerializer: { indexes: null } });
let credentials: Credentials | null = null;

/** Called once by the entry point. Tests pass an `adapter` that answers in place of the network. */
export function configureHttp(apiUrl: string, adapter: AxiosAdapter | 'xhr' = 'xhr'): void {
  http.defaults.baseURL = apiUrl.replace(/\/+$/, '');
  http.defaults.adapter = adapter;
}

export function getApiUrl(): string {
  return http.defaults.baseURL ?? '';
}

export function setCredentials(nextCredentials: Credentials | null): void {
  credentials = nextCredentials;
}

function isProblem(body: unknown): body is Problem {
  return typeof body === 'object' && body !== null && 'code' in body && typeof body.code === 'string';
}

function convertError(error: unknown): unknown {
  if (!isAxiosError(error) || isCancel(error)) return error;
  const { response, message: detail } = error;
  if (response) {
    // A proxy's error page is not a problem document.
    const problem = isProblem(response.data) ? response.data : { code: 'unknown', detail };
    return new ApiError({ ...problem, status: response.status });
  }
  if (!onlineManager.isOnline()) return new ApiError({ status: 0, code: 'offline', detail });
  return new ApiError({ status: 0, code: error.code === 'ECONNABORTED' ? 'timeout' : 'unreachable', detail });
}

/** Replaces each `{name}` of `template` with the encoded value from `parameters`. */
export function expandPath(template: string, parameters: Record<string, unknown> = {}): string {
  return template.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(String(parameters[name])),
  );
}

export async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  const requestCredentials = credentials;
  const authorization = requestCredentials && { Authorization: `Bearer ${requestCredentials.token}` };
  try {
    const response = await http.request<Body>({
      ...config,
      headers: { ...config.headers, ...authorization },
    });
    return response.data;
  } catch (error) {
    // A late 401 for an earlier session must not end the current one.
    if (isAxiosError(error) && error.response?.status === 401 && requestCredentials === credentials) {
      requestCredentials?.onUnauthorized();
    }
    throw convertError(error);
  }
}
