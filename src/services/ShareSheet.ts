export interface SharedFile {
  /** From `FileStore.writeExport`. */
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface ShareSheet {
  /** Also resolves when the user dismisses the sheet. */
  shareFile(file: SharedFile): Promise<void>;
}
