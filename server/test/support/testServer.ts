import getPort from 'get-port';
import {pino} from 'pino';
import supertest from 'supertest';
import {onTestFinished} from 'vitest';

import {startServer} from '../../src/server';
import {createMigratedDatabase} from './temporaryDatabase';

export const PUBLIC_URL = 'https://data.example.org/sukat';

/** Returns the URL of a migrated database that is dropped after the current test. */
export async function createTestDatabase(): Promise<string> {
  const database = await createMigratedDatabase();
  onTestFinished(database.drop);
  return database.url;
}

/** Starts a server that is stopped after the current test. */
export async function startTestServer(databaseUrl: string) {
  const logLines: string[] = [];
  const port = await getPort();
  const server = await startServer(
    {databaseUrl, port, publicUrl: PUBLIC_URL},
    pino({}, {write: line => logLines.push(line)}),
  );
  onTestFinished(() => server.stop());
  const origin = `http://127.0.0.1:${port}`;
  return {server, origin, logLines, client: supertest(origin)};
}
