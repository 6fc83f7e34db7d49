import {expect, test, vi} from 'vitest';

import {runWithClient} from '../src/database';
import {findLatestMetadata} from '../src/datasetRepository';
import {publishDataset} from '../src/publishDataset';
import {createDatasetFile} from './support/datasetFiles';
import {createTestDatabase} from './support/testServer';

function publishVersion(databaseUrl: string, version: string) {
  return publishDataset(databaseUrl, createDatasetFile({version}));
}

async function getLatestVersion(databaseUrl: string) {
  return (await runWithClient(databaseUrl, findLatestMetadata))?.version;
}

test('1.10.0 is higher than 1.9.0', async () => {
  const databaseUrl = await createTestDatabase();
  await publishVersion(databaseUrl, '1.9.0');

  await publishVersion(databaseUrl, '1.10.0');

  expect(await getLatestVersion(databaseUrl)).toBe('1.10.0');
});

test.each(['1.10.0', '1.9.0', '0.99.99'])(
  'refuses %s after 1.10.0',
  async version => {
    const databaseUrl = await createTestDatabase();
    await publishVersion(databaseUrl, '1.10.0');

    await expect(publishVersion(databaseUrl, version)).rejects.toThrow(
      `Version ${version} is not higher than the published version 1.10.0`,
    );
  },
);

test('exactly one of several concurrent publishes of a version succeeds', async () => {
  const databaseUrl = await createTestDatabase();

  const results = await Promise.allSettled(
    ['A', 'B', 'C', 'D'].map(source =>
      publishDataset(databaseUrl, createDatasetFile({source})),
    ),
  );

  expect(results.filter(({status}) => status === 'fulfilled')).toHaveLength(1);
});

test('refuses a lower version that races with an uncommitted higher one', async () => {
  const databaseUrl = await createTestDatabase();

  await runWithClient(databaseUrl, async client => {
    await client.query('BEGIN');
    await client.query(
      `INSERT INTO datasets (version, published_at, point_count, checksum, uncompressed_byte_count, gzip_content)
       VALUES ('2.0.0', now(), 1, repeat('0', 64), 1, '')`,
    );
    async function commitWhenPublisherWaits() {
      await vi.waitUntil(
        async () =>
          (
            await client.query(
              `SELECT 1 FROM pg_locks WHERE relation = 'datasets'::regclass AND NOT granted`,
            )
          ).rowCount,
        {timeout: 30_000},
      );
      await client.query('COMMIT');
    }

    await Promise.all([
      expect(publishVersion(databaseUrl, '1.0.0')).rejects.toThrow(
        'not higher than the published version 2.0.0',
      ),
      commitWhenPublisherWaits(),
    ]);
  });
});

test('stores nothing for an invalid file', async () => {
  const databaseUrl = await createTestDatabase();

  await expect(
    publishDataset(databaseUrl, createDatasetFile({points: []})),
  ).rejects.toThrow('Invalid dataset file');

  expect(await getLatestVersion(databaseUrl)).toBeUndefined();
});
