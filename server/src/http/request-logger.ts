import type { RequestHandler } from 'express';
import type { Logger } from '../logger.js';

/** Logs the route pattern and never the URL, whose query can hold a position or a search text. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs,
      });
    });
    next();
  };
}
