import Config from 'react-native-config';
import FileSystem from 'react-native-fs';
import {
  bufferToString,
  createHash,
  stringToBuffer,
} from 'react-native-quick-crypto';
import {v4 as createUuid} from 'uuid';

import type {
  DatasetSource,
  DownloadOptions,
  DownloadedFile,
} from '../DatasetSource';
import {fetchLatestManifest, readUncompressedLength} from '../datasetApi';

const DOWNLOAD_DIRECTORY = `${FileSystem.CachesDirectoryPath}/dataset-downloads`;

/** Above the caller's timeout. The library's defaults, 5 s and 15 s, are below it. */
const NATIVE_TIMEOUT_MS = 30_000;
const PROGRESS_INTERVAL_MS = 100;

async function deleteDownloads(): Promise<void> {
  if (await FileSystem.exists(DOWNLOAD_DIRECTORY)) {
    await FileSystem.unlink(DOWNLOAD_DIRECTORY);
  }
}

async function readDownload(path: string) {
  const bytes = stringToBuffer(
    await FileSystem.readFile(path, 'base64'),
    'base64',
  );
  return {
    text: bufferToString(bytes, 'utf8'),
    checksum: createHash('sha256').update(new Uint8Array(bytes)).digest('hex'),
  };
}

async function downloadFile(
  url: string,
  {signal, onProgress}: DownloadOptions,
): Promise<DownloadedFile> {
  await FileSystem.mkdir(DOWNLOAD_DIRECTORY);
  if (signal.aborted) {
    throw new Error('The download was aborted before it started');
  }

  // Android ends a stopped job only when its next bytes arrive, so a retry needs another path.
  const path = `${DOWNLOAD_DIRECTORY}/${createUuid()}.json`;
  let totalByteCount: number | null = null;
  const {jobId, promise} = FileSystem.downloadFile({
    fromUrl: url,
    toFile: path,
    connectionTimeout: NATIVE_TIMEOUT_MS,
    readTimeout: NATIVE_TIMEOUT_MS,
    progressInterval: PROGRESS_INTERVAL_MS,
    begin: ({headers}) => {
      totalByteCount = readUncompressedLength(new Headers(headers));
      onProgress({receivedByteCount: 0, totalByteCount});
    },
    progress: ({bytesWritten}) =>
      onProgress({receivedByteCount: bytesWritten, totalByteCount}),
  });
  signal.addEventListener('abort', () => FileSystem.stopDownload(jobId));

  const {statusCode, bytesWritten} = await promise;
  if (statusCode !== 200) {
    throw new Error(`GET ${url} responded ${statusCode}`);
  }
  return {byteCount: bytesWritten, read: () => readDownload(path)};
}

/** Returns null when the build has no SERVER_URL. */
export function createDatasetSource(): DatasetSource | null {
  const serverUrl = Config.SERVER_URL;
  if (!serverUrl) {
    return null;
  }
  // Removes what a killed update left. If this fails, the next update deletes it.
  deleteDownloads().catch(() => undefined);
  return {
    fetchManifest: signal => fetchLatestManifest(serverUrl, signal),
    downloadFile,
    deleteDownloads,
  };
}
