import * as L from 'leaflet';

import type {GeographicPosition} from '@/domain/geodesy';
import type {Bounds} from '@/domain/map';

/** Drawn beyond each edge of the screen, so that a short pan uncovers no blank area. */
export const VIEWPORT_MARGIN_PX = 128;

export function toLatLng({latitude, longitude}: GeographicPosition): L.LatLng {
  return L.latLng(latitude, longitude);
}

export function toLatLngBounds(bounds: Bounds): L.LatLngBounds {
  return L.latLngBounds(
    [bounds.south, bounds.west],
    [bounds.north, bounds.east],
  );
}

/** Returns `bounds` in Web Mercator pixels at zoom 0. */
export function projectBounds(bounds: Bounds): L.Bounds {
  return L.bounds(
    L.CRS.EPSG3857.latLngToPoint(L.latLng(bounds.south, bounds.west), 0),
    L.CRS.EPSG3857.latLngToPoint(L.latLng(bounds.north, bounds.east), 0),
  );
}

/** Returns what `map.getPixelOrigin()` will be once the view has `center` and `zoom`. */
export function computeLayerOrigin(
  map: L.Map,
  center: L.LatLng,
  zoom: number,
): L.Point {
  return map
    .project(center, zoom)
    .subtract(map.containerPointToLayerPoint(map.getSize().divideBy(2)))
    .round();
}

/** Returns the visible area plus `VIEWPORT_MARGIN_PX`. */
export function getViewportBounds(map: L.Map): Bounds {
  const margin = L.point(VIEWPORT_MARGIN_PX, VIEWPORT_MARGIN_PX);
  const northWest = map.containerPointToLatLng(margin.multiplyBy(-1));
  const southEast = map.containerPointToLatLng(map.getSize().add(margin));
  return {
    south: southEast.lat,
    west: northWest.lng,
    north: northWest.lat,
    east: southEast.lng,
  };
}
