import type {FilePicker} from '@/services/FilePicker';
import type {FileStore} from '@/services/FileStore';
import type {ShareSheet} from '@/services/ShareSheet';

async function fetchBundledFile(path: string): Promise<Response> {
  const response = await fetch(path);
  if (!response.ok) {
    throw new Error(`GET ${path} returned status ${response.status}`);
  }
  return response;
}

export const browserFileStore: FileStore = {
  async readAsset(name) {
    return (await fetchBundledFile(`/assets/${name}`)).text();
  },
  async readFont(fontFamily) {
    const response = await fetchBundledFile(`/fonts/${fontFamily}.ttf`);
    return new Uint8Array(await response.arrayBuffer());
  },
  async writeExport(_fileName, content) {
    return URL.createObjectURL(new Blob([content as BlobPart]));
  },
};

/** Shares a file by downloading it. */
export const browserShareSheet: ShareSheet = {
  async shareFile({uri, fileName}) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = fileName;
    link.click();
  },
};

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  async pickTextFile(maxByteCount) {
    const file = await chooseFile();
    if (!file) {
      return {status: 'cancelled'};
    }
    if (file.size > maxByteCount) {
      return {status: 'tooLarge', fileName: file.name, byteCount: file.size};
    }
    // Not file.text(): Chromium detects UTF-16 there, and a phone does not.
    const text = new TextDecoder().decode(await file.arrayBuffer());
    return {status: 'success', fileName: file.name, text};
  },
};
