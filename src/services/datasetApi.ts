import createClient from 'openapi-fetch';

import type {paths} from '@/generated/api';

import type {DatasetManifest} from './DatasetSource';

export async function fetchLatestManifest(
  serverUrl: string,
  signal: AbortSignal,
): Promise<DatasetManifest | null> {
  const {data, error, response} = await createClient<paths>({
    baseUrl: serverUrl,
  }).GET('/dataset/latest', {signal});
  if (data) {
    return data;
  }
  // Any other 404 comes from a wrong address and must not read as "up to date".
  if (error?.code === 'dataset_not_found') {
    return null;
  }
  throw new Error(
    `GET /dataset/latest returned no manifest (status ${response.status})`,
  );
}

export function readUncompressedLength(headers: Headers): number | null {
  return Number(headers.get('X-Uncompressed-Length')) || null;
}
