import NativeClipboard from '@react-native-clipboard/clipboard';

import {clipboard} from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

test('writeText sets the system clipboard', async () => {
  await clipboard.writeText('N 1 597 685.402');

  expect(NativeClipboard.setString).toHaveBeenCalledWith('N 1 597 685.402');
});

test('readText returns the system clipboard', async () => {
  NativeClipboard.getString.mockResolvedValue('thence N. 4° E.');

  expect(await clipboard.readText()).toBe('thence N. 4° E.');
});

test('an Android item with no text reads as empty', async () => {
  NativeClipboard.getString.mockResolvedValue('null');

  expect(await clipboard.readText()).toBe('');
});
