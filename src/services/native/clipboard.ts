import NativeClipboard from '@react-native-clipboard/clipboard';

import type {Clipboard} from '../Clipboard';

export const clipboard: Clipboard = {
  async readText() {
    const text = await NativeClipboard.getString();
    // On Android the library returns "null" for an item with no text, such as a photo.
    return text === 'null' ? '' : text;
  },
  writeText: async text => NativeClipboard.setString(text),
};
