import { onlineManager } from '@tanstack/react-query';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { configureHttp } from '../../src/services/api/http';

export interface FakeRequest {
  route: string;
  path: string;
  query: Record<string, unknown>;
  body: unknown;
  headers: Record<string, unknown>;
}

/** 'GET /stores/{id}' → a response body, a `createProblem(...)`, or a function of the request that returns one. */
export type FakeRoutes = Record<string, ((request: FakeRequest) => unknown) | object | null>;

class FakeProblem {
  constructor(readonly body: { status: number; code: string; detail: string }) {}
}

export function createProblem(status: number, code: string, extras: object = {}) {
  return new FakeProblem({ status, code, detail: `Fake problem ${code}.`, ...extras });
}

function matchesRoute(route: string, requestLine: string): boolean {
  return new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`).test(requestLine);
}

/** Answers the app's requests from `routes`, which a test may change later. An unknown route gets a 404. */
export function installFakeApi(routes: FakeRoutes = {}) {
  const requests: FakeRequest[] = [];

  async function answerRequest(config: InternalAxiosRequestConfig) {
    if (!onlineManager.isOnline()) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const path = config.url ?? '';
    const requestLine = `${config.method?.toUpperCase()} ${path}`;
    const route =
      Object.keys(routes).find((candidate) => matchesRoute(candidate, requestLine)) ?? requestLine;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, path, query: config.params ?? {}, body, headers: config.headers.toJSON() };
    requests.push(request);

    const handler = route in routes ? routes[route] : createProblem(404, 'not_found');
    const data = typeof handler === 'function' ? await handler(request) : handler;
    const response = { data, status: 200, statusText: '', headers: {}, config };
    if (!(data instanceof FakeProblem)) return response;
    const problemResponse = { ...response, data: data.body, status: data.body.status };
    throw new AxiosError(data.body.detail, 'ERR_BAD_RESPONSE', config, null, problemResponse);
  }

  configureHttp('https://api.perkade.test', answerRequest);
  return {
    routes,
    requests,
    getRequests: (route: string) => requests.filter((request) => request.route === route),
  };
}
