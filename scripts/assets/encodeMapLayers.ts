import {encode} from '@googlemaps/polyline-codec';
import type {Feature, MultiLineString, MultiPolygon} from 'geojson';

import {
  COORDINATE_DECIMALS,
  type EncodedLayers,
} from '../../map-page/baseMap/layers';
import background from '../../map-page/data/background.json';
import provinces from '../../map-page/data/provinces.json';

function encodeFeatures(features: readonly unknown[]): string[] {
  return (features as Feature<MultiPolygon | MultiLineString>[])
    .flatMap(({geometry}) =>
      geometry.type === 'MultiPolygon'
        ? geometry.coordinates.flat()
        : geometry.coordinates,
    )
    .map(positions =>
      encode(
        positions.map(([longitude = 0, latitude = 0]) => [latitude, longitude]),
        COORDINATE_DECIMALS,
      ),
    );
}

function encodeBackgroundLayer(layerName: string): string[] {
  return encodeFeatures(
    background.features.filter(
      ({properties}) => properties.layer === layerName,
    ),
  );
}

/** The result is a fifth of the size of the GeoJSON, whose parsing would delay the first view. */
export function encodeMapLayers(): EncodedLayers {
  return {
    provinces: encodeFeatures(provinces.features),
    neighbors: encodeBackgroundLayer('neighbors'),
    lakes: encodeBackgroundLayer('lakes'),
    roads: encodeBackgroundLayer('roads'),
  };
}
