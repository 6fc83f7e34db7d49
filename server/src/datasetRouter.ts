import {type Request, type Response, Router} from 'express';
import {LRUCache} from 'lru-cache';
import {pipeline} from 'node:stream';
import {createGunzip} from 'node:zlib';
import type pg from 'pg';

import {
  type DatasetContent,
  findContent,
  findLatestMetadata,
} from './datasetRepository';
import {DatasetNotFoundError} from './errors';

const MAX_CACHE_BYTE_COUNT = 64 * 1024 * 1024;

function sendContent(
  request: Request<{checksum: string}>,
  response: Response,
  {gzipContent, uncompressedByteCount}: DatasetContent,
): void {
  const encoding = request.acceptsEncodings('gzip') || 'identity';
  response.vary('Accept-Encoding').set({
    'Cache-Control': 'public, max-age=31536000, immutable',
    ETag: `"${request.params.checksum}-${encoding}"`,
  });
  if (request.fresh) {
    response.status(304).end();
    return;
  }

  response.type('json').set({'X-Uncompressed-Length': uncompressedByteCount});
  if (encoding === 'gzip') {
    response.set({
      'Content-Encoding': 'gzip',
      'Content-Length': gzipContent.length,
    });
    // server.close() destroys the socket of an ended response even if it has
    // unsent bytes, so end the response only after the flush.
    response.write(gzipContent, () => response.end());
  } else {
    response.set({'Content-Length': uncompressedByteCount});
    // A client disconnect destroys both streams and needs no other handling.
    pipeline(createGunzip().end(gzipContent), response, () => undefined);
  }
}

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
    sendContent(request, response, content);
  });

  return router;
}
