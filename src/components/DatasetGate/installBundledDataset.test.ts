import {getDatasetMeta} from '@/database/datasetRepository';
import {serializeDataset} from '@/domain/dataset';
import type {AssetName} from '@/services/FileStore';

import {
  createDataset,
  generatePoints,
} from '../../../dev/testing/generatePoints';
import {openTestConnection} from '../../../dev/testing/memoryDatabase';
import {openConnectionWithPoints} from '../../../dev/testing/pointDatabase';
import {installBundledDataset} from './installBundledDataset';

function createFileStore(
  version: string,
  fileText = serializeDataset(createDataset(generatePoints(5), {version})),
) {
  const manifestText = JSON.stringify({
    version,
    pointCount: 5,
    checksum: 'ab12',
  });
  return {
    readAsset: jest.fn(async (name: AssetName) =>
      name === 'dataset.json' ? fileText : manifestText,
    ),
  };
}

function openInstalledVersion(version: string) {
  return openConnectionWithPoints(generatePoints(2), {version});
}

test('installs the bundled dataset at first launch', async () => {
  const connection = await openTestConnection();
  await installBundledDataset(connection, createFileStore('0.0.1'), jest.fn());
  expect(await getDatasetMeta(connection)).toMatchObject({
    version: '0.0.1',
    pointCount: 5,
    checksum: 'ab12',
    source: 'bundled',
  });
});

test('installs a bundled version that is higher', async () => {
  const connection = await openInstalledVersion('1.9.0');
  await installBundledDataset(connection, createFileStore('1.10.0'), jest.fn());
  expect(await getDatasetMeta(connection)).toMatchObject({version: '1.10.0'});
});

test.each(['1.10.0', '1.9.0'])(
  'reads only the manifest of version %s when 1.10.0 is installed',
  async version => {
    const fileStore = createFileStore(version);
    await installBundledDataset(
      await openInstalledVersion('1.10.0'),
      fileStore,
      jest.fn(),
    );
    expect(fileStore.readAsset.mock.calls).toEqual([['dataset-manifest.json']]);
  },
);

test('keeps the installed dataset when an upgrade fails', async () => {
  const connection = await openInstalledVersion('1.0.0');
  expect(
    await installBundledDataset(
      connection,
      createFileStore('2.0.0', '{'),
      jest.fn(),
    ),
  ).toBe('upgrade-failed');
  expect(await getDatasetMeta(connection)).toMatchObject({version: '1.0.0'});
});

test('rejects when the first install fails', async () => {
  await expect(
    installBundledDataset(
      await openTestConnection(),
      createFileStore('2.0.0', '{'),
      jest.fn(),
    ),
  ).rejects.toThrow();
});
