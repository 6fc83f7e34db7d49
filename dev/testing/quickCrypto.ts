// Stands in for the native functions of react-native-quick-crypto, which follow Node's.
export {createHash} from 'node:crypto';

export function stringToBuffer(
  text: string,
  encoding: BufferEncoding,
): ArrayBuffer {
  return new Uint8Array(Buffer.from(text, encoding)).buffer;
}

export function bufferToString(
  bytes: ArrayBuffer,
  encoding: BufferEncoding,
): string {
  return Buffer.from(bytes).toString(encoding);
}
