import type { components, paths } from '../generated/api';

/** The named schemas of the OpenAPI file: `Schemas['User']`. */
export type Schemas = components['schemas'];

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that accept method `M`. */
export type ApiPath<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type JsonContent<T> = T extends { content: { 'application/json': infer Content } } ? Content : undefined;

export type RequestBody<M extends Method, P extends keyof paths> = paths[P][M] extends {
  requestBody?: infer Body;
}
  ? JsonContent<NonNullable<Body>>
  : never;

export type ResponseBody<M extends Method, P extends keyof paths> = paths[P][M] extends {
  responses: infer Responses;
}
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

/** The `path` and `query` members of an operation, each required only if the operation requires it. */
export type RequestParameters<M extends Method, P extends keyof paths> = paths[P][M] extends {
  parameters: infer Parameters;
}
  ? Pick<Parameters, keyof Parameters & ('path' | 'query')>
  : never;
