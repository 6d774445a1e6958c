import { expandPath, sendRequest } from './http';
import type { ApiPath, Method, RequestBody, RequestParameters, ResponseBody } from './types';

interface CommonOptions {
  signal?: AbortSignal;
  /** Keep one value across the retries of one user action; the server replays its first response. */
  idempotencyKey?: string;
  timeoutMs?: number;
}

type BodyOption<Body> = [Body] extends [undefined] ? { body?: never } : { body: Body };

type RequestOptions<M extends Method, P extends ApiPath<M>> = CommonOptions &
  RequestParameters<M, P> &
  BodyOption<RequestBody<M, P>>;

type RequestFunction<M extends Method> = <P extends ApiPath<M>>(
  path: P,
  ...options: object extends RequestOptions<M, P> ? [RequestOptions<M, P>?] : [RequestOptions<M, P>]
) => Promise<ResponseBody<M, P>>;

interface UntypedOptions extends CommonOptions {
  path?: Record<string, unknown>;
  query?: unknown;
  body?: unknown;
}

function createRequestFunction<M extends Method>(method: M): RequestFunction<M> {
  return (path, ...rest) => {
    const options = (rest[0] ?? {}) as UntypedOptions;
    return sendRequest({
      method,
      url: expandPath(path, options.path),
      params: options.query,
      data: options.body,
      signal: options.signal,
      timeout: options.timeoutMs,
      headers: { 'Idempotency-Key': options.idempotencyKey },
    });
  };
}

/** Calls typed by path: `api.post('/plays/{id}/finish', { path: { id }, body })`. Failures are ApiErrors. */
export const api = {
  get: createRequestFunction('get'),
  post: createRequestFunction('post'),
  put: createRequestFunction('put'),
  patch: createRequestFunction('patch'),
  delete: createRequestFunction('delete'),
};
