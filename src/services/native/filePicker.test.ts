import {NativeModules} from 'react-native';
import FileSystem from 'react-native-fs';

jest.mock('react-native-quick-crypto', () => jest.requireActual('node:buffer'));
jest.mock('react-native-fs', () => ({
  stat: jest.fn(),
  readFile: jest.fn(),
  unlink: jest.fn(),
}));

const MAX_BYTE_COUNT = 1000;
const PICKED_FILE = {
  uri: 'content://documents/7',
  name: 'control.csv',
  size: 20,
};

// The library's own JavaScript runs over a stand-in for its native module.
const nativePicker = {pick: jest.fn(), keepLocalCopy: jest.fn()};
NativeModules.RNDocumentPicker = nativePicker;
const {filePicker} = jest.requireActual('./filePicker');

beforeEach(() => {
  jest.clearAllMocks();
  nativePicker.pick.mockResolvedValue([PICKED_FILE]);
  nativePicker.keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///cache/picked-file'},
  ]);
  FileSystem.stat.mockResolvedValue({size: 20});
  FileSystem.readFile.mockResolvedValue(
    Buffer.from('BLLM 1,Las Piñas').toString('base64'),
  );
});

test('a picked file is returned as text', async () => {
  expect(await filePicker.pickTextFile(MAX_BYTE_COUNT)).toEqual({
    status: 'success',
    fileName: 'control.csv',
    text: 'BLLM 1,Las Piñas',
  });
});

test('the local copy is removed after it is read', async () => {
  await filePicker.pickTextFile(MAX_BYTE_COUNT);

  expect(FileSystem.unlink).toHaveBeenCalledWith('file:///cache/picked-file');
});

test('closing the picker reads as cancelled', async () => {
  nativePicker.pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await filePicker.pickTextFile(MAX_BYTE_COUNT)).toEqual({
    status: 'cancelled',
  });
});

test('a file reported as too large is not copied', async () => {
  nativePicker.pick.mockResolvedValue([{...PICKED_FILE, size: 1001}]);

  expect(await filePicker.pickTextFile(MAX_BYTE_COUNT)).toMatchObject({
    status: 'tooLarge',
    byteCount: 1001,
  });
  expect(nativePicker.keepLocalCopy).not.toHaveBeenCalled();
});

test('a large file of unreported size is not read', async () => {
  nativePicker.pick.mockResolvedValue([{...PICKED_FILE, size: null}]);
  FileSystem.stat.mockResolvedValue({size: 1001});

  expect(await filePicker.pickTextFile(MAX_BYTE_COUNT)).toMatchObject({
    status: 'tooLarge',
  });
  expect(FileSystem.readFile).not.toHaveBeenCalled();
});

test('a failed copy rejects with its cause', async () => {
  nativePicker.keepLocalCopy.mockResolvedValue([
    {status: 'error', copyError: 'No space left on device'},
  ]);

  await expect(filePicker.pickTextFile(MAX_BYTE_COUNT)).rejects.toThrow(
    'No space left on device',
  );
});
