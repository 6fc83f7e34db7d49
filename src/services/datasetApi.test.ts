import {once} from 'node:events';
import {createServer} from 'node:http';

import {fetchLatestManifest} from './datasetApi';

async function fetchFromServer(status: number, body: string) {
  const server = createServer((request, response) => {
    response
      .writeHead(request.url === '/sukat/dataset/latest' ? status : 500, {
        Connection: 'close',
      })
      .end(body);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  try {
    return await fetchLatestManifest(
      `http://127.0.0.1:${server.address().port}/sukat/`,
      new AbortController().signal,
    );
  } finally {
    server.close();
  }
}

test('requests the manifest under the path of the server URL', async () => {
  expect(await fetchFromServer(200, '{"version":"1.2.0"}')).toEqual({
    version: '1.2.0',
  });
});

test('returns null when the server has no dataset', async () => {
  expect(await fetchFromServer(404, '{"code":"dataset_not_found"}')).toBeNull();
});

test.each([
  ["another site's 404", 404, '<h1>Not Found</h1>', 'status 404'],
  ['a database outage', 503, '{"code":"database_unavailable"}', 'status 503'],
  ['a Wi-Fi sign-in page', 200, '<h1>Sign in</h1>', 'JSON'],
])('rejects %s', async (_description, status, body, expectedMessage) => {
  await expect(fetchFromServer(status, body)).rejects.toThrow(expectedMessage);
});
