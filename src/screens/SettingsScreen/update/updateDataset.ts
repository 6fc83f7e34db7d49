import {z} from 'zod';

import type {Connection} from '@/database/connection';
import {getDatasetMeta, installDataset} from '@/database/datasetRepository';
import type {ImportProgress} from '@/database/pointWrites';
import {
  type Dataset,
  MAX_DATASET_BYTE_COUNT,
  UnsupportedFormatError,
  datasetVersionSchema,
  isHigherVersion,
  parseDatasetFile,
} from '@/domain/dataset';
import type {
  DatasetManifest,
  DatasetSource,
  DownloadProgress,
  DownloadedFile,
} from '@/services/DatasetSource';

import {UpdateError, runUpdateStep} from './UpdateError';
import {runWithIdleTimeout} from './runWithIdleTimeout';

export type UpdateProgress =
  | {step: 'checking'}
  | ({step: 'downloading'; version: string} & DownloadProgress)
  | {step: 'verifying'; version: string}
  | ({step: 'importing'; version: string} & ImportProgress);

export type UpdateResult =
  {status: 'upToDate' | 'cancelled'} | {status: 'updated'; version: string};

interface UpdateContext {
  connection: Connection;
  source: DatasetSource;
  signal: AbortSignal;
  onProgress: (progress: UpdateProgress) => void;
  /** Called when the server has answered the version check. */
  onChecked: () => void;
}

const manifestSchema: z.ZodType<DatasetManifest> = z.object({
  version: datasetVersionSchema,
  publishedAt: z.string(),
  pointCount: z.int(),
  checksum: z.string(),
  url: z.string().regex(/^https?:\/\//),
});

function fetchManifest({source, signal}: UpdateContext) {
  return runWithIdleTimeout(signal, async requestSignal =>
    manifestSchema.nullable().parse(await source.fetchManifest(requestSignal)),
  );
}

function downloadFile(
  {source, signal, onProgress}: UpdateContext,
  {url, version}: DatasetManifest,
) {
  return runWithIdleTimeout(
    signal,
    (requestSignal, resetTimeout) =>
      new Promise<DownloadedFile>((resolve, reject) => {
        function enforceSizeLimit(byteCount: number) {
          if (byteCount > MAX_DATASET_BYTE_COUNT) {
            reject(new UpdateError('tooLarge', `${byteCount} bytes`));
          }
        }

        function handleProgress(progress: DownloadProgress) {
          // Native events can still arrive after the download has ended.
          if (!requestSignal.aborted) {
            resetTimeout();
            enforceSizeLimit(
              Math.max(
                progress.receivedByteCount,
                progress.totalByteCount ?? 0,
              ),
            );
            onProgress({step: 'downloading', version, ...progress});
          }
        }

        handleProgress({receivedByteCount: 0, totalByteCount: null});
        source
          .downloadFile(url, {
            signal: requestSignal,
            onProgress: handleProgress,
          })
          .then(file => {
            enforceSizeLimit(file.byteCount);
            resolve(file);
          }, reject);
      }),
  );
}

function assertMatchesManifest<Field extends keyof DatasetManifest>(
  manifest: DatasetManifest,
  field: Field,
  actual: DatasetManifest[Field],
): void {
  if (actual !== manifest[field]) {
    throw new Error(
      `${field} is ${actual}; the manifest states ${manifest[field]}`,
    );
  }
}

async function verifyFile(
  file: DownloadedFile,
  manifest: DatasetManifest,
): Promise<Dataset> {
  const {text, checksum} = await runUpdateStep('storage', () => file.read());
  try {
    assertMatchesManifest(manifest, 'checksum', checksum);
    const dataset = parseDatasetFile(text);
    assertMatchesManifest(manifest, 'version', dataset.version);
    assertMatchesManifest(manifest, 'pointCount', dataset.points.length);
    return dataset;
  } catch (error) {
    throw new UpdateError(
      error instanceof UnsupportedFormatError ? 'unsupportedFormat' : 'corrupt',
      String(error),
    );
  }
}

async function runUpdateSteps(context: UpdateContext): Promise<UpdateResult> {
  const {connection, signal, onProgress, onChecked} = context;

  onProgress({step: 'checking'});
  const manifest = await runUpdateStep('unreachable', () =>
    fetchManifest(context),
  );
  onChecked();
  const installed = await runUpdateStep('storage', () =>
    getDatasetMeta(connection),
  );
  if (
    !manifest ||
    (installed && !isHigherVersion(manifest.version, installed.version))
  ) {
    return {status: 'upToDate'};
  }

  const {version, checksum} = manifest;
  const file = await runUpdateStep('downloadFailed', () =>
    downloadFile(context, manifest),
  );

  onProgress({step: 'verifying', version});
  const dataset = await verifyFile(file, manifest);

  await runUpdateStep('storage', () =>
    installDataset(connection, dataset, {
      checksum,
      source: 'downloaded',
      signal,
      onProgress: progress =>
        onProgress({step: 'importing', version, ...progress}),
    }),
  );
  return {status: 'updated', version};
}

/**
 * Installs the server's dataset if its version is higher. Only the last step
 * writes to the database, in one transaction, so a failure changes nothing.
 *
 * @throws UpdateError
 */
export async function updateDataset(
  context: UpdateContext,
): Promise<UpdateResult> {
  try {
    return await runUpdateSteps(context);
  } catch (error) {
    if (context.signal.aborted) {
      return {status: 'cancelled'};
    }
    throw error;
  } finally {
    // A failed deletion must not change the result. The next launch repeats it.
    await context.source.deleteDownloads().catch(() => undefined);
  }
}
