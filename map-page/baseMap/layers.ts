export type LayerName = 'provinces' | 'neighbors' | 'lakes' | 'roads';

/** Each ring or line of a layer as an encoded polyline with `COORDINATE_DECIMALS`. */
export type EncodedLayers = Record<LayerName, string[]>;

/** 0.001° is 110 m, well below the error of a 1:10m map. */
export const COORDINATE_DECIMALS = 3;
