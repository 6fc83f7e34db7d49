import {Platform} from 'react-native';
import FileSystem from 'react-native-fs';
import {Buffer} from 'react-native-quick-crypto';

import type {FileStore} from '../FileStore';

// Files cross the bridge as Base64. react-native-fs's own 'utf8' decoding runs
// in JavaScript and takes many seconds for a dataset.
async function readBundledFile(path: string): Promise<Buffer> {
  const base64 =
    Platform.OS === 'android'
      ? await FileSystem.readFileAssets(path, 'base64')
      : await FileSystem.readFile(
          `${FileSystem.MainBundlePath}/${path}`,
          'base64',
        );
  return Buffer.from(base64, 'base64');
}

export const fileStore: FileStore = {
  readAsset: async name => (await readBundledFile(name)).toString('utf8'),

  readFont: fontFamily => readBundledFile(`fonts/${fontFamily}.ttf`),

  async writeExport(fileName, content) {
    const directory = FileSystem.CachesDirectoryPath;
    const bytes =
      typeof content === 'string'
        ? Buffer.from(content, 'utf8')
        : Buffer.from(content);
    await FileSystem.writeFile(
      `${directory}/${fileName}`,
      bytes.toString('base64'),
      'base64',
    );
    return `file://${encodeURI(directory)}/${encodeURIComponent(fileName)}`;
  },
};
