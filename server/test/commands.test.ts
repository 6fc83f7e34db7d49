import getPort from 'get-port';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {describe, expect, onTestFinished, test} from 'vitest';

import {MAX_FILE_BYTE_COUNT} from '../src/datasetFile';
import {runScript, spawnServer} from './support/commandProcess';
import {createDatabaseProxy} from './support/databaseProxy';
import {createDatasetFile} from './support/datasetFiles';
import {defineTemporaryDatabase} from './support/temporaryDatabase';
import {createTestDatabase} from './support/testServer';

async function createEmptyDatabase() {
  const database = defineTemporaryDatabase();
  await database.create();
  onTestFinished(database.drop);
  return database.url;
}

async function runPublish(databaseUrl: string, content: Buffer) {
  const cwd = await mkdtemp(path.join(tmpdir(), 'sukat-'));
  onTestFinished(() => rm(cwd, {recursive: true}));
  await writeFile(path.join(cwd, 'points.json'), content);
  return runScript(['dataset:publish', 'points.json'], {databaseUrl, cwd});
}

describe('dataset:publish', () => {
  test("resolves a relative FILE against the caller's directory", async () => {
    const result = await runPublish(
      await createTestDatabase(),
      createDatasetFile(),
    );

    expect(result.stdout).toContain('Published version 1.0.0');
    expect(result.exitCode).toBe(0);
  });

  test('refuses a file over the size limit', async () => {
    const result = await runPublish(
      await createTestDatabase(),
      Buffer.alloc(MAX_FILE_BYTE_COUNT + 1),
    );

    expect(result.stderr).toContain(`the limit is ${MAX_FILE_BYTE_COUNT}`);
    expect(result.exitCode).toBe(1);
  });

  test('names the migrate script when the schema is missing', async () => {
    const result = await runPublish(
      await createEmptyDatabase(),
      createDatasetFile(),
    );

    expect(result.stderr).toContain('npm run migrate');
  });
});

test('migrate creates a missing database', async () => {
  const database = defineTemporaryDatabase();
  onTestFinished(database.drop);

  const {stdout} = await runScript(['migrate'], {databaseUrl: database.url});

  expect(stdout).toContain('Applied');
});

test('migrate is idempotent', async () => {
  const databaseUrl = await createEmptyDatabase();

  expect((await runScript(['migrate'], {databaseUrl})).stdout).toContain(
    'Applied',
  );
  expect((await runScript(['migrate'], {databaseUrl})).stdout).toBe(
    'No pending migrations\n',
  );
});

describe('dev', () => {
  test('creates and migrates the database, serves, and exits with 0 on SIGTERM', async () => {
    const database = defineTemporaryDatabase();
    onTestFinished(database.drop);
    const server = await spawnServer(
      'startDevelopment',
      database.url,
      await getPort(),
    );

    const response = await fetch(`${server.origin}/health`).finally(
      server.stop,
    );

    expect(response.status).toBe(200);
    expect(await server.stop()).toBe(0);
  });

  test('prints one line when PostgreSQL is unreachable', async () => {
    const stoppedProxy = await createDatabaseProxy(
      defineTemporaryDatabase().url,
    );

    const {stdout, stderr} = await runScript(['dev'], {
      databaseUrl: stoppedProxy.url,
    });

    expect(stdout + stderr).toMatch(/^.*set DATABASE_URL.*ECONNREFUSED.*\n$/);
  });

  test('prints one line when DATABASE_URL is not set', async () => {
    const {stdout, stderr} = await runScript(['dev'], {databaseUrl: undefined});

    expect(stdout + stderr).toMatch(/^.*set DATABASE_URL.*postgres:\/\/.*\n$/);
  });
});
