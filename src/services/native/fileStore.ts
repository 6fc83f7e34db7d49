import {Platform} from 'react-native';
import FileSystem from 'react-native-fs';
import {bufferToString, stringToBuffer} from 'react-native-quick-crypto';

import type {FileStore} from '../FileStore';

// Files cross the bridge as Base64 and are converted in native code. The 'utf8'
// option of react-native-fs, and Buffer too, take seconds for a dataset.
async function readBundledFile(path: string): Promise<ArrayBuffer> {
  const base64 =
    Platform.OS === 'android'
      ? await FileSystem.readFileAssets(path, 'base64')
      : await FileSystem.readFile(
          `${FileSystem.MainBundlePath}/${path}`,
          'base64',
        );
  return stringToBuffer(base64, 'base64');
}

export const fileStore: FileStore = {
  readAsset: async name => bufferToString(await readBundledFile(name), 'utf8'),

  readFont: async fontFamily =>
    new Uint8Array(await readBundledFile(`fonts/${fontFamily}.ttf`)),

  async writeExport(fileName, content) {
    const directory = FileSystem.CachesDirectoryPath;
    const bytes =
      typeof content === 'string'
        ? stringToBuffer(content, 'utf8')
        : content.slice().buffer;
    await FileSystem.writeFile(
      `${directory}/${fileName}`,
      bufferToString(bytes, 'base64'),
      'base64',
    );
    return `file://${encodeURI(directory)}/${encodeURIComponent(fileName)}`;
  },
};
