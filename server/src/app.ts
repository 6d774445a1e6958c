import express, { type Express } from 'express';
import helmet from 'helmet';
import type { AppContext } from './context.js';
import { ROUTES } from './features.js';
import { ApiError } from './http/api-error.js';
import { createErrorHandler } from './http/error-handler.js';
import { registerRoutes } from './http/register-routes.js';
import { createRequestLogger } from './http/request-logger.js';
import type { Route } from './http/route.js';

export function createApp(context: AppContext, routes: readonly Route[] = ROUTES): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);
  // JSON responses are `no-store`, so hashing them for an ETag would be wasted work.
  app.set('etag', false);
  app.disable('x-powered-by');
  app.use(helmet({ xPoweredBy: false }), createRequestLogger(context.logger));
  registerRoutes(app, context, routes);
  app.use((request) => {
    throw new ApiError('not_found', `No route matches this ${request.method} request.`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
