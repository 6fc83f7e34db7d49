import {createHash} from 'node:crypto';
import {describe, expect, test, vi} from 'vitest';

import {publishDataset} from '../src/publishDataset';
import {createDatasetFile} from './support/datasetFiles';
import {
  PUBLIC_URL,
  createTestDatabase,
  startTestServer,
} from './support/testServer';

const FILE = createDatasetFile();
const CHECKSUM = createHash('sha256').update(FILE).digest('hex');
const FILE_PATH = `/dataset/files/${CHECKSUM}`;

async function startServerWithDataset() {
  const databaseUrl = await createTestDatabase();
  await publishDataset(databaseUrl, FILE);
  return {databaseUrl, ...(await startTestServer(databaseUrl))};
}

describe('GET /dataset/latest', () => {
  test('responds 404 before anything is published', async () => {
    const {client} = await startTestServer(await createTestDatabase());

    const response = await client.get('/dataset/latest');

    expect(response.status).toBe(404);
    expect(response.body).toMatchObject({code: 'dataset_not_found'});
  });

  test('has the checksum of the uncompressed file and a URL under PUBLIC_URL', async () => {
    const {client} = await startServerWithDataset();

    const response = await client.get('/dataset/latest');

    expect(response.body).toEqual({
      version: '1.0.0',
      publishedAt: '2027-01-05T08:00:00.000Z',
      pointCount: 1,
      checksum: CHECKSUM,
      url: PUBLIC_URL + FILE_PATH,
    });
    expect(response.headers['cache-control']).toBe('no-cache');
  });

  test('reflects a publish without a restart', async () => {
    const {client, databaseUrl} = await startServerWithDataset();
    await client.get('/dataset/latest');

    await publishDataset(databaseUrl, createDatasetFile({version: '1.1.0'}));

    expect((await client.get('/dataset/latest')).body).toMatchObject({
      version: '1.1.0',
    });
  });
});

describe('GET /dataset/files/{checksum}', () => {
  test.each([
    ['gzip', 'gzip'],
    ['identity', undefined],
    ['gzip;q=0', undefined],
  ])(
    'returns the published bytes for Accept-Encoding: %s',
    async (accepted, expectedEncoding) => {
      const {client} = await startServerWithDataset();

      const response = await client
        .get(FILE_PATH)
        .set('Accept-Encoding', accepted);

      expect(response.text).toBe(FILE.toString());
      expect(response.headers['content-encoding']).toBe(expectedEncoding);
      expect(response.headers).toMatchObject({
        'cache-control': 'public, max-age=31536000, immutable',
        'x-uncompressed-length': String(FILE.length),
        vary: 'Accept-Encoding',
      });
    },
  );

  test('responds 304 to a matching ETag', async () => {
    const {client} = await startServerWithDataset();
    const {headers} = await client.get(FILE_PATH);

    const response = await client
      .get(FILE_PATH)
      .set('If-None-Match', String(headers.etag));

    expect(response.status).toBe(304);
  });

  test('still serves a superseded version', async () => {
    const {client, databaseUrl} = await startServerWithDataset();
    await publishDataset(databaseUrl, createDatasetFile({version: '2.0.0'}));

    expect((await client.get(FILE_PATH)).text).toBe(FILE.toString());
  });
});

test.each([
  ['get', `/dataset/files/${'0'.repeat(64)}`, 404, 'dataset_not_found'],
  ['get', '/dataset/files/1.0.0', 400, 'invalid_request'],
  ['get', '/dataset/files/%E0', 400, 'invalid_request'],
  ['get', '/unknown', 404, 'invalid_request'],
  ['get', '/', 404, 'invalid_request'],
  ['post', '/dataset/latest', 405, 'invalid_request'],
  ['delete', FILE_PATH, 405, 'invalid_request'],
] as const)(
  '%s %s responds %i with a JSON error',
  async (method, path, status, code) => {
    const {client} = await startServerWithDataset();

    const response = await client[method](path);

    expect(response.status).toBe(status);
    expect(response.body).toMatchObject({code});
  },
);

test.each(['/health', '/dataset/latest', FILE_PATH])(
  'HEAD %s responds 200',
  async path => {
    const {client} = await startServerWithDataset();

    expect((await client.head(path)).status).toBe(200);
  },
);

test('the health check passes before anything is published', async () => {
  const {client} = await startTestServer(await createTestDatabase());

  expect((await client.get('/health')).body).toEqual({status: 'ok'});
});

test('the request log has no client address or header', async () => {
  const {client, logLines} = await startServerWithDataset();

  await client
    .get('/dataset/latest')
    .set({'X-Forwarded-For': '203.0.113.7', 'User-Agent': 'TestPhone'});

  await vi.waitFor(() =>
    expect(logLines.join('')).toContain('"path":"/dataset/latest"'),
  );
  expect(logLines.join('')).not.toMatch(
    /127\.0\.0\.1|::1|203\.0\.113\.7|TestPhone/,
  );
});
