import type {DatasetSource} from '@/services/DatasetSource';
import {
  fetchLatestManifest,
  readUncompressedLength,
} from '@/services/datasetApi';

import {createDownloadedFile} from './createDownloadedFile';

/** Uses a real server, and keeps the download in memory in place of a temporary file. */
export function createHttpDatasetSource(serverUrl: string): DatasetSource {
  return {
    fetchManifest: signal => fetchLatestManifest(serverUrl, signal),

    async downloadFile(url, {signal, onProgress}) {
      const response = await fetch(url, {signal, cache: 'no-store'});
      if (response.status !== 200) {
        throw new Error(`GET ${url} responded ${response.status}`);
      }
      const totalByteCount = readUncompressedLength(response.headers);
      let receivedByteCount = 0;
      const progressStream = new TransformStream<Uint8Array, Uint8Array>({
        transform(chunk, controller) {
          receivedByteCount += chunk.length;
          onProgress({receivedByteCount, totalByteCount});
          controller.enqueue(chunk);
        },
      });
      return createDownloadedFile(
        await new Response(response.body?.pipeThrough(progressStream)).blob(),
      );
    },

    deleteDownloads: () => Promise.resolve(),
  };
}
