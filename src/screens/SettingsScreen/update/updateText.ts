import {MAX_DATASET_BYTE_COUNT} from '@/domain/dataset';
import {formatCount, formatPointCount} from '@/domain/search';

import type {UpdateFailure} from './UpdateError';
import type {UpdateProgress} from './updateDataset';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const FAILURE_MESSAGES: Record<UpdateFailure, string> = {
  unreachable:
    'The update server could not be reached. Check your signal, or try again later.',
  timeout:
    'Nothing arrived for 20 seconds. Try again where the signal is better.',
  downloadFailed:
    'The download did not finish. Check your signal and free storage, then try again.',
  tooLarge: `The update is over the ${MAX_DATASET_BYTE_COUNT / BYTES_PER_MEGABYTE} MB that this version of Sukat can read.`,
  corrupt: 'The downloaded file was damaged. Try again later.',
  unsupportedFormat:
    'This update needs a newer version of Sukat. Update the app first.',
  storage:
    'The new points could not be stored. Free some storage, then try again.',
};

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}

/** `fraction` covers the whole update: the download is its first half and the import its second. */
export function describeProgress(progress: UpdateProgress): {
  title: string;
  detail: string;
  fraction: number;
} {
  switch (progress.step) {
    case 'checking':
      return {
        title: 'Checking for an update',
        detail: 'Asking the server',
        fraction: 0,
      };
    case 'downloading': {
      const {version, receivedByteCount, totalByteCount} = progress;
      const totalText = totalByteCount
        ? ` of ${formatMegabytes(totalByteCount)}`
        : '';
      return {
        title: `Downloading ${version}`,
        detail: formatMegabytes(receivedByteCount) + totalText,
        fraction: totalByteCount ? receivedByteCount / totalByteCount / 2 : 0,
      };
    }
    case 'verifying':
      return {
        title: `Verifying ${progress.version}`,
        detail: 'Checking every point',
        fraction: 0.5,
      };
    case 'importing': {
      const {version, completedCount, totalCount} = progress;
      return {
        title: `Installing ${version}`,
        detail: `${formatCount(completedCount)} of ${formatPointCount(totalCount)}`,
        fraction: 0.5 + completedCount / totalCount / 2,
      };
    }
  }
}
