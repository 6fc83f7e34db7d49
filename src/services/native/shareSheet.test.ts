import {NativeModules} from 'react-native';

const FILE = {
  uri: 'file:///cache/Lot%205.pdf',
  fileName: 'Lot 5.pdf',
  mimeType: 'application/pdf',
};

// The library's own JavaScript runs over a stand-in for its native module.
const open = jest.fn();
NativeModules.RNShare = {getConstants: () => ({}), open};
const {shareSheet} = jest.requireActual('./shareSheet');

test('the file is shared from internal storage with its type', async () => {
  open.mockResolvedValue({success: true});

  await shareSheet.shareFile(FILE);

  expect(open).toHaveBeenCalledWith(
    expect.objectContaining({
      urls: [FILE.uri],
      type: 'application/pdf',
      useInternalStorage: true,
    }),
  );
});

test('dismissing the share sheet is not an error', async () => {
  open.mockResolvedValue({success: false});

  await expect(shareSheet.shareFile(FILE)).resolves.toBeUndefined();
});
