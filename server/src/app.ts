import express, {type Express} from 'express';
import {middleware as createOpenApiValidator} from 'express-openapi-validator';
import type pg from 'pg';
import type {Logger} from 'pino';

import {findLatestMetadata} from './datasetRepository';
import {createDatasetRouter} from './datasetRouter';
import {createErrorHandler, createRequestLogger} from './middleware';
import {OPENAPI_PATH} from './paths';

export function createApp(
  pool: pg.Pool,
  publicUrl: string,
  logger: Logger,
): Express {
  const app = express();
  app.disable('x-powered-by');
  app.use(createRequestLogger(logger));
  app.use(
    createOpenApiValidator({apiSpec: OPENAPI_PATH, validateResponses: true}),
  );

  app.get('/health', async (_request, response) => {
    // Reading the table also detects a database that is not migrated.
    await findLatestMetadata(pool);
    response.set('Cache-Control', 'no-store').json({status: 'ok'});
  });
  app.use('/dataset', createDatasetRouter(pool, publicUrl));

  app.use(createErrorHandler(logger));
  return app;
}
