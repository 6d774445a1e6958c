import type { ErrorRequestHandler } from 'express';
import { DatabaseUnavailableError, isForeignKeyViolation } from '../database/errors.js';
import type { Logger } from '../logger.js';
import { ApiError } from './api-error.js';

/** The shape of the errors that Express and its body parser raise for a malformed request. */
interface HttpError {
  status?: number;
  type?: string;
  limit?: number;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof DatabaseUnavailableError) {
    return new ApiError('service_unavailable', 'The database is unavailable. Retry the request.');
  }
  if (isForeignKeyViolation(error)) {
    return new ApiError('not_found', 'A record that the request refers to was deleted meanwhile.');
  }
  const { status = 500, type, limit } = error as HttpError;
  if (type === 'entity.too.large') {
    return new ApiError('body_too_large', `The request body exceeds ${limit} bytes.`, { limit });
  }
  if (status < 500)
    return new ApiError('malformed_request', 'The URL, headers or JSON body cannot be parsed.');
  return new ApiError('internal_error', 'The server failed to process the request.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const { problem } = toApiError(error);
    if (problem.status >= 500) logger.error({ err: error, route: request.route?.path }, 'Request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (problem.retryAfterSec) response.setHeader('Retry-After', problem.retryAfterSec);
    response.status(problem.status).setHeader('Cache-Control', 'no-store');
    response.type('application/problem+json').json(problem);
  };
}
