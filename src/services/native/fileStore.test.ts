import {Platform} from 'react-native';
import FileSystem from 'react-native-fs';

import {fileStore} from './fileStore';

jest.mock('react-native-quick-crypto', () =>
  jest.requireActual('../../../dev/testing/quickCrypto'),
);
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  MainBundlePath: '/Sukat.app',
  readFile: jest.fn(async path => btoa(`file ${path}`)),
  readFileAssets: jest.fn(async path => btoa(`asset ${path}`)),
  writeFile: jest.fn(),
}));

test('Android reads the dataset from the APK assets', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await fileStore.readAsset('dataset.json')).toBe('asset dataset.json');
});

test('iOS reads a font from the main bundle', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(
    Buffer.from(await fileStore.readFont('GeistMono-Medium')).toString(),
  ).toBe('file /Sukat.app/fonts/GeistMono-Medium.ttf');
});

test('an asset is decoded as UTF-8', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  FileSystem.readFile.mockResolvedValueOnce(
    Buffer.from('Las Piñas').toString('base64'),
  );

  expect(await fileStore.readAsset('dataset.json')).toBe('Las Piñas');
});

test.each([
  ['text', 'ñ°', 'w7HCsA=='],
  ['bytes', Uint8Array.of(0, 255), 'AP8='],
])(
  'an export of %s is written to the cache directory',
  async (_kind, content, expectedBase64) => {
    await fileStore.writeExport('lot.csv', content);

    expect(FileSystem.writeFile).toHaveBeenLastCalledWith(
      '/cache/lot.csv',
      expectedBase64,
      'base64',
    );
  },
);

test('the URI of an export escapes its file name', async () => {
  expect(await fileStore.writeExport('Lot #5 Piñas.csv', '')).toBe(
    'file:///cache/Lot%20%235%20Pi%C3%B1as.csv',
  );
});
