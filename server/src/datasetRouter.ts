import {Router} from 'express';
import {LRUCache} from 'lru-cache';
import type pg from 'pg';

import {
  type DatasetContent,
  findContent,
  findLatestMetadata,
} from './datasetRepository';
import {DatasetNotFoundError} from './errors';
import {sendContent} from './sendContent';

const MAX_CACHE_BYTE_COUNT = 64 * 1024 * 1024;

export function createDatasetRouter(pool: pg.Pool, publicUrl: string): Router {
  // Concurrent downloads of one file share one query and one buffer.
  const contentCache = new LRUCache<string, DatasetContent>({
    maxSize: MAX_CACHE_BYTE_COUNT,
    sizeCalculation: content => content.gzipContent.length,
    ignoreFetchAbort: true,
    fetchMethod: checksum => findContent(pool, checksum),
  });
  const router = Router();

  router.get('/latest', async (_request, response) => {
    const metadata = await findLatestMetadata(pool);
    if (!metadata) {
      throw new DatasetNotFoundError('No dataset is published');
    }
    response.set('Cache-Control', 'no-cache').json({
      ...metadata,
      publishedAt: metadata.publishedAt.toISOString(),
      url: `${publicUrl}/dataset/files/${metadata.checksum}`,
    });
  });

  router.get('/files/:checksum', async (request, response) => {
    const {checksum} = request.params;
    const content = await contentCache.fetch(checksum);
    if (!content) {
      throw new DatasetNotFoundError(`No dataset has the checksum ${checksum}`);
    }
    await sendContent(request, response, content);
  });

  return router;
}
