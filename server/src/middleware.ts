import type {ErrorRequestHandler, RequestHandler} from 'express';
import type {Logger} from 'pino';

import {DatabaseUnavailableError, DatasetNotFoundError} from './errors';

const RETRY_AFTER_SECONDS = 5;

/** Logs no address, header or query string, because each can identify a user. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return ({method, path}, response, next) => {
    const startTime = performance.now();
    response.once('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info(
        {method, path, status: response.statusCode, durationMs},
        response.writableFinished ? 'Request completed' : 'Request aborted',
      );
    });
    next();
  };
}

/** Express and the OpenAPI validator both set `status` on the errors that they raise. */
function isClientError(error: unknown): error is Error & {status: number} {
  return (
    error instanceof Error &&
    'status' in error &&
    typeof error.status === 'number' &&
    error.status < 500
  );
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }

    response.set('Cache-Control', 'no-store');
    if (error instanceof DatasetNotFoundError) {
      response
        .status(404)
        .json({code: 'dataset_not_found', message: error.message});
    } else if (error instanceof DatabaseUnavailableError) {
      logger.warn({reason: error.message}, 'Database unavailable');
      response.status(503).set({'Retry-After': RETRY_AFTER_SECONDS}).json({
        code: 'database_unavailable',
        message: 'The database is unavailable',
      });
    } else if (isClientError(error)) {
      response
        .status(error.status)
        .set('Allow', 'GET, HEAD')
        .json({code: 'invalid_request', message: error.message});
    } else {
      logger.error(error, 'Request failed');
      response
        .status(500)
        .json({code: 'internal_error', message: 'Internal server error'});
    }
  };
}
