import type {components} from '@/generated/api';

export type DatasetManifest = components['schemas']['DatasetManifest'];

/** Both counts are of uncompressed bytes. */
export interface DownloadProgress {
  receivedByteCount: number;
  /** Null when the server does not state it. */
  totalByteCount: number | null;
}

export interface DownloadOptions {
  signal: AbortSignal;
  onProgress: (progress: DownloadProgress) => void;
}

/** A temporary file. It exists until `deleteDownloads` is called or the app starts again. */
export interface DownloadedFile {
  byteCount: number;
  /** Returns the content as UTF-8 text, and the hexadecimal SHA-256 of its bytes. */
  read(): Promise<{text: string; checksum: string}>;
}

/** The dataset server. It applies no timeouts, and an aborted call may never settle. */
export interface DatasetSource {
  /** Returns null when nothing is published. The result is not validated. */
  fetchManifest(signal: AbortSignal): Promise<DatasetManifest | null>;
  downloadFile(url: string, options: DownloadOptions): Promise<DownloadedFile>;
  deleteDownloads(): Promise<void>;
}
