import type {DownloadedFile} from '@/services/DatasetSource';

export async function computeChecksum(content: Blob): Promise<string> {
  const digest = await crypto.subtle.digest(
    'SHA-256',
    await content.arrayBuffer(),
  );
  return Array.from(new Uint8Array(digest), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}

export function createDownloadedFile(content: Blob): DownloadedFile {
  return {
    byteCount: content.size,
    read: async () => ({
      text: await content.text(),
      checksum: await computeChecksum(content),
    }),
  };
}
