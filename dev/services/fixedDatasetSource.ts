import {type Dataset, serializeDataset} from '@/domain/dataset';
import type {DatasetManifest, DatasetSource} from '@/services/DatasetSource';

import {computeChecksum, createDownloadedFile} from './createDownloadedFile';

export interface FixedDatasetOptions {
  /** Changes the file before it is published, so the checksum still matches. */
  editPublishedText?: (text: string) => string;
  /** Changes the file in transit. */
  editDownloadedText?: (text: string) => string;
  manifestOverrides?: Partial<DatasetManifest>;
  /** The delay before each equal part of the download. */
  chunkDelaysMs?: readonly number[];
}

/** Offers `dataset` without a server. Like an iOS download, it ignores its abort signal. */
export function createFixedDatasetSource(
  dataset: Dataset,
  {
    editPublishedText = text => text,
    editDownloadedText = text => text,
    manifestOverrides,
    chunkDelaysMs = [],
  }: FixedDatasetOptions = {},
): DatasetSource & {hasTemporaryFile: () => boolean} {
  const publishedText = editPublishedText(serializeDataset(dataset));
  let hasTemporaryFile = false;

  return {
    fetchManifest: async () => ({
      version: dataset.version,
      publishedAt: dataset.publishedAt,
      pointCount: dataset.points.length,
      checksum: await computeChecksum(new Blob([publishedText])),
      url: 'https://sukat.invalid/dataset.json',
      ...manifestOverrides,
    }),

    async downloadFile(_url, {onProgress}) {
      const content = new Blob([editDownloadedText(publishedText)]);
      hasTemporaryFile = true;
      for (const [index, delayMs] of chunkDelaysMs.entries()) {
        await new Promise(resolve => setTimeout(resolve, delayMs));
        onProgress({
          receivedByteCount: Math.round(
            (content.size * (index + 1)) / chunkDelaysMs.length,
          ),
          totalByteCount: content.size,
        });
      }
      return createDownloadedFile(content);
    },

    deleteDownloads() {
      hasTemporaryFile = false;
      return Promise.resolve();
    },

    hasTemporaryFile: () => hasTemporaryFile,
  };
}
