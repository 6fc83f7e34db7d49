import type {Page} from '@playwright/test';
import getPort from 'get-port';
import {execFileSync, spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import path from 'node:path';
import {Client} from 'pg';

import {test as previewTest} from './fixtures';

const NPM_RUN_ARGUMENTS = [
  'run',
  '--silent',
  '--prefix',
  path.join(__dirname, '../../server'),
];

interface DatasetServer {
  publishFile: (filePath: string) => void;
  executeSql: (sql: string, parameters: unknown[]) => Promise<void>;
}

async function executeSql(
  databaseUrl: string,
  sql: string,
  parameters: unknown[] = [],
): Promise<void> {
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query(sql, parameters).finally(() => client.end());
}

/** Sends the app's dataset requests to `port` in place of the preview's proxy. */
export async function routeDatasetRequests(
  page: Page,
  port: number,
): Promise<void> {
  await page.route('/dataset/**', route => {
    const url = new URL(route.request().url());
    url.port = String(port);
    return route.continue({url: url.href});
  });
}

/** `datasetServer` runs the real server for one test, on a temporary database. */
export const test = previewTest.extend<{datasetServer: DatasetServer}>({
  datasetServer: async ({page, baseURL}, provide) => {
    const clusterUrl = process.env.DATABASE_URL;
    if (!clusterUrl) {
      throw new Error(
        'Set DATABASE_URL to run the tests that need the dataset server',
      );
    }
    const databaseName = `sukat_e2e_${randomBytes(8).toString('hex')}`;
    const databaseUrl = new URL(clusterUrl);
    databaseUrl.pathname = databaseName;
    const port = await getPort();
    const env = {
      ...process.env,
      DATABASE_URL: databaseUrl.href,
      PORT: String(port),
      PUBLIC_URL: baseURL,
    };

    const server = spawn('npm', [...NPM_RUN_ARGUMENTS, 'dev'], {
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exit = once(server, 'exit');
    await Promise.race([once(server.stdout, 'data'), exit]);
    if (server.exitCode !== null) {
      throw new Error(`The dataset server exited with code ${server.exitCode}`);
    }
    await routeDatasetRequests(page, port);

    await provide({
      publishFile: filePath => {
        execFileSync(
          'npm',
          [...NPM_RUN_ARGUMENTS, 'dataset:publish', '--', filePath],
          {env},
        );
      },
      executeSql: (sql, parameters) =>
        executeSql(databaseUrl.href, sql, parameters),
    });

    server.kill();
    await exit;
    await executeSql(clusterUrl, `DROP DATABASE ${databaseName} WITH (FORCE)`);
  },
});
