import {truncate} from '@turf/truncate';
import type {Feature, FeatureCollection, Position} from 'geojson';
import path from 'node:path';
import {read} from 'shapefile';

import {COORDINATE_DECIMALS} from '../../map-page/baseMap/layers';

/** `layerPath` is relative to `inputDirectory`, without the extension. */
export async function readLayer(
  inputDirectory: string,
  layerPath: string,
): Promise<Feature[]> {
  const basePath = path.join(inputDirectory, layerPath);
  const {features} = await read(`${basePath}.shp`, `${basePath}.dbf`, {
    encoding: 'utf-8',
  });
  return features.filter(feature => feature.geometry);
}

/** Natural Earth pads its text attributes with NUL. */
export function getAttribute(feature: Feature, name: string): string {
  return String(feature.properties?.[name]).replaceAll('\0', '');
}

export function getPolygons({geometry}: Feature): Position[][][] {
  if (geometry.type === 'Polygon') {
    return [geometry.coordinates];
  }
  return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
}

export function getLines({geometry}: Feature): Position[][] {
  if (geometry.type === 'LineString') {
    return [geometry.coordinates];
  }
  return geometry.type === 'MultiLineString' ? geometry.coordinates : [];
}

export function roundCoordinates<Collection extends FeatureCollection>(
  collection: Collection,
): Collection {
  return truncate(collection, {precision: COORDINATE_DECIMALS});
}
