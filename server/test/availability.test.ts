import {randomBytes} from 'node:crypto';
import http from 'node:http';
import {buffer} from 'node:stream/consumers';
import {gunzipSync} from 'node:zlib';
import {expect, onTestFinished, test} from 'vitest';

import {publishDataset} from '../src/publishDataset';
import {createDatabaseProxy} from './support/databaseProxy';
import {VALID_ROW, createDatasetFile} from './support/datasetFiles';
import {createTestDatabase, startTestServer} from './support/testServer';

async function startServerBehindProxy() {
  const databaseUrl = await createTestDatabase();
  const {checksum} = await publishDataset(databaseUrl, createDatasetFile());
  const proxy = await createDatabaseProxy(databaseUrl);
  onTestFinished(proxy.stop);
  const {client} = await startTestServer(proxy.url);
  const getStatuses = () =>
    Promise.all(
      ['/health', '/dataset/latest', `/dataset/files/${checksum}`].map(
        async path => (await client.get(path)).status,
      ),
    );
  return {proxy, client, getStatuses};
}

test('starts while PostgreSQL is down and responds 503 without connection details', async () => {
  const {client} = await startServerBehindProxy();

  const response = await client.get('/dataset/latest');

  expect(response.status).toBe(503);
  expect(response.body).toEqual({
    code: 'database_unavailable',
    message: 'The database is unavailable',
  });
});

test('recovers by itself after an outage', async () => {
  const {proxy, client, getStatuses} = await startServerBehindProxy();
  await proxy.start();
  expect((await client.get('/health')).status).toBe(200);

  proxy.stop();
  expect(await getStatuses()).toEqual([503, 503, 503]);

  await proxy.start();
  expect(await getStatuses()).toEqual([200, 200, 200]);
});

test('shutdown completes an active download and refuses new connections', async () => {
  // Incompressible IDs make the response larger than the socket buffers.
  const file = createDatasetFile({
    points: Array.from({length: 70_000}, () =>
      VALID_ROW.with(0, randomBytes(150).toString('base64')),
    ),
  });
  const databaseUrl = await createTestDatabase();
  const {checksum} = await publishDataset(databaseUrl, file);
  const {server, origin, client} = await startTestServer(databaseUrl);
  const download = await new Promise<http.IncomingMessage>(resolve => {
    http.get(
      `${origin}/dataset/files/${checksum}`,
      {agent: false, headers: {'Accept-Encoding': 'gzip'}},
      resolve,
    );
  });

  const shutdown = server.stop();

  await expect(client.get('/health')).rejects.toThrow('ECONNREFUSED');
  expect(gunzipSync(await buffer(download)).equals(file)).toBe(true);
  await shutdown;
});
