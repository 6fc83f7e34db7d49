import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import FileSystem from 'react-native-fs';
import {Buffer} from 'react-native-quick-crypto';

import type {FilePicker} from '../FilePicker';

async function chooseFile() {
  try {
    // Any type: Android providers label CSV files inconsistently.
    const [file] = await pick();
    return file;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/** Returns the path of a copy in the cache directory, since Android's `uri` is not a file. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked-file'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Cannot copy ${uri}: ${copy.copyError}`);
  }
  return decodeURI(copy.localUri);
}

export const filePicker: FilePicker = {
  async pickTextFile(maxByteCount) {
    const file = await chooseFile();
    if (!file) {
      return {status: 'cancelled'};
    }
    const fileName = file.name ?? 'Unnamed file';
    if (file.size !== null && file.size > maxByteCount) {
      return {status: 'tooLarge', fileName, byteCount: file.size};
    }

    const path = await copyToCache(file.uri);
    try {
      // Some providers report no size, so the copy is measured too.
      const {size} = await FileSystem.stat(path);
      if (size > maxByteCount) {
        return {status: 'tooLarge', fileName, byteCount: size};
      }
      // Unlike the faster bufferToString, Buffer marks invalid UTF-8 with U+FFFD.
      const base64 = await FileSystem.readFile(path, 'base64');
      return {
        status: 'success',
        fileName,
        text: Buffer.from(base64, 'base64').toString('utf8'),
      };
    } finally {
      await FileSystem.unlink(path);
    }
  },
};
