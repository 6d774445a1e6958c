import express, { type Express, type Request, type RequestHandler } from 'express';
import { authenticateRequest, type SessionUser } from '../auth/sessions.js';
import type { AppContext } from '../context.js';
import { assertAccess } from './access.js';
import { getSuccessStatus, type Route } from './route.js';
import { createPathSchema, IdempotencyKeySchema } from './schemas.js';
import { parseInput } from './validation.js';

const DEFAULT_MAX_BODY_BYTES = 256 * 1024;

async function authorizeRequest(
  context: AppContext,
  route: Route,
  request: Request,
  now: Date,
): Promise<SessionUser | null> {
  if (route.access === 'public') return null;
  const user = await authenticateRequest(context.pool, request, now);
  await assertAccess(context.pool, route.access, user, request);
  return user;
}

function readIdempotencyKey(route: Route, request: Request): string | null {
  const header = route.acceptsIdempotencyKey ? request.get('Idempotency-Key') : undefined;
  return header === undefined ? null : parseInput(IdempotencyKeySchema, header, 'Idempotency-Key');
}

function createRouteHandler(context: AppContext, route: Route): RequestHandler {
  const pathSchema = createPathSchema(route.path);
  return async (request, response) => {
    const now = context.clock.getNow();
    const result = await route.handle({
      context,
      now,
      user: await authorizeRequest(context, route, request, now),
      params: parseInput(pathSchema, request.params),
      query: route.query && parseInput(route.query, request.query),
      body: route.body && parseInput(route.body, request.body ?? {}),
      idempotencyKey: readIdempotencyKey(route, request),
      request,
      response,
    });
    if (route.responseContentType) return;

    response.status(getSuccessStatus(route)).setHeader('Cache-Control', 'no-store');
    if (route.response) response.json(route.response.parse(result));
    else response.end();
  };
}

export function registerRoutes(app: Express, context: AppContext, routes: readonly Route[]): void {
  for (const route of routes) {
    const bodyParsers = route.body
      ? [express.json({ limit: route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES })]
      : [];
    app[route.method](route.path, ...bodyParsers, createRouteHandler(context, route));
  }
}
