import path from 'node:path';

export const OPENAPI_PATH = path.join(import.meta.dirname, '../openapi.yaml');

export const MIGRATIONS_DIRECTORY = path.join(
  import.meta.dirname,
  '../migrations',
);
