import {bboxClip} from '@turf/bbox-clip';
import {featureCollection, multiLineString, multiPolygon} from '@turf/helpers';
import {simplify} from '@turf/simplify';
import type {BBox, FeatureCollection, Geometry} from 'geojson';

import {REGION_BOUNDS} from '@/domain/map';

import {
  getAttribute,
  getLines,
  getPolygons,
  readLayer,
  roundCoordinates,
} from './naturalEarth';

const PHILIPPINES_BBOX: BBox = [116, 4, 127, 21];
const REGION_BBOX: BBox = [
  REGION_BOUNDS.west,
  REGION_BOUNDS.south,
  REGION_BOUNDS.east,
  REGION_BOUNDS.north,
];
const NEIGHBOR_TOLERANCE_DEG = 0.05;
const MIN_NEIGHBOR_VERTEX_COUNT = 8;
const ROAD_TOLERANCE_DEG = 0.002;

async function buildNeighborLand(inputDirectory: string) {
  const countries = await readLayer(
    inputDirectory,
    'cultural/ne_10m_admin_0_countries',
  );
  const polygons = countries
    .filter(country => getAttribute(country, 'ADM0_A3') !== 'PHL')
    .flatMap(getPolygons);
  const clipped = getPolygons(bboxClip(multiPolygon(polygons), REGION_BBOX));
  const simplified = simplify(
    multiPolygon(clipped.filter(rings => rings.length > 0)),
    {tolerance: NEIGHBOR_TOLERANCE_DEG},
  );
  return multiPolygon(
    getPolygons(simplified).filter(
      rings => rings.flat().length >= MIN_NEIGHBOR_VERTEX_COUNT,
    ),
    {layer: 'neighbors'},
  );
}

async function buildLakes(inputDirectory: string) {
  const lakes = await readLayer(inputDirectory, 'physical/ne_10m_lakes');
  const clipped = bboxClip(
    multiPolygon(lakes.flatMap(getPolygons)),
    PHILIPPINES_BBOX,
  );
  return multiPolygon(
    getPolygons(clipped).filter(rings => rings.length > 0),
    {layer: 'lakes'},
  );
}

async function buildRoads(inputDirectory: string) {
  const routes = await readLayer(inputDirectory, 'cultural/ne_10m_roads');
  const roads = routes.filter(
    route => getAttribute(route, 'featurecla') === 'Road',
  );
  const clipped = bboxClip(
    multiLineString(roads.flatMap(getLines)),
    PHILIPPINES_BBOX,
  );
  return simplify(multiLineString(getLines(clipped), {layer: 'roads'}), {
    tolerance: ROAD_TOLERANCE_DEG,
  });
}

/** Returns one feature for each `layer`: neighboring countries, lakes and main roads. */
export async function buildBackground(
  inputDirectory: string,
): Promise<FeatureCollection> {
  return roundCoordinates(
    featureCollection<Geometry>([
      await buildNeighborLand(inputDirectory),
      await buildLakes(inputDirectory),
      await buildRoads(inputDirectory),
    ]),
  );
}
