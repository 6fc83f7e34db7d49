import {createHash} from 'node:crypto';
import {setImmediate as flushPromises} from 'node:timers/promises';
import Config from 'react-native-config';
import FileSystem from 'react-native-fs';

import {createDatasetSource} from './datasetSource';

jest.mock('react-native-config', () => ({}));
jest.mock('react-native-quick-crypto', () =>
  jest.requireActual('../../../dev/testing/quickCrypto'),
);
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  readFile: jest.fn(),
  stopDownload: jest.fn(),
  unlink: jest.fn(),
}));

const JOB_ID = 7;

function startDownload(
  result: object,
  {signal = new AbortController().signal, onProgress = jest.fn()} = {},
) {
  FileSystem.downloadFile.mockReturnValue({
    jobId: JOB_ID,
    promise: Promise.resolve(result),
  });
  return createDatasetSource().downloadFile('https://data.example.org/file', {
    signal,
    onProgress,
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  Config.SERVER_URL = 'https://data.example.org';
});

test('a build with an empty SERVER_URL has no dataset source', () => {
  Config.SERVER_URL = '';

  expect(createDatasetSource()).toBeNull();
});

test('launch deletes the download of a killed update', async () => {
  FileSystem.exists.mockResolvedValue(true);

  createDatasetSource();
  await flushPromises();

  expect(FileSystem.unlink).toHaveBeenCalledWith('/cache/dataset-downloads');
});

test('a download is read as Base64, hashed as bytes and decoded as UTF-8', async () => {
  const bytes = Buffer.from('Las Piñas');
  FileSystem.readFile.mockResolvedValue(bytes.toString('base64'));

  const file = await startDownload({
    statusCode: 200,
    bytesWritten: bytes.length,
  });

  expect(file.byteCount).toBe(10);
  expect(await file.read()).toEqual({
    text: 'Las Piñas',
    checksum: createHash('sha256').update(bytes).digest('hex'),
  });
  expect(FileSystem.readFile).toHaveBeenCalledWith(
    expect.stringMatching(/^\/cache\/dataset-downloads\//),
    'base64',
  );
});

test('progress takes its total from the uncompressed length header', async () => {
  const onProgress = jest.fn();
  await startDownload({statusCode: 200}, {onProgress});
  const [{begin, progress}] = FileSystem.downloadFile.mock.lastCall;

  begin({contentLength: -1, headers: {'x-uncompressed-length': '900'}});
  progress({contentLength: -1, bytesWritten: 300});

  expect(onProgress).toHaveBeenLastCalledWith({
    receivedByteCount: 300,
    totalByteCount: 900,
  });
});

test('an error status rejects, although the library resolves', async () => {
  await expect(startDownload({statusCode: 503})).rejects.toThrow('503');
});

test('aborting stops the native job', async () => {
  const controller = new AbortController();
  void startDownload(new Promise(() => undefined), {signal: controller.signal});
  await flushPromises();

  controller.abort();

  expect(FileSystem.stopDownload).toHaveBeenCalledWith(JOB_ID);
});

test('aborting while the directory is created starts no job', async () => {
  const controller = new AbortController();
  const download = startDownload(
    {statusCode: 200},
    {signal: controller.signal},
  );

  controller.abort();

  await expect(download).rejects.toThrow('aborted');
  expect(FileSystem.downloadFile).not.toHaveBeenCalled();
});
