export type FilePickResult =
  /** `text` is decoded as UTF-8, with U+FFFD for each invalid sequence. */
  | {status: 'success'; fileName: string; text: string}
  | {status: 'tooLarge'; fileName: string; byteCount: number}
  | {status: 'cancelled'};

export interface FilePicker {
  /** Opens the system picker. A file over `maxByteCount` is not read. */
  pickTextFile(maxByteCount: number): Promise<FilePickResult>;
}
