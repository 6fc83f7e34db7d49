/** Files that `npm run assets` writes to build/assets and each build bundles. */
export type AssetName = 'dataset.json' | 'dataset-manifest.json';

export interface FileStore {
  readAsset(name: AssetName): Promise<string>;
  /** Returns the bytes of a bundled TrueType font, given its family name. */
  readFont(fontFamily: string): Promise<Uint8Array>;
  /** Writes `content` (UTF-8 for a string) to the cache directory and returns its URI. */
  writeExport(fileName: string, content: string | Uint8Array): Promise<string>;
}
