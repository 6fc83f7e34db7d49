export interface TileLayer {
  /** Leaflet URL template with `{z}`, `{x}` and `{y}`. */
  urlTemplate: string;
  /** Plain text. */
  attribution: string;
}

export interface TileSource {
  /** Returns null when the build has no tile provider. */
  getTileLayer(): TileLayer | null;
}
