import {bbox} from '@turf/bbox';
import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import {buffer} from '@turf/buffer';
import {multiPolygon, point} from '@turf/helpers';
import type {Feature, MultiPolygon, Polygon} from 'geojson';

import {
  type GeographicPosition,
  computeDistanceAndAzimuth,
} from '@/domain/geodesy';
import {createPlaceKey} from '@/domain/search';

import outlines from '../../map-page/data/provinces.json';
import {type Town, listTowns} from '../dataset/gazetteer';

/** Covers the error of a 1:10m outline. A wrong zone moves a point about 215 km. */
const OUTLINE_TOLERANCE_METRES = 8000;
/** Few municipalities reach farther than this from their seat. */
const MUNICIPALITY_RADIUS_METRES = 35_000;

export interface PlaceChecks {
  isInProvince(position: GeographicPosition): boolean;
  /** True also when the gazetteer does not know `municipality`. */
  isNearMunicipality(
    position: GeographicPosition,
    municipality: string,
  ): boolean;
}

const ALL_TOWNS = listTowns();

/** The bounding box lets booleanPointInPolygon reject distant points at once. */
function createBufferedAreas(shapes: Feature[]) {
  return shapes
    .flatMap(
      shape => buffer(shape, OUTLINE_TOLERANCE_METRES, {units: 'meters'}) ?? [],
    )
    .map(area => ({...area, bbox: bbox(area)}));
}

function isInAnyArea(
  {longitude, latitude}: GeographicPosition,
  areas: Feature<Polygon | MultiPolygon>[],
): boolean {
  return areas.some(area => booleanPointInPolygon([longitude, latitude], area));
}

/** The outlines omit small islands, so the surroundings of the towns there are added. */
function createProvinceAreas(province: string, towns: Town[]) {
  const outlineAreas = createBufferedAreas(
    outlines.features
      .filter(({properties}) => properties.provinces.includes(province))
      .map(({geometry}) => multiPolygon(geometry.coordinates)),
  );
  const islandAreas = createBufferedAreas(
    towns
      .filter(town => !isInAnyArea(town, outlineAreas))
      .map(town => point([town.longitude, town.latitude])),
  );
  return [...outlineAreas, ...islandAreas];
}

/** Returns the tests for WGS84 positions that are listed under `province`. */
export function createPlaceChecks(province: string): PlaceChecks {
  const towns = ALL_TOWNS.filter(town => town.province === province).map(
    town => ({...town, key: createPlaceKey(town.name)}),
  );
  const areas = createProvinceAreas(province, towns);

  return {
    isInProvince: position => isInAnyArea(position, areas),
    isNearMunicipality(position, municipality) {
      const key = createPlaceKey(municipality);
      // A village may have the exact name while the seat has a longer one (Lupi, Lupi Viejo).
      return (
        !towns.some(town => town.key === key) ||
        towns.some(
          town =>
            town.key.startsWith(key) &&
            computeDistanceAndAzimuth(position, town).distance <=
              MUNICIPALITY_RADIUS_METRES,
        )
      );
    },
  };
}
