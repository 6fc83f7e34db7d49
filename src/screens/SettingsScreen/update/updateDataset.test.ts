import {getDatasetMeta} from '@/database/datasetRepository';
import {getLot, saveLot} from '@/database/lotRepository';
import {MAX_DATASET_BYTE_COUNT, serializeDataset} from '@/domain/dataset';
import type {DatasetSource} from '@/services/DatasetSource';

import {
  type FixedDatasetOptions,
  createFixedDatasetSource,
} from '../../../../dev/services/fixedDatasetSource';
import {
  createDataset,
  generatePoints,
} from '../../../../dev/testing/generatePoints';
import {createTagaytayLot} from '../../../../dev/testing/lotFixtures';
import {
  createMemoryDatabase,
  openTestConnection,
} from '../../../../dev/testing/memoryDatabase';
import {installTestDataset} from '../../../../dev/testing/pointDatabase';
import {IDLE_TIMEOUT_MS} from './runWithIdleTimeout';
import {updateDataset} from './updateDataset';

const OLD_DATASET = createDataset(generatePoints(20, 'old'), {
  version: '1.9.0',
});
const NEW_DATASET = createDataset(generatePoints(120, 'new'), {
  version: '1.10.0',
});
const LOT = createTagaytayLot();

const createPendingPromise = () => new Promise<never>(() => undefined);

async function createFixture(
  options: FixedDatasetOptions & Partial<DatasetSource> = {},
) {
  const database = createMemoryDatabase();
  const execute = jest.fn(database.execute);
  const connection = await openTestConnection({...database, execute});
  await installTestDataset(connection, OLD_DATASET);
  await saveLot(connection, LOT);
  execute.mockClear();

  const readTables = () =>
    Promise.all(
      ['dataset_meta', 'points', 'lots', 'courses'].map(table =>
        database.execute(`SELECT * FROM ${table}`, []),
      ),
    );
  const initialTables = await readTables();
  const controller = new AbortController();
  const context = {
    connection,
    source: {...createFixedDatasetSource(NEW_DATASET, options), ...options},
    signal: controller.signal,
    onProgress: jest.fn(),
    onChecked: jest.fn(),
  };

  return {
    ...context,
    controller,
    database,
    execute,
    runUpdate: () => updateDataset(context),
    expectNoChange: async () => {
      expect(await readTables()).toEqual(initialTables);
      expect(context.source.hasTemporaryFile()).toBe(false);
    },
  };
}

test('installs a higher version and deletes the download', async () => {
  const {runUpdate, connection, source} = await createFixture();

  expect(await runUpdate()).toEqual({status: 'updated', version: '1.10.0'});

  expect(await getDatasetMeta(connection)).toMatchObject({
    version: '1.10.0',
    pointCount: 120,
    source: 'downloaded',
  });
  expect(await getLot(connection, LOT.id)).toEqual(LOT);
  expect(source.hasTemporaryFile()).toBe(false);
});

test('reports each step in order', async () => {
  const {runUpdate, onProgress} = await createFixture();

  await runUpdate();

  expect([...new Set(onProgress.mock.calls.map(([{step}]) => step))]).toEqual([
    'checking',
    'downloading',
    'verifying',
    'importing',
  ]);
});

test('a failed cleanup does not hide a successful update', async () => {
  const {runUpdate} = await createFixture({
    deleteDownloads: () => Promise.reject(new Error('EBUSY')),
  });

  expect(await runUpdate()).toMatchObject({status: 'updated'});
});

test.each([
  ['the same version', {manifestOverrides: {version: '1.9.0'}}],
  ['a lower version', {manifestOverrides: {version: '1.8.12'}}],
  ['no dataset', {fetchManifest: async () => null}],
])('is up to date when the server has %s', async (_description, options) => {
  const {runUpdate, onChecked, expectNoChange} = await createFixture({
    ...options,
    downloadFile: createPendingPromise,
  });

  expect(await runUpdate()).toEqual({status: 'upToDate'});

  expect(onChecked).toHaveBeenCalled();
  await expectNoChange();
});

test.each<[string, string, Parameters<typeof createFixture>[0]]>([
  [
    'an unreachable server',
    'unreachable',
    {
      fetchManifest: () =>
        Promise.reject(new TypeError('Network request failed')),
    },
  ],
  [
    'a malformed manifest',
    'unreachable',
    {manifestOverrides: {version: 'latest'}},
  ],
  [
    'a relative file URL',
    'unreachable',
    {manifestOverrides: {url: 'dataset.json'}},
  ],
  [
    'a refused download',
    'downloadFailed',
    {downloadFile: () => Promise.reject(new Error('GET responded 403'))},
  ],
  [
    'a full disk during the download',
    'downloadFailed',
    {downloadFile: () => Promise.reject(new Error('ENOSPC'))},
  ],
  [
    'a truncated file',
    'corrupt',
    {editDownloadedText: text => text.slice(0, -100)},
  ],
  [
    'one changed character',
    'corrupt',
    {editDownloadedText: text => text.replace('Generated', 'generated')},
  ],
  [
    'a wrong checksum',
    'corrupt',
    {manifestOverrides: {checksum: 'f'.repeat(64)}},
  ],
  [
    'invalid JSON with a right checksum',
    'corrupt',
    {editPublishedText: () => '<html>'},
  ],
  [
    'a count that differs from the manifest',
    'corrupt',
    {manifestOverrides: {pointCount: 121}},
  ],
  [
    'a version that differs from the manifest',
    'corrupt',
    {manifestOverrides: {version: '2.0.0'}},
  ],
  [
    'an empty dataset',
    'corrupt',
    {
      editPublishedText: () => serializeDataset({...NEW_DATASET, points: []}),
      manifestOverrides: {pointCount: 0},
    },
  ],
  [
    'an invalid row',
    'corrupt',
    {editPublishedText: text => text.replace(/Luzon 1911|PRS92/, 'WGS84')},
  ],
  [
    'an unknown format version',
    'unsupportedFormat',
    {
      editPublishedText: text =>
        text.replace('"formatVersion":1', '"formatVersion":2'),
    },
  ],
  [
    'an oversized file, before reading it',
    'tooLarge',
    {
      downloadFile: async () => ({
        byteCount: MAX_DATASET_BYTE_COUNT + 1,
        read: createPendingPromise,
      }),
    },
  ],
])('changes nothing after %s', async (_description, failure, options) => {
  const {runUpdate, expectNoChange} = await createFixture(options);

  await expect(runUpdate()).rejects.toMatchObject({failure});

  await expectNoChange();
});

test.each([
  [
    'announced',
    {receivedByteCount: 0, totalByteCount: MAX_DATASET_BYTE_COUNT + 1},
  ],
  [
    'received',
    {receivedByteCount: MAX_DATASET_BYTE_COUNT + 1, totalByteCount: null},
  ],
])(
  'aborts a download once its %s size passes the limit',
  async (_description, progress) => {
    const downloadFile = jest.fn((_url, {onProgress}) => {
      onProgress(progress);
      return createPendingPromise();
    });
    const {runUpdate} = await createFixture({downloadFile});

    await expect(runUpdate()).rejects.toMatchObject({failure: 'tooLarge'});

    expect(downloadFile.mock.lastCall[1].signal.aborted).toBe(true);
  },
);

test('changes nothing when the disk is full at any statement', async () => {
  const reference = await createFixture();
  await reference.runUpdate();

  for (const failingIndex of reference.execute.mock.calls.keys()) {
    const {runUpdate, database, execute, expectNoChange} =
      await createFixture();
    execute.mockImplementation((sql, parameters) =>
      execute.mock.calls.length === failingIndex + 1
        ? Promise.reject(new Error('database or disk is full'))
        : database.execute(sql, parameters),
    );

    await expect(runUpdate()).rejects.toMatchObject({failure: 'storage'});
    await expectNoChange();
  }
});

test('writes only inside one transaction, so a kill at any step commits nothing', async () => {
  const {runUpdate, execute} = await createFixture();

  await runUpdate();

  const writes = execute.mock.calls
    .map(([sql]) => sql)
    .filter(sql => !sql.startsWith('SELECT'));
  expect(writes.lastIndexOf('BEGIN')).toBe(0);
  expect(writes.indexOf('COMMIT')).toBe(writes.length - 1);
});

test.each(['checking', 'downloading', 'verifying', 'importing'])(
  'changes nothing when cancelled while %s',
  async cancelledStep => {
    const {runUpdate, onProgress, controller, expectNoChange} =
      await createFixture();
    onProgress.mockImplementation(
      ({step}) => step === cancelledStep && controller.abort(),
    );

    expect(await runUpdate()).toEqual({status: 'cancelled'});

    await expectNoChange();
  },
);

describe('the 20 s timeout', () => {
  /** Resolves once the update, running on fake timers, has reached `expectedStep`. */
  async function startUpdate(
    expectedStep: string,
    options: Parameters<typeof createFixture>[0],
  ) {
    const fixture = await createFixture(options);
    const stepReached = new Promise(resolve => {
      fixture.onProgress.mockImplementation(
        ({step}) => step === expectedStep && resolve(step),
      );
    });
    jest.useFakeTimers({advanceTimers: true});
    const outcome = fixture.runUpdate().catch(error => error);
    await stepReached;
    return {...fixture, outcome};
  }

  afterEach(() => jest.useRealTimers());

  test.each([
    ['a slow manifest', 'checking', {fetchManifest: createPendingPromise}],
    [
      'a stalled download',
      'downloading',
      {chunkDelaysMs: [0, 10 * IDLE_TIMEOUT_MS]},
    ],
  ])('ends %s and changes nothing', async (_description, step, options) => {
    const {outcome, expectNoChange} = await startUpdate(step, options);

    await jest.advanceTimersByTimeAsync(20_000);

    expect(await outcome).toMatchObject({failure: 'timeout'});
    await expectNoChange();
  });

  test('lets a slow download that keeps moving finish', async () => {
    const {outcome} = await startUpdate('downloading', {
      chunkDelaysMs: [19_000, 19_000, 19_000],
    });

    await jest.advanceTimersByTimeAsync(57_000);

    expect(await outcome).toMatchObject({status: 'updated'});
  });

  test('ignores progress that arrives after it', async () => {
    const {onProgress} = await startUpdate('downloading', {
      chunkDelaysMs: [2 * IDLE_TIMEOUT_MS],
    });
    onProgress.mockClear();

    await jest.advanceTimersByTimeAsync(3 * IDLE_TIMEOUT_MS);

    expect(onProgress).not.toHaveBeenCalled();
  });
});
