import type {Request, Response} from 'express';
import {setImmediate} from 'node:timers/promises';
import {createGunzip} from 'node:zlib';

import type {DatasetContent} from './datasetRepository';

const CHUNK_BYTE_COUNT = 16 * 1024;

let lastWriteSlot: Promise<void> = Promise.resolve();

/**
 * Allows one chunk per event loop iteration across all downloads. Socket writes
 * are synchronous, so a burst of whole files would delay every other request.
 */
function waitForWriteSlot(): Promise<void> {
  lastWriteSlot = lastWriteSlot.then(() => setImmediate());
  return lastWriteSlot;
}

function* splitIntoChunks(content: Buffer): Generator<Buffer> {
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTE_COUNT) {
    yield content.subarray(offset, offset + CHUNK_BYTE_COUNT);
  }
}

export async function sendContent(
  request: Request<{checksum: string}>,
  response: Response,
  {gzipContent, uncompressedByteCount}: DatasetContent,
): Promise<void> {
  const isGzip = request.acceptsEncodings('gzip') !== false;
  response.vary('Accept-Encoding').set({
    'Cache-Control': 'public, max-age=31536000, immutable',
    ETag: `"${request.params.checksum}${isGzip ? '-gzip' : ''}"`,
  });
  if (request.fresh) {
    response.status(304).end();
    return;
  }

  response.type('json').set({
    'Content-Length': isGzip ? gzipContent.length : uncompressedByteCount,
    'X-Uncompressed-Length': uncompressedByteCount,
    ...(isGzip && {'Content-Encoding': 'gzip'}),
  });
  const chunks = isGzip
    ? splitIntoChunks(gzipContent)
    : createGunzip({chunkSize: CHUNK_BYTE_COUNT}).end(gzipContent);
  for await (const chunk of chunks) {
    await waitForWriteSlot();
    if (response.destroyed || request.method === 'HEAD') {
      break;
    }
    // Waits for the flush, not for 'drain': server.close() destroys the socket
    // of an ended response even if it has unsent bytes.
    await new Promise(resolve => response.write(chunk, resolve));
  }
  response.end();
}
