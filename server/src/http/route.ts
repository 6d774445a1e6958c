import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { SessionUser } from '../auth/sessions.js';
import type { AppContext } from '../context.js';
import type { Access } from './access.js';

type PathParameterName<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | PathParameterName<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

interface RouteDefinition<Path extends string, RouteAccess extends Access, Query, Body, Result> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** A parameter whose name ends in `Id` must be a UUID; any other is a slug of up to 100 characters. */
  path: Path;
  summary: string;
  access: RouteAccess;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Defaults to 256 KB. */
  maxBodyBytes?: number;
  /** Documents a multipart body. The handler reads it from `request`. */
  multipartBody?: z.ZodType;
  acceptsIdempotencyKey?: boolean;
  /** The handler's result passes through this schema, which drops undeclared fields. Without it: 204. */
  response?: z.ZodType<unknown, Result>;
  /** Documents a response that is not JSON. The handler writes it to `response`. */
  responseContentType?: string;
  /** Defaults to 200, or to 204 without a response. */
  status?: number;
  handle(input: {
    context: AppContext;
    now: Date;
    user: RouteAccess extends 'public' ? null : SessionUser;
    params: Record<PathParameterName<Path>, string>;
    query: Query;
    body: Body;
    idempotencyKey: string | null;
    request: Request;
    response: Response;
  }): Promise<NoInfer<Result>>;
}

export type Route = RouteDefinition<string, Access, unknown, unknown, unknown>;

/** One definition validates the request, types the handler and writes the OpenAPI operation. */
export function defineRoute<
  Path extends string,
  RouteAccess extends Access,
  Query = undefined,
  Body = undefined,
  Result = void,
>(definition: RouteDefinition<Path, RouteAccess, Query, Body, Result>): Route {
  return definition as Route;
}

export function getSuccessStatus(route: Route): number {
  return route.status ?? (route.response || route.responseContentType ? 200 : 204);
}
